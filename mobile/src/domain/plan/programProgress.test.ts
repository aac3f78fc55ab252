import { buildSummary } from '../../../test/factories';
import { buildProgram } from '../../../test/planFactories';
import { findCurrentStep, getProgramProgress } from './programProgress';

const twoSteps = buildProgram().steps.slice(0, 2);

test('a step passed out of order is done, and the first remaining step is current', () => {
  const progress = getProgramProgress(buildProgram(), [buildSummary({ topicId: 't2' })]);

  expect(progress.remainingSteps.map(({ number }) => number)).toEqual([1, 3, 4, 5, 6]);
});

test('a session below the pass mark leaves its step current', () => {
  const sessions = [buildSummary({ topicId: 't1', isPassed: false })];

  expect(findCurrentStep([buildProgram()], sessions)?.step.number).toBe(1);
});

test('a passed step stays done after a later failure', () => {
  const sessions = [
    buildSummary({ topicId: 't1' }),
    buildSummary({ topicId: 't1', isPassed: false }),
  ];

  expect(findCurrentStep([buildProgram()], sessions)?.step.number).toBe(2);
});

test('the finishing session is the first pass of the last remaining step', () => {
  const sessions = ['t2', 't1', 't2', 't1'].map((topicId) => buildSummary({ topicId }));

  const progress = getProgramProgress(buildProgram({ steps: twoSteps }), sessions);

  expect(progress.finishingSession).toBe(sessions[1]);
});

test('a finished program has no current step', () => {
  const sessions = twoSteps.map(({ topicId }) => buildSummary({ topicId }));

  expect(findCurrentStep([buildProgram({ steps: twoSteps })], sessions)).toBeUndefined();
});

describe('with two programs', () => {
  const older = buildProgram();
  const newer = buildProgram({
    createdAt: '2027-01-10T00:00:00.000Z',
    steps: [{ topicId: 't9', title: 'Tides' }],
  });

  test.each([
    ['the newer one is current at first', [], newer],
    ['studying the older one makes it current', [buildSummary({ topicId: 't1' })], older],
    ['a review changes nothing', [buildSummary({ topicId: 't1', isReview: true })], newer],
  ])('%s', (_, sessions, expected) => {
    expect(findCurrentStep([older, newer], sessions)?.program).toBe(expected);
  });
});
