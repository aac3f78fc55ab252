import { createStore, type StoreApi } from 'zustand/vanilla';
import { isUnauthorizedError } from '../../services/api/apiError';
import { createSingleFlight } from '../../services/async/singleFlight';
import { logWarning } from '../../services/logging';
import type { Account } from '../account';
import { createPersistedStore } from '../persistedStore';
import { applyChanges } from './applyChanges';
import { countUnsentItems } from './outbox';

interface SyncState {
  /** Whether the latest attempt reached the server. Null before the first one ends. */
  isServerReachable: boolean | null;
  /** True when the latest full attempt left work unsent. */
  isDelayed: boolean;
  /** False until this phone has received the user's whole history once. */
  hasPulled: boolean;
}

export interface Sync extends StoreApi<SyncState> {
  /** Sends the outbox and pulls changes. It never rejects; a failure shows in the state. */
  run(): Promise<void>;
  /** Sends only what an in-depth score needs. It never rejects. */
  sendScoreRequests(): Promise<void>;
}

type SyncedData = Omit<Account, 'services' | 'practice' | 'sync' | 'scoring'>;

export function createSync(data: SyncedData): Sync {
  const { api, credentials, outbox, partition } = data;
  const cursorStore = createPersistedStore<{ cursor: number | null }>(partition, 'syncPosition', {
    cursor: null,
  });
  if (partition.unreadableKeys.length > 0) cursorStore.setState({ cursor: null });
  const store = createStore<SyncState>(() => ({
    isServerReachable: null,
    isDelayed: false,
    hasPulled: cursorStore.getState().cursor !== null,
  }));

  const pullChanges = createSingleFlight(async () => {
    let hasMore = true;
    while (hasMore) {
      const cursor = cursorStore.getState().cursor;
      const { data: changes } = await api.getChanges({ query: { cursor: cursor ?? 0 } });
      applyChanges(data, changes);
      if (changes.cursor !== cursor) cursorStore.setState({ cursor: changes.cursor });
      hasMore = changes.hasMore;
    }
    store.setState({ hasPulled: true, isServerReachable: true });
  });

  async function sendScores(): Promise<void> {
    await outbox.records.drain();
    await outbox.scores.drain();
  }

  async function sendRecordings(): Promise<void> {
    await outbox.recordings.drain();
    await outbox.transcriptions.drain();
    // A transcript changes its session, and can request an in-depth score.
    await sendScores();
  }

  async function runAttempt(exchange: () => Promise<unknown>): Promise<void> {
    await partition.flush();
    const { token } = credentials.getState();
    if (token === null) return;
    try {
      await exchange();
      store.setState({ isServerReachable: true });
    } catch (error) {
      logWarning('Synchronization failed.', error);
      const isUnauthorized = isUnauthorizedError(error);
      if (isUnauthorized && credentials.getState().token === token) {
        credentials.setState({ token: null });
      }
      store.setState({ isServerReachable: isUnauthorized });
    }
  }

  return {
    ...store,
    async run() {
      await runAttempt(async () => {
        await outbox.records.drain();
        await Promise.all([pullChanges(), outbox.scores.drain(), sendRecordings()]);
      });
      store.setState({ isDelayed: countUnsentItems(outbox) > 0 });
    },
    sendScoreRequests: () => runAttempt(sendScores),
  };
}
