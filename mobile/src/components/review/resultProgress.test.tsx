import { screen, within } from '@testing-library/react-native';
import { buildInDepthScore, buildSession } from '../../../test/factories';
import { buildProgram, STEP_TOPICS } from '../../../test/planFactories';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';
import { summarizeSession } from '../../domain/progress/sessionSummary';
import type { PracticeSession, Program } from '../../domain/types';
import { ensureDailyTopic } from '../../store/dailyTopicActions';

interface ResultOptions {
  programs?: Program[];
  previous?: PracticeSession;
  isPreviousAvailable?: boolean;
}

/** Opens the result of today's topic, which is the first of `STEP_TOPICS`. */
async function openResult(
  fields: Partial<PracticeSession>,
  { programs = [], previous, isPreviousAvailable = true }: ResultOptions,
) {
  const session = buildSession({ topicId: 't1', ...fields });
  const sessions = previous ? [previous, session] : [session];
  await renderApp({
    topics: STEP_TOPICS,
    arrange(account, { server }) {
      ensureDailyTopic(account);
      account.plan.mergeRecords({ programs });
      account.history.mergeSessions(sessions.map(summarizeSession));
      for (const body of isPreviousAvailable ? sessions : [session]) {
        server.handle(`GET /sessions/${body.id}`, () => ({ body }));
      }
    },
  });
  await pressButton('See your result');
  await advanceTime();
}

describe('the next step', () => {
  test('follows a passed step', async () => {
    await openResult({}, { programs: [buildProgram()] });

    expect(screen.getByRole('button', { name: 'Next · step 2, Germs' })).toBeOnTheScreen();
  });

  test('is the same step when it was not passed', async () => {
    await openResult({ isPassed: false }, { programs: [buildProgram()] });

    expect(screen.getByRole('button', { name: 'Try step 1 again, Cells' })).toBeOnTheScreen();
  });

  test('gives way to a related topic when no program contains the topic', async () => {
    await openResult({}, { programs: [buildProgram({ steps: buildProgram().steps.slice(3) })] });

    expect(screen.getByRole('button', { name: 'Do this next, Germs' })).toBeOnTheScreen();
  });

  test('is the ending after the last step', async () => {
    await openResult({}, { programs: [buildProgram({ steps: buildProgram().steps.slice(0, 1) })] });

    await pressButton(/^Program complete, Defences/);

    expect(screen.getByRole('button', { name: 'Set your next goal' })).toBeOnTheScreen();
  });
});

describe('the comparison', () => {
  const previous = buildSession({
    topicId: 't1',
    localDate: '2026-11-01',
    keywordScore: {
      score: 40,
      covered: ['antibody', 'memory cell'],
      missed: ['pathogen', 'antigen', 'booster'],
    },
  });

  test('is absent from the first session on a topic', async () => {
    await openResult({}, {});

    expect(screen.getByText('You passed')).toBeOnTheScreen();
    expect(screen.queryByText('Since last time')).toBeNull();
  });

  test('shows the score change and the terms gained and lost', async () => {
    await openResult({}, { previous });

    expect(screen.getByText('Up 40')).toBeOnTheScreen();
    expect(within(screen.getByTestId('gained-content')).getByText('booster')).toBeOnTheScreen();
    expect(within(screen.getByTestId('lost-content')).getByText('memory cell')).toBeOnTheScreen();
  });

  test('shows the points gained between two in-depth scores', async () => {
    const label = 'A harmless piece trains the body';
    const inDepthScore = buildInDepthScore({ overall: 80, keyPoints: [{ label, quote: null }] });

    await openResult(
      { inDepthScore: buildInDepthScore() },
      { previous: { ...previous, inDepthScore } },
    );

    expect(screen.getByLabelText('In-depth score: 80 last time, 72 now')).toBeOnTheScreen();
    expect(within(screen.getByTestId('gained-content')).getByText(label)).toBeOnTheScreen();
  });

  test('keeps the score change when the previous session cannot be loaded', async () => {
    await openResult({}, { previous, isPreviousAvailable: false });

    expect(screen.getByText('Up 40')).toBeOnTheScreen();
    expect(screen.getByText(/couldn’t load your last explanation/)).toBeOnTheScreen();
  });
});
