import { useNavigation } from '@react-navigation/native';
import type { ProgramProgress } from '../../domain/plan/programProgress';
import { useStartStep } from '../../hooks/plan/useStartStep';
import { useActiveSession } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { Button } from '../ui/Button';
import { FooterActions } from '../ui/FooterActions';
import { SkipStepButton } from './SkipStepButton';

/** Starts or skips the current step, or offers a new goal when the program has none left. */
export function ProgramActions({ progress }: { progress: ProgramProgress }) {
  const navigation = useNavigation();
  const startStep = useStartStep();
  const activeTopicId = useActiveSession()?.topic.id;
  const [currentStep] = progress.remainingSteps;
  if (!currentStep) {
    return <Button label={t('plan.ending.nextGoal')} onPress={() => navigation.navigate('Goal')} />;
  }
  const key = currentStep.topicId === activeTopicId ? 'resumeCurrent' : 'startCurrent';
  return (
    <FooterActions
      isInline
      primary={
        <Button
          label={t(`plan.step.${key}`, { number: currentStep.number })}
          onPress={() => startStep(currentStep)}
        />
      }
      secondary={<SkipStepButton progress={progress} />}
    />
  );
}
