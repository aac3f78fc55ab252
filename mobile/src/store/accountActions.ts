import type { StoredFile } from '../domain/types';
import { discardFile } from '../services/files/fileStore';
import type { Account } from './account';
import type { AppStore } from './appStore';
import { signOut } from './authActions';
import { clearImportDraft } from './importActions';
import { getToday } from './profileActions';
import { removeLocalRecords } from './sync/applyChanges';

const EXPORT_PATH = '/me/export';

/** Shares the server's archive. Sync first: it holds only the work that the server has. */
export async function shareDataExport(account: Account): Promise<void> {
  const { fileSharer, http } = account.services;
  const { token } = account.credentials.getState();
  if (token === null) throw new Error('The export requires a token, and it has expired.');
  const fileName = `saygist-${getToday(account)}.zip`;
  await fileSharer.shareDownload(
    fileName,
    'application/zip',
    http.getUri({ url: EXPORT_PATH }),
    token,
  );
}

export async function deleteHistory(account: Account): Promise<void> {
  const { api, history, outbox, profile, sync } = account;
  // A session that reached the server after the deletion would survive it.
  await outbox.records.drain();
  await api.deleteHistory();
  removeLocalRecords(account, new Set(history.getState().sessions.map(({ id }) => id)));
  profile.setState({ user: { ...profile.getState().user, skippedDates: [] } });
  void sync.run();
}

/** Deletes the derived test, and with `includeAccepted` also the accepted program or topic. */
export async function deleteImport(
  account: Account,
  importId: string,
  includeAccepted: boolean,
): Promise<void> {
  await account.api.deleteImport({ path: { importId }, query: { includeAccepted } });
  const { tests, programs, topics } = account.plan.getState();
  const candidates = includeAccepted ? [...tests, ...programs, ...topics] : tests;
  const derivedRecords = candidates.filter((record) => record.importId === importId);
  removeLocalRecords(account, new Set(derivedRecords.map(({ id }) => id)));
  if (account.drafts.import.source.getState().importId === importId) clearImportDraft(account);
  void account.sync.run();
}

function listLocalRecordings({ outbox, practice, sessionCache }: Account): StoredFile[] {
  return [
    ...sessionCache.getState().entries.map(({ audio }) => audio),
    ...outbox.recordings.getState().entries.map(({ task }) => task),
    practice.getState().activeSession?.recording?.audio,
  ].flatMap((file) => file ?? []);
}

/** Deletes the account on the server, and only then its data and files on this phone. */
export async function deleteAccount(app: AppStore, account: Account): Promise<void> {
  await account.api.deleteMe();
  for (const file of listLocalRecordings(account)) discardFile(account.services.files, file);
  clearImportDraft(account);
  try {
    await Promise.all([
      account.partition.destroy(),
      account.services.fileSharer.deleteSharedFiles(),
    ]);
  } finally {
    await signOut(app);
  }
}
