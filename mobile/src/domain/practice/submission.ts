import { PASSING_SCORE, scoreKeywords } from '../scoring/keywordScore';
import { countWords } from '../text/tokenize';
import { getLocalDate } from '../time/localDate';
import type { Keyword, PracticeSession } from '../types';
import type { ActiveSession, Recording } from './activeSession';

/** Moves a submitted session to scored, or to failed when `transcript` has no words. */
export function applyTranscript(
  session: PracticeSession,
  transcript: string,
  keywords: readonly Keyword[],
): PracticeSession {
  if (countWords(transcript) === 0) return { ...session, state: 'failed' };
  const keywordScore = scoreKeywords(transcript, keywords);
  const isPassed = keywordScore.score >= PASSING_SCORE;
  return { ...session, state: 'scored', transcript, keywordScore, isPassed };
}

export function submitSession(
  active: ActiveSession,
  recording: Recording,
  nowMs: number,
  timeZone: string,
): PracticeSession {
  const { topic } = active;
  const submitted: PracticeSession = {
    id: active.id,
    state: 'submitted',
    topicId: topic.id,
    topicTitle: topic.title,
    category: topic.category,
    difficulty: topic.difficulty,
    isReview: active.isReview,
    studyStartedAt: new Date(active.studyStartedAtMs).toISOString(),
    studySeconds: active.studySeconds,
    submittedAt: new Date(nowMs).toISOString(),
    localDate: getLocalDate(nowMs, timeZone),
    timezone: timeZone,
    attempts: active.recordingCount,
    durationSec: recording.durationSec,
    longPauseCount: recording.longPauseCount,
    transcript: '',
    keywordScore: null,
    isPassed: false,
    hasRecording: false,
    scoreStatus: null,
    inDepthScore: null,
  };
  return recording.transcript === null
    ? submitted
    : applyTranscript(submitted, recording.transcript, topic.keywords);
}
