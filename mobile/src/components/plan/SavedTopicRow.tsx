import type { Topic } from '../../domain/types';
import { useStartTopic } from '../../hooks/useStartTopic';
import { t } from '../../locales/i18n';
import { Card } from '../ui/Card';
import { CategoryIcon } from '../ui/CategoryIcon';
import { ListRow } from '../ui/ListRow';

export function SavedTopicRow({
  topic,
  bestScore,
}: {
  topic: Topic;
  bestScore: number | undefined;
}) {
  const startTopic = useStartTopic();
  return (
    <Card variant="list">
      <ListRow
        leading={<CategoryIcon category={topic.category} size={44} />}
        title={topic.title}
        subtitle={
          bestScore === undefined
            ? t('plan.topic.notStarted')
            : t('plan.topic.bestScore', { score: bestScore })
        }
        onPress={() => startTopic(topic)}
      />
    </Card>
  );
}
