import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { buildSummary } from '../../test/factories';
import { buildBook, buildProgram, buildUserTopic, STEP_TOPICS } from '../../test/planFactories';
import { listButtonLabels, openPlanTab } from '../../test/planNavigation';
import { advanceTime, pressButton, relaunchApp, renderApp } from '../../test/renderApp';
import type { TestDevice } from '../../test/testDevice';
import type { Goal, GoalInput, ProgramDraft } from '../services/api/generated';

// Jest's ScrollView has no native tag, which the sortable list warns about on every mount.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const FIELD_LABEL = 'What do you want to understand?';
const program: ProgramDraft = {
  title: 'Defences',
  steps: buildProgram().steps.slice(0, 4),
  books: [buildBook()],
  topics: [],
};
const FAILED_REPLY: Partial<Goal> = {
  status: 'failed',
  program: null,
  error: { code: 'model_failed', message: 'The planner gave up.' },
};
const NOT_COVERED_REPLY: Partial<Goal> = {
  ...FAILED_REPLY,
  error: { code: 'goal_not_covered', message: 'Not covered.' },
  nearestSubjects: ['Nutrition'],
};

function buildGoal(request: unknown, fields: Partial<Goal> = {}): Goal {
  return {
    ...(request as GoalInput),
    status: 'ready',
    program,
    nearestSubjects: [],
    error: null,
    ...fields,
  };
}

function listGoalRequests({ server }: TestDevice): GoalInput[] {
  return server.requests
    .filter(({ route }) => route === 'POST /goals')
    .map(({ body }) => body as GoalInput);
}

function listStepTitles(): string[] {
  return listButtonLabels(/^Edit step/).map((label) => label.replace(/^Edit step \d+, /, ''));
}

async function openGoal(reply: Partial<Goal> = {}, options: Parameters<typeof renderApp>[0] = {}) {
  const device = await renderApp({ topics: STEP_TOPICS, ...options });
  device.server.handle('POST /goals', ({ body }) => ({ body: buildGoal(body, reply) }));
  await openPlanTab();
  await pressButton('Set a goal');
  return device;
}

async function submitGoal(text = 'how vaccines work'): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), text);
  await pressButton('Build my path');
}

async function openPreview(...args: Parameters<typeof openGoal>) {
  const device = await openGoal(...args);
  await submitGoal();
  return device;
}

