import { useStore } from 'zustand';
import { ImportFailure } from '../components/imports/ImportFailure';
import { ImportPreview } from '../components/imports/ImportPreview';
import { ImportProgress } from '../components/imports/ImportProgress';
import { NotesSelection } from '../components/imports/NotesSelection';
import { TextCorrection } from '../components/imports/TextCorrection';
import { useImportDraft } from '../hooks/imports/useImportDraft';
import { useImportRefresh } from '../hooks/imports/useImportRefresh';
import { useImportUpdates } from '../hooks/imports/useImportUpdates';
import { useNotesSelection } from '../hooks/imports/useNotesSelection';
import { useAccount } from '../hooks/useAccount';

export function ImportScreen() {
  const { source, job, stage } = useImportDraft();
  const correctedText = useStore(useAccount().drafts.import.correction, ({ text }) => text);
  const selection = useNotesSelection();
  useImportUpdates();
  useImportRefresh();

  if (stage === 'selection') return <NotesSelection source={source} selection={selection} />;
  if (!job || stage === 'analysis') return <ImportProgress job={job} />;
  if (correctedText !== null) {
    return <TextCorrection text={correctedText} extractedText={job.extractedText} />;
  }
  if (!job.proposal)
    return <ImportFailure job={job} onPickPdf={() => selection.pickNotes('pdf')} />;
  return <ImportPreview job={job} proposal={job.proposal} />;
}
