import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { layout } from '../../styles/layout';
import type { ColorName } from '../../styles/palettes';
import { motion, useTheme } from '../../styles/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
  /** Read by screen readers in place of `children`. Omit it inside a labelled control. */
  label?: string;
  color?: ColorName;
  /** Fills from zero on mount. */
  isRevealed?: boolean;
  children?: ReactNode;
}

export function Ring({
  progress,
  size,
  strokeWidth,
  label,
  color = 'action',
  isRevealed = false,
  children,
}: RingProps) {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const drawnProgress = useSharedValue(isRevealed ? 0 : progress);

  useEffect(() => {
    const duration = isRevealed ? motion.revealDurationMs : motion.durationMs;
    drawnProgress.set(withTiming(progress, { duration, easing: Easing.out(Easing.cubic) }));
  }, [drawnProgress, isRevealed, progress]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnProgress.get()),
  }));
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      accessible={label !== undefined}
      role={label === undefined ? undefined : 'img'}
      aria-label={label}
      style={[layout.center, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.track} />
        {progress > 0 && (
          <G transform={`rotate(-90 ${size / 2} ${size / 2})`}>
            <AnimatedCircle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={animatedProps}
            />
          </G>
        )}
      </Svg>
      {children}
    </View>
  );
}
