import { useEffect } from 'react';
import { logWarning } from '../../services/logging';
import { refreshImport } from '../../store/importActions';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useApp';

/** The stored job is stale when the app stopped, or went offline, during a rebuild. */
export function useImportRefresh(): void {
  const account = useAccount();
  const isOnline = useIsOnline();
  useEffect(() => {
    const { job } = account.drafts.import.analysis.getState();
    if (!isOnline || !job || job.status === 'analyzing') return;
    refreshImport(account).catch((error: unknown) => {
      logWarning(`Refreshing import "${job.id}" failed.`, error);
    });
  }, [account, isOnline]);
}
