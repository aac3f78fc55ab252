import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { t } from '../../locales/i18n';
import { getErrorMessage } from '../../services/api/apiError';
import { showToast } from '../../services/feedback/toast';
import { resumeImport } from '../../store/importActions';
import { useAccount } from '../useAccount';
import { useAsyncAction } from '../useAsyncAction';
import { useConfirm } from '../useConfirm';
import { useHasImportDraft } from './useHasImportDraft';

/** Opens an unfinished import from the server as this phone's draft, unless it has another. */
export function useResumeImport(): (importId: string) => void {
  const account = useAccount();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const hasDraft = useHasImportDraft();
  const draftImportId = useStore(account.drafts.import.source, ({ importId }) => importId);

  async function openOtherDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('imports.otherDraft.title'),
      message: t('imports.otherDraft.message'),
      confirmLabel: t('imports.otherDraft.confirm'),
    });
    if (isConfirmed) navigation.navigate('Import');
  }

  return useAsyncAction(async (importId: string) => {
    if (hasDraft && draftImportId !== importId) return openOtherDraft();
    try {
      if (!hasDraft) await resumeImport(account, importId);
      navigation.navigate('Import');
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }).run;
}