describe('the form', () => {
  test.each([
    ['why', /at least 5 characters/],
    ['a'.repeat(201), /That’s 201 characters/],
  ])('refuses text outside the limits without a request (%#)', async (text, message) => {
    const device = await openGoal();

    await submitGoal(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listGoalRequests(device)).toEqual([]);
  });

  test('plans an example on a tap', async () => {
    const device = await openGoal();

    await pressButton('Why Rome fell');

    expect(listGoalRequests(device)).toMatchObject([{ text: 'Why Rome fell' }]);
  });

  test.each([true, false])(
    'names the language model before sending: %s',
    async (usesLanguageModel) => {
      await openGoal(
        {},
        { arrange: (_, { server }) => Object.assign(server.config, { usesLanguageModel }) },
      );

      expect(screen.queryByText(/sent to the AI model/) !== null).toBe(usesLanguageModel);
    },
  );

  test('keeps an offline goal through a restart, and retries it', async () => {
    const device = await openGoal();
    act(() => device.setOnline(false));
    await submitGoal();
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();

    act(() => device.setOnline(true));
    await relaunchApp(device);
    await openPlanTab();
    await pressButton(/^how vaccines work, No path yet/);
    await pressButton('Try again');

    expect(listStepTitles()).toHaveLength(4);
  });

  test('retries a failed goal under its id', async () => {
    const device = await openPreview(FAILED_REPLY);

    await pressButton('Try again');

    const [first, retry] = listGoalRequests(device);
    expect(retry).toEqual(first);
  });

  test('shows the reason of a failure', async () => {
    await openPreview(FAILED_REPLY);

    expect(screen.getByText('The planner gave up.')).toBeOnTheScreen();
  });

  test('sends changed text under a new id', async () => {
    const device = await openPreview(FAILED_REPLY);

    await submitGoal('how germs spread');

    expect(new Set(listGoalRequests(device).map(({ id }) => id)).size).toBe(2);
  });

  test('keeps a goal that is not covered, and offers an import', async () => {
    await openPreview(NOT_COVERED_REPLY);

    expect(screen.getByDisplayValue('how vaccines work')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import notes instead' })).toBeOnTheScreen();
  });

  test('tells a screen reader that a goal is not covered', async () => {
    await openPreview(NOT_COVERED_REPLY);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Our library doesn’t cover this yet',
    );
  });

  test('plans a nearest subject on a tap', async () => {
    const device = await openPreview(NOT_COVERED_REPLY);

    await pressButton('Nutrition');

    expect(listGoalRequests(device)[1]?.text).toBe('Nutrition');
  });

  test('can send again after the app was killed during the request', async () => {
    const device = await openGoal();
    device.server.handle('POST /goals', () => new Promise(() => {}));
    await submitGoal();

    await relaunchApp(device);
    await openPlanTab();
    await pressButton('Set a goal');

    expect(screen.getByDisplayValue('how vaccines work')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Build my path' })).toBeEnabled();
  });
});

describe('a goal that is still running', () => {
  const running = { status: 'running', program: null } as const;

  test('shows its path when the WebSocket reports it', async () => {
    const device = await openPreview(running);
    expect(screen.getByText('Choosing steps and books')).toBeOnTheScreen();

    act(() => device.sockets.at(-1)?.receive(buildGoal(listGoalRequests(device)[0])));
    await advanceTime();

    expect(listStepTitles()).toHaveLength(4);
  });

  test('is followed from Plan after a restart', async () => {
    const device = await openPreview(running);
    await relaunchApp(device);
    await openPlanTab();

    act(() => device.sockets.at(-1)?.receive(buildGoal(listGoalRequests(device)[0])));

    expect(screen.getByText('Your path is ready to review')).toBeOnTheScreen();
  });

  test('returns to its text when cancelled', async () => {
    await openPreview(running);

    await pressButton('Cancel');

    expect(screen.getByDisplayValue('how vaccines work')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  test('marks the steps that are already passed', async () => {
    await openPreview(
      {},
      { arrange: ({ history }) => history.mergeSessions([buildSummary({ topicId: 't2' })]) },
    );

    expect(listButtonLabels(/, Already passed$/)).toEqual(['Edit step 2, Germs, Already passed']);
  });

  test('moves a step with the buttons of its sheet', async () => {
    await openPreview();

    await pressButton('Edit step 1, Cells');
    expect(screen.getByRole('button', { name: 'Move up' })).toBeDisabled();
    await pressButton('Move down');
    await pressButton('Move down');
    await pressButton('Done');

    expect(listStepTitles()).toEqual(['Germs', 'Immunity', 'Cells', 'Antibodies']);
  });

  test('moves a step with a screen reader action', async () => {
    await openPreview();

    fireEvent(screen.getByRole('button', { name: 'Edit step 2, Germs' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });

    expect(listStepTitles()).toEqual(['Germs', 'Cells', 'Immunity', 'Antibodies']);
  });

  test('undoes removals, the latest first', async () => {
    await openPreview();
    await pressButton('Remove Germs');
    await pressButton('Remove Cells');

    await pressButton('Undo');
    expect(listStepTitles()).toEqual(['Cells', 'Immunity', 'Antibodies']);
    await pressButton('Undo');
    expect(listStepTitles()).toEqual(['Cells', 'Germs', 'Immunity', 'Antibodies']);
  });

  test('cannot remove the only step', async () => {
    await openPreview({ program: { ...program, steps: program.steps.slice(0, 1) } });

    expect(screen.getByRole('button', { name: 'Remove Cells' })).toBeDisabled();
  });

  test('renames a step in the program and not its built-in topic', async () => {
    await openPreview();
    await pressButton('Edit step 1, Cells');
    fireEvent.changeText(screen.getByLabelText('Step title'), ' Tiny rooms ');
    await pressButton('Done');
    await pressButton('Add to Plan');

    await pressButton(/^Step 1, Tiny rooms,/);

    expect(screen.getByRole('heading', { name: 'Cells' })).toBeOnTheScreen();
  });

  test('labels a book outside the catalogue as a suggestion', async () => {
    await openPreview({ program: { ...program, books: [buildBook({ source: 'suggestion' })] } });

    expect(screen.getByText('AI suggestion, not checked by us')).toBeOnTheScreen();
  });

  test('saves offline, with a new topic that can be studied at once', async () => {
    const topic = buildUserTopic();
    const steps = [{ topicId: topic.id, title: topic.title }];
    const device = await openPreview({ program: { ...program, steps, topics: [topic] } });
    act(() => device.setOnline(false));

    await pressButton('Add to Plan');
    await pressButton(/^Step 1, Sourdough/);

    expect(screen.getByText('Find out')).toBeOnTheScreen();
  });

  test('saves one program on a double tap', async () => {
    const device = await openPreview();
    const button = screen.getByRole('button', { name: 'Add to Plan' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(2000);

    expect(
      device.server.requests.filter(({ route }) => route.startsWith('PUT /programs/')),
    ).toHaveLength(1);
  });

  test('keeps the goal text when its path is discarded', async () => {
    await openPreview();

    await pressButton('Discard this path');
    await pressButton('Discard');

    expect(screen.getByDisplayValue('how vaccines work')).toBeOnTheScreen();
  });
});
