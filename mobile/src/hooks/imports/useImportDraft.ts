import { useStore } from 'zustand';
import { getImportStage } from '../../domain/imports/importDraft';
import { useAccount } from '../useAccount';

export function useImportDraft() {
  const draft = useAccount().drafts.import;
  const source = useStore(draft.source);
  const job = useStore(draft.analysis, (state) => state.job);
  return { source, job, stage: getImportStage(source, job) };
}
