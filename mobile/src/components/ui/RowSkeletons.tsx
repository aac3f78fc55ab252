import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/theme';
import { Skeleton } from './Skeleton';

const TITLE_WIDTHS = ['72%', '56%', '64%', '48%'] as const;

/** The shapes of up to four list rows, each with an icon, a title and a subtitle. */
export function RowSkeletons({ rowCount }: { rowCount: number }) {
  return TITLE_WIDTHS.slice(0, rowCount).map((width) => (
    <View key={width} style={layout.row}>
      <Skeleton height={40} width={40} radius={radii.md} />
      <View style={[layout.fill, layout.tightStack]}>
        <Skeleton height={14} width={width} />
        <Skeleton height={10} width="36%" />
      </View>
    </View>
  ));
}
