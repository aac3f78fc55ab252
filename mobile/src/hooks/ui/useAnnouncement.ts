import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak each new `message`, which the role `alert` alone does not do on a
 * phone. A covered screen stays silent, because the one above it may be recording.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message && navigation?.isFocused()) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
