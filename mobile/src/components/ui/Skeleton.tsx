import { useEffect, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { t } from '../../locales/i18n';
import { motion, radii, spacing, useTheme } from '../../styles/theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width, radius = radii.lg }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: motion.revealDurationMs }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[{ height, width, borderRadius: radius, backgroundColor: colors.track }, pulseStyle]}
    />
  );
}

/** Stacks skeletons as a screen's content, which a screen reader names once as loading. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={{ gap: spacing.lg }}>
      {children}
    </View>
  );
}
