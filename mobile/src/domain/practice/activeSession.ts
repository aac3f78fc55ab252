import type { PracticeSession, StoredFile, Topic } from '../types';

export const STUDY_SECONDS = 15 * 60;
export const MIN_STUDY_SECONDS = 5 * 60;
export const MAX_RECORDING_SECONDS = 60;
export const MIN_RECORDING_SECONDS = 10;
export const MAX_RECORDING_COUNT = 3;

export interface Recording {
  /** Null when the phone could not transcribe, so that the server has to. */
  transcript: string | null;
  audio: StoredFile | null;
  durationSec: number;
  longPauseCount: number;
}

/**
 * A session between its start and Submit. The states are assigned (no active session), studying,
 * recording, submitted, and then scored or failed; `submission.ts` has the last three.
 */
export interface ActiveSession {
  id: string;
  state: 'studying' | 'recording';
  /** A copy, so that deleting the topic cannot break the session. */
  topic: Topic;
  isReview: boolean;
  studyStartedAtMs: number;
  studySeconds: number;
  recordingCount: number;
  recording: Recording | null;
}

export function startSession(
  id: string,
  topic: Topic,
  isReview: boolean,
  nowMs: number,
): ActiveSession {
  return {
    id,
    state: 'studying',
    topic,
    isReview,
    studyStartedAtMs: nowMs,
    studySeconds: 0,
    recordingCount: 0,
    recording: null,
  };
}

/** Derived from the start time, so it is right after backgrounding or a restart. */
export function getStudiedSeconds(session: ActiveSession, nowMs: number): number {
  const elapsedSeconds = Math.floor((nowMs - session.studyStartedAtMs) / 1000);
  return Math.min(Math.max(elapsedSeconds, 0), STUDY_SECONDS);
}

export function getSecondsUntilReady(session: ActiveSession, nowMs: number): number {
  return session.isReview ? 0 : Math.max(MIN_STUDY_SECONDS - getStudiedSeconds(session, nowMs), 0);
}

export function finishStudy(session: ActiveSession, nowMs: number): ActiveSession {
  if (session.state !== 'studying' || getSecondsUntilReady(session, nowMs) > 0) return session;
  return { ...session, state: 'recording', studySeconds: getStudiedSeconds(session, nowMs) };
}

export function canRecord(session: ActiveSession): boolean {
  return session.state === 'recording' && session.recordingCount < MAX_RECORDING_COUNT;
}

export function addRecording(session: ActiveSession, recording: Recording): ActiveSession {
  if (!canRecord(session)) return session;
  return { ...session, recording, recordingCount: session.recordingCount + 1 };
}

/** Continues a failed session under a new `id`. The failed recording costs no retry. */
export function resumeFailedSession(
  id: string,
  topic: Topic,
  failed: PracticeSession,
): ActiveSession {
  return {
    ...startSession(id, topic, failed.isReview, Date.parse(failed.studyStartedAt)),
    state: 'recording',
    studySeconds: failed.studySeconds,
    recordingCount: Math.max(failed.attempts - 1, 0),
  };
}
