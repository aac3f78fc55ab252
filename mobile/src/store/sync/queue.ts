import type { StoreApi } from 'zustand/vanilla';
import {
  getErrorMessage,
  getErrorStatus,
  isConnectionError,
  isUnauthorizedError,
} from '../../services/api/apiError';
import { createSingleFlight } from '../../services/async/singleFlight';
import { logWarning } from '../../services/logging';
import type { Partition } from '../../services/storage/partition';
import { createPersistedStore } from '../persistedStore';

const STATUS_GONE = 410;
/** The server will refuse the same request again, so it is not retried automatically. */
const REJECTION_STATUSES = new Set([400, 403, 404, 409, 413, 415, 422]);

export interface QueueEntry<Task> {
  /** The id of the resource that the task concerns. A queue holds one entry a resource. */
  id: string;
  task: Task;
  /** The server's message when it rejected the task permanently. */
  rejection: string | null;
}

export interface Queue<Task> extends StoreApi<{ entries: QueueEntry<Task>[] }> {
  findEntry(id: string): QueueEntry<Task> | undefined;
  /** Replaces any earlier task with the same `id`. */
  enqueue(id: string, task: Task): void;
  removeEntries(ids: ReadonlySet<string>): void;
  clearRejections(): void;
  /** Attempts each ready task once. Rejects when the server is unreachable or the token invalid. */
  drain(): Promise<void>;
}

interface QueueOptions<Task> {
  sendTask: (task: Task, id: string) => Promise<unknown>;
  isReady: (id: string) => boolean;
}

/** A persisted queue. A task leaves it only when the server has accepted it or deleted its resource. */
export function createQueue<Task>(
  partition: Partition,
  name: string,
  { sendTask, isReady }: QueueOptions<Task>,
): Queue<Task> {
  type Entry = QueueEntry<Task>;
  const store = createPersistedStore<{ entries: Entry[] }>(partition, `queues/${name}`, {
    entries: [],
  });
  const getEntries = () => store.getState().entries;

  function removeEntries(isRemoved: (entry: Entry) => boolean): void {
    if (!getEntries().some(isRemoved)) return;
    store.setState({ entries: getEntries().filter((entry) => !isRemoved(entry)) });
  }

  function rejectEntry(rejected: Entry, rejection: string): void {
    store.setState({
      entries: getEntries().map((entry) => (entry === rejected ? { ...entry, rejection } : entry)),
    });
  }

  // Entries are compared by identity, so a task that was replaced while in flight stays queued.
  async function sendEntry(entry: Entry): Promise<void> {
    try {
      await sendTask(entry.task, entry.id);
      removeEntries((other) => other === entry);
    } catch (error) {
      const status = getErrorStatus(error);
      if (isConnectionError(error) || isUnauthorizedError(error)) throw error;
      logWarning(`Task ${entry.id} of queue "${name}" failed.`, error);
      if (status === STATUS_GONE) removeEntries((other) => other === entry);
      if (!status || REJECTION_STATUSES.has(status)) rejectEntry(entry, getErrorMessage(error));
      // Any other status, such as 429 or 503, is temporary: the entry stays for the next drain.
    }
  }

  return {
    ...store,
    findEntry: (id) => getEntries().find((entry) => entry.id === id),
    enqueue(id, task) {
      const otherEntries = getEntries().filter((entry) => entry.id !== id);
      store.setState({ entries: [...otherEntries, { id, task, rejection: null }] });
    },
    removeEntries: (ids) => removeEntries((entry) => ids.has(entry.id)),
    clearRejections() {
      store.setState({
        entries: getEntries().map((entry) =>
          entry.rejection ? { ...entry, rejection: null } : entry,
        ),
      });
    },
    drain: createSingleFlight(async () => {
      for (const entry of getEntries()) {
        const isCurrent = getEntries().includes(entry);
        if (isCurrent && entry.rejection === null && isReady(entry.id)) await sendEntry(entry);
      }
    }),
  };
}
