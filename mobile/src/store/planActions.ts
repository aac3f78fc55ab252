import { moveItem, removeItem } from '../domain/listEditing';
import type { MemorizationTest, Program, TestAttempt } from '../domain/types';
import type { Account } from './account';

/** Later than `previous` even if the clock was set back, so that the edit wins over it. */
function getUpdateTime(account: Account, previous: string | undefined): string {
  const earliestMs = previous === undefined ? 0 : Date.parse(previous) + 1;
  return new Date(Math.max(account.services.clock.now(), earliestMs)).toISOString();
}

export function saveProgram(account: Account, draft: Omit<Program, 'updatedAt'>): void {
  const stored = account.plan.getState().programs.find(({ id }) => id === draft.id);
  const program = { ...draft, updatedAt: getUpdateTime(account, stored?.updatedAt) };
  account.outbox.records.enqueue(program.id, { kind: 'saveProgram', program });
  account.plan.mergeRecords({ programs: [program] });
}

export function moveStepToEnd(account: Account, program: Program, stepIndex: number): void {
  const steps = moveItem(program.steps, stepIndex, program.steps.length - 1);
  saveProgram(account, { ...program, steps });
}

/** Keeps the step's topic and its sessions. The server rejects a program without steps. */
export function removeStep(account: Account, program: Program, stepIndex: number): void {
  saveProgram(account, { ...program, steps: removeItem(program.steps, stepIndex) });
}

/** Removes the user topics of the program's steps too, as the server does. */
export function deleteProgram(account: Account, programId: string): void {
  const { programs, topics } = account.plan.getState();
  const steps = programs.find(({ id }) => id === programId)?.steps ?? [];
  const stepTopicIds = topics
    .filter(({ id, isStandalone }) => !isStandalone && steps.some(({ topicId }) => topicId === id))
    .map(({ id }) => id);
  account.outbox.records.enqueue(programId, { kind: 'deleteProgram' });
  account.plan.removeRecords(new Set([programId, ...stepTopicIds]));
}

export function deleteTopic(account: Account, topicId: string): void {
  account.outbox.records.enqueue(topicId, { kind: 'deleteTopic' });
  account.plan.removeRecords(new Set([topicId]));
}

export function updateTest(account: Account, edited: MemorizationTest): void {
  const test = { ...edited, updatedAt: getUpdateTime(account, edited.updatedAt) };
  const { title, questionLanguage, answerLanguage, updatedAt } = test;
  account.outbox.records.enqueue(test.id, {
    kind: 'updateTest',
    changes: { title, questionLanguage, answerLanguage, updatedAt },
  });
  account.plan.mergeRecords({ tests: [test] });
}

export function saveTestAttempt(account: Account, attempt: TestAttempt): void {
  account.outbox.records.enqueue(attempt.id, { kind: 'saveTestAttempt', attempt });
  account.plan.mergeRecords({ testAttempts: [attempt] });
}
