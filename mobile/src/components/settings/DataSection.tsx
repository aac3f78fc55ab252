import { useNavigation } from '@react-navigation/native';
import { useDataExport } from '../../hooks/settings/useAccountActions';
import { t } from '../../locales/i18n';
import { ActionRow } from '../ui/ActionRow';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { RowIcon } from '../ui/RowIcon';
import { RowNotice } from '../ui/RowNotice';
import { Section } from '../ui/Section';

export function DataSection() {
  const navigation = useNavigation();
  const exporting = useDataExport();
  return (
    <Section title={t('settings.data.title')}>
      <ListCard>
        <ListRow
          title={t('settings.data.saved')}
          subtitle={t('settings.data.savedDetail')}
          leading={<RowIcon icon="albums-outline" />}
          onPress={() => navigation.navigate('SavedContent')}
        />
        <>
          <ActionRow
            icon="download-outline"
            title={t('settings.data.export')}
            subtitle={t(`settings.data.${exporting.isRunning ? 'exporting' : 'exportDetail'}`)}
            action={exporting}
          />
          {exporting.unsentCount > 0 && (
            <RowNotice
              tone="warning"
              message={t('settings.data.unsentMessage', { count: exporting.unsentCount })}
              actions={[
                { label: t('settings.data.unsentConfirm'), onPress: () => exporting.run(true) },
              ]}
            />
          )}
        </>
        <ListRow
          title={t('legal.privacy.title')}
          leading={<RowIcon icon="lock-closed-outline" />}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          title={t('legal.terms.title')}
          leading={<RowIcon icon="document-text-outline" />}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
      </ListCard>
    </Section>
  );
}
