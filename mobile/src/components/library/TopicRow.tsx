import { PASSING_SCORE } from '../../domain/scoring/keywordScore';
import type { Topic } from '../../domain/types';
import { formatDifficulty } from '../../locales/format';
import { t } from '../../locales/i18n';
import { Badge } from '../ui/Badge';
import { CategoryIcon } from '../ui/CategoryIcon';
import { ListRow } from '../ui/ListRow';

interface TopicRowProps {
  topic: Topic;
  bestScore: number | undefined;
  /** Undefined makes the row read-only. */
  onStart: ((topic: Topic) => void) | undefined;
}

export function TopicRow({ topic, bestScore, onStart }: TopicRowProps) {
  const details = [t(`common.category.${topic.category}`), formatDifficulty(topic.difficulty)];
  if (topic.source === 'user') details.push(t('library.yours'));
  const bestScoreText =
    bestScore === undefined ? [] : [t('library.bestScore', { score: bestScore })];
  return (
    <ListRow
      leading={<CategoryIcon category={topic.category} />}
      title={topic.title}
      subtitle={details.join(' · ')}
      label={[topic.title, ...details, ...bestScoreText].join(', ')}
      trailing={
        bestScore === undefined ? undefined : (
          <Badge
            label={t('library.bestScore', { score: bestScore })}
            tone={bestScore >= PASSING_SCORE ? 'success' : 'neutral'}
          />
        )
      }
      onPress={onStart && (() => onStart(topic))}
    />
  );
}
