import {
  getStudiedSeconds,
  STUDY_SECONDS,
  type ActiveSession,
} from '../../domain/practice/activeSession';
import { useClockValue } from '../../hooks/useClockValue';
import { formatDuration } from '../../locales/format';
import { t } from '../../locales/i18n';
import { TimerRing } from './TimerRing';

export function StudyTimer({ session, size }: { session: ActiveSession; size?: number }) {
  const remainingSeconds = useClockValue(
    (nowMs) => STUDY_SECONDS - getStudiedSeconds(session, nowMs),
    250,
  );
  return (
    <TimerRing
      progress={remainingSeconds / STUDY_SECONDS}
      value={formatDuration(remainingSeconds)}
      caption={t(remainingSeconds > 0 ? 'practice.study.left' : 'practice.study.timeUp')}
      label={t('practice.study.timerLabel', { count: Math.ceil(remainingSeconds / 60) })}
      color="action"
      size={size}
    />
  );
}
