import { Platform } from 'react-native';
import { setAudioModeAsync, setIsAudioActiveAsync } from '../../../test/speech/audioStub';
import {
  advanceTime,
  onInterrupted,
  onLevel,
  readAudio,
  resetHarness,
  startCapture,
} from '../../../test/speech/recorderHarness';
import {
  countListeners,
  emit,
  emitEnd,
  emitError,
  emitFinal,
  emitInterim,
  emulateAndroid12,
  ExpoSpeechRecognitionModule as recognizer,
} from '../../../test/speech/speechRecognitionStub';
import { deviceFileStore } from '../files/deviceFileStore';
import type { ActiveCapture } from './speechRecorder';
import { extractPcm } from './wav';

jest.mock('expo-speech-recognition', () =>
  jest.requireActual('../../../test/speech/speechRecognitionStub'),
);
jest.mock('expo-audio', () => jest.requireActual('../../../test/speech/audioStub'));

beforeEach(resetHarness);

function stopCapture(capture: ActiveCapture, pcm?: number[]) {
  const result = capture.stop();
  emitEnd(pcm);
  return result;
}

async function restartAfter(error: string, pcm?: number[]) {
  emitError(error);
  emitEnd(pcm);
  await advanceTime(100);
  emit('start');
}

describe('transcript', () => {
  it('joins consecutive final results', async () => {
    const capture = await startCapture();
    emitFinal('cells divide');
    emitFinal(' then grow');
    expect((await stopCapture(capture)).transcript).toBe('cells divide then grow');
  });

  it('keeps the interim text when stop ends with the error "client"', async () => {
    const capture = await startCapture();
    emitInterim('plants absorb light');
    const result = capture.stop();
    emitError('client');
    emitEnd();
    expect((await result).transcript).toBe('plants absorb light');
  });

  it('includes a final result that arrives after stop', async () => {
    const capture = await startCapture();
    emitInterim('plants absorb');
    const result = capture.stop();
    emitFinal('plants absorb light');
    emitEnd();
    expect((await result).transcript).toBe('plants absorb light');
  });

  it.each([
    ['client', ''],
    ['no-speech', ''],
    ['network', null],
  ])('without words, after the error %p, is %p', async (error, expected) => {
    const result = (await startCapture()).stop();
    emitError(error);
    emitEnd();
    expect((await result).transcript).toBe(expected);
  });

  it('is requested on the device, biased by the vocabulary, when offline', async () => {
    await startCapture({ isOnline: false, vocabulary: ['antigen'] });
    expect(recognizer.start).toHaveBeenCalledWith(
      expect.objectContaining({
        requiresOnDeviceRecognition: true,
        contextualStrings: ['antigen'],
      }),
    );
  });

  it('comes without audio before Android 13', async () => {
    emulateAndroid12();
    const capture = await startCapture();
    emitFinal('cells divide');
    expect(await stopCapture(capture)).toMatchObject({ transcript: 'cells divide', audio: null });
  });
});

describe('when the recognizer ends by itself', () => {
  it('continues to 60 s after a silence at 12 s', async () => {
    const capture = await startCapture();
    emitInterim('cells divide');
    await advanceTime(12_000);
    await restartAfter('no-speech');
    emitInterim('then grow');
    await advanceTime(47_900);
    expect(await stopCapture(capture)).toMatchObject({
      transcript: 'cells divide then grow',
      durationSec: 60,
    });
    expect(onInterrupted).not.toHaveBeenCalled();
  });

  it('stores the audio of every run as one file', async () => {
    const capture = await startCapture();
    await restartAfter('no-speech', [1, 2]);
    const wav = await readAudio(await stopCapture(capture, [3, 4]));
    expect([...extractPcm(wav)]).toEqual([1, 2, 3, 4]);
  });

  it('ignores a repeated end event of the previous run', async () => {
    await startCapture();
    emitEnd();
    await advanceTime(100);
    emitEnd();
    await advanceTime(1000);
    expect(recognizer.start).toHaveBeenCalledTimes(2);
  });

  it('does not reopen the microphone when stopped between two runs', async () => {
    const capture = await startCapture();
    emitEnd();
    await advanceTime(50);
    const result = capture.stop();
    await advanceTime(1000);
    await result;
    expect(recognizer.start).toHaveBeenCalledTimes(1);
  });

  it('reports an interruption after two failures in a row, and keeps the audio', async () => {
    const capture = await startCapture();
    await advanceTime(20_000);
    await restartAfter('network', [1, 2]);
    await restartAfter('network');
    expect(onInterrupted).toHaveBeenCalledTimes(1);
    expect(await capture.stop()).toMatchObject({
      transcript: null,
      audio: { mimeType: 'audio/wav' },
    });
  });
});

describe('stop', () => {
  it('returns what was heard before a call', async () => {
    const capture = await startCapture();
    emitInterim('cells divide');
    await advanceTime(15_000);
    emitError('interrupted');
    emitEnd([1, 2]);
    await advanceTime(30_000);
    expect(onInterrupted).toHaveBeenCalledTimes(1);
    expect(await capture.stop()).toMatchObject({
      transcript: 'cells divide',
      durationSec: 15,
      audio: { mimeType: 'audio/wav' },
    });
  });

  it('resolves when the recognizer never emits end', async () => {
    const capture = await startCapture();
    emitInterim('cells divide');
    const result = capture.stop();
    await advanceTime(3000);
    expect((await result).transcript).toBe('cells divide');
    expect(countListeners()).toBe(0);
  });

  it('recovers the audio by aborting a recognizer that ignores stop', async () => {
    recognizer.abort.mockImplementation(() => {
      emitError('aborted');
      emitEnd([5, 6]);
    });
    const result = (await startCapture()).stop();
    await advanceTime(2000);
    expect([...extractPcm(await readAudio(await result))]).toEqual([5, 6]);
  });

  it('returns the same capture when called twice', async () => {
    const capture = await startCapture();
    expect(await stopCapture(capture, [1, 2])).toBe(await capture.stop());
  });

  it('deletes the cached audio', async () => {
    const result = (await startCapture()).stop();
    const cachedFile = emitEnd([1, 2]);
    await result;
    expect(cachedFile?.exists).toBe(false);
  });

  it('keeps the transcript when the audio cannot be stored', async () => {
    jest.spyOn(deviceFileStore, 'writeBytes').mockRejectedValueOnce(new Error('Disk full.'));
    const capture = await startCapture();
    emitFinal('cells divide');
    expect(await stopCapture(capture, [1, 2])).toMatchObject({
      transcript: 'cells divide',
      audio: null,
    });
  });

  it('routes later playback to the speaker on iOS, and sets no mode on Android', async () => {
    await stopCapture(await startCapture());
    expect(setAudioModeAsync.mock.calls).toMatchObject(
      Platform.OS === 'ios'
        ? [[{ allowsRecording: false, shouldRouteThroughEarpiece: false }]]
        : [],
    );
  });

  it('deactivates the audio session on iOS only', async () => {
    await stopCapture(await startCapture());
    expect(setIsAudioActiveAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[false]] : []);
  });
});

it('reports volumes from -2 to 10 as levels from 0 to 1', async () => {
  const capture = await startCapture();
  for (const value of [-2.12, 4, 10]) {
    await advanceTime(100);
    emit('volumechange', { value });
  }
  expect(onLevel.mock.calls.flat()).toEqual([0, 0.5, 1]);
  expect((await stopCapture(capture)).levels[1]).toEqual({ offsetMs: 200, level: 0.5 });
});
