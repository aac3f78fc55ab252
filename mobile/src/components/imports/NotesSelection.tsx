import {
  MAX_PHOTO_COUNT,
  type ImportSource,
  type PickedPdf,
} from '../../domain/imports/importDraft';
import type { NotesOrigin, NotesSelectionState } from '../../hooks/imports/useNotesSelection';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useApp';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../locales/i18n';
import { removeSourceFile } from '../../store/importSourceActions';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { IconButton } from '../ui/IconButton';
import { LanguageModelNote } from '../ui/LanguageModelNote';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { ImportFrame } from './ImportFrame';
import { OriginChoices } from './OriginChoices';
import { PhotoGrid } from './PhotoGrid';
import { SourceSummary } from './SourceSummary';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MIN_SHOWN_MEGABYTES = 0.1;

type PickHandler = (origin: NotesOrigin) => void;

function ChosenPdf({ pdf, onPick }: { pdf: PickedPdf; onPick: PickHandler }) {
  const account = useAccount();
  const megabytes = Math.max(pdf.byteCount / BYTES_PER_MEGABYTE, MIN_SHOWN_MEGABYTES).toFixed(1);
  return (
    <Section title={t('imports.selection.pdfHeading')}>
      <SourceSummary
        detail={t('imports.selection.pdfSize', { megabytes })}
        trailing={
          <IconButton
            icon="trash-outline"
            label={t('imports.selection.removePdf')}
            variant="plain"
            onPress={() => removeSourceFile(account, pdf)}
          />
        }
      />
      <Button
        label={t('imports.selection.replacePdf')}
        variant="outline"
        isCompact
        onPress={() => onPick('pdf')}
      />
      <Notice message={t('imports.selection.pdfHint')} />
    </Section>
  );
}

function AddPhotoButtons({ isDisabled, onPick }: { isDisabled: boolean; onPick: PickHandler }) {
  const buttons = [
    { origin: 'camera', icon: 'camera-outline', label: t('imports.selection.addCamera') },
    { origin: 'library', icon: 'images-outline', label: t('imports.selection.addLibrary') },
  ] as const;
  return (
    <ButtonRow
      buttons={buttons.map(({ origin, ...button }) => ({
        ...button,
        isDisabled,
        onPress: () => onPick(origin),
      }))}
    />
  );
}

interface NotesSelectionProps {
  source: ImportSource;
  selection: NotesSelectionState;
}

export function NotesSelection({ source: { photos, pdf }, selection }: NotesSelectionProps) {
  const account = useAccount();
  const isOnline = useIsOnline();
  const { pickNotes, isPicking, isCameraDenied, problemMessage, submitNotes } = selection;
  const isLargeText = useIsLargeText();
  const hasPhotos = photos.length > 0;
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void account.services.openSystemSettings(),
  };

  const addPhotoButtons = hasPhotos && (
    <AddPhotoButtons isDisabled={photos.length >= MAX_PHOTO_COUNT} onPick={pickNotes} />
  );
  const footer = (
    <>
      {problemMessage !== null && (
        <Notice
          tone="warning"
          message={problemMessage}
          actions={isCameraDenied ? [settingsAction] : []}
        />
      )}
      {!isLargeText && addPhotoButtons}
      {(hasPhotos || pdf !== null) && <LanguageModelNote content="notes" />}
      {(hasPhotos || pdf !== null || isPicking) && (
        <Button
          label={t(isPicking ? 'imports.selection.preparing' : 'imports.selection.submit')}
          isLoading={isPicking}
          isDisabled={!isOnline}
          onPress={submitNotes}
        />
      )}
    </>
  );

  return (
    <ImportFrame footer={footer}>
      {pdf && <ChosenPdf pdf={pdf} onPick={pickNotes} />}
      {hasPhotos && <PhotoGrid photos={photos} />}
      {isLargeText && addPhotoButtons}
      {!pdf && !hasPhotos && <OriginChoices onPick={pickNotes} />}
    </ImportFrame>
  );
}
