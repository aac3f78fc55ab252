import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { applyImportJob, handleImportRefusal } from '../../store/importActions';
import { resumeUpload } from '../../store/importUpload';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useApp';
import { useJobUpdates } from '../useJobUpdates';
import { useImportDraft } from './useImportDraft';

/** While the calling screen is focused, resumes the draft's upload and follows its analysis. */
export function useImportUpdates(): void {
  const account = useAccount();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { source, stage } = useImportDraft();
  const watchedId = isFocused && stage === 'analysis' ? source.importId : null;

  useEffect(() => {
    if (isFocused && isOnline && stage === 'upload') void resumeUpload(account);
  }, [account, isFocused, isOnline, stage]);

  useJobUpdates('import', watchedId, {
    onUpdate: (job) => applyImportJob(account, job),
    onRefusal(status) {
      if (watchedId !== null) handleImportRefusal(account, watchedId, status);
    },
  });
}
