import type { DueReview, ReviewQueue } from '../../domain/review/reviewQueue';
import { useStartTopic } from '../../hooks/useStartTopic';
import { t } from '../../locales/i18n';
import { CategoryIcon } from '../ui/CategoryIcon';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

interface ReviewRowProps {
  review: DueReview;
  /** Names the row's purpose in place of the last score, for use outside the review section. */
  isCompact?: boolean;
}

export function ReviewRow({ review, isCompact = false }: ReviewRowProps) {
  const startTopic = useStartTopic();
  const { topic, lastScore, elapsedDays } = review;
  return (
    <ListRow
      leading={<CategoryIcon category={topic.category} />}
      overline={isCompact ? t('plan.review.title') : undefined}
      title={topic.title}
      subtitle={
        isCompact ? undefined : t('plan.review.lastScore', { score: lastScore, count: elapsedDays })
      }
      onPress={() => startTopic(topic, { isReview: true })}
    />
  );
}

export function ReviewCard({ queue: { due, upcoming } }: { queue: ReviewQueue }) {
  return (
    <ListCard>
      {due.map((review) => (
        <ReviewRow key={review.topic.id} review={review} />
      ))}
      {upcoming && (
        <ListRow
          leading={<IconTile icon="checkmark-done" color="success" />}
          title={t('plan.review.upToDate')}
          subtitle={t('plan.review.upcoming', {
            title: upcoming.topic.title,
            count: upcoming.remainingDays,
          })}
        />
      )}
    </ListCard>
  );
}
