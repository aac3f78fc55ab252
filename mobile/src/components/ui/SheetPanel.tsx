import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { SLIDE_TIMING, type SheetSlide } from '../../hooks/ui/useSheetSlide';
import { useStyles } from '../../styles/ui/BottomSheet.styles';
import { AppText } from './AppText';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface SheetPanelProps {
  title: string;
  slide: SheetSlide;
  onDismiss: () => void;
  children: ReactNode;
}

/** Calls `onDismiss` when its handle or title is dragged down. */
export function SheetPanel({ title, slide, onDismiss, children }: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hiddenRatio, distance } = slide;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: hiddenRatio.get() * distance }],
  }));

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .onUpdate(({ translationY }) => hiddenRatio.set(Math.max(translationY, 0) / distance))
    .onEnd(({ translationY, velocityY }) => {
      const isDismissed = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isDismissed) scheduleOnRN(onDismiss);
      else hiddenRatio.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => slide.setPanelHeight(nativeEvent.layout.height)}
      style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}
    >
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
