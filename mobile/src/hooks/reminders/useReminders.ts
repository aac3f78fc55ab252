import { useNotificationSchedule } from './useNotificationSchedule';
import { useNotificationTaps } from './useNotificationTaps';

/** Mount it once, in the tab navigator. */
export function useReminders(): void {
  useNotificationSchedule();
  useNotificationTaps();
}
