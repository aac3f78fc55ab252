import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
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
  const [lastRebuild, setLastRebuild] = useState<ImportRebuild | null>(null);
  const action = useAsyncAction((rebuild: ImportRebuild) => {
    setLastRebuild(rebuild);
    return rebuildImport(account, rebuild);
  });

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

  return {
    ...action,
    /** The type that the running rebuild was asked for. */
    pendingClassification: (action.isRunning ? lastRebuild?.classification : null) ?? null,
    run: (rebuild: ImportRebuild) => void confirmRebuild(rebuild),
  };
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
