import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../styles/theme';
import { useStyles } from '../../styles/ui/BottomSheet.styles';
import { AppText } from './AppText';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const SLIDE_TIMING = { duration: motion.durationMs, easing: Easing.out(Easing.cubic) };

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Slides up on mount, and calls `onClose` when its handle or title is dragged down. */
export function SheetPanel({ title, onClose, children }: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      const isDismissed = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isDismissed) scheduleOnRN(onClose);
      // `onClose` may keep the sheet open, as a form with an invalid value does.
      offset.set(withDelay(isDismissed ? motion.durationMs : 0, withTiming(0, SLIDE_TIMING)));
    });

  return (
    <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}
