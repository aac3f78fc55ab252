import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './fileStore';

const DIRECTORY_NAME = 'files';

/** URIs are never persisted, because the path of the iOS app container changes with each update. */
function getFile(name: string): File {
  return new File(Paths.document, DIRECTORY_NAME, name);
}

function prepareDestination(name: string): File {
  new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
  return getFile(name);
}

export const deviceFileStore: FileStore = {
  async moveFrom(sourceUri, name) {
    const source = new File(sourceUri);
    await source.copy(prepareDestination(name), { overwrite: true });
    // A `content://` URI is the user's own document.
    if (sourceUri.startsWith('file://')) source.delete();
  },
  readBytes: async (name) => getFile(name).arrayBuffer(),
  async writeBytes(name, bytes) {
    prepareDestination(name).write(new Uint8Array(bytes));
  },
  async getUri(name) {
    const file = getFile(name);
    return file.exists ? file.uri : null;
  },
  async deleteFile(name) {
    const file = getFile(name);
    if (file.exists) file.delete();
  },
};
