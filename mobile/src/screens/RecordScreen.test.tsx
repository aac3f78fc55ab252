import { act, screen } from '@testing-library/react-native';
import { stubAppState } from '../../test/appState';
import { arrangeRecordingState } from '../../test/practiceSteps';
import { advanceTime, pressButton, renderApp, skipTime } from '../../test/renderApp';
import type { TestDevice } from '../../test/testDevice';
import type { SpeechRecorderScript } from '../../dev/speechRecorder.fake';

async function openRecord(script: Partial<SpeechRecorderScript> = {}, canServerTranscribe = true) {
  const device = await renderApp({
    arrange(account, testDevice) {
      arrangeRecordingState(account, testDevice);
      Object.assign(testDevice.services.recorder.script, script);
      testDevice.server.config.isTranscriptionAvailable = canServerTranscribe;
    },
  });
  await pressButton('Explain it now');
  return device;
}

async function speakFor(device: TestDevice, seconds: number) {
  await pressButton(/^(Record|Retry)/);
  await skipTime(device, seconds * 1000);
}

async function interruptCapture(device: TestDevice) {
  act(() => device.services.recorder.interrupt());
  await advanceTime();
}

test('stops at 60 seconds and enables Submit', async () => {
  await speakFor(await openRecord(), 70);

  expect(screen.getByLabelText('1:00 recorded')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
});

test('cannot be stopped before 10 seconds', async () => {
  await speakFor(await openRecord(), 9);

  expect(screen.getByRole('button', { name: 'Stop recording' })).toBeDisabled();
});

test('allows two retries', async () => {
  const device = await openRecord();

  for (let count = 0; count < 3; count += 1) await speakFor(device, 61);

  expect(screen.getByRole('button', { name: 'No retries left' })).toBeDisabled();
});

test('a recording without words costs no retry', async () => {
  await speakFor(await openRecord({ transcript: '' }), 61);

  expect(screen.getByText(/didn’t hear any words/)).toBeOnTheScreen();
  expect(screen.getByText('Take 1 of 3')).toBeOnTheScreen();
});

test('keeps the previous recording when a retry is interrupted early', async () => {
  const device = await openRecord();
  await speakFor(device, 61);

  await speakFor(device, 5);
  await interruptCapture(device);

  expect(screen.getByLabelText('1:00 recorded')).toBeOnTheScreen();
  expect(screen.getByText('Retry · 2 left')).toBeOnTheScreen();
});

test('keeps a recording that a call interrupts after 10 seconds', async () => {
  const device = await openRecord();
  await speakFor(device, 12);

  await interruptCapture(device);

  expect(screen.getByLabelText('0:12 recorded')).toBeOnTheScreen();
});

test('deletes the audio of a replaced recording', async () => {
  const device = await openRecord();

  await speakFor(device, 61);
  await speakFor(device, 61);

  expect(device.services.files.bytesByName.size).toBe(1);
});

test('asks before leaving during a recording', async () => {
  await speakFor(await openRecord(), 3);

  await pressButton('Close');

  expect(screen.getByText('Stop recording?')).toBeOnTheScreen();
});

test('stops asking about leaving when the recording reaches its limit', async () => {
  const device = await openRecord();
  await speakFor(device, 55);
  await pressButton('Close');

  await skipTime(device, 6000);

  expect(screen.queryByText('Stop recording?')).not.toBeOnTheScreen();
});

test('disables recording and offers the system settings when the microphone is denied', async () => {
  const device = await openRecord({ permission: 'denied' });

  await pressButton('Open settings');

  expect(device.services.openSystemSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
});

test('says so before the user speaks when nothing can transcribe', async () => {
  await openRecord({ support: 'none' }, false);

  expect(screen.getByText('Speech can’t be recognised right now')).toBeOnTheScreen();
});

test('does not ask for the microphone again when the permission dialog closes', async () => {
  const emitAppState = stubAppState();
  const device = await openRecord({
    permission: 'undetermined',
    permissionAfterRequest: 'undetermined',
  });
  const requestPermission = jest.spyOn(device.services.recorder, 'requestPermission');

  await emitAppState('active');

  expect(requestPermission).not.toHaveBeenCalled();
});
