import { View } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../domain/imports/importDraft';
import { useDiscardImport, useRebuild } from '../../hooks/imports/useImportCommands';
import { useProposal } from '../../hooks/imports/useProposal';
import { useIsOnline } from '../../hooks/useApp';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../locales/i18n';
import type { Import, ImportProposal } from '../../services/api/generated';
import { useStyles } from '../../styles/imports/Preview.styles';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FooterActions } from '../ui/FooterActions';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { RowSkeletons } from '../ui/RowSkeletons';
import { TextField } from '../ui/TextField';
import { CorrectionRow } from './CorrectionRow';
import { ImportFrame } from './ImportFrame';
import { ProgramPreview } from './ProgramPreview';
import { SourceSummary } from './SourceSummary';
import { TestPreview } from './TestPreview';
import { TopicPreview } from './TopicPreview';
import { TypePicker } from './TypePicker';

const MAX_SINGLE_LINE_LENGTH = 30;

function ReadingSummary({ job }: { job: Import }) {
  const pageNumbers = job.unreadablePageNumbers;
  return (
    <>
      <SourceSummary
        detail={t('imports.pageCount', { count: job.pageCount - pageNumbers.length })}
        trailing={<Icon name="checkmark-circle" size={22} color="success" />}
      />
      {pageNumbers.length > 0 && (
        <Notice
          message={t('imports.preview.unreadablePages', {
            count: pageNumbers.length,
            pages: pageNumbers.join(', '),
          })}
        />
      )}
    </>
  );
}

export function ImportPreview({ job, proposal }: { job: Import; proposal: ImportProposal }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isOnline = useIsOnline();
  const edited = useProposal(job.id, proposal);
  const rebuild = useRebuild();
  const discardImport = useDiscardImport();
  const { accept } = edited;
  const type = proposal.classification;
  const selectedType = rebuild.pendingClassification ?? type;
  const isTypeChosen = edited.isTypeChosen || selectedType !== type;
  const hasTitle = edited.title.trim() !== '';
  const isList = type === 'test' && !rebuild.isRunning;

  const header = (
    <>
      <ReadingSummary job={job} />
      <View style={layout.tightStack}>
        <AppText role="heading" variant="heading">
          {t(`imports.preview.${isTypeChosen ? 'chosen' : 'suggested'}.${selectedType}`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {rebuild.isRunning ? t('imports.preview.rebuildingDetail') : proposal.reason}
        </AppText>
      </View>
      <TypePicker
        selectedValue={selectedType}
        isDisabled={!isOnline || rebuild.isRunning || accept.isRunning}
        onSelect={(classification) => {
          if (classification !== type || job.error) rebuild.run({ classification });
        }}
      />
      {job.error && !rebuild.isRunning && <Notice tone="warning" message={job.error.message} />}
      <TextField
        label={t('imports.preview.titleLabel')}
        value={edited.title}
        maxLength={MAX_TITLE_LENGTH}
        error={hasTitle ? null : t('imports.preview.titleRequired')}
        multiline={isLargeText || proposal.title.length > MAX_SINGLE_LINE_LENGTH}
        style={styles.titleInput}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        onChangeText={edited.setTitle}
      />
    </>
  );
  const correctionRow = <CorrectionRow extractedText={job.extractedText ?? ''} />;
  const footer = (
    <FooterActions
      primary={
        <Button
          label={t('imports.preview.accept')}
          isDisabled={!isOnline || !hasTitle || rebuild.isRunning}
          isLoading={accept.isRunning}
          onPress={accept.run}
        />
      }
      secondary={
        <Button
          label={t('imports.preview.discard')}
          variant="plain"
          isDisabled={accept.isRunning}
          onPress={discardImport}
        />
      }
    />
  );

  function renderContent() {
    if (rebuild.isRunning) {
      return (
        <View
          accessible
          role="progressbar"
          aria-label={t('imports.preview.rebuilding')}
          style={layout.stack}
        >
          <AppText variant="section">{t('imports.preview.rebuilding')}</AppText>
          <RowSkeletons rowCount={4} />
        </View>
      );
    }
    if (type === 'program') {
      return (
        <ProgramPreview steps={edited.steps} books={proposal.books} onChange={edited.setSteps} />
      );
    }
    return proposal.topics[0] && <TopicPreview topic={proposal.topics[0]} />;
  }

  return (
    <ImportFrame footer={footer} error={accept.error ?? rebuild.error} isScrollable={!isList}>
      {isList ? (
        <TestPreview
          items={edited.items}
          onChange={edited.setItems}
          header={header}
          footer={correctionRow}
        />
      ) : (
        <>
          {header}
          {renderContent()}
          {!rebuild.isRunning && correctionRow}
        </>
      )}
    </ImportFrame>
  );
}
