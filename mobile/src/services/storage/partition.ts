import { createSingleFlight } from '../async/singleFlight';
import { logWarning } from '../logging';
import type { KeyValueStorage } from './keyValueStorage';

/** Stored with every value. A change of format raises it and migrates older values here. */
const FORMAT_VERSION = 1;
const UNREADABLE_KEY_PREFIX = 'unreadable/';

/** The versioned JSON values under one key prefix: the device's own, or one user's. */
export interface Partition {
  /** The values as they were when the partition was opened. */
  initialValues: ReadonlyMap<string, unknown>;
  /** The keys whose values could not be parsed. Their raw text is kept under another key. */
  unreadableKeys: string[];
  /** Writes made in one tick are stored in one batch, in the order of the calls. */
  write(key: string, value: unknown): void;
  remove(key: string): void;
  /** Stores pending writes. Those that fail stay pending and are reported to `onWriteResult`. */
  flush(): Promise<void>;
  /** Stores pending writes and ignores later ones, such as those of a request still in flight. */
  close(): Promise<void>;
  /** Removes every value and ignores later writes. */
  destroy(): Promise<void>;
}

function parseValue(text: string): unknown {
  const envelope = JSON.parse(text) as { version?: unknown; data?: unknown };
  if (envelope.version !== FORMAT_VERSION || envelope.data === undefined) {
    throw new Error(`Expected format version ${FORMAT_VERSION} and a data field.`);
  }
  return envelope.data;
}

/** An undefined value in `batch` removes its key. */
async function storeBatch(
  storage: KeyValueStorage,
  prefix: string,
  batch: ReadonlyMap<string, unknown>,
): Promise<void> {
  const entries: [string, string][] = [];
  const removedKeys: string[] = [];
  for (const [key, data] of batch) {
    if (data === undefined) removedKeys.push(prefix + key);
    else entries.push([prefix + key, JSON.stringify({ version: FORMAT_VERSION, data })]);
  }
  // Removals come first: they free space, and the sync cursor must not get ahead of them.
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
  if (entries.length > 0) await storage.multiSet(entries);
}

export async function openPartition(
  storage: KeyValueStorage,
  name: string,
  onWriteResult: (isStored: boolean) => void,
): Promise<Partition> {
  const prefix = `saygist/${name}/`;
  const listKeys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const initialValues = new Map<string, unknown>();
  const unreadableKeys: string[] = [];
  let pendingValues = new Map<string, unknown>();
  let isClosed = false;

  const flush = createSingleFlight(async () => {
    // Yield first, so that the batch includes the remaining writes of the current tick.
    await Promise.resolve();
    if (pendingValues.size === 0) return;
    const batch = pendingValues;
    pendingValues = new Map();
    try {
      await storeBatch(storage, prefix, batch);
      onWriteResult(true);
    } catch (error) {
      logWarning(`Writing ${batch.size} values to partition "${name}" failed.`, error);
      pendingValues = new Map([...batch, ...pendingValues]);
      onWriteResult(false);
    }
  });

  function write(key: string, value: unknown): void {
    if (isClosed) return;
    pendingValues.set(key, value);
    void flush();
  }

  function close(): Promise<void> {
    isClosed = true;
    return flush();
  }

  for (const [storageKey, text] of await storage.multiGet(await listKeys())) {
    const key = storageKey.slice(prefix.length);
    if (text === null || key.startsWith(UNREADABLE_KEY_PREFIX)) continue;
    try {
      initialValues.set(key, parseValue(text));
    } catch (error) {
      logWarning(`The value of "${storageKey}" is unreadable.`, error);
      unreadableKeys.push(key);
      pendingValues.set(UNREADABLE_KEY_PREFIX + key, text).set(key, undefined);
    }
  }

  return {
    initialValues,
    unreadableKeys,
    write,
    remove: (key) => write(key, undefined),
    flush,
    close,
    async destroy() {
      await close();
      pendingValues.clear();
      await storage.multiRemove(await listKeys());
    },
  };
}
