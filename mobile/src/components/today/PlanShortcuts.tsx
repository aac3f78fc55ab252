import { useMemo } from 'react';
import { findCurrentStep } from '../../domain/plan/programProgress';
import { usePrograms } from '../../hooks/plan/usePrograms';
import { useStartStep } from '../../hooks/plan/useStartStep';
import { useReviewQueue } from '../../hooks/review/useReviewQueue';
import { useActiveSession, useSessions } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { StepIcon } from '../plan/StepIcon';
import { ReviewRow } from '../review/ReviewCard';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

/** The current Plan step and the most urgent review. No topic on Today appears twice. */
export function PlanShortcuts() {
  const programs = usePrograms();
  const sessions = useSessions();
  const startStep = useStartStep();
  const activeTopicId = useActiveSession()?.topic.id;
  const found = useMemo(() => findCurrentStep(programs, sessions), [programs, sessions]);
  const review = useReviewQueue().due.find(({ topic }) => topic.id !== activeTopicId);
  const isStepShown = found && ![activeTopicId, review?.topic.id].includes(found.step.topicId);
  if (!isStepShown && !review) return null;

  return (
    <ListCard>
      {review && <ReviewRow review={review} isCompact />}
      {isStepShown && (
        <ListRow
          leading={<StepIcon topicId={found.step.topicId} />}
          overline={t('plan.step.today', {
            number: found.step.number,
            total: found.program.steps.length,
          })}
          title={found.step.title}
          onPress={() => startStep(found.step)}
        />
      )}
    </ListCard>
  );
}
