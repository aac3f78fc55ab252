import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from './fileSharer';

const DIRECTORY_NAME = 'shared';

function deleteSharedDirectory(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/**
 * Each share deletes the previous one's file. It cannot be deleted sooner, because on Android
 * the receiving app may read it after `shareAsync` has resolved.
 */
function prepareSharedFile(fileName: string): File {
  deleteSharedDirectory();
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  directory.create();
  return new File(directory, fileName);
}

export const deviceFileSharer: FileSharer = {
  async shareText(fileName, mimeType, text) {
    const file = prepareSharedFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async shareDownload(fileName, mimeType, url, token) {
    const file = await File.downloadFileAsync(url, prepareSharedFile(fileName), {
      headers: { Authorization: `Bearer ${token}` },
    });
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFiles: async () => deleteSharedDirectory(),
};
