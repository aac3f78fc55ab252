import type { FileStore } from '../src/services/files/fileStore';
import type { Network } from '../src/services/network/network';
import type { KeyValueStorage } from '../src/services/storage/keyValueStorage';
import type { TokenStorage } from '../src/services/storage/tokenStorage';

export function createMemoryStorage() {
  const values = new Map<string, string>();
  const storage = {
    values,
    isFull: false as boolean,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    async multiSet(entries) {
      if (storage.isFull) throw new Error('database or disk is full');
      for (const [key, value] of entries) values.set(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  } satisfies KeyValueStorage & Record<string, unknown>;
  return storage;
}

export function createMemoryTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

export function createMemoryFileStore(): FileStore & { bytesByName: Map<string, ArrayBuffer> } {
  const bytesByName = new Map<string, ArrayBuffer>();
  return {
    bytesByName,
    moveFrom: async (_, name) => void bytesByName.set(name, new ArrayBuffer(1)),
    writeBytes: async (name, bytes) => void bytesByName.set(name, bytes),
    async readBytes(name) {
      const bytes = bytesByName.get(name);
      if (!bytes) throw new Error(`File "${name}" does not exist.`);
      return bytes;
    },
    getUri: async (name) => (bytesByName.has(name) ? `file:///${name}` : null),
    deleteFile: async (name) => void bytesByName.delete(name),
  };
}

export function createMemoryNetwork(): Network & { setOnline(isOnline: boolean): void } {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** A WebSocket whose server side the test drives. */
export function createMemorySocket() {
  const socket = {
    onopen: null as (() => void) | null,
    onmessage: null as ((event: { data: string }) => void) | null,
    onclose: null as ((event: { code: number }) => void) | null,
    send: jest.fn(),
    close: jest.fn(),
    receive: (message: unknown) => socket.onmessage?.({ data: JSON.stringify(message) }),
    disconnect: (code: number) => socket.onclose?.({ code }),
  };
  return socket;
}
