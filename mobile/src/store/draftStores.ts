import type { Partition } from '../services/storage/partition';
import { createGoalDraftStore } from './goalDraftStore';
import { createImportDraftStore } from './importDraftStore';
import { createTestRunStore } from './testRunStore';

/** Unfinished work that stays on this phone and survives a restart. */
export function createDraftStores(partition: Partition) {
  return {
    goal: createGoalDraftStore(partition),
    import: createImportDraftStore(partition),
    testRuns: createTestRunStore(partition),
  };
}

export type DraftStores = ReturnType<typeof createDraftStores>;
