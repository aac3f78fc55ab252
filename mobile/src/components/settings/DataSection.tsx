import { useNavigation } from '@react-navigation/native';
import { useDataExport } from '../../hooks/settings/useAccountActions';
import { t } from '../../locales/i18n';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { ActionRow } from '../ui/ActionRow';
import { RowIcon } from '../ui/RowIcon';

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
        <ActionRow
          icon="download-outline"
          title={t('settings.data.export')}
          subtitle={t(`settings.data.${exporting.isRunning ? 'exporting' : 'exportDetail'}`)}
          action={exporting}
        />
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
