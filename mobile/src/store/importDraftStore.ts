import type { Partition } from '../services/storage/partition';
import { createPersistedStore } from './persistedStore';

export function createImportDraftStore(partition: Partition) {
  return createPersistedStore(partition, 'importDraft', {});
}
