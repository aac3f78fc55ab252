import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useUnsentSessionCount } from '../../hooks/sync/useUnsentSessionCount';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useApp';
import { useConfirm } from '../../hooks/useConfirm';
import { useOutbox } from '../../hooks/useOutbox';
import { t } from '../../locales/i18n';
import { discardRejectedWork } from '../../store/sessionActions';
import { countUnsentItems, findRejection, listQueues } from '../../store/sync/outbox';
import { Notice } from '../ui/Notice';

function RejectionNotice({ reason }: { reason: string }) {
  const account = useAccount();
  const confirm = useConfirm();

  async function discardAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('sync.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discardRejectedWork(account);
  }

  return (
    <Notice
      tone="warning"
      message={t('sync.rejected', { reason })}
      actions={[
        {
          label: t('common.retry'),
          onPress: () => listQueues(account.outbox).forEach((queue) => queue.clearRejections()),
        },
        { label: t('sync.discard'), onPress: () => void discardAfterConfirmation() },
      ]}
    />
  );
}

interface SyncNoticeProps {
  /** Shows only what the user has to resolve, on a screen that explains the wait itself. */
  isBlockingOnly?: boolean;
}

/** Shows the most important reason, if any, why work has not reached the server. */
export function SyncNotice({ isBlockingOnly = false }: SyncNoticeProps) {
  const { credentials, sync } = useAccount();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isTokenExpired = useStore(credentials, ({ token }) => token === null);
  const isDelayed = useStore(sync, (state) => state.isDelayed);
  const unsentCount = useOutbox(countUnsentItems);
  const sessionCount = useUnsentSessionCount();
  const rejection = useOutbox(findRejection);

  if (isTokenExpired) {
    const signIn = { label: t('sync.signIn'), onPress: () => navigation.navigate('SignIn') };
    return <Notice tone="warning" message={t('sync.expired')} actions={[signIn]} />;
  }
  if (rejection) return <RejectionNotice reason={rejection} />;
  if (isBlockingOnly) return null;
  if (unsentCount > 0 && (isDelayed || !isOnline)) {
    return (
      <Notice
        icon="cloud-upload-outline"
        message={
          sessionCount > 0 ? t('sync.waitingSessions', { count: sessionCount }) : t('sync.waiting')
        }
        actions={isOnline ? [{ label: t('sync.sendNow'), onPress: () => void sync.run() }] : []}
      />
    );
  }
  return isOnline ? null : <Notice icon="cloud-offline-outline" message={t('sync.offline')} />;
}
