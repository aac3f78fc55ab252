import type { StepProgress } from '../../domain/plan/programProgress';
import { t } from '../../locales/i18n';
import { showToast } from '../../services/feedback/toast';
import { useAccount } from '../useAccount';
import { useStartTopic } from '../useStartTopic';

/** Returns a function that opens the Study Timer for a step. A step that is done is a review. */
export function useStartStep(): (step: StepProgress) => void {
  const { plan, services } = useAccount();
  const startTopic = useStartTopic();
  return ({ topicId, isDone }) => {
    const topic = services.topics.findTopic(topicId, plan.getState().topics);
    if (topic) startTopic(topic, { isReview: isDone });
    else showToast(t('plan.step.unavailable'));
  };
}
