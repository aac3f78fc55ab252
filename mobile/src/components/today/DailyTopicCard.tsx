import type { Topic } from '../../domain/types';
import type { DailyTopic } from '../../hooks/today/useDailyTopic';
import { useAccount, useIsPro } from '../../hooks/useAccount';
import { useStartTopic } from '../../hooks/useStartTopic';
import { t } from '../../locales/i18n';
import { playHaptic } from '../../services/feedback/haptics';
import { chooseCategory, rerollDailyTopic } from '../../store/dailyTopicActions';
import { Button } from '../ui/Button';
import { CategoryPills } from '../ui/CategoryPills';
import { FinishedTopicCard } from './FinishedTopicCard';
import { TopicHero } from './TopicHero';

export function DailyTopicCard({ topic, daily }: { topic: Topic; daily: DailyTopic }) {
  const account = useAccount();
  const isPro = useIsPro();
  const startTopic = useStartTopic();
  const count = daily.remainingRerollCount;

  function rerollTopic(): void {
    playHaptic('tick');
    rerollDailyTopic(account);
  }

  return (
    <>
      {isPro && (
        <CategoryPills
          selected={daily.category}
          onSelect={(category) => chooseCategory(account, category)}
        />
      )}
      {daily.finishedSession ? (
        <FinishedTopicCard topic={topic} session={daily.finishedSession} />
      ) : (
        <TopicHero
          topic={topic}
          overline={t(
            daily.hasPractisedToday ? 'today.topic.anotherOverline' : 'today.topic.overline',
          )}
          details={[
            { icon: 'book-outline', text: t('today.topic.studyTime') },
            { icon: 'mic-outline', text: t('today.topic.speakTime') },
          ]}
        >
          <Button label={t('today.topic.start')} onPress={() => startTopic(topic)} />
          <Button
            label={count > 0 ? t('today.topic.reroll', { count }) : t('today.topic.noRerolls')}
            variant="plain"
            icon="shuffle"
            isDisabled={count === 0}
            onPress={rerollTopic}
          />
        </TopicHero>
      )}
    </>
  );
}
