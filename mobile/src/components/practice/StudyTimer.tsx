import { useEffect, useRef } from 'react';
import {
  getStudiedSeconds,
  STUDY_SECONDS,
  type ActiveSession,
} from '../../domain/practice/activeSession';
import { useClockValue } from '../../hooks/useClockValue';
import { formatDuration } from '../../locales/format';
import { t } from '../../locales/i18n';
import { playHaptic } from '../../services/feedback/haptics';
import { TimerRing } from './TimerRing';

export function StudyTimer({ session, size }: { session: ActiveSession; size?: number }) {
  const remainingSeconds = useClockValue(
    (nowMs) => STUDY_SECONDS - getStudiedSeconds(session, nowMs),
    250,
  );
  const isTimeUp = remainingSeconds === 0;
  const wasTimeUpRef = useRef(isTimeUp);

  useEffect(() => {
    if (isTimeUp && !wasTimeUpRef.current) playHaptic('impact');
    wasTimeUpRef.current = isTimeUp;
  }, [isTimeUp]);

  return (
    <TimerRing
      progress={isTimeUp ? 1 : remainingSeconds / STUDY_SECONDS}
      value={formatDuration(remainingSeconds)}
      caption={t(isTimeUp ? 'practice.study.timeUp' : 'practice.study.left')}
      label={t('practice.study.timerLabel', { count: Math.ceil(remainingSeconds / 60) })}
      color={isTimeUp ? 'success' : 'action'}
      size={size}
    />
  );
}
