import type { Program } from '../../domain/types';
import { t } from '../../locales/i18n';
import { showToast } from '../../services/feedback/toast';
import { deleteProgram } from '../../store/planActions';
import { useAccount } from '../useAccount';
import { useConfirm } from '../useConfirm';

/** Returns a function that asks for confirmation, calls `onConfirm`, then deletes the program. */
export function useProgramDeletion(onConfirm?: () => void): (program: Program) => Promise<void> {
  const account = useAccount();
  const confirm = useConfirm();
  return async ({ id, title }) => {
    const isConfirmed = await confirm({
      title: t('plan.program.deleteTitle'),
      message: t('plan.program.deleteMessage', { title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirm?.();
    deleteProgram(account, id);
    showToast(t('plan.program.deleted'));
  };
}
