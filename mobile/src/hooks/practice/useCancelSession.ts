import { useNavigation } from '@react-navigation/native';
import { t } from '../../locales/i18n';
import { cancelPractice } from '../../store/practiceActions';
import { useAccount } from '../useAccount';
import { useConfirm } from '../useConfirm';

export function useCancelSession(): () => void {
  const account = useAccount();
  const confirm = useConfirm();
  const navigation = useNavigation();

  async function cancelAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('practice.cancel.title'),
      message: t('practice.cancel.message'),
      confirmLabel: t('practice.cancel.confirm'),
      cancelLabel: t('practice.cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.navigate('Tabs', undefined, { pop: true });
    cancelPractice(account);
  }

  return () => void cancelAfterConfirmation();
}
