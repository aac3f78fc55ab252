import { useCallback } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { METER_HEIGHT, useStyles } from '../../styles/practice/LevelMeter.styles';

const SIDE_BAR_COUNT = 11;
const MIN_BAR_HEIGHT = 5;
const BAR_OFFSETS = Array.from(
  { length: 2 * SIDE_BAR_COUNT + 1 },
  (_, index) => index - SIDE_BAR_COUNT,
);

/** Holds the latest levels, newest first, outside React state so that none causes a render. */
export function useLevelHistory() {
  const levels = useSharedValue<number[]>([]);
  const pushLevel = useCallback(
    (level: number) => levels.set([level, ...levels.get().slice(0, SIDE_BAR_COUNT)]),
    [levels],
  );
  return { levels, pushLevel };
}

interface LevelMeterProps {
  levels: SharedValue<number[]>;
  isActive: boolean;
}

function LevelBar({ levels, isActive, distance }: LevelMeterProps & { distance: number }) {
  const styles = useStyles();
  const maxHeight = METER_HEIGHT * (1 - distance / (SIDE_BAR_COUNT + 2));
  const heightStyle = useAnimatedStyle(() => {
    const level = isActive ? (levels.get()[distance] ?? 0) : 0;
    return { height: withTiming(Math.max(level * maxHeight, MIN_BAR_HEIGHT), { duration: 100 }) };
  });
  return <Animated.View style={[styles.bar, isActive && styles.activeBar, heightStyle]} />;
}

/** The newest level is in the middle, and older ones travel outward. */
export function LevelMeter(props: LevelMeterProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.meter}>
      {BAR_OFFSETS.map((offset) => (
        <LevelBar key={offset} distance={Math.abs(offset)} {...props} />
      ))}
    </View>
  );
}
