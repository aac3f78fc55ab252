import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { t } from '../../locales/i18n';
import type { Clock } from '../clock/clock';
import { logWarning } from '../logging';
import {
  NOTIFICATION_TARGETS,
  type NotificationContent,
  type NotificationTarget,
  type Push,
  type PushPermission,
  type ScheduledNotification,
} from './push';
import { createTapChannel } from './tapChannel';

const IMPORTANCE_BY_CHANNEL = {
  reminders: AndroidImportance.DEFAULT,
  studyTimer: AndroidImportance.HIGH,
};
const HIDDEN_IN_FOREGROUND = { alert: false, banner: false, list: false, sound: false };

function getPermission({ authorizationStatus }: NotificationSettings): PushPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

function getTarget(notification: Notification | undefined): NotificationTarget {
  return NOTIFICATION_TARGETS.find((target) => target === notification?.data?.target) ?? 'today';
}

function parseNotification(notification: Notification): ScheduledNotification {
  const { id = '', data } = notification;
  return {
    id,
    title: String(data?.title),
    body: String(data?.body),
    channel: data?.channel === 'studyTimer' ? 'studyTimer' : 'reminders',
    target: getTarget(notification),
    timeMs: Number(data?.timeMs),
  };
}

/** Notifee parses the text as HTML on Android, and a title can come from the user's notes. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

function buildNotification(timeMs: number, { id, ...content }: NotificationContent): Notification {
  return {
    id,
    title: escapeText(content.title),
    body: escapeText(content.body),
    data: { ...content, timeMs: String(timeMs) },
    android: {
      channelId: content.channel,
      smallIcon: 'notification_icon',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', foregroundPresentationOptions: HIDDEN_IN_FOREGROUND },
  };
}

/** Call it while the entry module loads: Android delivers background taps before any render. */
export function createDevicePush({ clock }: { clock: Clock }): Push {
  const taps = createTapChannel();
  let hasReadLaunchTap = false;

  function publishTap({ type, detail }: Event): void {
    if (type === EventType.PRESS) taps.publish(getTarget(detail.notification));
  }

  /** Android reports the launch notification on every call, for as long as its activity exists. */
  async function publishLaunchTap(): Promise<void> {
    if (hasReadLaunchTap) return;
    hasReadLaunchTap = true;
    const initial = await notifee.getInitialNotification();
    if (initial) taps.publish(getTarget(initial.notification));
  }

  notifee.onBackgroundEvent(async (event) => publishTap(event));
  notifee.onForegroundEvent((event) => {
    publishTap(event);
    // Android has no option to hide a notification while the app is in the foreground.
    const id = event.detail.notification?.id;
    if (event.type !== EventType.DELIVERED || id === undefined) return;
    notifee.cancelDisplayedNotification(id).catch((error: unknown) => {
      logWarning(`Dismissing notification "${id}" failed.`, error);
    });
  });

  return {
    register: async () => getPermission(await notifee.requestPermission()) === 'granted',
    getPermission: async () => getPermission(await notifee.getNotificationSettings()),

    // Notifee's repeating triggers drift after a clock change or a reboot, so each is one-shot.
    async schedule(timeMs, content) {
      await notifee.createChannel({
        id: content.channel,
        name: t(`reminders.channels.${content.channel}`),
        importance: IMPORTANCE_BY_CHANNEL[content.channel],
        sound: 'default',
      });
      const { android } = await notifee.getNotificationSettings();
      const alarmType =
        android.alarm === AndroidNotificationSetting.DISABLED
          ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
      const delayMs = timeMs - clock.now();
      if (delayMs <= 0) return;
      await notifee.createTriggerNotification(buildNotification(timeMs, content), {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.now() + delayMs,
        alarmManager: { type: alarmType },
      });
    },

    cancel: (ids) => notifee.cancelAllNotifications(ids),

    async listScheduled() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.map(({ notification }) => parseNotification(notification));
    },

    subscribeToTaps(listener) {
      publishLaunchTap().catch((error: unknown) => {
        logWarning('Reading the launch notification failed.', error);
      });
      return taps.subscribe(listener);
    },
  };
}
