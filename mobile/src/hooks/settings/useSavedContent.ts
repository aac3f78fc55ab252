import { useState } from 'react';
import { useStore } from 'zustand';
import type { Program, UserTopic } from '../../domain/types';
import { t } from '../../locales/i18n';
import type { ImportSummary } from '../../services/api/generated';
import { showToast } from '../../services/feedback/toast';
import { deleteTopic } from '../../store/planActions';
import { useProgramDeletion } from '../plan/useProgramDeletion';
import { useAccount } from '../useAccount';
import { useConfirm } from '../useConfirm';
import { useImportList } from './useImportList';

export type SavedItem =
  | { kind: 'import'; record: ImportSummary }
  | { kind: 'program'; record: Program }
  | { kind: 'topic'; record: UserTopic };

export function getSavedItemTitle({ kind, record }: SavedItem): string {
  if (kind !== 'import') return record.title;
  return record.title ?? t(`settings.saved.untitled.${record.kind}`);
}

export function useSavedContent() {
  const account = useAccount();
  const confirm = useConfirm();
  const requestProgramDeletion = useProgramDeletion();
  const importList = useImportList();
  const { programs, topics } = useStore(account.plan);
  const [importToDelete, setImportToDelete] = useState<ImportSummary | null>(null);

  const sections: { title: string; data: SavedItem[] }[] = [
    {
      title: t('settings.saved.sections.imports'),
      data: importList.imports.map((record) => ({ kind: 'import', record })),
    },
    {
      title: t('settings.saved.sections.programs'),
      data: programs.map((record) => ({ kind: 'program', record })),
    },
    {
      title: t('settings.saved.sections.topics'),
      data: topics
        .filter(({ isStandalone }) => isStandalone)
        .map((record) => ({ kind: 'topic', record })),
    },
  ];

  async function requestDeletion({ kind, record }: SavedItem): Promise<void> {
    if (kind === 'import') return setImportToDelete(record);
    if (kind === 'program') return requestProgramDeletion(record);
    const isConfirmed = await confirm({
      title: t('settings.saved.deleteTitle', { title: record.title }),
      message: t('settings.saved.topicMessage'),
      confirmLabel: t('settings.saved.deleteTopic'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteTopic(account, record.id);
    showToast(t('settings.saved.deleted'));
  }

  return {
    importList,
    sections: sections.filter(({ data }) => data.length > 0),
    importToDelete,
    requestDeletion: (item: SavedItem) => void requestDeletion(item),
    closeImportDeletion: () => setImportToDelete(null),
  };
}
