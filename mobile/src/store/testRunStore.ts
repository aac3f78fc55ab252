import type { StoreApi } from 'zustand/vanilla';
import type { TestRun } from '../domain/tests/testRun';
import type { Partition } from '../services/storage/partition';
import { createPersistedStore } from './persistedStore';

interface TestRunState {
  runByTestId: Partial<Record<string, TestRun>>;
}

export function createTestRunStore(partition: Partition): StoreApi<TestRunState> {
  return createPersistedStore<TestRunState>(partition, 'testRuns', { runByTestId: {} });
}

export function removeTestRuns(store: StoreApi<TestRunState>, testIds: ReadonlySet<string>): void {
  const entries = Object.entries(store.getState().runByTestId);
  const keptEntries = entries.filter(([testId]) => !testIds.has(testId));
  if (keptEntries.length < entries.length) {
    store.setState({ runByTestId: Object.fromEntries(keptEntries) });
  }
}
