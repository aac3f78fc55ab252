import { useStreak } from '../../hooks/useStreak';
import { t } from '../../locales/i18n';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function StreakMoment() {
  const { current } = useStreak();
  return (
    <Card variant="list">
      <ListRow
        leading={<IconTile icon="flame" color="streak" />}
        title={t('result.streak', { count: current })}
        subtitle={t('result.streakKept')}
      />
    </Card>
  );
}
