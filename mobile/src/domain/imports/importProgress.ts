import type { Import } from '../../services/api/generated/types.gen';

export const IMPORT_PHASES = ['upload', 'read', 'build'] as const;
export type ImportPhase = (typeof IMPORT_PHASES)[number];

const UPLOAD_SHARE = 0.3;
const READ_SHARE = 0.6;

/** `uploadProgress` and the returned `progress` run from 0 to 1. */
export function getImportProgress(
  job: Import | null,
  uploadProgress: number,
): { phase: ImportPhase; progress: number } {
  if (!job) return { phase: 'upload', progress: UPLOAD_SHARE * uploadProgress };
  if (job.extractedText !== null) return { phase: 'build', progress: UPLOAD_SHARE + READ_SHARE };
  const readProgress = job.pageCount === 0 ? 0 : job.finishedPageCount / job.pageCount;
  return { phase: 'read', progress: UPLOAD_SHARE + READ_SHARE * readProgress };
}
