/** A calendar date as `YYYY-MM-DD`. Such strings sort chronologically. */
export type LocalDate = string;

export const MS_PER_DAY = 86_400_000;
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

export function getLocalDate(timestampMs: number, timeZone: string): LocalDate {
  const formatter =
    formatterByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formatterByTimeZone.set(timeZone, formatter);
  const [month, day, year] = formatter.format(timestampMs).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the days since 1970-01-01. A date-only string parses as UTC, so DST has no effect. */
export function getDayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date((getDayNumber(date) + dayCount) * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
}

/** Returns the dates that an eastward switch of time zone ends early or skips entirely. */
export function getSkippedDates(nowMs: number, fromZone: string, toZone: string): LocalDate[] {
  const fromDate = getLocalDate(nowMs, fromZone);
  const dayCount = getDayNumber(getLocalDate(nowMs, toZone)) - getDayNumber(fromDate);
  return Array.from({ length: Math.max(dayCount, 0) }, (_, index) => addDays(fromDate, index));
}
