import { useEffect } from 'react';
import { MAX_RECORDING_SECONDS } from '../../domain/practice/activeSession';
import type { CaptureState } from '../../hooks/practice/useCapture';
import { useCapturedSeconds } from '../../hooks/practice/useCapturedSeconds';
import { t } from '../../locales/i18n';
import { playHaptic } from '../../services/feedback/haptics';
import { TimerRing } from './TimerRing';

const WARNING_SECONDS = 5;

export function CaptureCountdown({ state }: { state: CaptureState }) {
  const remainingSeconds = MAX_RECORDING_SECONDS - useCapturedSeconds(state);
  const isEnding = remainingSeconds <= WARNING_SECONDS;

  useEffect(() => {
    if (isEnding) playHaptic('tick');
  }, [isEnding, remainingSeconds]);

  // The label is constant, so that a screen reader does not speak into the recording.
  return (
    <TimerRing
      progress={remainingSeconds / MAX_RECORDING_SECONDS}
      value={state.phase === 'stopping' ? '…' : String(remainingSeconds)}
      caption={t(
        state.phase === 'capturing' ? 'practice.record.secondsLeft' : 'practice.record.seconds',
      )}
      label={t('practice.record.timerLabel')}
      color={isEnding ? 'streak' : 'accent'}
    />
  );
}
