import { useStore } from 'zustand';
import { listSourceFiles } from '../../domain/imports/importDraft';
import { useAccount } from '../useAccount';

export function useHasImportDraft(): boolean {
  const { source } = useAccount().drafts.import;
  return useStore(source, (state) => state.importId !== null || listSourceFiles(state).length > 0);
}
