import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Easing, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../../styles/theme';

export const SLIDE_TIMING = { duration: motion.durationMs, easing: Easing.out(Easing.cubic) };

type Action = () => void;

/** Slides a sheet up while `isVisible`, and keeps it presented until it has slid down. */
export function useSheetSlide(isVisible: boolean) {
  const windowHeight = useWindowDimensions().height;
  const isMotionReduced = useReducedMotion();
  const hiddenRatio = useSharedValue(1);
  const [panelHeight, setPanelHeight] = useState<number | null>(null);
  const [pendingAction, setPendingAction] = useState<Action | null>(null);
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible && !wasVisible) setWasVisible(true);

  const canSlide = panelHeight !== null && !isMotionReduced;
  const isOpen = isVisible && pendingAction === null;
  const isClosing = !isOpen && wasVisible && canSlide;

  useEffect(() => {
    hiddenRatio.set(withTiming(isOpen ? 0 : 1, SLIDE_TIMING));
  }, [hiddenRatio, isOpen]);

  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    const timeout = setTimeout(() => {
      pendingAction?.();
      setPendingAction(null);
      setWasVisible(false);
    }, SLIDE_TIMING.duration);
    return () => clearTimeout(timeout);
  }, [isClosing, pendingAction]);

  /** The sheet comes back if `action` leaves it visible, as a form with an invalid value does. */
  function runAfterSlideDown(action: Action): void {
    if (canSlide) return setPendingAction((current: Action | null) => current ?? action);
    hiddenRatio.set(0);
    action();
  }

  return {
    /** From 0 (fully in view) to 1 (below the screen's edge). */
    hiddenRatio,
    distance: panelHeight ?? windowHeight,
    isClosing,
    setPanelHeight,
    runAfterSlideDown,
  };
}

export type SheetSlide = ReturnType<typeof useSheetSlide>;
