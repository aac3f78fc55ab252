import type { StoreApi } from 'zustand/vanilla';
import { isStaleSummary, summarizeSession } from '../domain/progress/sessionSummary';
import type { PracticeSession, StoredFile } from '../domain/types';
import { discardFile, type FileStore } from '../services/files/fileStore';
import type { Partition } from '../services/storage/partition';
import { createPersistedStore } from './persistedStore';

const MAX_ENTRY_COUNT = 30;

export interface CachedSession {
  session: PracticeSession;
  /** The recording on this phone. The cache owns the file and deletes it on eviction. */
  audio: StoredFile | null;
  isInDepthRequested: boolean;
}

interface SessionCacheState {
  /** The most recently written entry comes first. */
  entries: CachedSession[];
}

export interface SessionCacheStore extends StoreApi<SessionCacheState> {
  findEntry(sessionId: string): CachedSession | undefined;
  saveEntry(session: PracticeSession, changes?: Partial<Omit<CachedSession, 'session'>>): void;
  removeEntries(sessionIds: ReadonlySet<string>): void;
}

/** Holds the details of recent sessions. An entry is never evicted while `isUnsent` is true. */
export function createSessionCacheStore(
  partition: Partition,
  files: FileStore,
  isUnsent: (sessionId: string) => boolean,
): SessionCacheStore {
  const store = createPersistedStore<SessionCacheState>(partition, 'sessionCache', { entries: [] });

  function findEntry(sessionId: string): CachedSession | undefined {
    return store.getState().entries.find(({ session }) => session.id === sessionId);
  }

  function removeEntries(sessionIds: ReadonlySet<string>): void {
    const { entries } = store.getState();
    const removedEntries = entries.filter(({ session }) => sessionIds.has(session.id));
    if (removedEntries.length === 0) return;
    store.setState({ entries: entries.filter((entry) => !removedEntries.includes(entry)) });
    for (const { audio } of removedEntries) discardFile(files, audio);
  }

  function saveEntry(session: PracticeSession, changes = {}): void {
    const previous = findEntry(session.id);
    const isStale =
      previous && isStaleSummary(summarizeSession(session), summarizeSession(previous.session));
    const entry: CachedSession = {
      audio: null,
      isInDepthRequested: false,
      ...previous,
      ...changes,
      session: isStale ? previous.session : session,
    };
    const entries = [entry, ...store.getState().entries.filter((other) => other !== previous)];
    store.setState({ entries });
    const excessIds = entries.slice(MAX_ENTRY_COUNT).map((excess) => excess.session.id);
    removeEntries(new Set(excessIds.filter((id) => !isUnsent(id))));
  }

  return { ...store, findEntry, saveEntry, removeEntries };
}
