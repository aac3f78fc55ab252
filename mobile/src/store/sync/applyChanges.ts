import type { Changes } from '../../services/api/generated';
import type { Account } from '../account';
import { applyServerUser } from '../profileActions';
import { removeTestRuns } from '../testRunStore';
import { listQueues } from './outbox';

type LocalData = Pick<
  Account,
  'profile' | 'history' | 'sessionCache' | 'plan' | 'drafts' | 'outbox'
>;

/** Removes the resources and any unsent work on them. */
export function removeLocalRecords(data: LocalData, ids: ReadonlySet<string>): void {
  if (ids.size === 0) return;
  for (const queue of listQueues(data.outbox)) queue.removeEntries(ids);
  data.history.removeSessions(ids);
  data.sessionCache.removeEntries(ids);
  data.plan.removeRecords(ids);
  removeTestRuns(data.drafts.testRuns, ids);
}

export function applyChanges(data: LocalData, changes: Changes): void {
  applyServerUser(data, changes.user);
  data.history.mergeSessions(changes.sessions);
  data.plan.mergeRecords(changes);
  removeLocalRecords(data, new Set(changes.deletions.map(({ id }) => id)));
}
