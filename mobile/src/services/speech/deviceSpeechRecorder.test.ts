import { prepareToRecordAsync } from '../../../test/speech/audioStub';
import {
  advanceTime,
  onInterrupted,
  recorder,
  requestCapture,
  resetHarness,
  startCapture,
} from '../../../test/speech/recorderHarness';
import {
  emitEnd,
  emitError,
  emulateAndroid12,
  ExpoSpeechRecognitionModule as recognizer,
  setLocales,
} from '../../../test/speech/speechRecognitionStub';

jest.mock('expo-speech-recognition', () =>
  jest.requireActual('../../../test/speech/speechRecognitionStub'),
);
jest.mock('expo-audio', () => jest.requireActual('../../../test/speech/audioStub'));

const DENIED = { granted: false, canAskAgain: false };
const AUDIO_ONLY = { transcript: null, audio: { mimeType: 'audio/mp4' } };

beforeEach(resetHarness);

async function failTwice(error: string) {
  for (let runCount = 0; runCount < 2; runCount++) {
    await advanceTime(100);
    emitError(error);
    emitEnd();
  }
  await advanceTime(0);
}

describe('permission', () => {
  it.each([
    [{ granted: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [DENIED, 'denied'],
  ])('reports %j as %s', async (response, expected) => {
    recognizer.getMicrophonePermissionsAsync.mockResolvedValue(response);
    expect(await recorder.getPermission()).toBe(expected);
  });

  it('does not ask for speech recognition when the microphone is denied', async () => {
    recognizer.requestMicrophonePermissionsAsync.mockResolvedValue(DENIED);
    expect(await recorder.requestPermission()).toBe('denied');
    expect(recognizer.requestSpeechRecognizerPermissionsAsync).not.toHaveBeenCalled();
  });

  it('is granted when only speech recognition is denied', async () => {
    recognizer.requestSpeechRecognizerPermissionsAsync.mockResolvedValue(DENIED);
    expect(await recorder.requestPermission()).toBe('granted');
  });
});

describe('transcription support', () => {
  it('is onDevice with any installed variety of English', async () => {
    setLocales(['en-GB', 'en-US'], ['en-GB']);
    await startCapture();
    expect(await recorder.getTranscriptionSupport()).toBe('onDevice');
    expect(recognizer.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'en-GB' }));
  });

  it('is downloadable when only another language is installed', async () => {
    setLocales(['de-DE', 'en-US'], ['de-DE']);
    expect(await recorder.getTranscriptionSupport()).toBe('downloadable');
  });

  it('downloads the missing English model', async () => {
    setLocales(['en-US'], []);
    await recorder.downloadSpeechModel();
    expect(recognizer.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'en-US' });
  });

  it('is network before Android 13', async () => {
    emulateAndroid12();
    expect(await recorder.getTranscriptionSupport()).toBe('network');
  });

  it('is none without a recognition service', async () => {
    emulateAndroid12();
    recognizer.isRecognitionAvailable.mockReturnValue(false);
    expect(await recorder.getTranscriptionSupport()).toBe('none');
  });

  it('is none when speech recognition is denied', async () => {
    recognizer.getSpeechRecognizerPermissionsAsync.mockResolvedValue(DENIED);
    expect(await recorder.getTranscriptionSupport()).toBe('none');
  });
});

describe('fallback to plain audio', () => {
  it('applies when the recognizer fails before its start event', async () => {
    const capture = requestCapture();
    await failTwice('language-not-supported');
    expect(await (await capture).stop()).toMatchObject(AUDIO_ONLY);
  });

  it('applies when the recognizer fails just after its start event', async () => {
    const capture = await startCapture();
    await failTwice('service-not-allowed');
    expect(await capture.stop()).toMatchObject(AUDIO_ONLY);
    expect(onInterrupted).not.toHaveBeenCalled();
  });

  it('applies when the recognizer emits nothing', async () => {
    const capture = requestCapture();
    await advanceTime(6000);
    expect(recognizer.abort).toHaveBeenCalled();
    expect(await (await capture).stop()).toMatchObject(AUDIO_ONLY);
  });

  it('reports an interruption when plain audio fails too', async () => {
    prepareToRecordAsync.mockRejectedValueOnce(new Error('Input is busy.'));
    const capture = await startCapture();
    await failTwice('audio-capture');
    expect(onInterrupted).toHaveBeenCalledTimes(1);
    await expect(capture.stop()).rejects.toThrow('Input is busy.');
  });
});
