import { useNavigation } from '@react-navigation/native';
import { t } from '../../locales/i18n';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function ProUpsell() {
  const navigation = useNavigation();
  return (
    <Card variant="list">
      <ListRow
        leading={<IconTile icon="sparkles-outline" color="accent" />}
        title={t('result.upsell.title')}
        subtitle={t('result.upsell.subtitle')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}
