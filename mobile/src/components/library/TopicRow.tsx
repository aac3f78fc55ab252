import { PASSING_SCORE } from '../../domain/scoring/keywordScore';
import type { Topic } from '../../domain/types';
import { useIsLargeText } from '../../hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  const details = [t(`common.category.${topic.category}`), formatDifficulty(topic.difficulty)];
  if (topic.source === 'user') details.push(t('library.yours'));
  const scoreText =
    bestScore === undefined ? undefined : t('library.bestScore', { score: bestScore });
  const tone = (bestScore ?? 0) >= PASSING_SCORE ? 'success' : 'neutral';
  return (
    <ListRow
      leading={<CategoryIcon category={topic.category} />}
      // A badge would leave large text too little width.
      overline={isLargeText ? scoreText : undefined}
      title={topic.title}
      subtitle={details.join(' · ')}
      label={[topic.title, ...details, scoreText].filter(Boolean).join(', ')}
      trailing={scoreText && !isLargeText ? <Badge label={scoreText} tone={tone} /> : undefined}
      onPress={onStart && (() => onStart(topic))}
    />
  );
}
