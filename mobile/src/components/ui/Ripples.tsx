import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { layout } from '../../styles/layout';
import { useTheme } from '../../styles/theme';

const RIPPLES = [
  { radius: 16, opacity: 0.35 },
  { radius: 26, opacity: 0.22 },
  { radius: 37, opacity: 0.14 },
  { radius: 49, opacity: 0.08 },
];

/** Concentric circles that suggest sound spreading from `children`. */
export function Ripples({ size, children }: { size: number; children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[layout.center, { width: size, height: size, pointerEvents: 'none' }]}>
      <Svg viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        {RIPPLES.map(({ radius, opacity }) => (
          <Circle
            key={radius}
            cx={50}
            cy={50}
            r={radius}
            fill="none"
            stroke={colors.accent}
            strokeOpacity={opacity}
            strokeWidth={100 / size}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}
