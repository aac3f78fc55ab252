import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { sizes } from '../../styles/theme';
import { useStyles } from '../../styles/today/TodaySkeleton.styles';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';

const DAYS_PER_WEEK = 7;

/** The shapes of the topic card and the streak card. */
export function TodaySkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      <Card variant="hero">
        <View style={layout.tightRow}>
          <Skeleton height={30} width={84} />
          <Skeleton height={30} width={92} />
        </View>
        <View style={styles.title}>
          <Skeleton height={12} width="34%" />
          <Skeleton height={28} width="86%" />
          <Skeleton height={14} width="62%" />
        </View>
        <Skeleton height={sizes.control} />
        <View style={styles.secondaryAction}>
          <Skeleton height={14} width="56%" />
        </View>
      </Card>
      <Card>
        <Skeleton height={20} width="44%" />
        <View style={styles.week}>
          {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
            <Skeleton key={index} height={30} width={30} />
          ))}
        </View>
      </Card>
    </SkeletonGroup>
  );
}
