import { createStore, del, get, set } from 'idb-keyval';
import type { FileStore } from '../../src/services/files/fileStore';

// Unlike the Cache API and the origin-private file system, IndexedDB needs no secure context.
const database = createStore('saygist-files', 'files');
const objectUrlByName = new Map<string, string>();

function revokeObjectUrl(name: string): void {
  const url = objectUrlByName.get(name);
  if (url) URL.revokeObjectURL(url);
  objectUrlByName.delete(name);
}

export const browserFileStore: FileStore = {
  async moveFrom(sourceUri, name) {
    const response = await fetch(sourceUri);
    await browserFileStore.writeBytes(name, await response.arrayBuffer());
  },
  async readBytes(name) {
    const bytes = await get<ArrayBuffer>(name, database);
    if (!bytes) throw new Error(`File "${name}" does not exist.`);
    return bytes;
  },
  async writeBytes(name, bytes) {
    await set(name, bytes, database);
    revokeObjectUrl(name);
  },
  async getUri(name) {
    const bytes = await get<ArrayBuffer>(name, database);
    if (!bytes) return null;
    const url = objectUrlByName.get(name) ?? URL.createObjectURL(new Blob([bytes]));
    objectUrlByName.set(name, url);
    return url;
  },
  async deleteFile(name) {
    await del(name, database);
    revokeObjectUrl(name);
  },
};
