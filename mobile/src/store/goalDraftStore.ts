import type { StoreApi } from 'zustand/vanilla';
import type { GoalInput, ProgramDraft } from '../services/api/generated';
import type { Partition } from '../services/storage/partition';
import { createPersistedStore } from './persistedStore';

export type GoalOutcome =
  | { status: 'idle' | 'sending' | 'queued' | 'running' }
  | { status: 'failed'; message: string }
  | { status: 'notCovered'; nearestSubjects: string[] }
  | { status: 'ready'; program: ProgramDraft };

export interface GoalDraft {
  text: string;
  /** The latest request. Sending the same text again reuses its id, so it is planned once. */
  request: GoalInput | null;
  outcome: GoalOutcome;
}

export const EMPTY_GOAL_DRAFT: GoalDraft = { text: '', request: null, outcome: { status: 'idle' } };

export function createGoalDraftStore(partition: Partition): StoreApi<GoalDraft> {
  const store = createPersistedStore(partition, 'goalDraft', EMPTY_GOAL_DRAFT);
  // The response to a request that was in flight when the process ended will never arrive.
  if (store.getState().outcome.status === 'sending') {
    store.setState({ outcome: { status: 'idle' } });
  }
  return store;
}
