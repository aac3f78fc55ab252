import { screen } from '@testing-library/react-native';
import { buildSummary } from '../../test/factories';
import { buildMemorizationTest } from '../../test/importFactories';
import { buildBook, buildProgram, buildUserTopic, STEP_TOPICS } from '../../test/planFactories';
import { listButtonLabels, openPlanTab } from '../../test/planNavigation';
import { advanceTime, pressButton, renderApp } from '../../test/renderApp';
import type { PracticeSessionSummary } from '../domain/types';
import type { PlanState } from '../store/planStore';

function renderToday(records: Partial<PlanState> = {}, sessions: PracticeSessionSummary[] = []) {
  return renderApp({
    topics: STEP_TOPICS,
    arrange({ plan, history }) {
      plan.mergeRecords(records);
      history.mergeSessions(sessions);
    },
  });
}

async function renderPlan(...args: Parameters<typeof renderToday>) {
  const device = await renderToday(...args);
  await openPlanTab();
  return device;
}

const overdueSessions = STEP_TOPICS.map(({ id }, index) =>
  buildSummary({ topicId: id, localDate: `2026-12-0${index + 1}` }),
);

test('prompts a new user to import notes or set a goal', async () => {
  await renderPlan();

  expect(screen.getByText('Import notes or set a goal')).toBeOnTheScreen();
});

test('shows no prompt until the first pull has finished', async () => {
  await renderApp({
    arrange: (_, { server }) => server.handle('GET /changes', () => new Promise(() => {})),
  });

  await openPlanTab();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('Import notes or set a goal')).toBeNull();
});

test('shows the current step and the next three', async () => {
  await renderPlan({ programs: [buildProgram()] }, [buildSummary({ topicId: 't1' })]);

  expect(listButtonLabels(/^Step \d,/)).toEqual([
    'Step 2, Germs, You are here, Start',
    'Step 3, Immunity',
    'Step 4, Antibodies',
    'Step 5, Vaccines',
  ]);
  expect(screen.getByLabelText('1 of 6 passed')).toBeOnTheScreen();
});

test('offers to skip the current step after a failed attempt', async () => {
  const attempt = buildSummary({ topicId: 't1', keywordScore: 40, isPassed: false });
  await renderPlan({ programs: [buildProgram()] }, [attempt]);

  await pressButton(/^Skip step/);
  await pressButton(/^Do it last/);

  expect(listButtonLabels(/^Step 1,/)).toEqual(['Step 1, Germs, You are here, Start']);
});

test('opens the Study Timer for a step, with "Ready early" locked', async () => {
  await renderPlan({ programs: [buildProgram()] });

  await pressButton('Step 2, Germs');

  expect(screen.getByRole('button', { name: /^Ready early/ })).toBeDisabled();
});

test('explains why a step whose topic is missing does not open', async () => {
  await renderPlan({
    programs: [buildProgram({ steps: [{ topicId: 'unknown', title: 'Tides' }] })],
  });

  await pressButton(/^Step 1, Tides/);

  expect(screen.getByText(/isn’t on your phone yet/)).toBeOnTheScreen();
});

test('lists every book of a program with its source', async () => {
  const books = [
    buildBook({ source: 'notes' }),
    buildBook({ title: 'The Body', source: 'general' }),
  ];
  await renderPlan({ programs: [buildProgram({ books })] });

  await pressButton('Immune, Philipp Dettmer · From your notes · and 1 more book');

  expect(screen.getByText('General reading, not on this exact subject')).toBeOnTheScreen();
});

test('lists saved topics, and not the topics of steps', async () => {
  await renderPlan({
    topics: [buildUserTopic({ title: 'Enzymes', isStandalone: true }), buildUserTopic()],
  });

  expect(listButtonLabels(/, Not started$/)).toEqual(['Enzymes, Not started']);
});

test('lists a test in place of the prompt', async () => {
  await renderPlan({ tests: [buildMemorizationTest()] });

  expect(screen.getByText('Spanish food')).toBeOnTheScreen();
  expect(screen.queryByText('Import notes or set a goal')).toBeNull();
});

test('shows at most three reviews', async () => {
  await renderPlan({}, overdueSessions);

  expect(listButtonLabels(/, Scored 80/)).toEqual([
    'Cells, Scored 80 · 45 days ago',
    'Germs, Scored 80 · 44 days ago',
    'Immunity, Scored 80 · 43 days ago',
  ]);
});

test('says when the next review comes if none is due', async () => {
  await renderPlan({}, [buildSummary({ topicId: 't1' })]);

  expect(screen.getByText('“Cells” comes back in 2 days')).toBeOnTheScreen();
});

describe('on Today', () => {
  test('the most urgent review starts with "Ready early" unlocked', async () => {
    await renderToday({}, overdueSessions);
    await advanceTime();
    expect(listButtonLabels(/^Explain again,/)).toEqual(['Explain again, Cells']);

    await pressButton('Explain again, Cells');

    expect(screen.getByRole('button', { name: 'Ready early' })).toBeEnabled();
  });

  test('a review appears for a history longer than one batch', async () => {
    const sessions = Array.from({ length: 450 }, (_, index) =>
      buildSummary({ topicId: index < 449 ? 'deleted' : 't3', localDate: '2026-12-01' }),
    );
    await renderToday({}, sessions);

    await advanceTime(50);

    expect(screen.getByRole('button', { name: 'Explain again, Immunity' })).toBeOnTheScreen();
  });

  test('the current step opens the Study Timer', async () => {
    await renderToday({ programs: [buildProgram()] }, [buildSummary({ topicId: 't1' })]);

    await pressButton('Plan · step 2 of 6, Germs');

    expect(screen.getByRole('heading', { name: 'Germs' })).toBeOnTheScreen();
  });
});
