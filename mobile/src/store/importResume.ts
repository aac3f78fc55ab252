import type { Account } from './account';
import { applyImportJob } from './importActions';

/** Makes the server's import `importId` the draft. Its files stay on the server only. */
export async function resumeImport(account: Account, importId: string): Promise<void> {
  const { data: job } = await account.api.getImport({ path: { importId } });
  account.drafts.import.source.setState({ importId });
  applyImportJob(account, job);
}
