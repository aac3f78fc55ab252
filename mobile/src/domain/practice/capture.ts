import { countWords } from '../text/tokenize';
import type { StoredFile } from '../types';
import { MAX_RECORDING_SECONDS, MIN_RECORDING_SECONDS, type Recording } from './activeSession';
import { countLongPauses, isSilent, type LevelSample } from './delivery';

/** The output of the microphone. A phone gives a transcript, audio, or both. */
export interface Capture {
  /** Null when no recognizer ran or it failed; empty when it heard no words. */
  transcript: string | null;
  audio: StoredFile | null;
  durationSec: number;
  levels: LevelSample[];
}

export type CaptureProblem = 'tooShort' | 'noWords' | 'failed';

/** A capture with a problem is discarded and costs no retry. */
export function findCaptureProblem(
  capture: Capture,
  canServerTranscribe: boolean,
): CaptureProblem | null {
  if (capture.durationSec < MIN_RECORDING_SECONDS) return 'tooShort';
  if (capture.transcript !== null) return countWords(capture.transcript) === 0 ? 'noWords' : null;
  if (!capture.audio || !canServerTranscribe) return 'failed';
  return isSilent(capture.levels) ? 'noWords' : null;
}

export function createRecording({ transcript, audio, durationSec, levels }: Capture): Recording {
  return {
    transcript,
    audio,
    durationSec: Math.min(durationSec, MAX_RECORDING_SECONDS),
    longPauseCount: countLongPauses(levels),
  };
}
