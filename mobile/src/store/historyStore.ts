import { createStore, type StoreApi } from 'zustand/vanilla';
import { isStaleSummary, sortSessions } from '../domain/progress/sessionSummary';
import { getMonth } from '../domain/time/calendar';
import type { PracticeSessionSummary } from '../domain/types';
import type { Partition } from '../services/storage/partition';

const KEY_PREFIX = 'history/';

interface HistoryState {
  /** Every session of the user, sorted by submission time. */
  sessions: PracticeSessionSummary[];
}

export interface HistoryStore extends StoreApi<HistoryState> {
  mergeSessions(summaries: readonly PracticeSessionSummary[]): void;
  removeSessions(ids: ReadonlySet<string>): void;
}

/** Stores one value a month, because Android limits a value to 2 MB. */
export function createHistoryStore(partition: Partition): HistoryStore {
  const storedSessions = [...partition.initialValues.keys()]
    .filter((key) => key.startsWith(KEY_PREFIX))
    .sort()
    .flatMap((key) => partition.initialValues.get(key) as PracticeSessionSummary[]);
  const store = createStore<HistoryState>(() => ({
    sessions: sortSessions(storedSessions),
  }));

  function saveSessions(
    sessions: PracticeSessionSummary[],
    changed: readonly PracticeSessionSummary[],
  ): void {
    if (changed.length === 0) return;
    for (const month of new Set(changed.map(({ localDate }) => getMonth(localDate)))) {
      const monthSessions = sessions.filter(({ localDate }) => localDate.startsWith(month));
      partition.write(KEY_PREFIX + month, monthSessions);
    }
    store.setState({ sessions });
  }

  return {
    ...store,
    mergeSessions(summaries) {
      if (summaries.length === 0) return;
      const sessionById = new Map(
        store.getState().sessions.map((session) => [session.id, session]),
      );
      const changed = summaries.filter(
        (summary) => !isStaleSummary(summary, sessionById.get(summary.id)),
      );
      for (const summary of changed) sessionById.set(summary.id, summary);
      saveSessions(sortSessions([...sessionById.values()]), changed);
    },
    removeSessions(ids) {
      const { sessions } = store.getState();
      saveSessions(
        sessions.filter(({ id }) => !ids.has(id)),
        sessions.filter(({ id }) => ids.has(id)),
      );
    },
  };
}
