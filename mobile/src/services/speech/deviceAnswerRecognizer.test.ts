import { advanceTime, resetHarness } from '../../../test/speech/recorderHarness';
import {
  emit,
  emitEnd,
  emitError,
  emitFinal,
  emitInterim,
  ExpoSpeechRecognitionModule as recognizer,
} from '../../../test/speech/speechRecognitionStub';
import { deviceAnswerRecognizer } from './deviceAnswerRecognizer';

jest.mock('expo-speech-recognition', () =>
  jest.requireActual('../../../test/speech/speechRecognitionStub'),
);
jest.mock('expo-audio', () => jest.requireActual('../../../test/speech/audioStub'));

const onPartialTranscript = jest.fn();

beforeEach(resetHarness);

async function startListening(language = 'en-US') {
  const listening = deviceAnswerRecognizer.startListening(language, onPartialTranscript);
  await advanceTime(0);
  emit('start');
  return listening;
}

it('reports partial text and resolves to the final result', async () => {
  const { transcript } = await startListening();
  emitInterim('might');
  emitFinal('mitochondria');
  emitEnd();
  expect(await transcript).toBe('mitochondria');
  expect(onPartialTranscript).toHaveBeenNthCalledWith(1, 'might');
});

it('resolves to an empty transcript after silence', async () => {
  const { transcript } = await startListening();
  emitError('no-speech');
  emitEnd();
  expect(await transcript).toBe('');
});

it('rejects when recognition fails', async () => {
  const { transcript } = await startListening();
  emitError('network');
  emitEnd();
  await expect(transcript).rejects.toThrow('failed with "network"');
});

it('rejects when the microphone is denied', async () => {
  recognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
  const { transcript } = deviceAnswerRecognizer.startListening('en-US', onPartialTranscript);
  await expect(transcript).rejects.toThrow('permission is denied');
});

it('never opens the microphone when stopped at once', async () => {
  const listening = deviceAnswerRecognizer.startListening('en-US', onPartialTranscript);
  listening.stop();
  expect(await listening.transcript).toBe('');
  expect(recognizer.start).not.toHaveBeenCalled();
});

it('uses network recognition for a language that is not installed', async () => {
  await startListening('ro-RO');
  expect(recognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'ro-RO', requiresOnDeviceRecognition: false }),
  );
});
