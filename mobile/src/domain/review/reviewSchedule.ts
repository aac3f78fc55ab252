import { fsrs, Rating, type FSRSState, type Grade } from 'ts-fsrs';
import { getOverallScore } from '../progress/sessionSummary';
import { PASSING_SCORE } from '../scoring/keywordScore';
import { getDayNumber } from '../time/localDate';
import type { PracticeSessionSummary } from '../types';

const MIN_GOOD_SCORE = 70;
const MIN_EASY_SCORE = 90;

/** Without fuzz and same-day steps, every device derives the same due days from one history. */
const scheduler = fsrs({ enable_fuzz: false, enable_short_term: false });

/** Days are day numbers, as `getDayNumber` returns them. */
export interface ReviewSchedule {
  topicId: string;
  memory: FSRSState;
  lastScore: number;
  lastDay: number;
  dueDay: number;
}

export type SchedulesByTopicId = ReadonlyMap<string, ReviewSchedule>;

/** A summary is immutable, so `next` stays valid while the topic's `previous` schedule does. */
const transitionBySession = new WeakMap<
  PracticeSessionSummary,
  { previous: ReviewSchedule | undefined; next: ReviewSchedule }
>();

function getGrade(score: number): Grade {
  if (score < PASSING_SCORE) return Rating.Again;
  if (score < MIN_GOOD_SCORE) return Rating.Hard;
  return score < MIN_EASY_SCORE ? Rating.Good : Rating.Easy;
}

function advanceSchedule(
  previous: ReviewSchedule | undefined,
  session: PracticeSessionSummary,
  score: number,
): ReviewSchedule {
  const cached = transitionBySession.get(session);
  if (cached && cached.previous === previous) return cached.next;

  // A westward switch of time zone can give a later session an earlier date.
  const day = Math.max(getDayNumber(session.localDate), previous?.lastDay ?? 0);
  const elapsedDays = previous ? day - previous.lastDay : 0;
  const memory = scheduler.next_state(previous?.memory ?? null, elapsedDays, getGrade(score));
  const intervalDays =
    score < PASSING_SCORE ? 1 : scheduler.next_interval(memory.stability, elapsedDays);
  const next = {
    topicId: session.topicId,
    memory,
    lastScore: score,
    lastDay: day,
    dueDay: day + intervalDays,
  };
  transitionBySession.set(session, { previous, next });
  return next;
}

/** Updates `schedules` in place with `sessions`, which are sorted by submission time. */
export function applySessions(
  schedules: Map<string, ReviewSchedule>,
  sessions: readonly PracticeSessionSummary[],
): void {
  for (const session of sessions) {
    const score = getOverallScore(session);
    if (score === null) continue;
    schedules.set(session.topicId, advanceSchedule(schedules.get(session.topicId), session, score));
  }
}

/** Returns the estimated probability of recall on `day`, from 0 to 1. */
export function getRetrievability(schedule: ReviewSchedule, day: number): number {
  return scheduler.forgetting_curve(Math.max(day - schedule.lastDay, 0), schedule.memory.stability);
}
