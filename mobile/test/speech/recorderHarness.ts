import type { Capture } from '../../src/domain/practice/capture';
import { systemClock } from '../../src/services/clock/clock';
import { deviceFileStore } from '../../src/services/files/deviceFileStore';
import { createDeviceSpeechRecorder } from '../../src/services/speech/deviceSpeechRecorder';
import type { CaptureOptions } from '../../src/services/speech/speechRecorder';
import { emit, resetRecognizer } from './speechRecognitionStub';

let idCount = 0;

export const recorder = createDeviceSpeechRecorder({
  clock: systemClock,
  files: deviceFileStore,
  createId: () => `capture-${idCount++}`,
});
export const onLevel = jest.fn();
export const onInterrupted = jest.fn();
export const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

export function resetHarness() {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  resetRecognizer();
}

export function requestCapture(options: Partial<CaptureOptions> = {}) {
  return recorder.startCapture({
    vocabulary: [],
    isOnline: true,
    onLevel,
    onInterrupted,
    ...options,
  });
}

/** Starts a capture whose recognizer reports `start`. */
export async function startCapture(options: Partial<CaptureOptions> = {}) {
  const capture = requestCapture(options);
  await advanceTime(0);
  emit('start');
  return capture;
}

export async function readAudio({ audio }: Capture) {
  return new Uint8Array(await deviceFileStore.readBytes(audio?.name ?? 'missing'));
}
