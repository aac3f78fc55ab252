import type { Partition } from '../services/storage/partition';
import { createPersistedStore } from './persistedStore';

export function createTestRunStore(partition: Partition) {
  return createPersistedStore(partition, 'testRun', {});
}
