import { getDayNumber, type LocalDate } from '../time/localDate';
import type { PracticeSessionSummary, Topic } from '../types';
import { getRetrievability, type ReviewSchedule, type SchedulesByTopicId } from './reviewSchedule';

const MAX_DAILY_REVIEW_COUNT = 3;

export interface DueReview {
  topic: Topic;
  lastScore: number;
  elapsedDays: number;
}

export interface ReviewQueue {
  /** The topic most likely to be forgotten comes first. */
  due: DueReview[];
  /** The next review after today. Undefined while `due` has any. */
  upcoming?: { topic: Topic; remainingDays: number };
}

interface QueueContext {
  /** Sorted by submission time. */
  sessions: readonly PracticeSessionSummary[];
  today: LocalDate;
  /** Returns undefined for a deleted topic. */
  findTopic: (id: string) => Topic | undefined;
}

function listTopicIdsToday({ sessions, today }: QueueContext) {
  const startIndex = sessions.findLastIndex(({ localDate }) => localDate < today) + 1;
  const submitted = sessions.slice(startIndex).filter(({ state }) => state !== 'failed');
  return {
    explained: new Set(submitted.map(({ topicId }) => topicId)),
    reviewed: new Set(submitted.filter(({ isReview }) => isReview).map(({ topicId }) => topicId)),
  };
}

/** Returns the first `count` schedules whose topic exists, by ascending `getRank`. */
function selectSchedules(
  schedules: ReviewSchedule[],
  getRank: (schedule: ReviewSchedule) => number,
  count: number,
  { findTopic }: QueueContext,
): { schedule: ReviewSchedule; topic: Topic }[] {
  const ranked = schedules
    .map((schedule) => ({ schedule, rank: getRank(schedule) }))
    .sort((a, b) => a.rank - b.rank || (a.schedule.topicId < b.schedule.topicId ? -1 : 1));
  const selected = [];
  for (const { schedule } of ranked) {
    if (selected.length >= count) break;
    const topic = findTopic(schedule.topicId);
    if (topic) selected.push({ schedule, topic });
  }
  return selected;
}

/** Today's reviews count toward the daily limit, so finishing one does not add another. */
export function buildReviewQueue(
  schedulesByTopicId: SchedulesByTopicId,
  context: QueueContext,
): ReviewQueue {
  const day = getDayNumber(context.today);
  const schedules = [...schedulesByTopicId.values()];
  const { explained, reviewed } = listTopicIdsToday(context);
  const due = selectSchedules(
    schedules.filter(({ dueDay, topicId }) => dueDay <= day && !explained.has(topicId)),
    (schedule) => getRetrievability(schedule, day),
    MAX_DAILY_REVIEW_COUNT - reviewed.size,
    context,
  ).map(({ schedule, topic }) => ({
    topic,
    lastScore: schedule.lastScore,
    elapsedDays: day - schedule.lastDay,
  }));
  if (due.length > 0) return { due };

  const getNextDay = ({ dueDay }: ReviewSchedule) => Math.max(dueDay, day + 1);
  // The fraction orders the topics of one day as that day's queue will.
  const getRank = (schedule: ReviewSchedule) =>
    getNextDay(schedule) + getRetrievability(schedule, getNextDay(schedule));
  const [next] = selectSchedules(schedules, getRank, 1, context);
  return {
    due,
    upcoming: next && { topic: next.topic, remainingDays: getNextDay(next.schedule) - day },
  };
}
