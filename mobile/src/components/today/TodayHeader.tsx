import { useNavigation } from '@react-navigation/native';
import { useIsPro, useToday } from '../../hooks/useAccount';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { formatLocalDate } from '../../locales/format';
import { t } from '../../locales/i18n';
import { IconButton } from '../ui/IconButton';
import { TabHeader } from '../ui/TabHeader';

export function TodayHeader() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const today = useToday();
  const isNarrow = useIsNarrow();
  return (
    <TabHeader
      title={t('common.tabs.Today')}
      subtitle={formatLocalDate(today, isNarrow ? 'EEE, d MMM' : 'EEEE, d MMMM')}
      actions={
        <>
          <IconButton
            icon="library-outline"
            label={t('today.library')}
            onPress={() => navigation.navigate('Library')}
          />
          {isPro && (
            <IconButton
              icon="stats-chart-outline"
              label={t('today.reports')}
              onPress={() => navigation.navigate('Reports')}
            />
          )}
          <IconButton
            icon="settings-outline"
            label={t('today.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );
}
