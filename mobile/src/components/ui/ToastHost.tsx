import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStyles } from '../../styles/ui/ToastHost.styles';
import { AppText } from './AppText';

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 84;

function ToastPill({ message }: { message?: string }) {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View role="alert" style={styles.pill}>
      <AppText variant="captionStrong" color="onAction" align="center">
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { success: ({ text1 }) => <ToastPill message={text1} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}
