import { View } from 'react-native';
import { useDiscardImport, useRebuild } from '../../hooks/imports/useImportCommands';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useApp';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { t } from '../../locales/i18n';
import type { Import } from '../../services/api/generated';
import { cancelImport, discardImport, retryImport } from '../../store/importActions';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { CorrectionRow } from './CorrectionRow';
import { ImportFrame } from './ImportFrame';
import { SourceSummary } from './SourceSummary';
import { TypePicker } from './TypePicker';

interface ImportFailureProps {
  job: Import;
  onPickPdf: () => void;
}

export function ImportFailure({ job, onPickPdf }: ImportFailureProps) {
  const account = useAccount();
  const isOnline = useIsOnline();
  const discardAfterConfirmation = useDiscardImport();
  const rebuild = useRebuild();
  const retry = useAsyncAction(() => retryImport(account));
  const isBusy = retry.isRunning || rebuild.isRunning;
  const reason = job.error?.message ?? t('common.errors.unexpected');
  useAnnouncement(reason);

  /** Photos are kept, because only some of them may need replacing. */
  function changeNotes(): void {
    if (job.kind === 'photos') return cancelImport(account, job.error?.message);
    discardImport(account);
    onPickPdf();
  }

  const footer = (
    <>
      <Button
        label={t(
          job.kind === 'pdf' ? 'imports.selection.replacePdf' : 'imports.failure.changePhotos',
        )}
        onPress={changeNotes}
      />
      <View style={layout.tightRow}>
        <View style={layout.fill}>
          <Button
            label={t('common.retry')}
            variant="plain"
            isDisabled={!isOnline}
            isLoading={isBusy}
            onPress={retry.run}
          />
        </View>
        <View style={layout.fill}>
          <Button
            label={t('imports.preview.discard')}
            variant="plain"
            onPress={discardAfterConfirmation}
          />
        </View>
      </View>
    </>
  );

  return (
    <ImportFrame footer={footer} error={retry.error ?? rebuild.error}>
      <SourceSummary trailing={<Icon name="alert-circle" size={22} color="warning" />} />
      <Card variant="warning">
        <AppText role="heading" variant="heading">
          {t('imports.failure.heading')}
        </AppText>
        <AppText role="alert">{reason}</AppText>
      </Card>
      {job.extractedText !== null && (
        <>
          <TypePicker
            selectedValue={rebuild.pendingClassification}
            isDisabled={!isOnline || isBusy}
            onSelect={(classification) => rebuild.run({ classification })}
          />
          <CorrectionRow extractedText={job.extractedText} />
        </>
      )}
    </ImportFrame>
  );
}
