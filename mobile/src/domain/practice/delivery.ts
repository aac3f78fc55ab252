import { countWords } from '../text/tokenize';

const LONG_PAUSE_MS = 2000;
/** A recording whose levels vary by less than this holds only background noise. */
const MIN_SPEECH_LEVEL_RANGE = 0.1;
/** The position of the speech threshold between the noise floor and the peak. */
const SPEECH_THRESHOLD_RATIO = 0.25;

export interface LevelSample {
  offsetMs: number;
  /** From 0 (silence) to 1. */
  level: number;
}

/** The threshold follows the recording's own noise floor, since microphones and rooms differ. */
function getVoicedSamples(samples: readonly LevelSample[]): LevelSample[] {
  const levels = samples.map(({ level }) => level).sort((a, b) => a - b);
  const noiseFloor = levels[Math.floor(levels.length * 0.02)] ?? 0;
  const range = (levels[Math.floor(levels.length * 0.98)] ?? 0) - noiseFloor;
  if (range < MIN_SPEECH_LEVEL_RANGE) return [];
  return samples.filter(({ level }) => level > noiseFloor + range * SPEECH_THRESHOLD_RATIO);
}

/** False without samples, because that says nothing about the audio. */
export function isSilent(samples: readonly LevelSample[]): boolean {
  return samples.length > 0 && getVoicedSamples(samples).length === 0;
}

/** Counts silences of 2 s or more, excluding those before the first and after the last word. */
export function countLongPauses(samples: readonly LevelSample[]): number {
  const offsets = getVoicedSamples(samples).map(({ offsetMs }) => offsetMs);
  return offsets.filter((offset, index) => offset - (offsets[index - 1] ?? offset) > LONG_PAUSE_MS)
    .length;
}

export function calculateWordsPerMinute(transcript: string, durationSec: number): number {
  return durationSec > 0 ? Math.round((countWords(transcript) * 60) / durationSec) : 0;
}
