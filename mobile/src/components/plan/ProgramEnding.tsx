import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { ProgramProgress } from '../../domain/plan/programProgress';
import { useProgramProgress } from '../../hooks/plan/usePrograms';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/plan/ProgramEnding.styles';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Ripples } from '../ui/Ripples';
import { StatRow } from '../ui/StatRow';

export function ProgramEnding({ progress }: { progress: ProgramProgress }) {
  const styles = useStyles();
  const { program, steps, sessions } = progress;
  const bestScore = Math.max(...steps.map((step) => step.bestScore ?? 0));
  return (
    <Card variant="hero">
      <View style={styles.emblem}>
        <Ripples size={190}>
          <Icon name="trophy" size={30} color="streak" />
        </Ripples>
      </View>
      <View style={layout.tightStack}>
        <AppText variant="overline" color="accent" align="center">
          {t('plan.ending.overline')}
        </AppText>
        <AppText role="heading" variant="heading" align="center">
          {program.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('plan.ending.message', { count: steps.length })}
        </AppText>
      </View>
      <StatRow
        stats={[
          { value: String(steps.length), label: t('plan.ending.steps', { count: steps.length }) },
          {
            value: String(sessions.length),
            label: t('plan.ending.sessions', { count: sessions.length }),
          },
          { value: String(bestScore), label: t('plan.ending.bestScore') },
        ]}
      />
    </Card>
  );
}

interface FinishedProgramRowProps {
  progress: ProgramProgress;
  isHighlighted?: boolean;
}

export function FinishedProgramRow({ progress, isHighlighted = false }: FinishedProgramRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { program, steps } = progress;
  return (
    <Card variant="list" style={isHighlighted && styles.banner}>
      <ListRow
        leading={<IconTile icon="trophy" color="success" />}
        overline={isHighlighted ? t('plan.ending.overline') : undefined}
        title={program.title}
        subtitle={t('plan.ending.summary', { count: steps.length })}
        onPress={() => navigation.navigate('Program', { programId: program.id })}
      />
    </Card>
  );
}

/** Announces each program whose last remaining step the session `sessionId` passed. */
export function ProgramsFinishedBy({ sessionId }: { sessionId: string }) {
  return useProgramProgress()
    .filter(({ finishingSession }) => finishingSession?.id === sessionId)
    .map((progress) => (
      <FinishedProgramRow key={progress.program.id} progress={progress} isHighlighted />
    ));
}
