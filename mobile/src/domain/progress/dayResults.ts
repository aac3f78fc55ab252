import type { LocalDate } from '../time/localDate';
import type { PracticeSessionSummary } from '../types';

/**
 * Returns the sessions of `date`, newest first. A failed session is left out once its topic has
 * been recorded again.
 */
export function listDayResults(
  sessions: readonly PracticeSessionSummary[],
  date: LocalDate,
): PracticeSessionSummary[] {
  const daySessions = sessions.filter(({ localDate }) => localDate === date).reverse();
  const isLatestOfTopic = (session: PracticeSessionSummary) =>
    daySessions.find(({ topicId }) => topicId === session.topicId) === session;
  return daySessions.filter((session) => session.state !== 'failed' || isLatestOfTopic(session));
}
