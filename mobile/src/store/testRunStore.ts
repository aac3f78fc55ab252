import type { TestRun } from '../domain/tests/testRun';
import type { Partition } from '../services/storage/partition';
import { createPersistedStore } from './persistedStore';

interface TestRunState {
  runByTestId: Partial<Record<string, TestRun>>;
}

export function createTestRunStore(partition: Partition) {
  return createPersistedStore<TestRunState>(partition, 'testRuns', { runByTestId: {} });
}
