import { StackActions, useNavigation } from '@react-navigation/native';
import { MAX_RECORDING_COUNT, type ActiveSession } from '../../domain/practice/activeSession';
import { useAccount, useIsPro } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { t } from '../../locales/i18n';
import { submitPractice } from '../../store/practiceActions';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { LanguageModelNote } from '../ui/LanguageModelNote';
import { Notice } from '../ui/Notice';

interface SubmitControlsProps {
  session: ActiveSession;
  canRetry: boolean;
  onRetry: () => void;
}

export function SubmitControls({ session, canRetry, onRetry }: SubmitControlsProps) {
  const account = useAccount();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const count = MAX_RECORDING_COUNT - session.recordingCount;

  const submitting = useAsyncAction(async () => {
    const sessionId = await submitPractice(account);
    if (sessionId) navigation.dispatch(StackActions.replace('Result', { sessionId, isNew: true }));
  });

  return (
    <>
      {submitting.error ? <Notice tone="danger" message={submitting.error} /> : null}
      {isPro ? (
        <LanguageModelNote content="transcript" />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('practice.record.adNotice')}
        </AppText>
      )}
      <Button label={t('practice.record.submit')} onPress={submitting.run} />
      <Button
        label={count > 0 ? t('practice.record.retry', { count }) : t('practice.record.noRetries')}
        variant="plain"
        icon="refresh"
        isDisabled={count === 0 || !canRetry}
        onPress={onRetry}
      />
    </>
  );
}
