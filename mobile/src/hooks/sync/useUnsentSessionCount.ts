import { useOutbox } from '../useOutbox';

export function useUnsentSessionCount(): number {
  return useOutbox(({ records, recordings, transcriptions }) => {
    const entries = [
      ...records.getState().entries.filter(({ task }) => task.kind === 'saveSession'),
      ...recordings.getState().entries,
      ...transcriptions.getState().entries,
    ];
    return new Set(entries.map(({ id }) => id)).size;
  });
}
