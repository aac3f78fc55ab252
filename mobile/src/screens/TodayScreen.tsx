import { UpNextCard } from '../components/plan/UpNextCard';
import { StorageNotice } from '../components/sync/StorageNotice';
import { SyncNotice } from '../components/sync/SyncNotice';
import { ActiveSessionCard } from '../components/today/ActiveSessionCard';
import { DailyTopicCard } from '../components/today/DailyTopicCard';
import { StreakCard } from '../components/today/StreakCard';
import { TimeZoneNotice } from '../components/today/TimeZoneNotice';
import { TodayHeader } from '../components/today/TodayHeader';
import { Screen } from '../components/ui/Screen';
import { useActiveSession } from '../hooks/useAccount';

export function TodayScreen() {
  const activeSession = useActiveSession();
  return (
    <Screen variant="tab" header={<TodayHeader />}>
      <StorageNotice />
      <SyncNotice />
      <TimeZoneNotice />
      {activeSession ? <ActiveSessionCard session={activeSession} /> : <DailyTopicCard />}
      <StreakCard />
      <UpNextCard />
    </Screen>
  );
}
