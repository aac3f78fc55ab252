import { useAccount, useUser } from '../../hooks/useAccount';
import { useDeviceTimeZone } from '../../hooks/useDeviceTimeZone';
import { formatTimeZone } from '../../locales/format';
import { t } from '../../locales/i18n';
import { switchTimeZone } from '../../store/profileActions';
import { ListRow } from '../ui/ListRow';
import { RowIcon } from '../ui/RowIcon';
import { RowNotice } from '../ui/RowNotice';

export function TimeZoneRow() {
  const account = useAccount();
  const { timezone } = useUser();
  const deviceTimeZone = useDeviceTimeZone();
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
