import type { Partition } from '../services/storage/partition';
import { createPersistedStore } from './persistedStore';

export function createGoalDraftStore(partition: Partition) {
  return createPersistedStore(partition, 'goalDraft', {});
}
