import { useNavigation } from '@react-navigation/native';
import { ANKI_MIME_TYPE, formatAnkiFile, getAnkiFileName } from '../../domain/tests/ankiExport';
import type { MemorizationTest } from '../../domain/types';
import { t } from '../../locales/i18n';
import { showToast } from '../../services/feedback/toast';
import { deleteImport } from '../../store/accountActions';
import { useAccount } from '../useAccount';
import { useAsyncAction } from '../useAsyncAction';
import { useConfirm } from '../useConfirm';

export function useAnkiExport(test: MemorizationTest) {
  const { fileSharer } = useAccount().services;
  return useAsyncAction(
    () => fileSharer.shareText(getAnkiFileName(test), ANKI_MIME_TYPE, formatAnkiFile(test)),
    () => t('tests.overview.shareFailed'),
  );
}

/** Deletes the test's import, which deletes the test and its attempts. Needs a connection. */
export function useTestDeletion({ importId, title }: MemorizationTest) {
  const account = useAccount();
  const navigation = useNavigation();
  const confirm = useConfirm();
  return useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('tests.deletion.title'),
      message: t('tests.deletion.message', { title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteImport(account, importId, false);
    if (navigation.isFocused()) navigation.goBack();
    showToast(t('tests.deletion.done'));
  });
}
