import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Partition } from '../services/storage/partition';

/** Creates a store that starts from its stored value and writes every change back. */
export function createPersistedStore<State extends object>(
  partition: Partition,
  key: string,
  defaultState: State,
): StoreApi<State> {
  const storedState = partition.initialValues.get(key) as Partial<State> | undefined;
  const store = createStore<State>(() => ({ ...defaultState, ...storedState }));
  store.subscribe((state) => partition.write(key, state));
  return store;
}
