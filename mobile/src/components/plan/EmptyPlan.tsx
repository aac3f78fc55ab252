import { useIsAwaitingFirstPull } from '../../hooks/sync/useIsAwaitingFirstPull';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';
import { EmptyPlanPrompt } from './AddToPlan';

const PROGRAM_CARD_HEIGHT = 280;
const ROW_CARD_HEIGHT = 76;

export function EmptyPlan() {
  const isLoading = useIsAwaitingFirstPull();
  if (!isLoading) return <EmptyPlanPrompt />;
  return (
    <SkeletonGroup>
      <Skeleton height={PROGRAM_CARD_HEIGHT} />
      <Skeleton height={ROW_CARD_HEIGHT} />
    </SkeletonGroup>
  );
}
