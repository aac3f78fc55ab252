import { checkAnswer } from '../domain/tests/answerCheck';
import { selectRoundItems } from '../domain/tests/testProgress';
import { isRunFinished, listResults, type TestRun } from '../domain/tests/testRun';
import type { MemorizationTest } from '../domain/types';
import type { Account } from './account';
import { saveTestAttempt } from './planActions';
import { removeTestRuns } from './testRunStore';

function setRun(account: Account, testId: string, run: TestRun): void {
  account.drafts.testRuns.setState(({ runByTestId }) => ({
    runByTestId: { ...runByTestId, [testId]: run },
  }));
}

/** Stores the result of `update` for an unfinished run, and saves the attempt if that ends it. */
function updateRun(account: Account, testId: string, update: (run: TestRun) => TestRun): void {
  const current = account.drafts.testRuns.getState().runByTestId[testId];
  if (!current || isRunFinished(current)) return;
  const run = update(current);
  if (run.itemIndexes.length === 0) return clearRun(account, testId);
  setRun(account, testId, run);
  if (!isRunFinished(run)) return;
  saveTestAttempt(account, {
    id: run.attemptId,
    testId,
    finishedAt: new Date(account.services.clock.now()).toISOString(),
    isReversed: run.isReversed,
    results: listResults(run),
  });
}

export function clearRun(account: Account, testId: string): void {
  removeTestRuns(account.drafts.testRuns, new Set([testId]));
}

/** Without `itemIndexes`, the items are chosen from the earlier attempts. */
export function startRound(
  account: Account,
  test: MemorizationTest,
  isReversed: boolean,
  itemIndexes?: number[],
): void {
  const { createId, random } = account.services;
  const attempts = account.plan.getState().testAttempts.filter(({ testId }) => testId === test.id);
  setRun(account, test.id, {
    attemptId: createId(),
    isReversed,
    itemIndexes: itemIndexes ?? selectRoundItems(test.items.length, attempts, random),
    position: 0,
    answers: [],
    typedText: '',
  });
}

export function setTypedText(account: Account, testId: string, typedText: string): void {
  updateRun(account, testId, (run) => ({ ...run, typedText }));
}

/** Does nothing when the current item already has an answer. */
export function submitAnswer(account: Account, test: MemorizationTest, text: string): void {
  updateRun(account, test.id, (run) => {
    const itemIndex = run.itemIndexes[run.position];
    if (itemIndex === undefined || run.answers[run.position]) return run;
    const verdict = checkAnswer(test, itemIndex, run.isReversed, text);
    const answers = [...run.answers, { itemIndex, text: text.trim(), verdict }];
    return { ...run, answers, typedText: '' };
  });
}

export function overrideVerdict(account: Account, testId: string): void {
  updateRun(account, testId, (run) => ({
    ...run,
    answers: run.answers.map((answer, position) =>
      position === run.position ? { ...answer, verdict: 'overridden' } : answer,
    ),
  }));
}

export function advanceRun(account: Account, testId: string): void {
  updateRun(account, testId, (run) => ({ ...run, position: run.answers.length }));
}

/** Scores the items answered so far. A round without answers leaves no attempt. */
export function endRound(account: Account, testId: string): void {
  updateRun(account, testId, (run) => ({
    ...run,
    itemIndexes: run.itemIndexes.slice(0, run.answers.length),
    position: run.answers.length,
  }));
}
