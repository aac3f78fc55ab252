import { addDays, getWeekStart, type LocalDate } from './localDate';

/** A calendar month as `YYYY-MM`. */
export type Month = string;

export function getMonth(date: LocalDate): Month {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getNextMonth(month: Month): Month {
  return getMonth(addDays(`${month}-01`, 31));
}

export function getPreviousMonth(month: Month): Month {
  return getMonth(addDays(`${month}-01`, -1));
}

export function getWeekDates(date: LocalDate): LocalDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));
}

/** Returns the whole weeks, Monday first, that overlap `month`. */
export function getMonthWeeks(month: Month): LocalDate[][] {
  const weeks: LocalDate[][] = [];
  for (let date = getWeekStart(`${month}-01`); getMonth(date) <= month; date = addDays(date, 7)) {
    weeks.push(getWeekDates(date));
  }
  return weeks;
}
