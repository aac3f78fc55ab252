import { screen } from '@testing-library/react-native';
import { buildProUser, buildSummary, buildTopic, buildUser } from '../../test/factories';
import { arrangeRecordedState, submitExplanation } from '../../test/practiceSteps';
import { advanceTime, pressButton, relaunchApp, renderApp, skipTime } from '../../test/renderApp';

const topics = ['First', 'Second', 'Third', 'Fourth', 'Fifth'].map((title, index) =>
  buildTopic({ id: `t${index}`, title, category: index === 4 ? 'arts' : 'health' }),
);

test('shows one topic and a streak of 0 to a new user', async () => {
  await renderApp({ topics });

  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.getByText('0-day streak')).toBeOnTheScreen();
});

test('disables rerolling after three rerolls, also after a restart', async () => {
  const device = await renderApp({ topics });

  for (let count = 0; count < 3; count += 1) await pressButton(/New random topic/);
  await relaunchApp(device);

  expect(screen.getByText('Fourth')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'More topics tomorrow' })).toBeDisabled();
});

test('shows the result once the topic of the day is done', async () => {
  const device = await renderApp({ topics });

  device.server.changes = { sessions: [buildSummary({ topicId: 't0', keywordScore: 80 })] };
  await relaunchApp(device);

  expect(screen.getByText('You passed with 80')).toBeOnTheScreen();
});

test('offers the way back into an unfinished session', async () => {
  const device = await renderApp({ topics });
  await pressButton('Start studying');
  await skipTime(device, 60_000);

  await relaunchApp(device);

  expect(screen.getByText('14:00 left to study')).toBeOnTheScreen();
});

test('says that the study time of an unfinished session is up', async () => {
  const device = await renderApp({ topics });
  await pressButton('Start studying');
  await pressButton('Close');

  await skipTime(device, 15 * 60_000);

  expect(screen.getByText('Your study time is up')).toBeOnTheScreen();
});

test('lets a Pro user choose the category without using a reroll', async () => {
  await renderApp({ topics, user: buildProUser() });

  await pressButton('Arts');

  expect(screen.getByText('Fifth')).toBeOnTheScreen();
  expect(screen.getByText('New random topic · 3 left')).toBeOnTheScreen();
});

test('hides the categories and Reports when Pro expires offline', async () => {
  const user = buildProUser({ proExpiresAt: '2027-01-15T12:00:10.000Z' });
  await renderApp({ topics, user, arrange: (_, device) => device.setOnline(false) });

  await advanceTime(15_000);

  expect(screen.queryByText('Any category')).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reports' })).not.toBeOnTheScreen();
});

test('stores the time zone of the phone when the user accepts the switch', async () => {
  const device = await renderApp({
    user: buildUser({ timezone: 'America/New_York' }),
    arrange: (_, { services }) => services.clock.setTimeZone('Europe/Berlin'),
  });

  await pressButton('Use Berlin time');
  await advanceTime(1000);

  expect(device.server.requests).toContainEqual({
    route: 'PATCH /me',
    body: { timezone: 'Europe/Berlin', skippedDates: [] },
  });
});

test('shows no streak while a new phone waits for its history', async () => {
  await renderApp({
    arrange: (_, { server }) => server.handle('GET /changes', () => new Promise(() => {})),
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('0-day streak')).not.toBeOnTheScreen();
});

test('opens the result of another topic that was explained today', async () => {
  await renderApp({
    topics,
    arrange: (_, { server }) => {
      server.changes = {
        sessions: [buildSummary({ topicId: 't4', topicTitle: 'Fifth', keywordScore: 80 })],
      };
    },
  });

  await pressButton('Fifth, You passed with 80');

  expect(screen.getByRole('heading', { name: 'Fifth' })).toBeOnTheScreen();
});

test('offers to record again, without studying, when no words were heard', async () => {
  await renderApp({
    arrange(account, device) {
      arrangeRecordedState(account, device, null);
      device.server.handle('POST /sessions/*/transcription', () => ({ body: { transcript: '' } }));
    },
  });
  await pressButton('Review and submit');
  await pressButton('Submit');
  await pressButton('Close');

  await pressButton('Record again');

  expect(screen.getByText('Take 1 of 3')).toBeOnTheScreen();
});

test('counts a session and its recording as one session that waits for a connection', async () => {
  await renderApp({
    arrange(account, device) {
      device.setOnline(false);
      void submitExplanation(account, device);
      void submitExplanation(account, device);
    },
  });

  expect(screen.getByText(/^2 sessions are saved on this phone/)).toBeOnTheScreen();
});

describe('after Pro has ended', () => {
  function openToday(proExpiresAt: string, isStoreAvailable = true) {
    return renderApp({
      user: buildUser({ proExpiresAt }),
      arrange: (_, { services }) => (services.billing.script.isStoreAvailable = isStoreAvailable),
    });
  }

  test('leads to the Paywall', async () => {
    await openToday('2027-01-13T12:00:00.000Z');

    await pressButton('Renew Pro');

    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
  });

  test('offers no renewal when the store is unavailable', async () => {
    await openToday('2027-01-13T12:00:00.000Z', false);

    expect(screen.getByText(/Your results and streak are kept/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Renew Pro' })).not.toBeOnTheScreen();
  });

  test('stops saying so after three days', async () => {
    await openToday('2027-01-12T11:00:00.000Z');

    expect(screen.queryByText(/Your Pro has ended/)).not.toBeOnTheScreen();
  });
});

test('does not say that Pro has ended while it is active', async () => {
  await renderApp({ user: buildProUser({ proExpiresAt: '2027-01-16T12:00:00.000Z' }) });

  expect(screen.queryByText(/Your Pro has ended/)).not.toBeOnTheScreen();
});
