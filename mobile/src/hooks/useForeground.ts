import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onForeground` once enabled, and then whenever the app returns to the foreground. */
export function useForeground(onForeground: () => void, { isEnabled = true } = {}): void {
  const handleForeground = useEffectEvent(onForeground);
  useEffect(() => {
    if (!isEnabled) return;
    handleForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleForeground();
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
