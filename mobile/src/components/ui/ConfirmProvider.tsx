import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ConfirmContext, type Confirm, type ConfirmOptions } from '../../hooks/useConfirm';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { SheetButton } from './SheetButton';

/** iOS presents one modal at a time, so close any other sheet before asking for confirmation. */
export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<ConfirmOptions | null>(null);
  const latestResolveRef = useRef<(isConfirmed: boolean) => void>(null);
  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => {
        // A request that replaces an open one cancels it, so that its caller does not wait forever.
        latestResolveRef.current?.(false);
        latestResolveRef.current = resolve;
        setRequest(options);
      }),
    [],
  );

  const settleRequest = useCallback((isConfirmed: boolean) => {
    latestResolveRef.current?.(isConfirmed);
    setRequest(null);
  }, []);

  useEffect(() => {
    const cancelRequest = () => settleRequest(false);
    request?.signal?.addEventListener('abort', cancelRequest);
    return () => request?.signal?.removeEventListener('abort', cancelRequest);
  }, [request, settleRequest]);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <BottomSheet isVisible title={request.title} onClose={() => settleRequest(false)}>
          <AppText color="textSecondary">{request.message}</AppText>
          <View style={layout.tightStack}>
            <SheetButton
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => settleRequest(true)}
            />
            <SheetButton
              label={request.cancelLabel ?? t('common.cancel')}
              variant="plain"
              onPress={() => settleRequest(false)}
            />
          </View>
        </BottomSheet>
      )}
    </ConfirmContext>
  );
}
