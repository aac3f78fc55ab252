import type { Capture } from '../../domain/practice/capture';
import type { LevelSample } from '../../domain/practice/delivery';
import type { Clock } from '../clock/clock';
import type { FileStore } from '../files/fileStore';
import type { ActiveCapture, CaptureOptions } from './speechRecorder';

export const LEVEL_INTERVAL_MS = 100;
const SILENCE_DBFS = -60;

export interface RecorderDependencies {
  clock: Clock;
  files: FileStore;
  createId: () => string;
}

export type CaptureListener = Pick<CaptureOptions, 'onLevel' | 'onInterrupted'>;
export type CaptureContent = Pick<Capture, 'transcript' | 'audio'>;

/** An open microphone. `stop` is called exactly once, after an interruption too. */
export interface CaptureSource {
  stop(): Promise<CaptureContent>;
}

/** Maps -60 to 0 dBFS onto 0 to 1. */
export function convertDecibelsToLevel(dbfs: number): number {
  return 1 - dbfs / SILENCE_DBFS;
}

/**
 * Adds the duration and the level samples to a source. Both come from `clock`, because native
 * recorders reset their duration when they stop.
 */
export async function trackCapture(
  clock: Clock,
  listener: CaptureListener,
  openSource: (listener: CaptureListener) => Promise<CaptureSource>,
): Promise<ActiveCapture> {
  const levels: LevelSample[] = [];
  let startedAt: number | null = null;
  let endedAt: number | null = null;

  const source = await openSource({
    onLevel(rawLevel) {
      if (startedAt === null || endedAt !== null) return;
      const level = Math.min(1, Math.max(0, rawLevel));
      levels.push({ offsetMs: clock.now() - startedAt, level });
      listener.onLevel(level);
    },
    onInterrupted() {
      if (endedAt !== null) return;
      endedAt = clock.now();
      listener.onInterrupted();
    },
  });
  startedAt = clock.now();

  async function finishCapture(): Promise<Capture> {
    endedAt ??= clock.now();
    const durationSec = Math.max(0, endedAt - (startedAt ?? endedAt)) / 1000;
    return { ...(await source.stop()), durationSec, levels };
  }

  let capture: Promise<Capture> | undefined;
  return { stop: () => (capture ??= finishCapture()) };
}
