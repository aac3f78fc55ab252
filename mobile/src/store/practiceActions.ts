import {
  addRecording,
  canRecord,
  finishStudy,
  resumeFailedSession,
  startSession,
  type ActiveSession,
  type Recording,
} from '../domain/practice/activeSession';
import { submitSession } from '../domain/practice/submission';
import type { PracticeSession, Topic } from '../domain/types';
import { discardFile } from '../services/files/fileStore';
import type { Account } from './account';
import { saveSession } from './sessionActions';

/** Replaces the active session and deletes the recording that this leaves unreferenced. */
function replaceActiveSession(account: Account, activeSession: ActiveSession | null): void {
  const previousAudio = account.practice.getState().activeSession?.recording?.audio;
  account.practice.setState({ activeSession });
  if (previousAudio !== activeSession?.recording?.audio) {
    discardFile(account.services.files, previousAudio);
  }
}

export function startPractice(account: Account, topic: Topic, isReview: boolean): void {
  const { createId, clock } = account.services;
  replaceActiveSession(account, startSession(createId(), topic, isReview, clock.now()));
}

export function cancelPractice(account: Account): void {
  replaceActiveSession(account, null);
}

export function finishPracticeStudy(account: Account): void {
  const { activeSession } = account.practice.getState();
  if (!activeSession) return;
  replaceActiveSession(account, finishStudy(activeSession, account.services.clock.now()));
}

export function savePracticeRecording(account: Account, recording: Recording): void {
  const { activeSession } = account.practice.getState();
  // A capture can finish after its session was cancelled or replaced.
  if (activeSession && canRecord(activeSession)) {
    replaceActiveSession(account, addRecording(activeSession, recording));
  } else {
    discardFile(account.services.files, recording.audio);
  }
}

export function resumeFailedPractice(
  account: Account,
  topic: Topic,
  failed: PracticeSession,
): void {
  replaceActiveSession(account, resumeFailedSession(account.services.createId(), topic, failed));
}

/**
 * Scores and stores the active session without waiting for the network. Returns its id, or null
 * when there is nothing to submit, as on a second tap.
 */
export async function submitPractice(account: Account): Promise<string | null> {
  const { outbox, practice, profile, services } = account;
  const { activeSession } = practice.getState();
  if (!activeSession?.recording) return null;
  const { recording, topic } = activeSession;
  const timeZone = profile.getState().user.timezone;
  const session = submitSession(activeSession, recording, services.clock.now(), timeZone);

  saveSession(account, session, { audio: recording.audio });
  if (recording.audio) outbox.recordings.enqueue(session.id, recording.audio);
  if (session.state === 'submitted') {
    outbox.transcriptions.enqueue(session.id, { keywords: topic.keywords });
    void account.sync.run();
  }
  practice.setState({ activeSession: null });
  await account.partition.flush();
  return session.id;
}
