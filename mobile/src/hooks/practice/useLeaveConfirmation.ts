import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { t } from '../../locales/i18n';
import { useConfirm } from '../useConfirm';

/** Asks before the close button, Android's back or iOS's swipe ends a running capture. */
export function useLeaveConfirmation(isCapturing: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const dialogRef = useRef<AbortController>(null);

  useEffect(() => {
    if (!isCapturing) dialogRef.current?.abort();
  }, [isCapturing]);

  usePreventRemove(isCapturing, ({ data }) => {
    dialogRef.current = new AbortController();
    void confirm({
      title: t('practice.record.leave.title'),
      message: t('practice.record.leave.message'),
      confirmLabel: t('practice.record.leave.confirm'),
      cancelLabel: t('practice.record.leave.keep'),
      isDestructive: true,
      signal: dialogRef.current.signal,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
