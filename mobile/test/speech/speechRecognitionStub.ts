import { EventEmitter } from 'node:events';
import { File, Paths } from 'expo-file-system';
import { encodeWav } from '../../src/services/speech/wav';

const events = new EventEmitter();
const GRANTED = { granted: true, canAskAgain: true };
let segmentCount = 0;

/** Stands in for expo-speech-recognition's native module. Tests emit its events. */
export const ExpoSpeechRecognitionModule = {
  addListener(name: string, listener: (event: unknown) => void) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  getMicrophonePermissionsAsync: jest.fn(),
  requestMicrophonePermissionsAsync: jest.fn(),
  getSpeechRecognizerPermissionsAsync: jest.fn(),
  requestSpeechRecognizerPermissionsAsync: jest.fn(),
  getSupportedLocales: jest.fn(),
  supportsOnDeviceRecognition: jest.fn(),
  supportsRecording: jest.fn(),
  isRecognitionAvailable: jest.fn(),
  androidTriggerOfflineModelDownload: jest.fn(),
};
const recognizer = ExpoSpeechRecognitionModule;

/** Restores a phone with every permission and an installed English model. */
export function resetRecognizer() {
  events.removeAllListeners();
  Object.values(recognizer)
    .filter(jest.isMockFunction)
    .forEach((method) => method.mockReset());
  recognizer.getMicrophonePermissionsAsync.mockResolvedValue(GRANTED);
  recognizer.requestMicrophonePermissionsAsync.mockResolvedValue(GRANTED);
  recognizer.getSpeechRecognizerPermissionsAsync.mockResolvedValue(GRANTED);
  recognizer.requestSpeechRecognizerPermissionsAsync.mockResolvedValue(GRANTED);
  setLocales(['en-US'], ['en-US']);
  recognizer.supportsOnDeviceRecognition.mockReturnValue(true);
  recognizer.supportsRecording.mockReturnValue(true);
  recognizer.isRecognitionAvailable.mockReturnValue(true);
}

export function setLocales(locales: string[], installedLocales: string[]) {
  recognizer.getSupportedLocales.mockResolvedValue({ locales, installedLocales });
}

export function emulateAndroid12() {
  recognizer.supportsRecording.mockReturnValue(false);
  setLocales([], []);
}

export const countListeners = () => events.eventNames().length;
export const emit = (name: string, event: unknown = null) => events.emit(name, event);
export const emitError = (error: string) => emit('error', { error, message: error });
export const emitInterim = (transcript: string) =>
  emit('result', { isFinal: false, results: [{ transcript }] });
export const emitFinal = (transcript: string) =>
  emit('result', { isFinal: true, results: [{ transcript }] });

/** Ends a run, and returns the cached WAV file that holds `pcm`, if given. */
export function emitEnd(pcm?: number[]) {
  const file = pcm && new File(Paths.cache, `recording_${segmentCount++}.wav`);
  file?.write(new Uint8Array(encodeWav([Uint8Array.from(pcm ?? [])])));
  emit('audioend', { uri: file?.uri ?? null });
  emit('end');
  return file;
}
