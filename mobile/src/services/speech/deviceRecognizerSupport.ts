import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { logWarning } from '../logging';
import type { PermissionStatus, TranscriptionSupport } from './speechRecorder';

const DEFAULT_LOCALE = 'en-US';

export interface RecognizerSupport {
  support: TranscriptionSupport;
  locale: string;
}

export async function getMicrophonePermission(): Promise<PermissionStatus> {
  const { granted, canAskAgain } = await recognizer.getMicrophonePermissionsAsync();
  if (granted) return 'granted';
  // Android reports an expired one-time grant as denied, but still shows its dialog.
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function requestSpeechPermissions(): Promise<PermissionStatus> {
  const { granted } = await recognizer.requestMicrophonePermissionsAsync();
  if (!granted) return 'denied';
  await recognizer.requestSpeechRecognizerPermissionsAsync();
  return 'granted';
}

/** Both lists are empty before Android 13, and when the recognition service rejects the query. */
export async function listLocales(): Promise<{ locales: string[]; installedLocales: string[] }> {
  try {
    return await recognizer.getSupportedLocales({});
  } catch (error) {
    logWarning('Listing the speech recognition locales failed.', error);
    return { locales: [], installedLocales: [] };
  }
}

/** Prefers the user's own variety of English, whose model fits their accent. */
function findEnglishLocale(locales: string[]): string | undefined {
  const englishLocales = locales.filter((locale) => locale.startsWith('en-'));
  const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
  return [deviceLocale, DEFAULT_LOCALE, ...englishLocales].find((locale) =>
    englishLocales.includes(locale),
  );
}

export async function getRecognizerSupport(): Promise<RecognizerSupport> {
  const { granted, canAskAgain } = await recognizer.getSpeechRecognizerPermissionsAsync();
  if (!granted && !canAskAgain) return { support: 'none', locale: DEFAULT_LOCALE };

  const { locales, installedLocales } = await listLocales();
  const supportsOnDevice = recognizer.supportsOnDeviceRecognition();
  const installedLocale = findEnglishLocale(installedLocales);
  if (supportsOnDevice && installedLocale) return { support: 'onDevice', locale: installedLocale };

  const supportedLocale = findEnglishLocale(locales);
  const locale = supportedLocale ?? DEFAULT_LOCALE;
  if (supportsOnDevice && supportedLocale) return { support: 'downloadable', locale };
  return { support: recognizer.isRecognitionAvailable() ? 'network' : 'none', locale };
}
