import { StorageNotice } from '../components/sync/StorageNotice';
import { SyncNotice } from '../components/sync/SyncNotice';
import { ProEndedNotice } from '../components/today/ProEndedNotice';
import { TimeZoneNotice } from '../components/today/TimeZoneNotice';
import { TodayContent } from '../components/today/TodayContent';
import { TodayHeader } from '../components/today/TodayHeader';
import { Screen } from '../components/ui/Screen';

export function TodayScreen() {
  return (
    <Screen variant="tab" header={<TodayHeader />}>
      <StorageNotice />
      <SyncNotice />
      <TimeZoneNotice />
      <ProEndedNotice />
      <TodayContent />
    </Screen>
  );
}
