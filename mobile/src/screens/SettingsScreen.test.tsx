import { fireEvent, screen } from '@testing-library/react-native';
import { buildProUser, buildSession, buildSummary, buildUser } from '../../test/factories';
import { advanceTime, pressButton, relaunchApp, renderApp } from '../../test/renderApp';
import { buildErrorReply } from '../../test/stubServer';
import type { TestDevice } from '../../test/testDevice';
import type { Account } from '../store/account';
import { updateUser } from '../store/profileActions';
import { saveSession } from '../store/sessionActions';

async function openSettings(options?: Parameters<typeof renderApp>[0]): Promise<TestDevice> {
  const device = await renderApp(options);
  await advanceTime(1000);
  await pressButton('Settings');
  return device;
}

async function toggleReminder(): Promise<void> {
  fireEvent.press(screen.getByRole('switch', { name: 'Daily reminder' }));
  await advanceTime(1000);
}

function arrangeUnsentSession(account: Account, { server }: TestDevice): void {
  server.handle('PUT /sessions/*', () => buildErrorReply(503, 'unavailable'));
  saveSession(account, buildSession());
}

describe('reminder', () => {
  test('moves to the saved time', async () => {
    const { services } = await openSettings();

    await pressButton(/^Reminder time/);
    fireEvent.changeText(screen.getByLabelText('Time'), '20:30');
    await pressButton('Save');
    await advanceTime(1000);

    expect((await services.push.listScheduled())[0]?.timeMs).toBe(Date.parse('2027-01-15T20:30Z'));
  });

  test('is cancelled when switched off', async () => {
    const { services } = await openSettings();

    await toggleReminder();

    expect(await services.push.listScheduled()).toEqual([]);
  });

  test('asks for the permission when switched on', async () => {
    const { services } = await openSettings({
      user: buildUser({ remindersOn: false }),
      arrange: (_, device) => (device.services.push.script.permission = 'undetermined'),
    });

    await toggleReminder();

    expect(screen.getByRole('switch', { name: 'Daily reminder' })).toBeChecked();
    expect(await services.push.listScheduled()).toHaveLength(30);
  });

  test('shows as off, with a way to the system settings, when the permission is refused', async () => {
    const { services } = await openSettings({
      arrange: (_, device) => (device.services.push.script.permission = 'denied'),
    });

    await pressButton('Open settings');

    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test('does not mention the permission to a user who turned it off', async () => {
    await openSettings({
      arrange(account, device) {
        updateUser(account, { remindersOn: false });
        device.services.push.script.permission = 'denied';
      },
    });

    expect(screen.queryByRole('button', { name: 'Open settings' })).not.toBeOnTheScreen();
  });
});

test('keeps the chosen theme after a restart', async () => {
  const device = await openSettings();

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await advanceTime();
  await relaunchApp(device);
  await pressButton('Settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('switches to the time zone of the phone', async () => {
  await openSettings({ arrange: (_, { services }) => services.clock.setTimeZone('Asia/Tokyo') });

  await pressButton('Use Tokyo time');

  expect(screen.getByText('Your streak follows Tokyo time')).toBeOnTheScreen();
});

test('shows when an expired subscription ended', async () => {
  await openSettings({ user: buildProUser({ proExpiresAt: '2027-01-02T10:00:00.000Z' }) });

  expect(screen.getByText(/Your Pro ended on 2 January 2027/)).toBeOnTheScreen();
});

describe('export', () => {
  test('shares the archive of the server', async () => {
    const { services } = await openSettings();

    await pressButton(/^Export everything/);

    expect(services.fileSharer.shareDownload).toHaveBeenCalledWith(
      'saygist-2027-01-15.zip',
      'application/zip',
      'http://api.test/me/export',
      'token',
    );
  });

  test('says which work would be missing before it shares', async () => {
    const { services } = await openSettings({ arrange: arrangeUnsentSession });

    await pressButton(/^Export everything/);

    expect(screen.getByText(/1 change on this phone hasn’t reached/)).toBeOnTheScreen();
    expect(services.fileSharer.shareDownload).not.toHaveBeenCalled();
  });

  test('shares without the unsent work when the user chooses to', async () => {
    const { services } = await openSettings({ arrange: arrangeUnsentSession });
    await pressButton(/^Export everything/);

    await pressButton('Export anyway');

    expect(services.fileSharer.shareDownload).toHaveBeenCalled();
  });

  test('shows a failed download', async () => {
    const { services } = await openSettings();
    jest.mocked(services.fileSharer.shareDownload).mockRejectedValue(new Error('Timeout.'));

    await pressButton(/^Export everything/);

    expect(screen.getByText(/couldn’t prepare your export/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('warns about unsent work', async () => {
    await openSettings({ arrange: arrangeUnsentSession });

    await pressButton('Sign out');

    expect(screen.getByText(/1 change is only on this phone/)).toBeOnTheScreen();
  });

  test('returns to Welcome and cancels the reminders', async () => {
    const { services } = await openSettings();

    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await advanceTime();

    expect(screen.getByText('Continue with email')).toBeOnTheScreen();
    expect(await services.push.listScheduled()).toEqual([]);
  });
});

describe('deletion', () => {
  test('of the history drops a session that was never sent', async () => {
    const { server } = await openSettings({ arrange: arrangeUnsentSession });

    await pressButton('Delete history');
    await pressButton('Delete my history');
    await pressButton('Back');
    await advanceTime(30_000);

    const routes = server.requests.map(({ route }) => route);
    expect(routes.slice(routes.indexOf('DELETE /me/history')).join()).not.toContain('PUT');
    expect(screen.getByText('0-day streak')).toBeOnTheScreen();
  });

  test('of the history changes nothing when the server is unreachable', async () => {
    const device = await openSettings({
      arrange: ({ history }) => history.mergeSessions([buildSummary()]),
    });
    device.server.isReachable = false;

    await pressButton('Delete history');
    await pressButton('Delete my history');

    expect(screen.getByText(/We couldn’t reach SayGist/)).toBeOnTheScreen();
    expect((await device.openAccount()).history.getState().sessions).toHaveLength(1);
  });

  test('of the account needs confirmation and mentions the store subscription', async () => {
    const { server } = await openSettings();

    await pressButton('Delete account');
    expect(screen.getByText(/doesn’t cancel a store subscription/)).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(server.requests.map(({ route }) => route)).not.toContain('DELETE /me');
  });

  test('of the account leaves no value, file or token on the phone', async () => {
    const { services, user } = await openSettings({
      arrange(account, { services: { files } }) {
        const photo = { name: 'notes.jpg', mimeType: 'image/jpeg' };
        const audio = { name: 'speech.wav', mimeType: 'audio/wav' };
        for (const { name } of [photo, audio]) files.bytesByName.set(name, new ArrayBuffer(1));
        saveSession(account, buildSession(), { audio });
        account.drafts.import.source.setState({ photos: [photo] });
      },
    });

    await pressButton('Delete account');
    await pressButton('Delete my account');

    expect(JSON.stringify([...services.keyValueStorage.values])).not.toContain(user.id);
    expect(services.files.bytesByName.size).toBe(0);
    expect(services.fileSharer.deleteSharedFiles).toHaveBeenCalled();
    expect(await services.tokenStorage.getToken()).toBeNull();
  });
});

test.each([
  [false, /Your words are not sent to a language model/],
  [true, /may be sent to SayGist’s language-model server/],
])('states the privacy terms for usesLanguageModel = %s', async (usesLanguageModel, text) => {
  await openSettings({
    arrange: (_, { server }) => Object.assign(server.config, { usesLanguageModel }),
  });

  await pressButton('Privacy');

  expect(screen.getByText(text)).toBeOnTheScreen();
});
