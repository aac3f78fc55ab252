import { useDailyTopic } from '../../hooks/today/useDailyTopic';
import { useActiveSession } from '../../hooks/useAccount';
import { ActiveSessionCard } from './ActiveSessionCard';
import { DailyTopicCard } from './DailyTopicCard';
import { EarlierResults } from './EarlierResults';
import { PlanShortcuts } from './PlanShortcuts';
import { StreakCard } from './StreakCard';
import { TodaySkeleton } from './TodaySkeleton';

export function TodayContent() {
  const activeSession = useActiveSession();
  const daily = useDailyTopic();
  const heroTopic = activeSession?.topic ?? daily.topic;
  if (!heroTopic) return <TodaySkeleton />;

  return (
    <>
      {activeSession ? (
        <ActiveSessionCard session={activeSession} />
      ) : (
        <DailyTopicCard topic={heroTopic} daily={daily} />
      )}
      <StreakCard />
      <PlanShortcuts />
      <EarlierResults sessions={daily.results.filter(({ topicId }) => topicId !== heroTopic.id)} />
    </>
  );
}
