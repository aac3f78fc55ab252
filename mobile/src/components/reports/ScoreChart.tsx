import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';
import type { WeekReport } from '../../domain/progress/reports';
import { SCORE_DIMENSIONS } from '../../domain/types';
import { formatLocalDate } from '../../locales/format';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import type { ColorName } from '../../styles/palettes';
import { CHART_HEIGHT, CHART_INSET, useStyles } from '../../styles/reports/ScoreChart.styles';
import { useTheme } from '../../styles/theme';
import { AppText } from '../ui/AppText';

type Dimension = (typeof SCORE_DIMENSIONS)[number];

const GRID_SCORES = [10, 5, 0];
/** A longer range is labelled with months. */
const MAX_DATED_WEEK_COUNT = 26;
/** Each line has its own dash pattern, so that colour is never the only cue. */
const STROKE_BY_DIMENSION: Record<Dimension, { color: ColorName; dashes?: number[] }> = {
  informativeness: { color: 'text' },
  accuracy: { color: 'accent', dashes: [9, 5] },
  structure: { color: 'science', dashes: [0.1, 5] },
  delivery: { color: 'warning', dashes: [4, 5] },
};

function getY(score: number): number {
  return CHART_INSET + (1 - score / 10) * (CHART_HEIGHT - 2 * CHART_INSET);
}

/** A week without scores breaks the line. `dots` marks the last point of each unbroken run. */
function buildPaths(weeks: readonly WeekReport[], dimension: Dimension, width: number) {
  let line = '';
  let dots = '';
  weeks.forEach(({ averages }, index) => {
    if (!averages) return;
    const x = CHART_INSET + (index / (weeks.length - 1)) * (width - 2 * CHART_INSET);
    const point = `${x} ${getY(averages[dimension])}`;
    line += `${weeks[index - 1]?.averages ? 'L' : 'M'}${point}`;
    if (!weeks[index + 1]?.averages) dots += `M${point}h0.1`;
  });
  return { line, dots };
}

function Series({ dimension, line, dots }: { dimension: Dimension; line: string; dots?: string }) {
  const { colors } = useTheme();
  const { color, dashes } = STROKE_BY_DIMENSION[dimension];
  return (
    <G fill="none" stroke={colors[color]} strokeLinecap="round" strokeLinejoin="round">
      <Path d={line} strokeWidth={2.5} strokeDasharray={dashes} />
      {dots ? <Path d={dots} strokeWidth={8} /> : null}
    </G>
  );
}

export function ScoreChart({ weeks }: { weeks: readonly WeekReport[] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const weeklyAverages = weeks.flatMap(({ averages }) => averages ?? []);
  const dimensions = SCORE_DIMENSIONS.map((dimension) => ({
    dimension,
    name: t(`result.inDepth.dimension.${dimension}`),
    first: weeklyAverages[0]?.[dimension].toFixed(1),
    last: weeklyAverages.at(-1)?.[dimension].toFixed(1),
  }));
  const trendKey = weeklyAverages.length > 1 ? 'reports.trend' : 'reports.singleWeek';
  const trends = dimensions.map((values) => t(trendKey, values)).join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('reports.chartLabel', { trends })}
      style={layout.stack}
    >
      <View style={styles.plot}>
        <View style={styles.scoreAxis}>
          {GRID_SCORES.map((score) => (
            <AppText key={score} variant="label" color="textSecondary" maxFontSizeMultiplier={1}>
              {score}
            </AppText>
          ))}
        </View>
        <View
          style={layout.fill}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg width={width} height={CHART_HEIGHT}>
            {GRID_SCORES.map((score) => (
              <Line
                key={score}
                x1={0}
                x2={width}
                y1={getY(score)}
                y2={getY(score)}
                stroke={colors.border}
              />
            ))}
            {SCORE_DIMENSIONS.map((dimension) => (
              <Series
                key={dimension}
                dimension={dimension}
                {...buildPaths(weeks, dimension, width)}
              />
            ))}
          </Svg>
          <View style={styles.dateAxis}>
            {[weeks[0], weeks.at(-1)].map((week) => (
              <AppText
                key={week?.weekStart}
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={1.4}
              >
                {week &&
                  formatLocalDate(
                    week.weekStart,
                    weeks.length > MAX_DATED_WEEK_COUNT ? 'MMM yyyy' : 'd MMM',
                  )}
              </AppText>
            ))}
          </View>
        </View>
      </View>
      <View style={layout.tightStack}>
        {dimensions.map(({ dimension, name, last }) => (
          <View key={dimension} style={layout.tightRow}>
            <Svg width={26} height={8}>
              <Series dimension={dimension} line="M2 4H25" />
            </Svg>
            <AppText variant="caption" style={layout.fill}>
              {name}
            </AppText>
            <AppText variant="captionStrong">{last}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
