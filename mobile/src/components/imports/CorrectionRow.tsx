import { useAccount } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function CorrectionRow({ extractedText }: { extractedText: string }) {
  const { correction } = useAccount().drafts.import;
  return (
    <Card variant="list">
      <ListRow
        title={t('imports.correction.open')}
        subtitle={t('imports.correction.openDetail')}
        leading={<IconTile icon="text-outline" />}
        onPress={() => correction.setState({ text: extractedText })}
      />
    </Card>
  );
}
