import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetSlide } from '../../hooks/ui/useSheetSlide';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/ui/BottomSheet.styles';
import { ContentScrollView } from './ContentScrollView';
import { SheetSlideContext } from './SheetButton';
import { SheetPanel } from './SheetPanel';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called once a dismissed sheet has slid down. */
  onClose: () => void;
  /** False when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  isScrollable = true,
  children,
}: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const slide = useSheetSlide(isVisible);
  const { hiddenRatio } = slide;
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - hiddenRatio.get() }));
  const dismiss = () => slide.runAfterSlideDown(onClose);
  return (
    <Modal
      visible={isVisible || slide.isClosing}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={dismiss}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={layout.fill}>
        <Animated.View style={[styles.backdrop, fadeStyle]} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[layout.fill, slide.isClosing && styles.closing]}
        >
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            onPress={dismiss}
            style={[styles.dismissArea, { marginTop: insets.top }]}
          />
          <SheetPanel title={title} slide={slide} onDismiss={dismiss}>
            <SheetSlideContext value={slide.runAfterSlideDown}>
              {isScrollable ? <ContentScrollView>{children}</ContentScrollView> : children}
            </SheetSlideContext>
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
