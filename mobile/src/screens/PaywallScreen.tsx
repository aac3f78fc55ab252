import { ProOffer } from '../components/pro/ProOffer';
import { ProStatus } from '../components/pro/ProStatus';
import { useSubscription } from '../hooks/pro/useSubscription';

export function PaywallScreen() {
  const subscription = useSubscription();
  return subscription.isPro ? (
    <ProStatus subscription={subscription} />
  ) : (
    <ProOffer subscription={subscription} />
  );
}
