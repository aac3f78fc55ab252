import { useStore } from 'zustand';
import { useAccount } from '../useAccount';

/** True on a new phone until its first pull succeeds or fails. */
export function useIsAwaitingFirstPull(): boolean {
  return useStore(
    useAccount().sync,
    ({ hasPulled, isServerReachable }) => !hasPulled && isServerReachable === null,
  );
}
