import {
  hasPdfSignature,
  MAX_FILE_BYTES,
  MAX_PHOTO_COUNT,
  type PickedPdf,
} from '../domain/imports/importDraft';
import type { StoredFile } from '../domain/types';
import { discardFile } from '../services/files/fileStore';
import type { Account } from './account';

export type SelectionProblem = 'cameraDenied' | 'tooManyPhotos' | 'pdfTooLarge' | 'notPdf';

function addPhotos(account: Account, newPhotos: readonly StoredFile[]): SelectionProblem | null {
  const { source } = account.drafts.import;
  const photos = [...source.getState().photos, ...newPhotos];
  source.setState({ photos: photos.slice(0, MAX_PHOTO_COUNT) });
  for (const photo of photos.slice(MAX_PHOTO_COUNT)) discardFile(account.services.files, photo);
  return photos.length > MAX_PHOTO_COUNT ? 'tooManyPhotos' : null;
}

export async function takePhoto(account: Account): Promise<SelectionProblem | null> {
  // Android may kill the app while the camera is open.
  await account.partition.flush();
  const result = await account.services.notesPicker.takePhoto();
  return result === 'denied' ? 'cameraDenied' : addPhotos(account, result);
}

export async function choosePhotos(account: Account): Promise<SelectionProblem | null> {
  const freeCount = MAX_PHOTO_COUNT - account.drafts.import.source.getState().photos.length;
  return addPhotos(account, await account.services.notesPicker.choosePhotos(freeCount));
}

/** Resolves to true when there was a pending photo. */
export async function recoverPendingPhotos(account: Account): Promise<boolean> {
  const { pdf, importId } = account.drafts.import.source.getState();
  if (pdf || importId) return false;
  const photos = await account.services.notesPicker.recoverPendingPhotos();
  if (photos.length > 0) addPhotos(account, photos);
  return photos.length > 0;
}

async function findPdfProblem(account: Account, pdf: PickedPdf): Promise<SelectionProblem | null> {
  if (pdf.byteCount > MAX_FILE_BYTES) return 'pdfTooLarge';
  return hasPdfSignature(await account.services.files.readBytes(pdf.name)) ? null : 'notPdf';
}

/** A PDF that is refused leaves the previous one in place. */
export async function choosePdf(account: Account): Promise<SelectionProblem | null> {
  const { source } = account.drafts.import;
  const pdf = await account.services.notesPicker.choosePdf();
  if (!pdf) return null;
  const problem = await findPdfProblem(account, pdf);
  discardFile(account.services.files, problem ? pdf : source.getState().pdf);
  if (!problem) source.setState({ pdf });
  return problem;
}

export function removeSourceFile(account: Account, file: StoredFile): void {
  account.drafts.import.source.setState(({ photos, pdf }) => ({
    photos: photos.filter(({ name }) => name !== file.name),
    pdf: pdf?.name === file.name ? null : pdf,
  }));
  discardFile(account.services.files, file);
}
