import { useState } from 'react';
import { t } from '../../locales/i18n';
import { showToast } from '../../services/feedback/toast';
import { logWarning } from '../../services/logging';
import { updateUser } from '../../store/profileActions';
import { useAccount, useUser } from '../useAccount';
import { useAsyncAction } from '../useAsyncAction';

type SetupStep = 'microphone' | 'speechModel' | 'reminder';

export function useSetup() {
  const account = useAccount();
  const { recorder, push } = account.services;
  const [step, setStep] = useState<SetupStep>('microphone');
  const [reminderTime, setReminderTime] = useState(useUser().reminderTime);

  function finishSetup(remindersOn: boolean): void {
    updateUser(account, { reminderTime, remindersOn });
    account.profile.setState({ isSetupComplete: true });
  }

  const allowMicrophone = useAsyncAction(async () => {
    const isGranted = (await recorder.requestPermission()) === 'granted';
    const canDownload = isGranted && (await recorder.getTranscriptionSupport()) === 'downloadable';
    setStep(canDownload ? 'speechModel' : 'reminder');
  });

  function downloadSpeechModel(): void {
    recorder.downloadSpeechModel().catch((error: unknown) => {
      logWarning('Downloading the speech model failed.', error);
      showToast(t('onboarding.speechModel.failed'));
    });
    setStep('reminder');
  }

  const enableReminders = useAsyncAction(async () => {
    const isAllowed = await push.register();
    if (!isAllowed) showToast(t('onboarding.reminder.refused'));
    finishSetup(isAllowed);
  });

  return {
    step,
    reminderTime,
    setReminderTime,
    allowMicrophone,
    downloadSpeechModel,
    skipToReminder: () => setStep('reminder'),
    enableReminders,
    skipReminders: () => finishSetup(false),
  };
}
