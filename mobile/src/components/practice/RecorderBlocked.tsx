import type { RecorderBlocker } from '../../hooks/practice/useRecorderAvailability';
import { useServices } from '../../hooks/useApp';
import { t } from '../../locales/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function RecorderBlocked({ blocker }: { blocker: RecorderBlocker }) {
  const { openSystemSettings } = useServices();
  const isDenied = blocker === 'denied';
  return (
    <EmptyState
      icon={blocker === 'offline' ? 'cloud-offline-outline' : 'mic-off-outline'}
      title={t(isDenied ? 'practice.record.denied.title' : 'practice.record.noTranscription.title')}
      message={t(
        isDenied ? 'practice.record.denied.message' : `practice.record.noTranscription.${blocker}`,
      )}
    >
      {blocker !== 'offline' && (
        <Button label={t('common.openSettings')} onPress={() => void openSystemSettings()} />
      )}
    </EmptyState>
  );
}
