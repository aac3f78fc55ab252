import { useStore } from 'zustand';
import { logWarning } from '../../services/logging';
import { syncEntitlement } from '../../store/billingActions';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useApp';
import { useForeground } from '../useForeground';

/** Sends the store's entitlement on launch, on reconnection and on return to the app. */
export function useEntitlementSync(): void {
  const account = useAccount();
  const isOnline = useIsOnline();
  const hasToken = useStore(account.credentials, ({ token }) => token !== null);

  useForeground(
    () => {
      syncEntitlement(account).catch((error: unknown) => {
        logWarning('Sending the entitlement failed.', error);
      });
    },
    { isEnabled: isOnline && hasToken },
  );
}
