import { AccountSection } from '../components/settings/AccountSection';
import { DataSection } from '../components/settings/DataSection';
import { ProfileCard } from '../components/settings/ProfileCard';
import { ReminderRows } from '../components/settings/ReminderRows';
import { SubscriptionSection } from '../components/settings/SubscriptionSection';
import { ThemePicker } from '../components/settings/ThemePicker';
import { TimeZoneRow } from '../components/settings/TimeZoneRow';
import { SyncNotice } from '../components/sync/SyncNotice';
import { Card } from '../components/ui/Card';
import { Divider } from '../components/ui/Divider';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Section } from '../components/ui/Section';
import { t } from '../locales/i18n';

export function SettingsScreen() {
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <SyncNotice />
      <ProfileCard />
      <Section title={t('settings.practice.title')}>
        <Card variant="list">
          <ReminderRows />
          <Divider />
          <TimeZoneRow />
        </Card>
      </Section>
      <Section title={t('settings.theme.title')}>
        <ThemePicker />
      </Section>
      <SubscriptionSection />
      <DataSection />
      <AccountSection />
    </Screen>
  );
}
