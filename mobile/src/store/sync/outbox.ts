import type { Keyword, StoredFile } from '../../domain/types';
import type { Partition } from '../../services/storage/partition';
import { createQueue, type Queue } from './queue';
import type { RecordTask } from './recordTasks';

/** The work that the server has not accepted yet. Each kind has a queue, so none delays another. */
export interface Outbox {
  records: Queue<RecordTask>;
  recordings: Queue<StoredFile>;
  transcriptions: Queue<{ keywords: Keyword[] }>;
  scores: Queue<null>;
}

export interface OutboxSenders {
  sendRecord: (task: RecordTask, id: string) => Promise<unknown>;
  sendRecording: (audio: StoredFile, sessionId: string) => Promise<unknown>;
  transcribeSession: (task: { keywords: Keyword[] }, sessionId: string) => Promise<unknown>;
  scoreSession: (task: null, sessionId: string) => Promise<unknown>;
}

export function createOutbox(partition: Partition, senders: OutboxSenders): Outbox {
  const records = createQueue(partition, 'records', {
    sendTask: senders.sendRecord,
    isReady: () => true,
  });
  const isSessionSaved = (id: string) => !records.findEntry(id);
  const recordings = createQueue(partition, 'recordings', {
    sendTask: senders.sendRecording,
    isReady: isSessionSaved,
  });
  const transcriptions = createQueue(partition, 'transcriptions', {
    sendTask: senders.transcribeSession,
    isReady: (id) => isSessionSaved(id) && !recordings.findEntry(id),
  });
  const scores = createQueue(partition, 'scores', {
    sendTask: senders.scoreSession,
    isReady: isSessionSaved,
  });
  return { records, recordings, transcriptions, scores };
}

export function listQueues(outbox: Outbox): Outbox[keyof Outbox][] {
  return [outbox.records, outbox.recordings, outbox.transcriptions, outbox.scores];
}

/** Counts resources, so a session and its recording are one item. */
export function countUnsentItems(outbox: Outbox): number {
  const { records, recordings, transcriptions } = outbox;
  const ids = [records, recordings, transcriptions].flatMap((queue) =>
    queue.getState().entries.map(({ id }) => id),
  );
  return new Set(ids).size;
}

/** Returns the server's message for the first task that it rejected. */
export function findRejection(outbox: Outbox): string | null {
  const rejections = listQueues(outbox).flatMap((queue) =>
    queue.getState().entries.flatMap(({ rejection }) => rejection ?? []),
  );
  return rejections[0] ?? null;
}

export function discardRejectedTasks(outbox: Outbox): void {
  const rejectedIds = listQueues(outbox).flatMap((queue) =>
    queue.getState().entries.flatMap(({ id, rejection }) => (rejection ? [id] : [])),
  );
  for (const queue of listQueues(outbox)) queue.removeEntries(new Set(rejectedIds));
}

export function subscribeToOutbox(outbox: Outbox, listener: () => void): () => void {
  const unsubscribers = listQueues(outbox).map((queue) => queue.subscribe(listener));
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
