import { useIsAwaitingFirstPull } from '../../hooks/sync/useIsAwaitingFirstPull';
import { layout } from '../../styles/layout';
import { Card } from '../ui/Card';
import { RowSkeletons } from '../ui/RowSkeletons';
import { SkeletonGroup } from '../ui/Skeleton';
import { EmptyPlanPrompt } from './AddToPlan';

export function EmptyPlan() {
  const isLoading = useIsAwaitingFirstPull();
  if (!isLoading) return <EmptyPlanPrompt />;
  return (
    <SkeletonGroup>
      <Card style={layout.stack}>
        <RowSkeletons rowCount={4} />
      </Card>
      <Card>
        <RowSkeletons rowCount={1} />
      </Card>
    </SkeletonGroup>
  );
}
