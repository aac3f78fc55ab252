import { MAX_RECORDING_SECONDS } from '../../domain/practice/activeSession';
import { useClockValue } from '../useClockValue';
import type { CaptureState } from './useCapture';

export function useCapturedSeconds(state: CaptureState): number {
  return useClockValue((nowMs) => {
    if (state.phase !== 'capturing') return 0;
    const elapsedSeconds = Math.floor((nowMs - state.startedAtMs) / 1000);
    return Math.min(Math.max(elapsedSeconds, 0), MAX_RECORDING_SECONDS);
  }, 100);
}
