import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { discardFile } from '../files/fileStore';
import {
  type CaptureListener,
  type CaptureSource,
  type RecorderDependencies,
  trackCapture,
} from './captureTracker';
import { startAudioCapture } from './deviceAudioCapture';
import { restorePlaybackMode } from './deviceAudioSession';
import { startRecognizerCapture } from './deviceRecognizerCapture';
import {
  getMicrophonePermission,
  getRecognizerSupport,
  type RecognizerSupport,
  requestSpeechPermissions,
} from './deviceRecognizerSupport';
import { canRecognizeSpeech, type CaptureOptions, type SpeechRecorder } from './speechRecorder';

/** Switching to plain audio later than this would silently drop part of the explanation. */
const FALLBACK_WINDOW_MS = 2000;

/**
 * Opens the recognizer, and switches to plain audio when it fails at the start. That can follow
 * its `start` event, as when dictation is turned off on iOS.
 */
function openRecognizerWithFallback(
  dependencies: RecorderDependencies,
  options: RecognizerSupport & Pick<CaptureOptions, 'vocabulary'>,
  listener: CaptureListener,
): Promise<CaptureSource> {
  const { clock, files } = dependencies;
  return new Promise((resolve, reject) => {
    let startedAt: number | undefined;
    let fallback: Promise<CaptureSource> | undefined;
    const source: CaptureSource = {
      stop: async () => (fallback ? await fallback : recognizerCapture).stop(),
    };

    async function switchToAudio(): Promise<CaptureSource> {
      discardFile(files, (await recognizerCapture.stop()).audio);
      return startAudioCapture(dependencies, listener);
    }

    const recognizerCapture = startRecognizerCapture(dependencies, {
      ...options,
      onLevel: listener.onLevel,
      onStart() {
        startedAt ??= clock.now();
        resolve(source);
      },
      onEnded(reason) {
        if (startedAt === undefined) {
          switchToAudio().then(resolve, reject);
        } else if (reason === 'failed' && clock.now() - startedAt <= FALLBACK_WINDOW_MS) {
          fallback = switchToAudio();
          // The error itself reaches the caller through `stop`.
          fallback.catch(listener.onInterrupted);
        } else {
          listener.onInterrupted();
        }
      },
    });
  });
}

async function openMicrophone(
  dependencies: RecorderDependencies,
  { isOnline, vocabulary }: CaptureOptions,
  listener: CaptureListener,
): Promise<CaptureSource> {
  const { support, locale } = await getRecognizerSupport();
  const canRecognize = canRecognizeSpeech(support, isOnline);
  try {
    const source = await (canRecognize
      ? openRecognizerWithFallback(dependencies, { support, locale, vocabulary }, listener)
      : startAudioCapture(dependencies, listener));
    return { stop: () => source.stop().finally(restorePlaybackMode) };
  } catch (error) {
    await restorePlaybackMode();
    throw error;
  }
}

/**
 * The recognizer and expo-audio cannot share the microphone. The recognizer gives the transcript
 * and, except before Android 13, the audio; expo-audio records where the recognizer cannot run.
 */
export function createDeviceSpeechRecorder(dependencies: RecorderDependencies): SpeechRecorder {
  return {
    getPermission: getMicrophonePermission,
    requestPermission: requestSpeechPermissions,
    getTranscriptionSupport: async () => (await getRecognizerSupport()).support,
    async downloadSpeechModel() {
      const { support, locale } = await getRecognizerSupport();
      if (support !== 'downloadable') return;
      await recognizer.androidTriggerOfflineModelDownload({ locale });
    },
    startCapture: (options) =>
      trackCapture(dependencies.clock, options, (listener) =>
        openMicrophone(dependencies, options, listener),
      ),
  };
}
