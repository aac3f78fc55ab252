import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export function showToast(message: string): void {
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
