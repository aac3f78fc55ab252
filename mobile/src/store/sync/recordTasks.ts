import type { PracticeSession, Program, TestAttempt, User } from '../../domain/types';
import type { Api, MemorizationTestUpdate, UserUpdate } from '../../services/api/generated';

export type UserChanges = Partial<Pick<User, keyof UserUpdate>>;

/** A change that was made on this phone. Every request is idempotent, so it is safe to repeat. */
export type RecordTask =
  | { kind: 'saveSession'; session: PracticeSession }
  | { kind: 'updateUser'; changes: UserChanges }
  | { kind: 'saveProgram'; program: Program }
  | { kind: 'deleteProgram' }
  | { kind: 'deleteTopic' }
  | { kind: 'deleteImport' }
  | { kind: 'updateTest'; changes: MemorizationTestUpdate }
  | { kind: 'saveTestAttempt'; attempt: TestAttempt };

export function isDeletion(task: RecordTask | undefined): boolean {
  return task?.kind === 'deleteProgram' || task?.kind === 'deleteTopic';
}

export function sendRecordTask(api: Api, task: RecordTask, id: string): Promise<unknown> {
  switch (task.kind) {
    case 'saveSession':
      return api.saveSession({ path: { sessionId: id }, body: task.session });
    case 'updateUser':
      return api.updateMe({ body: task.changes });
    case 'saveProgram':
      return api.saveProgram({ path: { programId: id }, body: task.program });
    case 'deleteProgram':
      return api.deleteProgram({ path: { programId: id } });
    case 'deleteTopic':
      return api.deleteTopic({ path: { topicId: id } });
    case 'deleteImport':
      return api.deleteImport({ path: { importId: id } });
    case 'updateTest':
      return api.updateTest({ path: { testId: id }, body: task.changes });
    case 'saveTestAttempt':
      return api.saveTestAttempt({
        path: { testId: task.attempt.testId, attemptId: id },
        body: task.attempt,
      });
  }
}
