import { useState } from 'react';
import { logWarning } from '../../services/logging';
import type { PushPermission } from '../../services/push/push';
import { updateUser } from '../../store/profileActions';
import { useAccount, useUser } from '../useAccount';
import { useAsyncAction } from '../useAsyncAction';
import { useForeground } from '../useForeground';

export function useReminderSetting() {
  const account = useAccount();
  const { push } = account.services;
  const { remindersOn, reminderTime } = useUser();
  const [permission, setPermission] = useState<PushPermission | null>(null);

  useForeground(() => {
    push.getPermission().then(setPermission, (error: unknown) => {
      logWarning('Reading the notification permission failed.', error);
    });
  });

  const switching = useAsyncAction(async (isOn: boolean) => {
    if (isOn) setPermission((await push.register()) ? 'granted' : 'denied');
    // Stored even after a refusal, so that allowing notifications in the system settings suffices.
    updateUser(account, { remindersOn: isOn });
  });

  return {
    isOn: remindersOn && (permission === null || permission === 'granted'),
    // Android also reports 'denied' for a permission that was never requested.
    isBlocked: remindersOn && permission === 'denied',
    time: reminderTime,
    error: switching.error,
    setIsOn: switching.run,
    setTime: (time: string) => updateUser(account, { reminderTime: time }),
  };
}
