import { STUDY_SECONDS, type ActiveSession } from '../practice/activeSession';
import { calculateStreak } from '../progress/streak';
import { addDays, getLocalDate, type LocalDate } from '../time/localDate';
import { getZonedTimestamps } from '../time/zonedTime';
import type { User } from '../types';

/** Android allows 50 pending triggers and iOS 64. Each use of the app extends the schedule. */
const SCHEDULED_DAY_COUNT = 30;
/** The time after the study timer in which the user is probably recording. */
const RECORDING_WINDOW_MS = 5 * 60_000;

export interface Reminder {
  fireAtMs: number;
  /** The streak that will still be intact at `fireAtMs` without further practice. */
  streakLength: number;
}

export interface ReminderContext {
  nowMs: number;
  /** Reminders follow the device's clock. Whether a day is done follows `user.timezone`. */
  deviceTimeZone: string;
  user: Pick<User, 'reminderTime' | 'remindersOn' | 'timezone' | 'skippedDates'>;
  activeDates: ReadonlySet<LocalDate>;
  activeSession: ActiveSession | null;
}

export function getStudyEndMs(session: ActiveSession): number {
  return session.studyStartedAtMs + STUDY_SECONDS * 1000;
}

/** Returns the upcoming daily reminders, without those of finished days or during a session. */
export function planReminders(context: ReminderContext): Reminder[] {
  const { nowMs, deviceTimeZone, user, activeDates, activeSession } = context;
  if (!user.remindersOn) return [];
  const today = getLocalDate(nowMs, deviceTimeZone);
  const dates = Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) => addDays(today, index));
  const sessionEndMs = activeSession ? getStudyEndMs(activeSession) + RECORDING_WINDOW_MS : 0;

  const reminders: Reminder[] = [];
  for (const fireAtMs of getZonedTimestamps(dates, user.reminderTime, deviceTimeZone)) {
    const streakDate = getLocalDate(fireAtMs, user.timezone);
    if (fireAtMs <= Math.max(nowMs, sessionEndMs) || activeDates.has(streakDate)) continue;
    const hasStreakEnded = reminders.at(-1)?.streakLength === 0;
    const streakLength = hasStreakEnded
      ? 0
      : calculateStreak(activeDates, streakDate, user.skippedDates).current;
    reminders.push({ fireAtMs, streakLength });
  }
  return reminders;
}
