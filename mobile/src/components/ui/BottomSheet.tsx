import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/ui/BottomSheet.styles';
import { ContentScrollView } from './ContentScrollView';
import { SheetPanel } from './SheetPanel';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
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
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={layout.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            onPress={onClose}
            style={[styles.dismissArea, { marginTop: insets.top }]}
          />
          <SheetPanel title={title} onClose={onClose}>
            {isScrollable ? <ContentScrollView>{children}</ContentScrollView> : children}
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
