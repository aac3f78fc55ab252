import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from './useApp';

/**
 * Derives a value from the current time every `intervalMs` and on return from the background.
 * The component renders again only when the value changes.
 */
export function useClockValue<Value extends string | number | boolean>(
  deriveValue: (nowMs: number) => Value,
  intervalMs: number,
): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (onTick: () => void) => {
      const interval = setInterval(onTick, intervalMs);
      const subscription = AppState.addEventListener('change', onTick);
      return () => {
        clearInterval(interval);
        subscription.remove();
      };
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribe, () => deriveValue(clock.now()));
}
