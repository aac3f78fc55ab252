import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';
import { useScoreRingLayout } from './ScoreRing';

const TERM_WIDTHS = [128, 92, 104, 84, 116];
const LINE_WIDTHS = ['100%', '94%', '98%', '60%'] as const;

/** The shapes of a list of terms and a paragraph. */
export function FeedbackSkeleton() {
  return (
    <>
      <Skeleton height={16} width="28%" />
      <View style={layout.wrap}>
        {TERM_WIDTHS.map((width) => (
          <Skeleton key={width} height={30} width={width} />
        ))}
      </View>
      <Skeleton height={16} width="38%" />
      <View style={layout.stack}>
        {LINE_WIDTHS.map((width) => (
          <Skeleton key={width} height={12} width={width} />
        ))}
      </View>
    </>
  );
}

export function ResultSkeleton() {
  const { size } = useScoreRingLayout();
  return (
    <SkeletonGroup>
      <Card style={layout.row}>
        <Skeleton height={size} width={size} radius={size / 2} />
        <View style={[layout.fill, layout.stack]}>
          <Skeleton height={12} width="70%" />
          <Skeleton height={22} width="85%" />
          <Skeleton height={12} width="60%" />
        </View>
      </Card>
      <FeedbackSkeleton />
    </SkeletonGroup>
  );
}
