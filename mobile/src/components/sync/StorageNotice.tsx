import { useStore } from 'zustand';
import { useApp } from '../../hooks/useApp';
import { t } from '../../locales/i18n';
import { Notice } from '../ui/Notice';

export function StorageNotice() {
  const { runtime } = useApp();
  const isStorageFailing = useStore(runtime, (state) => state.isStorageFailing);
  const hasUnreadableData = useStore(runtime, (state) => state.hasUnreadableData);

  if (isStorageFailing) return <Notice tone="danger" message={t('sync.storageFailing')} />;
  if (!hasUnreadableData) return null;
  return (
    <Notice
      tone="warning"
      message={t('sync.unreadable')}
      actions={[
        {
          label: t('sync.understood'),
          onPress: () => runtime.setState({ hasUnreadableData: false }),
        },
      ]}
    />
  );
}
