import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import type { PracticeSession } from '../../domain/types';
import { useAccount, useTopic } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useApp';
import { useConfirm } from '../../hooks/useConfirm';
import { confirmSessionReplacement, useOpenActiveSession } from '../../hooks/useStartTopic';
import { t } from '../../locales/i18n';
import { resumeFailedPractice } from '../../store/practiceActions';
import { useTheme } from '../../styles/theme';
import { SyncNotice } from '../sync/SyncNotice';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function FailedResult({ session }: { session: PracticeSession }) {
  const account = useAccount();
  const confirm = useConfirm();
  const openActiveSession = useOpenActiveSession();
  const topic = useTopic(session.topicId);

  async function recordAgain(): Promise<void> {
    if (!topic || !(await confirmSessionReplacement(account, confirm))) return;
    resumeFailedPractice(account, topic, session);
    openActiveSession();
  }

  return (
    <EmptyState
      icon="ear-outline"
      title={t('result.failed.title')}
      message={t('result.failed.message')}
    >
      {topic && <Button label={t('result.failed.action')} onPress={() => void recordAgain()} />}
    </EmptyState>
  );
}

export function TranscribingResult() {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isUnreachable = useStore(useAccount().sync, (state) => state.isServerReachable === false);
  return (
    <>
      {isOnline && !isUnreachable ? (
        <EmptyState
          icon="ear-outline"
          title={t('result.transcribing.title')}
          message={t('result.transcribing.message')}
        >
          <ActivityIndicator aria-label={t('common.loading')} color={colors.text} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="cloud-upload-outline"
          title={t('result.transcribing.offlineTitle')}
          message={t('result.transcribing.offlineMessage')}
        />
      )}
      <SyncNotice isBlockingOnly={!isOnline || !isUnreachable} />
    </>
  );
}
