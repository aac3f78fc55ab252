import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MemorizationTest, Program, TestAttempt, UserTopic } from '../domain/types';
import type { Changes } from '../services/api/generated';
import type { Partition } from '../services/storage/partition';

/** Programs and tests are sorted by creation time, and attempts by the time they finished. */
export interface PlanState {
  programs: Program[];
  topics: UserTopic[];
  tests: MemorizationTest[];
  testAttempts: TestAttempt[];
}

export interface PlanStore extends StoreApi<PlanState> {
  /** Of two versions of a program or a test, the one with the later `updatedAt` stays. */
  mergeRecords(records: Partial<Pick<Changes, keyof PlanState>>): void;
  /** Removing a test removes its attempts. */
  removeRecords(ids: ReadonlySet<string>): void;
}

interface PlanRecord {
  id: string;
  createdAt?: string;
  updatedAt?: string;
  finishedAt?: string;
}

function getTimeMs(timestamp: string | undefined): number {
  return timestamp === undefined ? 0 : Date.parse(timestamp);
}

function compareRecords(a: PlanRecord, b: PlanRecord): number {
  const differenceMs =
    getTimeMs(a.createdAt ?? a.finishedAt) - getTimeMs(b.createdAt ?? b.finishedAt);
  return differenceMs || (a.id < b.id ? -1 : 1);
}

/** Stores one value a record, because Android limits a value to 2 MB. */
export function createPlanStore(
  partition: Partition,
  isDeletionQueued: (id: string) => boolean,
): PlanStore {
  // A pull that was already in flight must not restore a record that was just removed.
  const removedIds = new Set<string>();

  function loadRecords<Kind extends keyof PlanState>(kind: Kind): PlanState[Kind] {
    const records = [...partition.initialValues]
      .filter(([key]) => key.startsWith(`${kind}/`))
      .map(([, record]) => record as PlanRecord);
    return records.sort(compareRecords) as PlanState[Kind];
  }

  function mergeKind<Item extends PlanRecord>(
    kind: keyof PlanState,
    current: Item[],
    incoming: readonly Item[] = [],
  ): Item[] {
    if (incoming.length === 0) return current;
    const recordById = new Map(current.map((record) => [record.id, record]));
    for (const record of incoming) {
      if (removedIds.has(record.id) || isDeletionQueued(record.id)) continue;
      if (getTimeMs(record.updatedAt) < getTimeMs(recordById.get(record.id)?.updatedAt)) continue;
      recordById.set(record.id, record);
      partition.write(`${kind}/${record.id}`, record);
    }
    return [...recordById.values()].sort(compareRecords);
  }

  function removeKind<Item extends PlanRecord>(
    kind: keyof PlanState,
    current: Item[],
    isRemoved: (record: Item) => boolean,
  ): Item[] {
    const removed = current.filter(isRemoved);
    for (const { id } of removed) partition.remove(`${kind}/${id}`);
    return removed.length === 0 ? current : current.filter((record) => !isRemoved(record));
  }

  const store = createStore<PlanState>(() => ({
    programs: loadRecords('programs'),
    topics: loadRecords('topics'),
    tests: loadRecords('tests'),
    testAttempts: loadRecords('testAttempts'),
  }));

  return {
    ...store,
    mergeRecords(records) {
      const { programs, topics, tests, testAttempts } = store.getState();
      store.setState({
        programs: mergeKind('programs', programs, records.programs),
        topics: mergeKind('topics', topics, records.topics),
        tests: mergeKind('tests', tests, records.tests),
        testAttempts: mergeKind('testAttempts', testAttempts, records.testAttempts),
      });
    },
    removeRecords(ids) {
      for (const id of ids) removedIds.add(id);
      const { programs, topics, tests, testAttempts } = store.getState();
      const hasRemovedId = ({ id }: PlanRecord) => ids.has(id);
      store.setState({
        programs: removeKind('programs', programs, hasRemovedId),
        topics: removeKind('topics', topics, hasRemovedId),
        tests: removeKind('tests', tests, hasRemovedId),
        testAttempts: removeKind('testAttempts', testAttempts, ({ testId }) => ids.has(testId)),
      });
    },
  };
}
