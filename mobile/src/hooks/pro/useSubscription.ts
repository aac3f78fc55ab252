import { getLocalDate } from '../../domain/time/localDate';
import { formatLocalDate } from '../../locales/format';
import { t } from '../../locales/i18n';
import { showToast } from '../../services/feedback/toast';
import { restorePurchase } from '../../store/billingActions';
import { useAccount, useIsPro, useUser } from '../useAccount';
import { useAsyncAction } from '../useAsyncAction';

export function useSubscription() {
  const account = useAccount();
  const isPro = useIsPro();
  const { proExpiresAt, timezone } = useUser();
  const date =
    proExpiresAt &&
    formatLocalDate(getLocalDate(Date.parse(proExpiresAt), timezone), 'd MMMM yyyy');

  function describeStatus(): string {
    if (isPro) return date ? t('pro.active.until', { date }) : t('pro.active.unlimited');
    return date ? t('pro.free.ended', { date }) : t('pro.free.pitch');
  }

  const restoring = useAsyncAction(async () =>
    showToast(t(`pro.restore.${await restorePurchase(account)}`)),
  );
  const managing = useAsyncAction(() => account.services.billing.openManagement());

  return { isPro, statusText: describeStatus(), restoring, managing };
}

export type Subscription = ReturnType<typeof useSubscription>;
