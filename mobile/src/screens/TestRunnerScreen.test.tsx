import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildAttempt, buildMemorizationTest } from '../../test/importFactories';
import { openPlanTab } from '../../test/planNavigation';
import { advanceTime, pressButton, renderApp } from '../../test/renderApp';
import type { TestDevice } from '../../test/testDevice';
import type { TestAttempt } from '../domain/types';

jest.mock('../services/logging');

const UTTERANCE_MS = 600;

async function openTest(test = buildMemorizationTest(), testAttempts: TestAttempt[] = []) {
  const device = await renderApp({
    arrange: ({ plan }) => plan.mergeRecords({ tests: [test], testAttempts }),
  });
  await openPlanTab();
  await pressButton(/^Spanish food/);
  return device;
}

async function startTest(): Promise<TestDevice> {
  const device = await openTest();
  await pressButton('Start test');
  return device;
}

async function typeAnswer(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Your answer'), text);
  await pressButton('Check');
}

async function speakAnswer({ services }: TestDevice, transcript: string | null): Promise<void> {
  services.answerRecognizer.script.transcript = transcript;
  await pressButton('Answer by voice');
  await advanceTime(UTTERANCE_MS);
}

async function finishRound(answers: string[]): Promise<void> {
  for (const answer of answers) {
    await typeAnswer(answer);
    await pressButton(/^(Next|See my score)$/);
  }
}

test('shows the expected answer after a wrong one', async () => {
  await startTest();

  await typeAnswer('pear');

  expect(screen.getByText('Incorrect')).toBeOnTheScreen();
  expect(screen.getByText('apple')).toBeOnTheScreen();
});

test('shows the final percentage and sends one attempt', async () => {
  const { server } = await startTest();

  await finishRound(['apple', 'ham', 'brekfast']);
  await advanceTime(1000);

  expect(screen.getByLabelText('67% correct')).toBeOnTheScreen();
  expect(server.requests.filter(({ route }) => route.includes('/attempts/'))).toMatchObject([
    { body: { results: [{ isCorrect: true }, { isCorrect: false }, { isCorrect: true }] } },
  ]);
});

test('counts an answer after "I was right"', async () => {
  await startTest();
  await finishRound(['apple', 'cheese']);
  await typeAnswer('morning meal');

  await pressButton('I was right');
  await pressButton('See my score');

  expect(screen.getByText('Every one right')).toBeOnTheScreen();
});

test('repeats only the missed items', async () => {
  await startTest();
  await finishRound(['apple', 'ham', 'breakfast']);

  await pressButton('Repeat the one I missed');

  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  expect(screen.getByText('el queso')).toBeOnTheScreen();
});

test('starts a long test with a missed item, in a round of 20', async () => {
  const items = Array.from({ length: 60 }, (_, index) => ({ q: `word ${index}`, a: 'meaning' }));
  await openTest(buildMemorizationTest({ items }), [buildAttempt([0], [41])]);

  await pressButton('Start a round of 20');

  expect(screen.getByText('word 41')).toBeOnTheScreen();
});

test('listens in the language of the questions when reversed', async () => {
  const device = await openTest();
  const startListening = jest.spyOn(device.services.answerRecognizer, 'startListening');
  fireEvent.press(screen.getByRole('radio', { name: 'Reversed' }));
  await pressButton('Start test');

  await speakAnswer(device, 'Manzana');

  expect(startListening).toHaveBeenCalledWith('es-ES', expect.any(Function));
  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('saves a changed spoken-answer language', async () => {
  const { server } = await openTest();

  await pressButton(/^Spoken-answer language/);
  await pressButton('French');
  await advanceTime(1000);

  const request = server.requests.find(({ route }) => route === 'PATCH /tests/test-1');
  expect(request?.body).toMatchObject({ answerLanguage: 'fr-FR' });
});

test.each([
  ['', /didn’t catch that/],
  [null, /couldn’t listen/],
])('leaves the item unanswered when the transcript is %j', async (transcript, message) => {
  await speakAnswer(await startTest(), transcript);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toBeOnTheScreen();
});

test('drops what was heard when the user skips while listening', async () => {
  const { services } = await startTest();
  services.answerRecognizer.script.transcript = 'apple';
  await pressButton('Answer by voice');

  await pressButton('I don’t know');
  await pressButton('Next');
  await advanceTime(UTTERANCE_MS);

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
});

test('scores only the answered items of a round that is ended early', async () => {
  await startTest();
  await finishRound(['apple', 'ham']);

  await pressButton('Round options');
  await pressButton(/^End this round/);

  expect(screen.getByText('1 of 2 correct')).toBeOnTheScreen();
});

test('announces the next question to a screen reader', async () => {
  await startTest();

  await finishRound(['apple']);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Question 2 of 3. el queso',
  );
});

test('starts in the direction of the last round', async () => {
  await openTest(buildMemorizationTest(), [{ ...buildAttempt([0]), isReversed: true }]);

  expect(screen.getByRole('radio', { name: 'Reversed' })).toBeChecked();
});

test('sends a new name to the server', async () => {
  const { server } = await openTest();

  await pressButton('Rename test');
  fireEvent.changeText(screen.getByLabelText('Test name'), 'Unit 4');
  await pressButton('Done');
  await advanceTime(1000);

  const request = server.requests.find(({ route }) => route === 'PATCH /tests/test-1');
  expect(request?.body).toMatchObject({ title: 'Unit 4' });
});

test('deletes the test with its import', async () => {
  const { server } = await openTest();

  await pressButton('Delete test');
  await pressButton('Delete');

  expect(server.requests.map(({ route }) => route)).toContain('DELETE /imports/import-1');
  expect(screen.getByText('Import notes or set a goal')).toBeOnTheScreen();
});

test('keeps the test when its deletion cannot reach the server', async () => {
  const { server } = await openTest();
  server.isReachable = false;

  await pressButton('Delete test');
  await pressButton('Delete');

  expect(screen.getByText(/We couldn’t reach SayGist/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start test' })).toBeOnTheScreen();
});
