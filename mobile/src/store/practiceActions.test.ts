import { buildTopic } from '../../test/factories';
import { arrangeRecordedState } from '../../test/practiceSteps';
import { createTestDevice } from '../../test/testDevice';
import {
  cancelPractice,
  savePracticeRecording,
  startPractice,
  submitPractice,
} from './practiceActions';

const LATER_AUDIO = { name: 'later.wav', mimeType: 'audio/wav' };
const LATER_RECORDING = { transcript: 'a', audio: LATER_AUDIO, durationSec: 20, longPauseCount: 0 };

async function arrangeRecordedSession() {
  const device = createTestDevice();
  const account = await device.openAccount();
  arrangeRecordedState(account, device);
  return { device, account, files: device.services.files };
}

test('a retry deletes the audio that it replaces', async () => {
  const { account, files } = await arrangeRecordedSession();
  await files.writeBytes(LATER_AUDIO.name, new ArrayBuffer(4));

  savePracticeRecording(account, LATER_RECORDING);

  expect([...files.bytesByName.keys()]).toEqual([LATER_AUDIO.name]);
});

test('cancelling deletes the audio', async () => {
  const { account, files } = await arrangeRecordedSession();

  cancelPractice(account);

  expect(files.bytesByName.size).toBe(0);
});

test('deletes the audio of a capture that finishes after its session was replaced', async () => {
  const { account, files } = await arrangeRecordedSession();
  await files.writeBytes(LATER_AUDIO.name, new ArrayBuffer(4));
  startPractice(account, buildTopic({ id: 'other' }), false);

  savePracticeRecording(account, LATER_RECORDING);

  expect(files.bytesByName.size).toBe(0);
});

test('a second Submit stores no second session', async () => {
  const { account } = await arrangeRecordedSession();

  const ids = await Promise.all([submitPractice(account), submitPractice(account)]);

  expect(ids).toEqual([expect.any(String), null]);
});
