import { useNavigation } from '@react-navigation/native';
import type { StepProgress } from '../../domain/plan/programProgress';
import { useStartStep } from '../../hooks/plan/useStartStep';
import { useActiveSession } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { Button } from '../ui/Button';

/** Starts `currentStep`, or offers a new goal when the program has none left. */
export function ProgramAction({ currentStep }: { currentStep: StepProgress | undefined }) {
  const navigation = useNavigation();
  const startStep = useStartStep();
  const activeTopicId = useActiveSession()?.topic.id;
  if (!currentStep) {
    return <Button label={t('plan.ending.nextGoal')} onPress={() => navigation.navigate('Goal')} />;
  }
  const key = currentStep.topicId === activeTopicId ? 'resumeCurrent' : 'startCurrent';
  return (
    <Button
      label={t(`plan.step.${key}`, { number: currentStep.number })}
      onPress={() => startStep(currentStep)}
    />
  );
}
