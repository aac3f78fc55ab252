import { useWindowDimensions, View } from 'react-native';
import { layout } from '../../styles/layout';
import type { ColorName } from '../../styles/palettes';
import { tabularDigits } from '../../styles/theme';
import { AppText, type TextVariant } from '../ui/AppText';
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
  /** Defaults to a share of the window's height. */
  size?: number;
}

function getValueVariant(ringSize: number): TextVariant {
  if (ringSize > 190) return 'timer';
  return ringSize > 130 ? 'score' : 'heading';
}

export function TimerRing({ value, caption, size: fixedSize, ...ringProps }: TimerRingProps) {
  const { height } = useWindowDimensions();
  const size = fixedSize ?? Math.min(Math.round(height * WINDOW_HEIGHT_SHARE), MAX_SIZE);
  const variant = getValueVariant(size);
  return (
    <View style={layout.center}>
      <Ring size={size} strokeWidth={Math.round(size / 32) + 3} {...ringProps}>
        <AppText variant={variant} maxFontSizeMultiplier={1.1} style={tabularDigits}>
          {value}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={variant === 'heading' ? 1 : 1.2}
        >
          {caption}
        </AppText>
      </Ring>
    </View>
  );
}
