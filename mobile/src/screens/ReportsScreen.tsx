import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { CategoryCounts } from '../components/reports/CategoryCounts';
import { WeeklyScoresCard } from '../components/reports/WeeklyScoresCard';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Pill } from '../components/ui/Pill';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { buildReport } from '../domain/progress/reports';
import { useIsPro, useSessions, useToday } from '../hooks/useAccount';
import { t } from '../locales/i18n';
import type { ScreenProps } from '../navigation/routes';
import { layout } from '../styles/layout';

const RANGES = [
  { name: 'sixWeeks', weekCount: 6 },
  { name: 'threeMonths', weekCount: 13 },
  { name: 'year', weekCount: 52 },
] as const;

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>) {
  const isPro = useIsPro();
  const sessions = useSessions();
  const today = useToday();
  const [weekCount, setWeekCount] = useState<number>(RANGES[0].weekCount);
  const report = useMemo(
    () => buildReport(sessions, today, weekCount),
    [sessions, today, weekCount],
  );
  const header = <ScreenHeader title={t('reports.title')} />;

  if (!isPro || sessions.length === 0) {
    const state = isPro ? 'empty' : 'locked';
    return (
      <Screen header={header}>
        <EmptyState
          icon={isPro ? 'stats-chart-outline' : 'lock-closed-outline'}
          title={t(`reports.${state}.title`)}
          message={t(`reports.${state}.message`)}
        >
          <Button
            label={t(`reports.${state}.action`)}
            onPress={() => (isPro ? navigation.goBack() : navigation.navigate('Paywall'))}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <View style={layout.wrap}>
        {RANGES.map((range) => (
          <Pill
            key={range.name}
            label={t(`reports.range.${range.name}`)}
            isSelected={range.weekCount === weekCount}
            onPress={() => setWeekCount(range.weekCount)}
          />
        ))}
      </View>
      <WeeklyScoresCard weeks={report.weeks} />
      <CategoryCounts categoryCounts={report.categoryCounts} />
    </Screen>
  );
}
