import { useCallback, useSyncExternalStore } from 'react';
import { subscribeToOutbox, type Outbox } from '../store/sync/outbox';
import { useAccount } from './useAccount';

export function useOutbox<Value extends string | number | boolean | null>(
  selectValue: (outbox: Outbox) => Value,
): Value {
  const { outbox } = useAccount();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToOutbox(outbox, listener),
    [outbox],
  );
  return useSyncExternalStore(subscribe, () => selectValue(outbox));
}
