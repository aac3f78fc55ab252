import { useMemo } from 'react';
import { calculateStreak, getActiveDates, type Streak } from '../domain/progress/streak';
import type { LocalDate } from '../domain/time/localDate';
import { useSessions, useToday, useUser } from './useAccount';

export function useStreak(): Streak & { activeDates: ReadonlySet<LocalDate> } {
  const sessions = useSessions();
  const today = useToday();
  const { skippedDates } = useUser();
  return useMemo(() => {
    const activeDates = getActiveDates(sessions);
    return { ...calculateStreak(activeDates, today, skippedDates), activeDates };
  }, [sessions, skippedDates, today]);
}
