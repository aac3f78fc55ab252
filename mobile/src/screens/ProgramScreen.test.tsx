import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildSummary } from '../../test/factories';
import { buildProgram, buildUserTopic, STEP_TOPICS } from '../../test/planFactories';
import { listButtonLabels, openPlanTab } from '../../test/planNavigation';
import { advanceTime, pressButton, renderApp } from '../../test/renderApp';
import type { PracticeSessionSummary, UserTopic } from '../domain/types';

async function openProgram(
  sessions: PracticeSessionSummary[] = [],
  program = buildProgram(),
  topics: UserTopic[] = [],
) {
  const device = await renderApp({
    topics: STEP_TOPICS,
    arrange({ plan, history }) {
      plan.mergeRecords({ programs: [program], topics });
      history.mergeSessions(sessions);
    },
  });
  await openPlanTab();
  await pressButton(/^Defences,/);
  return device;
}

test('shows every step with its status', async () => {
  await openProgram([
    buildSummary({ topicId: 't1' }),
    buildSummary({ topicId: 't3', keywordScore: 40, isPassed: false }),
  ]);

  expect(listButtonLabels(/^Step \d,/)).toEqual([
    'Step 1, Cells, Passed · best 80',
    'Step 2, Germs, You are here',
    'Step 3, Immunity, Not passed yet · best 40',
    'Step 4, Antibodies',
    'Step 5, Vaccines',
    'Step 6, Epidemics',
  ]);
});

test('opens a passed step as a review', async () => {
  await openProgram([buildSummary({ topicId: 't1' })]);

  await pressButton(/^Step 1, Cells/);

  expect(screen.getByRole('button', { name: 'Ready early' })).toBeEnabled();
});

test('sends a new name to the server', async () => {
  const device = await openProgram();

  await pressButton('Rename program');
  fireEvent.changeText(screen.getByLabelText('Program name'), 'My body');
  await pressButton('Done');
  await advanceTime(2000);

  const request = device.server.requests.find(({ route }) => route.startsWith('PUT /programs/'));
  expect(request?.body).toMatchObject({ title: 'My body' });
});

test('keeps the name when the new one is blank', async () => {
  await openProgram();

  await pressButton('Rename program');
  fireEvent.changeText(screen.getByLabelText('Program name'), '  ');
  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  await pressButton('Dismiss');

  expect(screen.getByRole('heading', { name: 'Defences' })).toBeOnTheScreen();
});

test('keeps the program when its deletion is cancelled', async () => {
  await openProgram();

  await pressButton('Delete program');
  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Start step 1' })).toBeOnTheScreen();
});

test('deletes the program offline, with the review of its own topic', async () => {
  const topic = buildUserTopic();
  const program = buildProgram({ steps: [{ topicId: topic.id, title: topic.title }] });
  const session = buildSummary({ topicId: topic.id, localDate: '2027-01-02' });
  const device = await openProgram([session], program, [topic]);
  act(() => device.setOnline(false));

  await pressButton('Delete program');
  await pressButton('Delete');

  expect(screen.queryByText('Defences')).toBeNull();
  expect(screen.queryByText('Sourdough')).toBeNull();
  expect(screen.getByText('Import notes or set a goal')).toBeOnTheScreen();
});

test('says so when another device deletes the open program', async () => {
  const program = buildProgram();
  const device = await openProgram([], program);
  act(() => device.setOnline(false));

  device.server.changes = { deletions: [{ kind: 'program', id: program.id }] };
  act(() => device.setOnline(true));
  await advanceTime();

  expect(screen.getByText('This program was deleted')).toBeOnTheScreen();
});

test('ends a finished program and offers the next goal', async () => {
  await openProgram(STEP_TOPICS.map(({ id }) => buildSummary({ topicId: id })));
  expect(screen.getByText(/You explained all 6 steps/)).toBeOnTheScreen();

  await pressButton('Set your next goal');

  expect(screen.getByLabelText('What do you want to understand?')).toBeOnTheScreen();
});

describe('skipping the current step', () => {
  const twoStepProgram = buildProgram({ steps: buildProgram().steps.slice(0, 2) });
  const firstStepPass = buildSummary({ topicId: 't1' });

  test('"Do it last" makes the next step current', async () => {
    await openProgram([], twoStepProgram);

    await pressButton(/^Skip step/);
    await pressButton(/^Do it last/);

    expect(listButtonLabels(/^Step \d,/)).toEqual(['Step 1, Germs, You are here', 'Step 2, Cells']);
  });

  test('"Remove from program" sends the other steps to the server', async () => {
    const { server } = await openProgram([], twoStepProgram);

    await pressButton(/^Skip step/);
    await pressButton(/^Remove from program/);
    await advanceTime(2000);

    const request = server.requests.find(({ route }) => route.startsWith('PUT /programs/'));
    expect(request?.body).toMatchObject({ steps: [{ topicId: 't2', title: 'Germs' }] });
  });

  test('does not offer to postpone the last remaining step', async () => {
    await openProgram([firstStepPass], twoStepProgram);

    await pressButton(/^Skip step/);

    expect(listButtonLabels(/^(Do it last|Remove from)/)).toEqual([
      expect.stringMatching(/^Remove from program/),
    ]);
  });

  test('finishes the program when the last remaining step is removed', async () => {
    await openProgram([firstStepPass], twoStepProgram);

    await pressButton(/^Skip step/);
    await pressButton(/^Remove from program/);

    expect(screen.getByText('Program complete')).toBeOnTheScreen();
  });

  test('ends the reviews of a removed step whose topic was made for the program', async () => {
    const topic = buildUserTopic();
    const steps = [{ topicId: topic.id, title: topic.title }, ...twoStepProgram.steps];
    const attempt = buildSummary({ topicId: topic.id, keywordScore: 40, isPassed: false });
    await openProgram([attempt], buildProgram({ steps }), [topic]);

    await pressButton(/^Skip step/);
    await pressButton(/^Remove from program/);
    await pressButton('Back');

    expect(screen.queryByText(/Sourdough/)).toBeNull();
  });

  test('is not offered for the only step', async () => {
    await openProgram([], buildProgram({ steps: twoStepProgram.steps.slice(0, 1) }));

    expect(listButtonLabels(/ step/)).toEqual(['Start step 1']);
  });
});
