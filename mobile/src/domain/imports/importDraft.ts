import type { Import } from '../../services/api/generated/types.gen';
import type { StoredFile } from '../types';

export const MAX_PHOTO_COUNT = 20;
export const MAX_PDF_PAGE_COUNT = 50;
export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_TITLE_LENGTH = 500;
export const MAX_ITEM_LENGTH = 5000;

/** PDF readers accept the signature anywhere in this many leading bytes. */
const PDF_HEADER_BYTES = 1024;

export interface PickedPdf extends StoredFile {
  /** The name that the user knows the file by. */
  displayName: string;
  byteCount: number;
}

/** It has photos or a PDF, never both. */
export interface ImportSource {
  photos: StoredFile[];
  pdf: PickedPdf | null;
  /** Set when the user submits the files. Uploading twice with one id creates one import. */
  importId: string | null;
}

export type ImportStage = 'selection' | 'upload' | 'analysis' | 'failure' | 'preview';

export function listSourceFiles({ photos, pdf }: ImportSource): StoredFile[] {
  return pdf ? [pdf] : photos;
}

/** A failed rebuild keeps its earlier proposal, which can still be accepted. */
export function getImportStage({ importId }: ImportSource, job: Import | null): ImportStage {
  if (importId === null) return 'selection';
  if (job === null) return 'upload';
  if (job.status === 'analyzing') return 'analysis';
  return job.proposal ? 'preview' : 'failure';
}

export function hasPdfSignature(bytes: ArrayBuffer): boolean {
  return String.fromCharCode(...new Uint8Array(bytes.slice(0, PDF_HEADER_BYTES))).includes('%PDF-');
}
