import { useState } from 'react';
import type { LocalDate } from '../../domain/time/localDate';
import { useSessions, useToday } from '../../hooks/useAccount';
import { useStreak } from '../../hooks/useStreak';
import { formatLocalDate } from '../../locales/format';
import { t } from '../../locales/i18n';
import { formatCellName } from '../../locales/medalText';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';
import { StatRow } from '../ui/StatRow';
import { SessionListSheet } from './SessionListSheet';
import { StreakCalendar } from './StreakCalendar';

export function StreakHistory() {
  const sessions = useSessions();
  const today = useToday();
  const { current, best, activeDates } = useStreak();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  return (
    <Section title={t('medals.history.title')}>
      {activeDates.size === 0 ? (
        <AppText color="textSecondary">{t('medals.history.empty')}</AppText>
      ) : (
        <StatRow
          stats={[
            { value: String(current), label: t('medals.history.current') },
            { value: String(best), label: t('medals.history.best') },
            { value: String(activeDates.size), label: t('medals.history.total') },
          ]}
        />
      )}
      <StreakCalendar activeDates={activeDates} today={today} onSelect={setSelectedDate} />
      {selectedDate && (
        <SessionListSheet
          title={formatLocalDate(selectedDate, 'EEEE, d MMMM')}
          sessions={sessions.filter(
            ({ localDate, state }) => localDate === selectedDate && state === 'scored',
          )}
          describeSession={formatCellName}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </Section>
  );
}
