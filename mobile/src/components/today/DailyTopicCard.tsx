import { useNavigation } from '@react-navigation/native';
import { getOverallScore } from '../../domain/progress/sessionSummary';
import { PASSING_SCORE } from '../../domain/scoring/keywordScore';
import type { PracticeSessionSummary, Topic } from '../../domain/types';
import { useDailyTopic } from '../../hooks/today/useDailyTopic';
import { useAccount, useIsPro } from '../../hooks/useAccount';
import { useStartTopic } from '../../hooks/useStartTopic';
import { t } from '../../locales/i18n';
import {
  assignAnotherTopic,
  chooseCategory,
  rerollDailyTopic,
} from '../../store/dailyTopicActions';
import { Button } from '../ui/Button';
import { CategoryPills } from '../ui/CategoryPills';
import { Skeleton } from '../ui/Skeleton';
import { TopicHero } from './TopicHero';

function describeOutcome(session: PracticeSessionSummary): string {
  const score = getOverallScore(session);
  if (score === null) return t('today.done.waiting');
  return t(score >= PASSING_SCORE ? 'today.done.passed' : 'today.done.notPassed', { score });
}

function FinishedTopicCard({ topic, session }: { topic: Topic; session: PracticeSessionSummary }) {
  const account = useAccount();
  const navigation = useNavigation();
  const icon = session.state === 'scored' ? 'checkmark-circle-outline' : 'time-outline';
  return (
    <TopicHero
      topic={topic}
      overline={t('today.done.overline')}
      details={[{ icon, text: describeOutcome(session) }]}
    >
      <Button
        label={t('today.done.seeResult')}
        onPress={() => navigation.navigate('Result', { sessionId: session.id })}
      />
      <Button
        label={t('today.done.another')}
        variant="plain"
        icon="add"
        onPress={() => assignAnotherTopic(account)}
      />
    </TopicHero>
  );
}

export function DailyTopicCard() {
  const account = useAccount();
  const isPro = useIsPro();
  const startTopic = useStartTopic();
  const daily = useDailyTopic();
  const { topic, remainingRerollCount: count } = daily;
  if (!topic) return <Skeleton height={320} />;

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
            onPress={() => rerollDailyTopic(account)}
          />
        </TopicHero>
      )}
    </>
  );
}
