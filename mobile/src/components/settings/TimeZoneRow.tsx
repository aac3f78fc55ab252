import { useAccount, useUser } from '../../hooks/useAccount';
import { useClockValue } from '../../hooks/useClockValue';
import { formatTimeZone } from '../../locales/format';
import { t } from '../../locales/i18n';
import { switchTimeZone } from '../../store/profileActions';
import { ListRow } from '../ui/ListRow';
import { RowIcon } from '../ui/RowIcon';
import { RowNotice } from '../ui/RowNotice';

const TIME_ZONE_CHECK_INTERVAL_MS = 60_000;

export function TimeZoneRow() {
  const account = useAccount();
  const { timezone } = useUser();
  const deviceTimeZone = useClockValue(
    () => account.services.clock.getTimeZone(),
    TIME_ZONE_CHECK_INTERVAL_MS,
  );
  const zone = formatTimeZone(deviceTimeZone);
  return (
    <>
      <ListRow
        title={t('settings.practice.timeZone')}
        subtitle={t('settings.practice.timeZoneDetail', { zone: formatTimeZone(timezone) })}
        leading={<RowIcon icon="globe-outline" />}
      />
      {deviceTimeZone !== timezone && (
        <RowNotice
          icon="airplane-outline"
          message={t('settings.practice.switchTimeZone', { zone })}
          actions={[
            {
              label: t('sync.switchTimeZone', { zone }),
              onPress: () => switchTimeZone(account, deviceTimeZone),
            },
          ]}
        />
      )}
    </>
  );
}
