import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { motion, radii, useTheme } from '../../styles/theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

export function Skeleton({ height, width }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: motion.revealDurationMs }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[{ height, width, borderRadius: radii.lg, backgroundColor: colors.track }, pulseStyle]}
    />
  );
}
