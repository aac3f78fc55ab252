import { screen } from '@testing-library/react-native';
import { buildProUser, buildSummary } from '../../test/factories';
import { advanceTime, pressButton, renderApp } from '../../test/renderApp';
import type { PracticeSessionSummary } from '../domain/types';

function buildInDepthSummary(localDate: string, accuracy: number) {
  const inDepth = {
    informativeness: 5,
    accuracy,
    structure: 5,
    delivery: 5,
    overall: 35 + 3 * accuracy,
  };
  return buildSummary({ localDate, inDepth });
}

async function openReports(sessions: PracticeSessionSummary[], user = buildProUser()) {
  await renderApp({ user, arrange: ({ history }) => history.mergeSessions(sessions) });
  await pressButton('Reports');
}

test('has an empty state', async () => {
  await openReports([]);

  expect(screen.getByText('Nothing to chart yet')).toBeOnTheScreen();
});

test('describes the chart to a screen reader', async () => {
  await openReports([buildInDepthSummary('2027-01-08', 4), buildInDepthSummary('2027-01-14', 9)]);

  expect(screen.getByLabelText(/Accuracy went from 4.0 to 9.0/)).toBeOnTheScreen();
});

test('describes a single week without a trend', async () => {
  await openReports([buildInDepthSummary('2027-01-14', 9)]);

  expect(screen.getByLabelText(/Accuracy was 9.0/)).toBeOnTheScreen();
});

test('a longer range includes older sessions', async () => {
  await openReports([buildInDepthSummary('2026-06-01', 4), buildInDepthSummary('2027-01-14', 9)]);

  await pressButton('Year');

  expect(screen.getByLabelText('Health: 2 sessions')).toBeOnTheScreen();
});

test('locks when Pro expires', async () => {
  await openReports([buildSummary()], buildProUser({ proExpiresAt: '2027-01-15T12:00:10.000Z' }));

  await advanceTime(15_000);

  expect(screen.getByText('Reports are part of Pro')).toBeOnTheScreen();
});
