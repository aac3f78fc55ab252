import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { logWarning } from '../logging';

/**
 * Android needs no mode, and setting one there turns on the speakerphone of a call in progress.
 * Deactivating audio there would also disable playback.
 */
const HAS_AUDIO_SESSION = Platform.OS === 'ios';

const SHARED_MODE = {
  playsInSilentMode: true,
  shouldRouteThroughEarpiece: false,
  // Only this value also resets the recognizer's `measurement` mode, which plays quietly.
  interruptionMode: 'doNotMix',
} as const;

export async function enterRecordingMode(): Promise<void> {
  if (HAS_AUDIO_SESSION) await setAudioModeAsync({ ...SHARED_MODE, allowsRecording: true });
}

/**
 * Routes playback to the speaker, and deactivates the session so that other apps' audio resumes.
 * A failure is logged, since it must not lose a recording.
 */
export async function restorePlaybackMode(): Promise<void> {
  if (!HAS_AUDIO_SESSION) return;
  try {
    await setAudioModeAsync({ ...SHARED_MODE, allowsRecording: false });
    await setIsAudioActiveAsync(false);
  } catch (error) {
    logWarning('Restoring the playback audio mode failed.', error);
  }
}
