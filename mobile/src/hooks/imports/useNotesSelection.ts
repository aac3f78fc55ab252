import { useState } from 'react';
import { useStore } from 'zustand';
import { MAX_FILE_MEGABYTES, MAX_PHOTO_COUNT } from '../../domain/imports/importDraft';
import { t } from '../../locales/i18n';
import { logWarning } from '../../services/logging';
import {
  choosePdf,
  choosePhotos,
  takePhoto,
  type SelectionProblem,
} from '../../store/importSourceActions';
import { submitImport } from '../../store/importUpload';
import { useAccount } from '../useAccount';
import { useAsyncAction } from '../useAsyncAction';

const PICK_BY_ORIGIN = { camera: takePhoto, library: choosePhotos, pdf: choosePdf };

export type NotesOrigin = keyof typeof PICK_BY_ORIGIN;

function describeProblem(problem: SelectionProblem): string {
  const limits = { photos: MAX_PHOTO_COUNT, megabytes: MAX_FILE_MEGABYTES };
  return t(`imports.problem.${problem}`, limits);
}

function describePickError(error: unknown): string {
  logWarning('Picking notes failed.', error);
  return t('imports.problem.pickFailed');
}

export function useNotesSelection() {
  const account = useAccount();
  const { upload } = account.drafts.import;
  const uploadError = useStore(upload, (state) => state.error);
  const [problem, setProblem] = useState<SelectionProblem | null>(null);
  const pick = useAsyncAction(async (origin: NotesOrigin) => {
    setProblem(null);
    upload.setState({ error: null });
    setProblem(await PICK_BY_ORIGIN[origin](account));
  }, describePickError);

  return {
    pickNotes: pick.run,
    isPicking: pick.isRunning,
    isCameraDenied: problem === 'cameraDenied',
    problemMessage: pick.error ?? (problem ? describeProblem(problem) : uploadError),
    submitNotes(): void {
      setProblem(null);
      pick.clearError();
      submitImport(account);
    },
  };
}

export type NotesSelectionState = ReturnType<typeof useNotesSelection>;
