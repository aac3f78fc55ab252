import { listSourceFiles } from '../domain/imports/importDraft';
import { t } from '../locales/i18n';
import { getErrorStatus } from '../services/api/apiError';
import { LONG_REQUEST_TIMEOUT_MS } from '../services/api/createApi';
import type { Import, ImportRebuild } from '../services/api/generated';
import { discardFile } from '../services/files/fileStore';
import type { Account } from './account';
import { EMPTY_SOURCE, IDLE_UPLOAD, NO_EDITS } from './importDraftStore';

const DELETED_STATUSES = [404, 410];

/** Ignores an update that arrives after its import was cancelled. */
export function applyImportJob(account: Account, job: Import): void {
  const { source, analysis, edits } = account.drafts.import;
  if (source.getState().importId !== job.id) return;
  const previousProposal = analysis.getState().job?.proposal;
  if (JSON.stringify(previousProposal) !== JSON.stringify(job.proposal)) {
    edits.setState({ items: null, steps: null });
  }
  analysis.setState({ job });
}

function resetAnalysis(account: Account, error: string | null): void {
  const { source, analysis, edits, correction, upload } = account.drafts.import;
  upload.getState().controller?.abort();
  upload.setState({ ...IDLE_UPLOAD, error });
  source.setState({ importId: null });
  analysis.setState({ job: null });
  edits.setState(NO_EDITS);
  correction.setState({ text: null });
}

/** Deletes the import from the server, when online, and returns to the chosen files. */
export function cancelImport(account: Account, error: string | null = null): void {
  const { importId } = account.drafts.import.source.getState();
  if (importId !== null) account.outbox.records.enqueue(importId, { kind: 'deleteImport' });
  resetAnalysis(account, error);
}

/** Removes the draft and its files from this phone only. */
export function clearImportDraft(account: Account): void {
  const { source } = account.drafts.import;
  for (const file of listSourceFiles(source.getState())) discardFile(account.services.files, file);
  resetAnalysis(account, null);
  source.setState(EMPTY_SOURCE);
}

export function discardImport(account: Account): void {
  cancelImport(account);
  clearImportDraft(account);
}

/** Returns to the chosen files when `status` says that the server no longer has the import. */
export function handleImportRefusal(
  account: Account,
  importId: string,
  status: number | undefined,
): void {
  const isCurrent = account.drafts.import.source.getState().importId === importId;
  if (isCurrent && status !== undefined && DELETED_STATUSES.includes(status)) {
    resetAnalysis(account, t('imports.deleted'));
  }
}

async function sendImportRequest<Data>(
  account: Account,
  send: (options: { path: { importId: string }; timeout: number }) => Promise<{ data: Data }>,
): Promise<Data> {
  const { importId } = account.drafts.import.source.getState();
  if (importId === null) throw new Error('The import draft has no importId.');
  try {
    return (await send({ path: { importId }, timeout: LONG_REQUEST_TIMEOUT_MS })).data;
  } catch (error) {
    handleImportRefusal(account, importId, getErrorStatus(error));
    throw error;
  }
}

export async function refreshImport(account: Account): Promise<void> {
  const { analysis } = account.drafts.import;
  const stateBefore = analysis.getState();
  const job = await sendImportRequest(account, (options) => account.api.getImport(options));
  // A rebuild or a socket update that finished meanwhile is newer.
  if (analysis.getState() === stateBefore) applyImportJob(account, job);
}

/** Makes the server's import `importId` the draft. Its files stay on the server only. */
export async function resumeImport(account: Account, importId: string): Promise<void> {
  const { data: job } = await account.api.getImport({ path: { importId } });
  account.drafts.import.source.setState({ importId });
  applyImportJob(account, job);
}

export async function retryImport(account: Account): Promise<void> {
  const job = await sendImportRequest(account, (options) => account.api.retryImport(options));
  applyImportJob(account, job);
}

/** The type that the user chose also applies to later corrections of the text. */
export async function rebuildImport(account: Account, rebuild: ImportRebuild): Promise<void> {
  const { edits, correction } = account.drafts.import;
  const classification = rebuild.classification ?? edits.getState().classification;
  const job = await sendImportRequest(account, (options) =>
    account.api.rebuildImport({ ...options, body: { ...rebuild, classification } }),
  );
  edits.setState({ classification });
  correction.setState({ text: null });
  applyImportJob(account, job);
}

export async function acceptImport(account: Account): Promise<void> {
  const { title, items, steps } = account.drafts.import.edits.getState();
  const { program, topics, test } = await sendImportRequest(account, (options) =>
    account.api.acceptImport({ ...options, body: { title: title?.trim(), items, steps } }),
  );
  account.plan.mergeRecords({
    programs: program ? [program] : [],
    topics,
    tests: test ? [test] : [],
  });
  clearImportDraft(account);
}
