import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

const BAR_HEIGHTS = [18, 44, 84, 128, 72, 104, 52, 24];
const BAR_WIDTH = 12;
const BAR_PITCH = 22;
const MARK_HEIGHT = Math.max(...BAR_HEIGHTS);
const MARK_WIDTH = (BAR_HEIGHTS.length - 1) * BAR_PITCH + BAR_WIDTH;

export function BrandMark({ height }: { height: number }) {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={(height * MARK_WIDTH) / MARK_HEIGHT}
      height={height}
      viewBox={`0 0 ${MARK_WIDTH} ${MARK_HEIGHT}`}
    >
      {BAR_HEIGHTS.map((barHeight, index) => (
        <Rect
          key={index}
          x={index * BAR_PITCH}
          y={(MARK_HEIGHT - barHeight) / 2}
          width={BAR_WIDTH}
          height={barHeight}
          rx={BAR_WIDTH / 2}
          fill={barHeight === MARK_HEIGHT ? colors.streak : colors.accent}
        />
      ))}
    </Svg>
  );
}
