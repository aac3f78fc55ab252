import { logWarning } from '../logging';

/** Private files that outlive the process, addressed by name. */
export interface FileStore {
  /** Moves a picker's or a recorder's temporary file into the store, replacing any `name`. */
  moveFrom(sourceUri: string, name: string): Promise<void>;
  readBytes(name: string): Promise<ArrayBuffer>;
  writeBytes(name: string, bytes: ArrayBuffer): Promise<void>;
  /** Returns a URI for players and images, or null when the file does not exist. */
  getUri(name: string): Promise<string | null>;
  /** Does nothing when the file does not exist. */
  deleteFile(name: string): Promise<void>;
}

/** Deletes a file that is no longer referenced. A failure only wastes space, so it is logged. */
export function discardFile(files: FileStore, file: { name: string } | null | undefined): void {
  if (!file) return;
  files.deleteFile(file.name).catch((error: unknown) => {
    logWarning(`Deleting file "${file.name}" failed.`, error);
  });
}
