import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useApp';
import { t } from '../../locales/i18n';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface ImportFrameProps {
  footer?: ReactNode;
  /** Shown beside the footer's buttons, where it cannot be scrolled out of sight. */
  error?: string | null;
  isScrollable?: boolean;
  children: ReactNode;
}

export function ImportFrame({ footer, error, isScrollable, children }: ImportFrameProps) {
  const isOnline = useIsOnline();
  return (
    <Screen
      header={<ScreenHeader title={t('imports.title')} leaveAction="close" />}
      isScrollable={isScrollable}
      footer={
        <>
          {!isOnline && <Notice icon="cloud-offline-outline" message={t('imports.offline')} />}
          {isOnline && error ? <Notice tone="warning" message={error} /> : null}
          {footer}
        </>
      }
    >
      {children}
    </Screen>
  );
}
