import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { getSavedItemTitle } from '../../hooks/settings/useSavedContent';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { t } from '../../locales/i18n';
import type { ImportSummary } from '../../services/api/generated';
import { showToast } from '../../services/feedback/toast';
import { deleteImport } from '../../store/accountActions';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SheetButton } from '../ui/SheetButton';
import { SwitchRow } from './SwitchRow';

interface ImportDeletionSheetProps {
  record: ImportSummary;
  onDeleted: (importId: string) => void;
  onClose: () => void;
}

export function ImportDeletionSheet({ record, onDeleted, onClose }: ImportDeletionSheetProps) {
  const account = useAccount();
  const { programs, topics, tests } = useStore(account.plan);
  const [includeAccepted, setIncludeAccepted] = useState(false);
  const isDerived = ({ importId }: { importId: string | null }) => importId === record.id;
  const program = programs.find(isDerived);
  const accepted = program ?? topics.find((topic) => topic.isStandalone && isDerived(topic));

  const deleting = useAsyncAction(async () => {
    await deleteImport(account, record.id, includeAccepted);
    onDeleted(record.id);
    onClose();
    showToast(t('settings.saved.deleted'));
  });

  const title = getSavedItemTitle({ kind: 'import', record });
  return (
    <BottomSheet isVisible title={t('settings.saved.deleteTitle', { title })} onClose={onClose}>
      <AppText color="textSecondary">
        {t(`settings.saved.${tests.some(isDerived) ? 'importWithTestMessage' : 'importMessage'}`)}
      </AppText>
      {accepted && (
        <Card variant="list">
          <SwitchRow
            title={t(`settings.saved.alsoDelete.${program ? 'program' : 'topic'}`)}
            subtitle={t(`settings.saved.${includeAccepted ? 'acceptedDeleted' : 'acceptedKept'}`, {
              title: accepted.title,
            })}
            isOn={includeAccepted}
            onChange={setIncludeAccepted}
          />
        </Card>
      )}
      {deleting.error ? <Notice tone="danger" message={deleting.error} /> : null}
      <View style={layout.tightStack}>
        <Button
          label={t('settings.saved.deleteImport')}
          variant="danger"
          isLoading={deleting.isRunning}
          onPress={deleting.run}
        />
        <SheetButton label={t('common.cancel')} variant="plain" onPress={onClose} />
      </View>
    </BottomSheet>
  );
}
