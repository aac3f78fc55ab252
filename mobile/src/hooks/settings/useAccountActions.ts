import { useState } from 'react';
import { t } from '../../locales/i18n';
import { getErrorMessage } from '../../services/api/apiError';
import { showToast } from '../../services/feedback/toast';
import { deleteAccount, deleteHistory, shareDataExport } from '../../store/accountActions';
import { signOut } from '../../store/authActions';
import { countUnsentItems } from '../../store/sync/outbox';
import { useAccount } from '../useAccount';
import { useApp } from '../useApp';
import { useAsyncAction } from '../useAsyncAction';
import { useConfirm } from '../useConfirm';

/** Returns a function that names an expired token as the cause before any other. */
function useErrorDescriber(describeOtherError: (error: unknown) => string = getErrorMessage) {
  const { credentials } = useAccount();
  return (error: unknown) =>
    credentials.getState().token === null
      ? t('settings.signInRequired')
      : describeOtherError(error);
}

/** Unsent work gets a notice, because iOS could not show a dialog over a sheet opened meanwhile. */
export function useDataExport() {
  const account = useAccount();
  const [unsentCount, setUnsentCount] = useState(0);

  async function exportData(canOmitUnsent = false): Promise<void> {
    setUnsentCount(0);
    if (!canOmitUnsent) {
      await account.sync.run();
      const count = countUnsentItems(account.outbox);
      if (count > 0) return setUnsentCount(count);
    }
    await shareDataExport(account);
  }

  const describeError = useErrorDescriber(() => t('settings.data.exportFailed'));
  return { ...useAsyncAction(exportData, describeError), unsentCount };
}

export function useSignOut() {
  const app = useApp();
  const { outbox } = useAccount();
  const confirm = useConfirm();

  return useAsyncAction(async () => {
    const count = countUnsentItems(outbox);
    const isConfirmed = await confirm(
      count > 0
        ? {
            title: t('settings.signOut.unsentTitle'),
            message: t('settings.signOut.unsentMessage', { count }),
            confirmLabel: t('settings.signOut.unsentConfirm'),
            isDestructive: true,
          }
        : {
            title: t('settings.signOut.title'),
            message: t('settings.signOut.message'),
            confirmLabel: t('settings.signOut.confirm'),
          },
    );
    if (isConfirmed) await signOut(app);
  });
}

export function useDeletion(kind: 'deleteHistory' | 'deleteAccount') {
  const app = useApp();
  const account = useAccount();
  const confirm = useConfirm();

  return useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t(`settings.${kind}.title`),
      message: t(`settings.${kind}.message`, { email: account.profile.getState().user.email }),
      confirmLabel: t(`settings.${kind}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await (kind === 'deleteHistory' ? deleteHistory(account) : deleteAccount(app, account));
    showToast(t(`settings.${kind}.done`));
  }, useErrorDescriber());
}
