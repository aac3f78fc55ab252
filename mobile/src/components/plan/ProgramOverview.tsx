import { View } from 'react-native';
import type { ProgramProgress } from '../../domain/plan/programProgress';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { StepIcon } from './StepIcon';

export function ProgramOverview({ progress }: { progress: ProgramProgress }) {
  const { program, steps, doneCount } = progress;
  return (
    <Card variant="hero">
      <View style={layout.row}>
        <StepIcon topicId={steps.at(-1)?.topicId} />
        <AppText variant="overline" color="textSecondary" style={layout.fill}>
          {t(`plan.program.origin.${program.origin}`)}
        </AppText>
      </View>
      <AppText role="heading" variant="heading">
        {program.title}
      </AppText>
      <ProgressBar progress={doneCount / steps.length} color="accent" />
      <AppText variant="caption" color="textSecondary">
        {t('plan.program.progress', { done: doneCount, total: steps.length })}
      </AppText>
    </Card>
  );
}
