import { addDays, getDayNumber, getWeekStart, type LocalDate } from '../time/localDate';
import { CATEGORIES, type Category, type PracticeSessionSummary } from '../types';

type InDepthSummary = NonNullable<PracticeSessionSummary['inDepth']>;

export interface WeekReport {
  weekStart: LocalDate;
  /** Null for a week without an in-depth score, which is a gap and not a zero. */
  averages: InDepthSummary | null;
}

export interface Report {
  /** The oldest comes first, and the last is the current week. */
  weeks: WeekReport[];
  /** The categories with at least one scored session, the most practised first. */
  categoryCounts: { category: Category; count: number }[];
}

function averageScores(scores: readonly InDepthSummary[]): InDepthSummary | null {
  if (scores.length === 0) return null;
  const getMean = (key: keyof InDepthSummary) =>
    scores.reduce((sum, score) => sum + score[key], 0) / scores.length;
  return {
    overall: Math.round(getMean('overall')),
    informativeness: getMean('informativeness'),
    accuracy: getMean('accuracy'),
    structure: getMean('structure'),
    delivery: getMean('delivery'),
  };
}

export function buildReport(
  sessions: readonly PracticeSessionSummary[],
  today: LocalDate,
  weekCount: number,
): Report {
  const firstDate = addDays(getWeekStart(today), -7 * (weekCount - 1));
  const scoredSessions = sessions.filter(
    ({ state, localDate }) => state === 'scored' && localDate >= firstDate,
  );

  const scoresByWeek = Array.from({ length: weekCount }, (): InDepthSummary[] => []);
  for (const { localDate, inDepth } of scoredSessions) {
    const weekIndex = Math.floor((getDayNumber(localDate) - getDayNumber(firstDate)) / 7);
    if (inDepth) scoresByWeek[weekIndex]?.push(inDepth);
  }

  return {
    weeks: scoresByWeek.map((scores, index) => ({
      weekStart: addDays(firstDate, 7 * index),
      averages: averageScores(scores),
    })),
    categoryCounts: CATEGORIES.map((category) => ({
      category,
      count: scoredSessions.filter((session) => session.category === category).length,
    }))
      .filter(({ count }) => count > 0)
      .sort((a, b) => b.count - a.count),
  };
}
