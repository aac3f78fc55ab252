import { createStore } from 'zustand/vanilla';
import type { ImportSource } from '../domain/imports/importDraft';
import type { Classification, EditedItem, EditedStep, Import } from '../services/api/generated';
import type { Partition } from '../services/storage/partition';
import { createPersistedStore } from './persistedStore';

/** A null field has the value of the server's proposal. */
export interface ProposalEdits {
  title: string | null;
  items: EditedItem[] | null;
  steps: EditedStep[] | null;
  /** The type that the user chose in place of the analyzer's. */
  classification: Classification | null;
}

export interface UploadState {
  /** Set while the upload runs. */
  controller: AbortController | null;
  /** From 0 to 1. */
  progress: number;
  /** The latest failure, as text for the user. */
  error: string | null;
}

export const EMPTY_SOURCE: ImportSource = { photos: [], pdf: null, importId: null };
export const NO_EDITS: ProposalEdits = {
  title: null,
  items: null,
  steps: null,
  classification: null,
};
export const IDLE_UPLOAD: UploadState = { controller: null, progress: 0, error: null };

/** The parts are stored apart, so that a keystroke does not rewrite the text of 50 pages. */
export function createImportDraftStore(partition: Partition) {
  return {
    source: createPersistedStore(partition, 'importDraft/source', EMPTY_SOURCE),
    analysis: createPersistedStore<{ job: Import | null }>(partition, 'importDraft/analysis', {
      job: null,
    }),
    edits: createPersistedStore(partition, 'importDraft/edits', NO_EDITS),
    /** `text` is set while the user corrects the extracted text. */
    correction: createPersistedStore<{ text: string | null }>(partition, 'importDraft/correction', {
      text: null,
    }),
    upload: createStore(() => IDLE_UPLOAD),
  };
}
