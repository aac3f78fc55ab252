import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from '../../locales/i18n';
import { useConfirm } from '../useConfirm';

/** Asks before the close button, Android's back or iOS's swipe ends a running capture. */
export function useLeaveConfirmation(isCapturing: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(isCapturing, ({ data }) => {
    void confirm({
      title: t('practice.record.leave.title'),
      message: t('practice.record.leave.message'),
      confirmLabel: t('practice.record.leave.confirm'),
      cancelLabel: t('practice.record.leave.keep'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
