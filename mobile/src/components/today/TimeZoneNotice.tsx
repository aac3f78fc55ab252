import { useStore } from 'zustand';
import { useAccount, useUser } from '../../hooks/useAccount';
import { useDeviceTimeZone } from '../../hooks/useDeviceTimeZone';
import { formatTimeZone } from '../../locales/format';
import { t } from '../../locales/i18n';
import { switchTimeZone } from '../../store/profileActions';
import { Notice } from '../ui/Notice';

export function TimeZoneNotice() {
  const account = useAccount();
  const { timezone } = useUser();
  const declinedTimeZone = useStore(account.profile, (state) => state.declinedTimeZone);
  const deviceTimeZone = useDeviceTimeZone();

  if (deviceTimeZone === timezone || deviceTimeZone === declinedTimeZone) return null;
  const device = formatTimeZone(deviceTimeZone);
  const stored = formatTimeZone(timezone);
  return (
    <Notice
      icon="globe-outline"
      message={t('sync.timeZone', { device, stored })}
      actions={[
        {
          label: t('sync.switchTimeZone', { zone: device }),
          onPress: () => switchTimeZone(account, deviceTimeZone),
        },
        {
          label: t('sync.keepTimeZone', { zone: stored }),
          onPress: () => account.profile.setState({ declinedTimeZone: deviceTimeZone }),
        },
      ]}
    />
  );
}
