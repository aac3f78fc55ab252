import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/ui/BottomSheet.styles';
import { AppText } from './AppText';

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
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onClose}
          style={[styles.dismissArea, { marginTop: insets.top }]}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.handle} />
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          {isScrollable ? (
            <ScrollView
              contentContainerStyle={layout.screenContent}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
