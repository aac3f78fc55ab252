import { View } from 'react-native';
import { getLocalDate } from '../../domain/time/localDate';
import { getSavedItemTitle, type SavedItem } from '../../hooks/settings/useSavedContent';
import { useUser } from '../../hooks/useAccount';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatDifficulty, formatLocalDate } from '../../locales/format';
import { t } from '../../locales/i18n';
import type { ImportSummary } from '../../services/api/generated';
import { layout } from '../../styles/layout';
import { CategoryIcon } from '../ui/CategoryIcon';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const DATE_PATTERN = 'd MMM yyyy';

function listImportDetails(record: ImportSummary, timeZone: string): (string | null)[] {
  const { classification, fileCount, pageCount, status } = record;
  const pageCountText = pageCount > 0 ? t('settings.saved.pageCount', { count: pageCount }) : null;
  return [
    status === 'accepted'
      ? classification && t(`imports.preview.type.${classification}`)
      : t(`settings.saved.status.${status}`),
    record.kind === 'photos' ? t('imports.photoCount', { count: fileCount }) : pageCountText,
    formatLocalDate(getLocalDate(Date.parse(record.createdAt), timeZone), DATE_PATTERN),
  ];
}

function listDetails({ kind, record }: SavedItem, timeZone: string): (string | null)[] {
  switch (kind) {
    case 'import':
      return listImportDetails(record, timeZone);
    case 'program':
      return [
        t('plan.program.stepCount', { count: record.steps.length }),
        t(`plan.program.origin.${record.origin}`),
      ];
    case 'topic':
      return [t(`common.category.${record.category}`), formatDifficulty(record.difficulty)];
  }
}

/** No-break spaces keep each detail on one line. */
function joinDetails(details: (string | null)[]): string {
  return details.flatMap((detail) => detail?.replaceAll(' ', '\u00A0') ?? []).join('\u00A0· ');
}

function SavedItemIcon({ item: { kind, record } }: { item: SavedItem }) {
  if (kind === 'topic') return <CategoryIcon category={record.category} />;
  if (kind === 'program') return <IconTile icon="map-outline" color="accent" />;
  return <IconTile icon={record.kind === 'pdf' ? 'document-text-outline' : 'images-outline'} />;
}

interface SavedItemRowProps {
  item: SavedItem;
  onResumeImport: (importId: string) => void;
  onDelete: () => void;
}

export function SavedItemRow({ item, onResumeImport, onDelete }: SavedItemRowProps) {
  const { timezone } = useUser();
  const isLargeText = useIsLargeText();
  const title = getSavedItemTitle(item);
  const isUnfinishedImport = item.kind === 'import' && item.record.status !== 'accepted';
  return (
    <View style={layout.tightRow}>
      <View style={layout.fill}>
        <ListRow
          title={title}
          subtitle={joinDetails(listDetails(item, timezone))}
          leading={!isLargeText && <SavedItemIcon item={item} />}
          onPress={isUnfinishedImport ? () => onResumeImport(item.record.id) : undefined}
        />
      </View>
      <IconButton
        icon="trash-outline"
        variant="plain"
        label={t('settings.saved.delete', { title })}
        onPress={onDelete}
      />
    </View>
  );
}
