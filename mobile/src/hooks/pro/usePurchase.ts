import { useRef, useState } from 'react';
import { t } from '../../locales/i18n';
import type { Entitlement } from '../../services/billing/billing';
import { playHaptic } from '../../services/feedback/haptics';
import { submitEntitlement } from '../../store/billingActions';
import { useAccount } from '../useAccount';
import { useAsyncAction } from '../useAsyncAction';

export function usePurchase() {
  const account = useAccount();
  const [stage, setStage] = useState<'initial' | 'cancelled' | 'paid'>('initial');
  // Once the store has charged the user, a retry repeats only the server's verification.
  const entitlementRef = useRef<Entitlement | null>(null);

  const purchasing = useAsyncAction(
    async (planId: string) => {
      if (!entitlementRef.current) {
        setStage('initial');
        entitlementRef.current = await account.services.billing.purchase(planId);
      }
      setStage(entitlementRef.current ? 'paid' : 'cancelled');
      if (!entitlementRef.current) return;
      await submitEntitlement(account, entitlementRef.current);
      playHaptic('success');
    },
    () => t(entitlementRef.current ? 'pro.purchase.unconfirmed' : 'pro.purchase.failed'),
  );

  return { ...purchasing, isCancelled: stage === 'cancelled', isPaid: stage === 'paid' };
}
