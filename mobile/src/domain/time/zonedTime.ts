import { getLocalDate, MS_PER_DAY, type LocalDate } from './localDate';

const MS_PER_MINUTE = 60_000;

/** Returns a function that gives the zone's offset from UTC at a whole minute. */
function createOffsetReader(timeZone: string): (timestampMs: number) => number {
  const formatter = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
  return (timestampMs) => {
    const [hour = 0, minute = 0] = formatter.format(timestampMs).split(':').map(Number);
    // Some engines format midnight as 24:00.
    const sinceMidnightMs = ((hour % 24) * 60 + minute) * MS_PER_MINUTE;
    return Date.parse(getLocalDate(timestampMs, timeZone)) + sinceMidnightMs - timestampMs;
  };
}

/**
 * Returns the instant at which clocks in `timeZone` show `time` (`HH:mm`), for each of `dates`.
 * A time that a clock change repeats is its first occurrence; one that it skips moves forward.
 */
export function getZonedTimestamps(
  dates: readonly LocalDate[],
  time: string,
  timeZone: string,
): number[] {
  const getOffsetMs = createOffsetReader(timeZone);
  return dates.map((date) => {
    const wallClockMs = Date.parse(`${date}T${time}:00Z`);
    const offsetBeforeMs = getOffsetMs(wallClockMs - MS_PER_DAY);
    const offsetAfterMs = getOffsetMs(wallClockMs + MS_PER_DAY);
    const offsetMs = [offsetBeforeMs, offsetAfterMs].find(
      (candidateMs) => getOffsetMs(wallClockMs - candidateMs) === candidateMs,
    );
    return wallClockMs - (offsetMs ?? offsetBeforeMs);
  });
}
