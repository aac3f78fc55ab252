import { useEffect } from 'react';
import { AppState } from 'react-native';
import { createSingleFlight } from '../../services/async/singleFlight';
import { logWarning } from '../../services/logging';
import { reconcileNotifications } from '../../services/push/reconcileNotifications';
import { useAccount } from '../useAccount';
import { useApp } from '../useApp';
import { listExpectedNotifications } from './expectedNotifications';

/** Keeps the work off the launch and off screen transitions. */
const RECONCILE_DELAY_MS = 500;

/** Keeps the scheduled notifications equal to the expected ones, and removes them on sign-out. */
export function useNotificationSchedule(): void {
  const { runtime } = useApp();
  const account = useAccount();

  useEffect(() => {
    const { push } = account.services;
    const isSignedIn = () => runtime.getState().account === account;
    // After a force stop, Android still lists the triggers whose alarms it has dropped.
    let shouldReplaceAll = true;
    let timeout: ReturnType<typeof setTimeout> | undefined;

    const reconcile = createSingleFlight(async () => {
      if (!isSignedIn()) return push.cancel();
      const isGranted = (await push.getPermission()) === 'granted';
      const expected = isGranted ? listExpectedNotifications(account) : [];
      await reconcileNotifications(push, expected, { shouldReplaceAll });
      shouldReplaceAll = false;
    });

    function reconcileNow(): void {
      clearTimeout(timeout);
      reconcile().catch((error: unknown) => logWarning('Scheduling notifications failed.', error));
    }

    function reconcileLater(): void {
      clearTimeout(timeout);
      timeout = setTimeout(reconcileNow, RECONCILE_DELAY_MS);
    }

    reconcileLater();
    const stores = [account.profile, account.history, account.practice, account.plan];
    const unsubscribers = stores.map((store) => store.subscribe(reconcileLater));
    // Timers stop in the background, and the permission or time zone can change there.
    const appStateSubscription = AppState.addEventListener('change', reconcileNow);

    return () => {
      clearTimeout(timeout);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      appStateSubscription.remove();
      // Android also unmounts the app when its activity ends, which must keep the schedule.
      if (!isSignedIn()) reconcileNow();
    };
  }, [account, runtime]);
}
