import { setAudioModeAsync } from 'expo-audio';
import { logWarning } from '../logging';

const SHARED_MODE = {
  playsInSilentMode: true,
  shouldRouteThroughEarpiece: false,
  // On iOS only this value also resets the recognizer's `measurement` mode, which plays quietly.
  interruptionMode: 'doNotMix',
} as const;

export function enterRecordingMode(): Promise<void> {
  return setAudioModeAsync({ ...SHARED_MODE, allowsRecording: true });
}

/** Routes playback to the speaker. A failure is logged, since it must not lose a recording. */
export async function restorePlaybackMode(): Promise<void> {
  try {
    await setAudioModeAsync({ ...SHARED_MODE, allowsRecording: false });
  } catch (error) {
    logWarning('Restoring the playback audio mode failed.', error);
  }
}
