import type { PracticeSession } from '../../domain/types';
import { useAccount, useIsPro } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useApp';
import { t } from '../../locales/i18n';
import { requestInDepthScore } from '../../store/sessionActions';
import { Notice } from '../ui/Notice';

export function FallbackNotice({
  session,
  isQueued,
}: {
  session: PracticeSession;
  isQueued: boolean;
}) {
  const account = useAccount();
  const isPro = useIsPro();
  const isOnline = useIsOnline();
  if (isQueued && !isOnline) {
    return <Notice icon="cloud-offline-outline" message={t('result.fallback.offline')} />;
  }
  const retry = {
    label: t('common.retry'),
    onPress: () => void requestInDepthScore(account, session),
  };
  return (
    <Notice
      message={t(isQueued ? 'result.fallback.queued' : 'result.fallback.failed')}
      actions={isPro ? [retry] : []}
    />
  );
}
