import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from '../domain/time/localDate';
import { t } from './i18n';

/** `pattern` uses the date-fns tokens. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** Formats a duration as `m:ss`. */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.round(totalSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatDifficulty(difficulty: number): string {
  if (difficulty === 1) return t('common.difficulty.easy');
  return t(difficulty === 2 ? 'common.difficulty.medium' : 'common.difficulty.hard');
}

/** Returns the city of an IANA time zone: "New York" for "America/New_York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replace(/_/g, ' ');
}
