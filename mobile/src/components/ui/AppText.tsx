import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../styles/palettes';
import { typography, useTheme } from '../../styles/theme';

export type TextVariant = keyof typeof typography;

/** Large type grows less with the system text size, as the platforms' own titles do. */
const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  timer: 1.1,
  score: 1.2,
  display: 1.3,
  title: 1.4,
  heading: 1.6,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? 2}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
