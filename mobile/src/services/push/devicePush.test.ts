import notifee, { AlarmType, AndroidNotificationSetting, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { systemClock } from '../clock/clock';
import { createDevicePush } from './devicePush';
import type { NotificationContent } from './push';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const mockNotifee = notifee as unknown as Record<keyof typeof notifee, jest.Mock>;
const CONTENT: NotificationContent = {
  id: 'daily',
  channel: 'reminders',
  title: 'Time for today’s topic',
  body: 'Next: <b> & <i>',
  target: 'plan',
};

async function scheduleReminder(alarm = AndroidNotificationSetting.ENABLED, delayMs = 60_000) {
  mockNotifee.getNotificationSettings.mockResolvedValue({ android: { alarm } });
  const push = createDevicePush({ clock: systemClock });
  await push.schedule(Date.now() + delayMs, CONTENT);
  const [notification, trigger] = mockNotifee.createTriggerNotification.mock.lastCall ?? [];
  return { push, notification, trigger };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockNotifee.getInitialNotification.mockResolvedValue(null);
});

test('creates an exact one-shot trigger', async () => {
  const { trigger } = await scheduleReminder();

  expect(trigger.timestamp).toBe(Date.now() + 60_000);
  expect(trigger.alarmManager.type).toBe(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
  expect(trigger.repeatFrequency).toBeUndefined();
});

test('creates an inexact trigger when exact alarms are denied', async () => {
  const { trigger } = await scheduleReminder(AndroidNotificationSetting.DISABLED);

  expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
});

test('creates no trigger for a time that has passed', async () => {
  const { trigger } = await scheduleReminder(AndroidNotificationSetting.ENABLED, -1);

  expect(trigger).toBeUndefined();
});

test('escapes markup where the platform would render it', async () => {
  const { notification } = await scheduleReminder();

  expect(notification.body).toBe(
    Platform.OS === 'android' ? 'Next: &lt;b> &amp; &lt;i>' : CONTENT.body,
  );
});

test('lists a notification as it was scheduled', async () => {
  const { push, notification, trigger } = await scheduleReminder();
  mockNotifee.getTriggerNotifications.mockResolvedValue([{ notification, trigger }]);

  expect(await push.listScheduled()).toEqual([{ ...CONTENT, timeMs: trigger.timestamp }]);
});

test('delivers the tap that launched the app', async () => {
  const { push, notification } = await scheduleReminder();
  mockNotifee.getInitialNotification.mockResolvedValue({ notification });
  const listener = jest.fn();

  push.subscribeToTaps(listener);
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([['plan']]);
});

test('does not repeat the launch tap for a later subscriber', async () => {
  const { push, notification } = await scheduleReminder();
  mockNotifee.getInitialNotification.mockResolvedValue({ notification });
  push.subscribeToTaps(jest.fn());
  await jest.runAllTimersAsync();
  const listener = jest.fn();

  push.subscribeToTaps(listener);
  await jest.runAllTimersAsync();

  expect(listener).not.toHaveBeenCalled();
});

test('delivers a background tap that preceded the subscription', async () => {
  const { push, notification } = await scheduleReminder();
  const [handleEvent] = mockNotifee.onBackgroundEvent.mock.lastCall;
  const listener = jest.fn();

  await handleEvent({ type: EventType.PRESS, detail: { notification } });
  push.subscribeToTaps(listener);
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([['plan']]);
});
