import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import type { PracticeSession } from '../../domain/types';
import { useRecordAgain } from '../../hooks/result/useRecordAgain';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useApp';
import { t } from '../../locales/i18n';
import { useTheme } from '../../styles/theme';
import { SyncNotice } from '../sync/SyncNotice';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function FailedResult({ session }: { session: PracticeSession }) {
  const recordAgain = useRecordAgain(session);
  return (
    <EmptyState
      icon="ear-outline"
      title={t('result.failed.title')}
      message={t('result.failed.message')}
    >
      {recordAgain && <Button label={t('result.failed.action')} onPress={recordAgain} />}
    </EmptyState>
  );
}

export function TranscribingResult() {
  const navigation = useNavigation();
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
        >
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
      <SyncNotice isBlockingOnly={!isOnline || !isUnreachable} />
    </>
  );
}
