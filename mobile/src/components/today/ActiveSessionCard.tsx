import {
  getStudiedSeconds,
  STUDY_SECONDS,
  type ActiveSession,
} from '../../domain/practice/activeSession';
import { useCancelSession } from '../../hooks/practice/useCancelSession';
import { useClockValue } from '../../hooks/useClockValue';
import { useOpenActiveSession } from '../../hooks/useStartTopic';
import { formatDuration } from '../../locales/format';
import { t } from '../../locales/i18n';
import { Button } from '../ui/Button';
import { TopicHero } from './TopicHero';

function describeProgress(session: ActiveSession, remainingSeconds: number) {
  if (session.recording) {
    return { status: t('today.resume.recorded'), action: t('today.resume.continueSubmitting') };
  }
  if (session.state === 'recording') {
    return { status: t('today.resume.recording'), action: t('today.resume.continueRecording') };
  }
  if (remainingSeconds === 0) {
    return { status: t('today.resume.timeUp'), action: t('common.continue') };
  }
  return {
    status: t('today.resume.studying', { time: formatDuration(remainingSeconds) }),
    action: t('today.resume.continueStudying'),
  };
}

export function ActiveSessionCard({ session }: { session: ActiveSession }) {
  const openActiveSession = useOpenActiveSession();
  const cancelSession = useCancelSession();
  const remainingSeconds = useClockValue(
    (nowMs) =>
      session.state === 'studying' ? STUDY_SECONDS - getStudiedSeconds(session, nowMs) : 0,
    500,
  );
  const { status, action } = describeProgress(session, remainingSeconds);
  return (
    <TopicHero
      topic={session.topic}
      overline={t('today.resume.overline')}
      details={[{ icon: 'time-outline', text: status }]}
    >
      <Button label={action} onPress={openActiveSession} />
      <Button label={t('practice.cancel.label')} variant="plain" onPress={cancelSession} />
    </TopicHero>
  );
}
