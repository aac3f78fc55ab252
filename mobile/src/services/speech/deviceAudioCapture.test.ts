import { AudioModule, prepareToRecordAsync, RECORDED_BYTES } from '../../../test/speech/audioStub';
import {
  advanceTime,
  onInterrupted,
  onLevel,
  readAudio,
  requestCapture,
  resetHarness,
} from '../../../test/speech/recorderHarness';
import { emulateAndroid12 } from '../../../test/speech/speechRecognitionStub';

jest.mock('expo-speech-recognition', () =>
  jest.requireActual('../../../test/speech/speechRecognitionStub'),
);
jest.mock('expo-audio', () => jest.requireActual('../../../test/speech/audioStub'));

const { AudioRecorder } = AudioModule;
const startOfflineCapture = () => requestCapture({ isOnline: false });

beforeEach(() => {
  resetHarness();
  emulateAndroid12();
});

it('stores audio without a transcript when no recognizer works offline', async () => {
  const result = await (await startOfflineCapture()).stop();
  expect(result).toMatchObject({ transcript: null, audio: { mimeType: 'audio/mp4' } });
  expect([...(await readAudio(result))]).toEqual(RECORDED_BYTES);
});

it('reports 42 s although the status drops to 0 after stop', async () => {
  const capture = await startOfflineCapture();
  AudioRecorder.latest.status.durationMillis = 42_000;
  await advanceTime(42_000);
  expect((await capture.stop()).durationSec).toBe(42);
});

it('reports the level ten times a second', async () => {
  await startOfflineCapture();
  await advanceTime(1000);
  expect(onLevel.mock.calls.flat()).toEqual(Array(10).fill(0.5));
});

it('keeps the audio up to a call that pauses the recorder', async () => {
  const capture = await startOfflineCapture();
  await advanceTime(14_900);
  AudioRecorder.latest.status.isRecording = false;
  await advanceTime(5000);
  expect(onInterrupted).toHaveBeenCalledTimes(1);
  expect(await capture.stop()).toMatchObject({ durationSec: 15, audio: { mimeType: 'audio/mp4' } });
});

it('returns no audio after an encoder error', async () => {
  const capture = await startOfflineCapture();
  AudioRecorder.latest.emitStatus({ isFinished: true, hasError: true, url: null });
  expect(onInterrupted).toHaveBeenCalledTimes(1);
  expect((await capture.stop()).audio).toBeNull();
});

it('rejects and releases the recorder when the microphone cannot be opened', async () => {
  prepareToRecordAsync.mockRejectedValueOnce(new Error('Input is busy.'));
  await expect(startOfflineCapture()).rejects.toThrow('Input is busy.');
  expect(AudioRecorder.latest.release).toHaveBeenCalled();
});
