import { SectionList } from 'react-native';
import { ImportDeletionSheet } from '../components/settings/ImportDeletionSheet';
import { SavedItemRow } from '../components/settings/SavedItemRow';
import { Button } from '../components/ui/Button';
import { Divider } from '../components/ui/Divider';
import { EmptyState } from '../components/ui/EmptyState';
import { Notice } from '../components/ui/Notice';
import { RowSkeletons } from '../components/ui/RowSkeletons';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Section } from '../components/ui/Section';
import { SkeletonGroup } from '../components/ui/Skeleton';
import { useResumeImport } from '../hooks/imports/useResumeImport';
import type { useImportList } from '../hooks/settings/useImportList';
import { useSavedContent } from '../hooks/settings/useSavedContent';
import { t } from '../locales/i18n';
import type { ScreenProps } from '../navigation/routes';
import { layout } from '../styles/layout';
import { spacing } from '../styles/theme';

function ImportListStatus({ importList }: { importList: ReturnType<typeof useImportList> }) {
  return (
    <Section title={t('settings.saved.sections.imports')}>
      {importList.error === null ? (
        <SkeletonGroup>
          <RowSkeletons rowCount={2} />
        </SkeletonGroup>
      ) : (
        <Notice
          tone="warning"
          message={importList.error}
          actions={[{ label: t('common.retry'), onPress: importList.loadImports }]}
        />
      )}
    </Section>
  );
}

export function SavedContentScreen({ navigation }: ScreenProps<'SavedContent'>) {
  const { importList, importToDelete, sections, ...content } = useSavedContent();
  const resumeImport = useResumeImport();
  const isLoaded = !importList.isLoading && importList.error === null;
  const isEmpty = isLoaded && sections.length === 0;
  return (
    <Screen header={<ScreenHeader title={t('settings.data.saved')} />} isScrollable={isEmpty}>
      {isEmpty ? (
        <EmptyState
          icon="albums-outline"
          title={t('settings.saved.emptyTitle')}
          message={t('settings.saved.emptyMessage')}
        >
          <Button
            label={t('settings.saved.emptyAction')}
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      ) : (
        <SectionList
          sections={sections}
          keyExtractor={({ record }) => record.id}
          renderItem={({ item }) => (
            <SavedItemRow
              item={item}
              onResumeImport={resumeImport}
              onDelete={() => content.requestDeletion(item)}
            />
          )}
          renderSectionHeader={({ section }) => <Section title={section.title} />}
          ListHeaderComponent={isLoaded ? null : <ImportListStatus importList={importList} />}
          ListHeaderComponentStyle={{ marginBottom: spacing.md }}
          ItemSeparatorComponent={Divider}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={[layout.screenContent, layout.tightStack]}
        />
      )}
      {importToDelete && (
        <ImportDeletionSheet
          record={importToDelete}
          onDeleted={importList.removeImport}
          onClose={content.closeImportDeletion}
        />
      )}
    </Screen>
  );
}
