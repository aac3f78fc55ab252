import { applyTranscript } from '../domain/practice/submission';
import { summarizeSession } from '../domain/progress/sessionSummary';
import type { Keyword, PracticeSession } from '../domain/types';
import { isConnectionError, isUnauthorizedError } from '../services/api/apiError';
import { LONG_REQUEST_TIMEOUT_MS } from '../services/api/createApi';
import { downloadRecording, requestTranscript } from '../services/api/recordings';
import { logWarning } from '../services/logging';
import type { Account } from './account';
import { hasPro } from './profileActions';
import type { CachedSession } from './sessionCacheStore';
import { discardRejectedTasks } from './sync/outbox';

const IN_DEPTH_TIMEOUT_MS = 20_000;

function storeSession(
  account: Account,
  session: PracticeSession,
  changes?: Partial<Omit<CachedSession, 'session'>>,
): void {
  account.sessionCache.saveEntry(session, changes);
  account.history.mergeSessions([summarizeSession(session)]);
}

function setScoreAwaited({ scoring }: Account, sessionId: string, isAwaited: boolean): void {
  const otherIds = scoring.getState().awaitedSessionIds.filter((id) => id !== sessionId);
  scoring.setState({ awaitedSessionIds: isAwaited ? [...otherIds, sessionId] : otherIds });
}

/** The request is queued first, so that it is repeated after a restart or a lost connection. */
export async function requestInDepthScore(
  account: Account,
  session: PracticeSession,
): Promise<void> {
  account.outbox.scores.enqueue(session.id, null);
  account.sessionCache.saveEntry(session, { isInDepthRequested: true });
  setScoreAwaited(account, session.id, true);
  const stopWaiting = () => setScoreAwaited(account, session.id, false);
  const timeout = setTimeout(stopWaiting, IN_DEPTH_TIMEOUT_MS);
  await account.sync.sendScoreRequests();
  clearTimeout(timeout);
  stopWaiting();
}

/** Stores a session that this phone submitted or transcribed, and queues it for the server. */
export function saveSession(
  account: Account,
  session: PracticeSession,
  changes?: Partial<Omit<CachedSession, 'session'>>,
): void {
  account.outbox.records.enqueue(session.id, { kind: 'saveSession', session });
  storeSession(account, session, changes);
  if (session.state === 'scored' && hasPro(account)) void requestInDepthScore(account, session);
}

/** Queues a submitted session for transcription when its task was lost or is on another phone. */
export function resumeTranscription(account: Account, session: PracticeSession): void {
  const { outbox, plan, services } = account;
  if (session.state !== 'submitted' || outbox.transcriptions.findEntry(session.id)) return;
  const topic = services.topics.findTopic(session.topicId, plan.getState().topics);
  outbox.transcriptions.enqueue(session.id, { keywords: topic?.keywords ?? [] });
}

/** A session that loses its transcription task fails, so that the user can record it again. */
export function discardRejectedWork(account: Account): void {
  const { outbox, sessionCache } = account;
  const awaitedIds = outbox.transcriptions.getState().entries.map(({ id }) => id);
  const unsavedIds = awaitedIds.filter((id) => outbox.records.findEntry(id));
  discardRejectedTasks(outbox);
  for (const id of awaitedIds) {
    const session = sessionCache.findEntry(id)?.session;
    if (!session || outbox.transcriptions.findEntry(id)) continue;
    const failedSession = { ...session, state: 'failed' } as const;
    if (unsavedIds.includes(id)) storeSession(account, failedSession);
    else saveSession(account, failedSession);
  }
}

export async function fetchSession(account: Account, sessionId: string): Promise<PracticeSession> {
  const { data: session } = await account.api.getSession({ path: { sessionId } });
  updateSession(account, session);
  const storedSession = account.sessionCache.findEntry(sessionId)?.session;
  if (storedSession?.hasRecording) resumeTranscription(account, storedSession);
  return session;
}

/** A reply can arrive after its session was deleted, and must not restore the session. */
function updateSession(account: Account, session: PracticeSession): void {
  if (isInHistory(account, session.id)) storeSession(account, session);
}

function isInHistory({ history }: Account, sessionId: string): boolean {
  return history.getState().sessions.some(({ id }) => id === sessionId);
}

/** Any refusal ends the request: the keyword score stays as the fallback, and Result has a retry. */
export async function scoreSession(account: Account, sessionId: string): Promise<void> {
  try {
    const { data: session } = await account.api.scoreSession({
      path: { sessionId },
      timeout: LONG_REQUEST_TIMEOUT_MS,
    });
    updateSession(account, session);
  } catch (error) {
    if (isConnectionError(error) || isUnauthorizedError(error)) throw error;
    logWarning(`The in-depth score of session ${sessionId} was refused.`, error);
  }
}

export async function transcribeSession(
  account: Account,
  sessionId: string,
  keywords: readonly Keyword[],
): Promise<void> {
  const transcript = await requestTranscript(account.api, sessionId);
  const session =
    account.sessionCache.findEntry(sessionId)?.session ?? (await fetchSession(account, sessionId));
  if (isInHistory(account, sessionId)) {
    saveSession(account, applyTranscript(session, transcript, keywords));
  }
}

/** Returns a playable URI, after downloading the recording if this phone does not have it. */
export async function loadRecordingUri(
  account: Account,
  session: PracticeSession,
): Promise<string | null> {
  const { files } = account.services;
  const localAudio = account.sessionCache.findEntry(session.id)?.audio;
  const localUri = localAudio && (await files.getUri(localAudio.name));
  if (localUri) return localUri;
  const { bytes, ...audio } = await downloadRecording(account.api, session.id);
  if (!isInHistory(account, session.id)) return null;
  await files.writeBytes(audio.name, bytes);
  account.sessionCache.saveEntry(session, { audio });
  return files.getUri(audio.name);
}
