import { View } from 'react-native';
import type { WeekReport } from '../../domain/progress/reports';
import { formatLocalDate } from '../../locales/format';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ChangeBadge } from '../ui/ChangeBadge';
import { Notice } from '../ui/Notice';
import { ScoreChart } from './ScoreChart';

export function WeeklyScoresCard({ weeks }: { weeks: readonly WeekReport[] }) {
  const latestIndex = weeks.findLastIndex(({ averages }) => averages !== null);
  const latest = weeks[latestIndex];
  if (!latest?.averages) {
    return <Notice icon="stats-chart-outline" message={t('reports.noScores')} />;
  }
  const previous = weeks[latestIndex - 1]?.averages;

  return (
    <Card>
      <View style={layout.tightStack}>
        <AppText role="heading" variant="overline" color="textSecondary">
          {latestIndex === weeks.length - 1
            ? t('reports.thisWeek')
            : t('reports.weekOf', { date: formatLocalDate(latest.weekStart, 'd MMM') })}
        </AppText>
        <View style={layout.wrap}>
          <AppText variant="score">{latest.averages.overall}</AppText>
          {previous && (
            <ChangeBadge
              difference={latest.averages.overall - previous.overall}
              formatLabel={(direction, points) => t(`reports.${direction}`, { points })}
            />
          )}
        </View>
      </View>
      <ScoreChart weeks={weeks} />
    </Card>
  );
}
