import { useNavigation } from '@react-navigation/native';
import { hasProExpiredRecently } from '../../domain/pro/expiry';
import { useUser } from '../../hooks/useAccount';
import { useClockValue } from '../../hooks/useClockValue';
import { useIsStoreAvailable } from '../../hooks/useIsStoreAvailable';
import { t } from '../../locales/i18n';
import { Notice } from '../ui/Notice';

const CHECK_INTERVAL_MS = 15_000;

function RenewalNotice() {
  const navigation = useNavigation();
  const isStoreAvailable = useIsStoreAvailable();
  const renew = { label: t('today.proEnded.renew'), onPress: () => navigation.navigate('Paywall') };
  return (
    <Notice
      icon="sparkles-outline"
      message={t('today.proEnded.message')}
      actions={isStoreAvailable ? [renew] : []}
    />
  );
}

/** Explains, for a few days, why the categories and Reports are gone. */
export function ProEndedNotice() {
  const user = useUser();
  const isDue = useClockValue((nowMs) => hasProExpiredRecently(user, nowMs), CHECK_INTERVAL_MS);
  return isDue && <RenewalNotice />;
}
