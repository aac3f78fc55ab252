export type PushPermission = 'granted' | 'denied' | 'undetermined';

export const NOTIFICATION_TARGETS = ['today', 'plan', 'session'] as const;
/** What a tap on the notification opens. */
export type NotificationTarget = (typeof NOTIFICATION_TARGETS)[number];

export interface NotificationContent {
  /** Scheduling an id again replaces its notification. */
  id: string;
  channel: 'reminders' | 'studyTimer';
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ScheduledNotification extends NotificationContent {
  timeMs: number;
}

/** Local notifications. No device token exists, and nothing is sent to a server. */
export interface Push {
  /** Asks for the notification permission, and resolves to whether it is granted. */
  register(): Promise<boolean>;
  getPermission(): Promise<PushPermission>;
  /** Shows `content` once, at `timeMs`. */
  schedule(timeMs: number, content: NotificationContent): Promise<void>;
  /** Without `ids`, removes every notification, scheduled or displayed. */
  cancel(ids?: string[]): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** `listener` also receives an earlier tap, such as the one that launched the app. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
