import type { FormPart } from '../imports/notesPicker';
import type { Api, Import } from './generated';

/** Allows 20 MB on a slow mobile connection. The user can cancel sooner. */
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export interface ImportUpload {
  id: string;
  /** `deviceText` is the phone's reading of the file, or empty. */
  pages: { part: FormPart; deviceText: string }[];
  signal: AbortSignal;
  /** Receives a value from 0 to 1. */
  onProgress: (progress: number) => void;
}

export async function uploadImport(
  api: Api,
  { id, pages, signal, onProgress }: ImportUpload,
): Promise<Import> {
  const form = new FormData();
  form.append('id', id);
  for (const { part, deviceText } of pages) {
    form.append('files', part as Blob);
    form.append('deviceTexts', deviceText);
  }
  const { data } = await api.createImport({
    body: { id, files: [] },
    // The generated serializer would turn React Native's file parts into JSON.
    bodySerializer: () => form,
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return data;
}
