import { Benefit } from '../components/onboarding/Benefit';
import { SetupStep } from '../components/onboarding/SetupStep';
import { useSetup } from '../hooks/onboarding/useSetup';
import { useServices } from '../hooks/useApp';
import { t } from '../locales/i18n';

export function SetupScreen() {
  const { TimePicker } = useServices();
  const setup = useSetup();

  switch (setup.step) {
    case 'microphone':
      return (
        <SetupStep
          number={1}
          icon="mic-outline"
          title={t('onboarding.microphone.title')}
          message={t('onboarding.microphone.message')}
          actionLabel={t('onboarding.microphone.allow')}
          action={setup.allowMicrophone}
          skipLabel={t('common.notNow')}
          onSkip={setup.skipToReminder}
        >
          <Benefit icon="radio-button-on-outline" text={t('onboarding.microphone.whenRecording')} />
          <Benefit icon="lock-closed-outline" text={t('onboarding.microphone.private')} />
        </SetupStep>
      );
    case 'speechModel':
      return (
        <SetupStep
          number={1}
          icon="cloud-download-outline"
          title={t('onboarding.speechModel.title')}
          message={t('onboarding.speechModel.message')}
          actionLabel={t('onboarding.speechModel.download')}
          action={{ run: setup.downloadSpeechModel }}
          skipLabel={t('common.notNow')}
          onSkip={setup.skipToReminder}
        />
      );
    case 'reminder':
      return (
        <SetupStep
          number={2}
          icon="notifications-outline"
          title={t('onboarding.reminder.title')}
          message={t('onboarding.reminder.message')}
          actionLabel={t('onboarding.reminder.enable')}
          action={setup.enableReminders}
          skipLabel={t('onboarding.reminder.skip')}
          onSkip={setup.skipReminders}
        >
          <TimePicker time={setup.reminderTime} onChange={setup.setReminderTime} />
        </SetupStep>
      );
  }
}
