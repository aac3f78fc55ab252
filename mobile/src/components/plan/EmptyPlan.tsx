import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccount';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';
import { EmptyPlanPrompt } from './AddToPlan';

const PROGRAM_CARD_HEIGHT = 280;
const ROW_CARD_HEIGHT = 76;

/** A new phone shows skeletons until its first pull succeeds or fails. */
export function EmptyPlan() {
  const isLoading = useStore(
    useAccount().sync,
    ({ hasPulled, isServerReachable }) => !hasPulled && isServerReachable === null,
  );
  if (!isLoading) return <EmptyPlanPrompt />;
  return (
    <SkeletonGroup>
      <Skeleton height={PROGRAM_CARD_HEIGHT} />
      <Skeleton height={ROW_CARD_HEIGHT} />
    </SkeletonGroup>
  );
}
