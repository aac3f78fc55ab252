import { act, screen } from '@testing-library/react-native';
import { buildSavedProgram } from '../../../test/accountFactories';
import { buildSummary, buildTopic, NOW_MS } from '../../../test/factories';
import { advanceTime, pressButton, relaunchApp, renderApp } from '../../../test/renderApp';
import type { TestDevice } from '../../../test/testDevice';
import { startPractice } from '../../store/practiceActions';

async function listNotifications(device: TestDevice) {
  await advanceTime(1000);
  return device.services.push.listScheduled();
}

test('mentions the streak and the current step only in the next reminder', async () => {
  const device = await renderApp({
    arrange({ history, plan }) {
      history.mergeSessions([buildSummary({ localDate: '2027-01-14', topicId: 'other' })]);
      plan.mergeRecords({ programs: [buildSavedProgram()] });
    },
  });

  const [first, second] = await listNotifications(device);

  expect(first).toMatchObject({
    title: 'Keep your 1-day streak going',
    body: 'Next in your plan: Vaccines',
    target: 'plan',
  });
  expect(second).toMatchObject({ title: 'Time for today’s topic', target: 'today' });
});

test('cancels the reminder of a day that another device completed', async () => {
  const device = await renderApp();
  await listNotifications(device);

  device.server.changes = { sessions: [buildSummary()] };
  await relaunchApp(device);

  expect((await listNotifications(device))[0]?.timeMs).toBe(Date.parse('2027-01-16T19:00Z'));
});

test('schedules the end of the study timer, and leaves the reminders unchanged', async () => {
  const device = await renderApp();
  await listNotifications(device);
  device.services.push.calls.length = 0;

  await pressButton('Start studying');

  expect((await listNotifications(device))[0]).toMatchObject({
    timeMs: NOW_MS + 1000 + 15 * 60_000,
    body: 'Ready to explain “How vaccines work”?',
  });
  expect(device.services.push.calls).toEqual(['schedule']);
});

test('keeps the schedule when the app is closed', async () => {
  const device = await renderApp();
  await listNotifications(device);

  screen.unmount();

  expect(await listNotifications(device)).toHaveLength(30);
});

test('recreates every reminder at launch, since Android may have dropped the alarms', async () => {
  const device = await renderApp();
  await listNotifications(device);
  device.services.push.calls.length = 0;

  await relaunchApp(device);
  await listNotifications(device);

  expect(device.services.push.calls).toEqual(Array(30).fill('schedule'));
});

test('stays on Study when a reminder is tapped', async () => {
  const device = await renderApp();
  await pressButton('Start studying');

  act(() => device.services.push.tapNotification('plan'));

  expect(screen.getByText('What goes in?')).toBeOnTheScreen();
});

test('opens the session from a cold start', async () => {
  await renderApp({
    arrange(account, { services }) {
      startPractice(account, buildTopic(), false);
      services.push.script.launchTarget = 'session';
    },
  });

  expect(screen.getByText('What goes in?')).toBeOnTheScreen();
});

test('returns to Today when a reminder is tapped on another screen', async () => {
  const device = await renderApp();
  await pressButton('Settings');

  act(() => device.services.push.tapNotification('today'));

  expect(screen.getByRole('button', { name: 'Start studying' })).toBeOnTheScreen();
});
