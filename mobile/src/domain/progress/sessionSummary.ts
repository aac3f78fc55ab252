import type { PracticeSession, PracticeSessionSummary } from '../types';

export function summarizeSession(session: PracticeSession): PracticeSessionSummary {
  const { inDepthScore } = session;
  return {
    id: session.id,
    topicId: session.topicId,
    topicTitle: session.topicTitle,
    category: session.category,
    difficulty: session.difficulty,
    isReview: session.isReview,
    state: session.state,
    submittedAt: session.submittedAt,
    localDate: session.localDate,
    timezone: session.timezone,
    isPassed: session.isPassed,
    keywordScore: session.keywordScore?.score ?? null,
    inDepth: inDepthScore && {
      overall: inDepthScore.overall,
      informativeness: inDepthScore.informativeness,
      accuracy: inDepthScore.accuracy,
      structure: inDepthScore.structure,
      delivery: inDepthScore.delivery,
    },
  };
}

/** Returns the in-depth score when there is one, else the keyword score, else null. */
export function getOverallScore(summary: PracticeSessionSummary): number | null {
  return summary.inDepth?.overall ?? summary.keywordScore;
}

/** A session only advances from submitted to scored or failed, and then to scored in depth. */
function getStage(summary: PracticeSessionSummary): number {
  if (summary.inDepth) return 2;
  return summary.state === 'submitted' ? 0 : 1;
}

/** True when `incoming` is an older version of the session than `current`. */
export function isStaleSummary(
  incoming: PracticeSessionSummary,
  current: PracticeSessionSummary | undefined,
): boolean {
  return current !== undefined && getStage(incoming) < getStage(current);
}

/** Every timestamp has the format of `toISOString`, so it sorts chronologically as text. */
function compareSessions(a: PracticeSessionSummary, b: PracticeSessionSummary): number {
  const isEarlier = a.submittedAt === b.submittedAt ? a.id < b.id : a.submittedAt < b.submittedAt;
  return isEarlier ? -1 : 1;
}

/** Sorts in place by submission time, identically on every device. */
export function sortSessions(sessions: PracticeSessionSummary[]): PracticeSessionSummary[] {
  // The input is usually sorted already, and the sort of Hermes is no faster for that.
  const isSorted = sessions.every((session, index) => {
    const next = sessions[index + 1];
    return !next || compareSessions(session, next) < 0;
  });
  return isSorted ? sessions : sessions.sort(compareSessions);
}

/** Returns the scored session on the same topic that precedes `sessionId` in sorted `sessions`. */
export function findPreviousSession(
  sessions: readonly PracticeSessionSummary[],
  sessionId: string,
  topicId: string,
): PracticeSessionSummary | undefined {
  const topicSessions = sessions.filter(
    (session) => session.topicId === topicId && session.state === 'scored',
  );
  return topicSessions[topicSessions.findIndex(({ id }) => id === sessionId) - 1];
}

export function getBestScores(sessions: readonly PracticeSessionSummary[]): Map<string, number> {
  const scoreByTopicId = new Map<string, number>();
  for (const session of sessions) {
    const score = getOverallScore(session);
    if (score !== null && score >= (scoreByTopicId.get(session.topicId) ?? 0)) {
      scoreByTopicId.set(session.topicId, score);
    }
  }
  return scoreByTopicId;
}
