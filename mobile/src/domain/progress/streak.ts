import { getDayNumber, type LocalDate } from '../time/localDate';
import type { PracticeSessionSummary } from '../types';

export interface Streak {
  current: number;
  best: number;
  lastActiveDate: LocalDate | null;
}

export function getActiveDates(sessions: readonly PracticeSessionSummary[]): Set<LocalDate> {
  return new Set(
    sessions.filter(({ state }) => state === 'scored').map(({ localDate }) => localDate),
  );
}

/** A date in `skippedDates` neither extends nor breaks the streak. */
export function calculateStreak(
  activeDates: ReadonlySet<LocalDate>,
  today: LocalDate,
  skippedDates: readonly LocalDate[],
): Streak {
  const skippedDays = new Set(skippedDates.map(getDayNumber));

  function hasMissedDay(fromDay: number, toDay: number): boolean {
    for (let day = fromDay + 1; day < toDay; day += 1) {
      if (!skippedDays.has(day)) return true;
    }
    return false;
  }

  const sortedDates = [...activeDates].sort();
  let length = 0;
  let best = 0;
  let previousDay = Infinity;
  for (const day of sortedDates.map(getDayNumber)) {
    length = hasMissedDay(previousDay, day) ? 1 : length + 1;
    best = Math.max(best, length);
    previousDay = day;
  }
  return {
    current: hasMissedDay(previousDay, getDayNumber(today)) ? 0 : length,
    best,
    lastActiveDate: sortedDates.at(-1) ?? null,
  };
}
