import type { Push, ScheduledNotification } from './push';

const COMPARED_FIELDS = ['id', 'timeMs', 'title', 'body', 'target'] as const;

function isSameNotification(a: ScheduledNotification, b: ScheduledNotification): boolean {
  return COMPARED_FIELDS.every((field) => a[field] === b[field]);
}

/** Makes the schedule equal to `expected`. `shouldReplaceAll` also recreates unchanged entries. */
export async function reconcileNotifications(
  push: Push,
  expected: readonly ScheduledNotification[],
  { shouldReplaceAll = false } = {},
): Promise<void> {
  const scheduled = await push.listScheduled();
  const obsoleteIds = scheduled
    .map(({ id }) => id)
    .filter((id) => !expected.some((notification) => notification.id === id));
  if (obsoleteIds.length > 0) await push.cancel(obsoleteIds);

  for (const notification of expected) {
    const isScheduled = scheduled.some((other) => isSameNotification(notification, other));
    const { timeMs, ...content } = notification;
    if (shouldReplaceAll || !isScheduled) await push.schedule(timeMs, content);
  }
}
