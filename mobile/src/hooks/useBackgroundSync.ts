import { useEffect } from 'react';
import { useStore } from 'zustand';
import { logWarning } from '../services/logging';
import { renewToken } from '../store/authActions';
import { countUnsentItems, subscribeToOutbox } from '../store/sync/outbox';
import { useAccount } from './useAccount';
import { useIsOnline } from './useApp';
import { useForeground } from './useForeground';

/** Lets the screen that follows a change appear before any request starts. */
const SEND_DELAY_MS = 1000;
const RETRY_INTERVAL_MS = 20_000;

/** Syncs on launch, on reconnection, on return to the app and after each local change. */
export function useBackgroundSync(): void {
  const account = useAccount();
  const isOnline = useIsOnline();
  const hasToken = useStore(account.credentials, ({ token }) => token !== null);
  const canSync = isOnline && hasToken;

  useForeground(() => void account.sync.run(), { isEnabled: canSync });
  // The user may have freed the space that a failed write needs.
  useForeground(() => void account.partition.flush());

  useEffect(() => {
    if (!canSync) return;
    const { outbox, sync } = account;
    const hasUnsentWork = () =>
      countUnsentItems(outbox) > 0 || outbox.scores.getState().entries.length > 0;

    renewToken(account).catch((error: unknown) => logWarning('Token renewal failed.', error));

    let sendTimeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = subscribeToOutbox(outbox, () => {
      clearTimeout(sendTimeout);
      if (hasUnsentWork()) sendTimeout = setTimeout(() => void sync.run(), SEND_DELAY_MS);
    });
    const retryInterval = setInterval(() => {
      if (hasUnsentWork() || !sync.getState().isServerReachable) void sync.run();
    }, RETRY_INTERVAL_MS);

    return () => {
      unsubscribe();
      clearTimeout(sendTimeout);
      clearInterval(retryInterval);
    };
  }, [account, canSync]);
}
