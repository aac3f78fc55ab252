import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp } from '../../test/renderApp';
import type { SpeechRecorderScript } from '../../dev/speechRecorder.fake';

function openSetup(script: Partial<SpeechRecorderScript> = {}) {
  return renderApp({
    arrange(account, { services }) {
      account.profile.setState({ isSetupComplete: false });
      Object.assign(services.recorder.script, { permission: 'undetermined' }, script);
    },
  });
}

test('gives the reason before asking for the microphone', async () => {
  const device = await openSetup();

  expect(screen.getByText(/needs the microphone/)).toBeOnTheScreen();
  expect(device.services.recorder.script.permission).toBe('undetermined');
});

test('continues to the reminder, at 19:00, when the microphone is refused', async () => {
  await openSetup({ permissionAfterRequest: 'denied' });

  await pressButton('Allow microphone');

  expect(screen.getByLabelText('Time')).toHaveDisplayValue('19:00');
});

test('offers the offline model when the phone can download one', async () => {
  await openSetup({ support: 'downloadable' });

  await pressButton('Allow microphone');

  expect(screen.getByRole('button', { name: 'Download English' })).toBeOnTheScreen();
});

test('saves the chosen reminder time', async () => {
  const device = await openSetup();
  await pressButton('Not now');

  fireEvent.changeText(screen.getByLabelText('Time'), '07:30');
  await pressButton('Remind me');
  await advanceTime(1000);

  expect(device.server.requests).toContainEqual({
    route: 'PATCH /me',
    body: { reminderTime: '07:30', remindersOn: true },
  });
});

test('says that reminders are off when the phone refuses notifications', async () => {
  const { services } = await openSetup();
  jest.spyOn(services.push, 'register').mockResolvedValue(false);
  await pressButton('Not now');

  await pressButton('Remind me');

  expect(screen.getByText(/^Reminders are off/)).toBeOnTheScreen();
});
