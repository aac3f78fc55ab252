import type {
  NotificationTarget,
  Push,
  PushPermission,
  ScheduledNotification,
} from '../src/services/push/push';
import { createTapChannel } from '../src/services/push/tapChannel';

export interface FakePush extends Push {
  script: {
    permission: PushPermission;
    /** The user's answer to the system prompt, which appears only while undetermined. */
    promptAnswer: 'granted' | 'denied';
    /** The target of the notification that launched the app. */
    launchTarget: NotificationTarget | null;
  };
  calls: ('register' | 'schedule' | 'cancel')[];
  tapNotification: (target: NotificationTarget) => void;
}

export function createFakePush(): FakePush {
  const script: FakePush['script'] = {
    permission: 'granted',
    promptAnswer: 'granted',
    launchTarget: null,
  };
  const calls: FakePush['calls'] = [];
  const notificationById = new Map<string, ScheduledNotification>();
  const taps = createTapChannel();

  return {
    script,
    calls,
    tapNotification: taps.publish,
    async register() {
      calls.push('register');
      if (script.permission === 'undetermined') script.permission = script.promptAnswer;
      return script.permission === 'granted';
    },
    getPermission: async () => script.permission,
    async schedule(timeMs, content) {
      calls.push('schedule');
      notificationById.set(content.id, { ...content, timeMs });
    },
    async cancel(ids = [...notificationById.keys()]) {
      calls.push('cancel');
      for (const id of ids) notificationById.delete(id);
    },
    listScheduled: async () => [...notificationById.values()].sort((a, b) => a.timeMs - b.timeMs),
    subscribeToTaps(listener) {
      if (script.launchTarget) taps.publish(script.launchTarget);
      script.launchTarget = null;
      return taps.subscribe(listener);
    },
  };
}
