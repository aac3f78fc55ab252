import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { logWarning } from '../../services/logging';
import { syncEntitlement } from '../../store/billingActions';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useApp';

/** Sends the store's entitlement on launch, on reconnection and on return to the app. */
export function useEntitlementSync(): void {
  const account = useAccount();
  const isOnline = useIsOnline();
  const hasToken = useStore(account.credentials, ({ token }) => token !== null);

  useEffect(() => {
    if (!isOnline || !hasToken) return;
    function sendEntitlement(): void {
      syncEntitlement(account).catch((error: unknown) => {
        logWarning('Sending the entitlement failed.', error);
      });
    }
    sendEntitlement();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') sendEntitlement();
    });
    return () => subscription.remove();
  }, [account, hasToken, isOnline]);
}
