import { useNavigation } from '@react-navigation/native';
import { t } from '../../locales/i18n';
import type { ImportRebuild } from '../../services/api/generated';
import { discardImport, rebuildImport } from '../../store/importActions';
import { useAccount } from '../useAccount';
import { useAsyncAction } from '../useAsyncAction';
import { useConfirm } from '../useConfirm';

/** Asks first when the rebuild would replace edited items or steps. */
export function useRebuild() {
  const account = useAccount();
  const confirm = useConfirm();
  const action = useAsyncAction((rebuild: ImportRebuild) => rebuildImport(account, rebuild));

  async function confirmRebuild(rebuild: ImportRebuild): Promise<void> {
    const { items, steps } = account.drafts.import.edits.getState();
    const isConfirmed =
      (items === null && steps === null) ||
      (await confirm({
        title: t('imports.confirmRebuild.title'),
        message: t('imports.confirmRebuild.message'),
        confirmLabel: t('imports.confirmRebuild.confirm'),
      }));
    if (isConfirmed) action.run(rebuild);
  }

  return { ...action, run: (rebuild: ImportRebuild) => void confirmRebuild(rebuild) };
}

export function useDiscardImport(): () => void {
  const account = useAccount();
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('imports.confirmDiscard.title'),
      message: t('imports.confirmDiscard.message'),
      confirmLabel: t('imports.confirmDiscard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    discardImport(account);
  }

  return () => void confirmDiscard();
}
