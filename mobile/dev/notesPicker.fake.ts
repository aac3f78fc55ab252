import type { StoredFile } from '../src/domain/types';
import type { FileStore } from '../src/services/files/fileStore';
import type { NotesPicker } from '../src/services/imports/notesPicker';

export interface FakeNotesPicker extends NotesPicker {
  script: {
    cameraPermission: 'granted' | 'denied';
    libraryPhotoCount: number;
    pendingPhotoCount: number;
    /** Null cancels the picker. */
    pdf: { displayName: string; content: string; byteCount: number } | null;
  };
}

/** Returns the files that `script` describes, without opening a picker. */
export function createFakeNotesPicker({
  files,
  createId,
}: {
  files: FileStore;
  createId: () => string;
}): FakeNotesPicker {
  const script: FakeNotesPicker['script'] = {
    cameraPermission: 'granted',
    libraryPhotoCount: 2,
    pendingPhotoCount: 0,
    pdf: { displayName: 'notes.pdf', content: '%PDF-1.7', byteCount: 300_000 },
  };

  async function storeFile(mimeType: string, content: string): Promise<StoredFile> {
    const name = createId();
    await files.writeBytes(name, Uint8Array.from(content, (text) => text.charCodeAt(0)).buffer);
    return { name, mimeType };
  }

  function storePhotos(count: number): Promise<StoredFile[]> {
    return Promise.all(Array.from({ length: count }, () => storeFile('image/jpeg', 'photo')));
  }

  return {
    script,
    takePhoto: async () => (script.cameraPermission === 'denied' ? 'denied' : storePhotos(1)),
    choosePhotos: () => storePhotos(script.libraryPhotoCount),
    async choosePdf() {
      if (!script.pdf) return null;
      const { content, ...details } = script.pdf;
      return { ...(await storeFile('application/pdf', content)), ...details };
    },
    recoverPendingPhotos() {
      const count = script.pendingPhotoCount;
      script.pendingPhotoCount = 0;
      return storePhotos(count);
    },
    createFormPart: async ({ name, mimeType }, uri) => ({ uri, name, type: mimeType }),
  };
}
