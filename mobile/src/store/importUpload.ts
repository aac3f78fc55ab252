import { listSourceFiles } from '../domain/imports/importDraft';
import { t } from '../locales/i18n';
import { getErrorMessage, getErrorStatus } from '../services/api/apiError';
import { uploadImport, type ImportUpload } from '../services/api/imports';
import { logWarning } from '../services/logging';
import type { Account } from './account';
import { applyImportJob, cancelImport } from './importActions';
import { IDLE_UPLOAD } from './importDraftStore';

/** The server would refuse the same files again, so the user has to change them. */
const REFUSAL_STATUSES = [400, 409, 410, 413, 422];

/** The server reads the photo too, so a failure on the phone does not stop the import. */
async function recognizePhoto(account: Account, uri: string): Promise<string> {
  try {
    return (await account.services.textRecognizer.recognizeText(uri)) ?? '';
  } catch (error) {
    logWarning('On-device text recognition failed.', error);
    return '';
  }
}

/** Returns null when a file is missing from the file store. */
async function preparePages(account: Account): Promise<ImportUpload['pages'] | null> {
  const { files, notesPicker } = account.services;
  const source = account.drafts.import.source.getState();
  const pages: ImportUpload['pages'] = [];
  for (const file of listSourceFiles(source)) {
    const uri = await files.getUri(file.name);
    if (uri === null) return null;
    const deviceText = source.pdf ? '' : await recognizePhoto(account, uri);
    pages.push({ part: await notesPicker.createFormPart(file, uri), deviceText });
  }
  return pages;
}

/** Uploads a submitted draft, unless that is done or under way. It outlives the screen. */
export async function resumeUpload(account: Account): Promise<void> {
  const { source, analysis, upload } = account.drafts.import;
  const { importId } = source.getState();
  if (importId === null || analysis.getState().job || upload.getState().controller) return;

  const controller = new AbortController();
  const { signal } = controller;
  upload.setState({ ...IDLE_UPLOAD, controller });
  try {
    const pages = await preparePages(account);
    if (signal.aborted) return;
    if (pages === null) return cancelImport(account, t('imports.problem.fileMissing'));
    const onProgress = (progress: number) => upload.setState({ progress });
    const job = await uploadImport(account.api, { id: importId, pages, signal, onProgress });
    applyImportJob(account, job);
    upload.setState(IDLE_UPLOAD);
  } catch (error) {
    if (signal.aborted) return;
    const message = getErrorMessage(error, t('imports.unreachable'));
    if (REFUSAL_STATUSES.includes(getErrorStatus(error) ?? 0)) cancelImport(account, message);
    else upload.setState({ ...IDLE_UPLOAD, error: message });
  }
}

export function submitImport(account: Account): void {
  const { source, upload } = account.drafts.import;
  upload.setState({ error: null });
  source.setState(({ importId }) => ({ importId: importId ?? account.services.createId() }));
}
