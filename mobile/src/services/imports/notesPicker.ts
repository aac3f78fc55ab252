import type { PickedPdf } from '../../domain/imports/importDraft';
import type { StoredFile } from '../../domain/types';

/** React Native streams a form part from its URI; a browser needs a `File`. */
export type FormPart = Blob | { uri: string; name: string; type: string };

/** Every file that it returns is already in the file store. Cancelling returns no file. */
export interface NotesPicker {
  takePhoto(): Promise<StoredFile[] | 'denied'>;
  choosePhotos(maxCount: number): Promise<StoredFile[]>;
  choosePdf(): Promise<PickedPdf | null>;
  /** Returns, once, the result of a picker behind which Android killed the app. */
  recoverPendingPhotos(): Promise<StoredFile[]>;
  createFormPart(file: StoredFile, uri: string): Promise<FormPart>;
}
