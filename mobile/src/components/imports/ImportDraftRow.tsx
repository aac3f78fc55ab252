import { useNavigation } from '@react-navigation/native';
import type { ImportStage } from '../../domain/imports/importDraft';
import { useHasImportDraft } from '../../hooks/imports/useHasImportDraft';
import { useImportDraft } from '../../hooks/imports/useImportDraft';
import { useImportUpdates } from '../../hooks/imports/useImportUpdates';
import { t } from '../../locales/i18n';
import type { ColorName } from '../../styles/palettes';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { describeSource } from './describeSource';

const COLOR_BY_STAGE: Record<ImportStage, ColorName> = {
  selection: 'other',
  upload: 'accent',
  analysis: 'accent',
  failure: 'warning',
  preview: 'success',
};

export function ImportDraftRow() {
  const navigation = useNavigation();
  const hasDraft = useHasImportDraft();
  const { source, job, stage } = useImportDraft();
  useImportUpdates();
  if (!hasDraft) return null;
  const { title, icon } = describeSource(source, job);
  return (
    <Card variant="list">
      <ListRow
        title={title}
        subtitle={t(`imports.row.${stage}`)}
        leading={<IconTile icon={icon} color={COLOR_BY_STAGE[stage]} size={44} />}
        onPress={() => navigation.navigate('Import')}
      />
    </Card>
  );
}
