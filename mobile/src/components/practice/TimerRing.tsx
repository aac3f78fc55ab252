import { useWindowDimensions, View } from 'react-native';
import { layout } from '../../styles/layout';
import type { ColorName } from '../../styles/palettes';
import { AppText } from '../ui/AppText';
import { Ring } from '../ui/Ring';

const MAX_SIZE = 200;
/** Leaves room for the controls on a short screen. */
const WINDOW_HEIGHT_SHARE = 0.26;

interface TimerRingProps {
  progress: number;
  value: string;
  caption: string;
  label: string;
  color: ColorName;
}

export function TimerRing({ value, caption, ...ringProps }: TimerRingProps) {
  const size = Math.min(Math.round(useWindowDimensions().height * WINDOW_HEIGHT_SHARE), MAX_SIZE);
  return (
    <View style={layout.center}>
      <Ring size={size} strokeWidth={9} {...ringProps}>
        <AppText variant={size > 190 ? 'timer' : 'score'}>{value}</AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {caption}
        </AppText>
      </Ring>
    </View>
  );
}
