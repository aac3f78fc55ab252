import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { getStepTopicIds } from '../../domain/plan/programProgress';
import { buildReviewQueue, type ReviewQueue } from '../../domain/review/reviewQueue';
import {
  applySessions,
  type ReviewSchedule,
  type SchedulesByTopicId,
} from '../../domain/review/reviewSchedule';
import type { PracticeSessionSummary, UserTopic } from '../../domain/types';
import { usePrograms } from '../plan/usePrograms';
import { useAccount, useSessions, useToday } from '../useAccount';

/** The number of sessions replayed in one task. */
const BATCH_SIZE = 200;

interface Replay {
  sessions: readonly PracticeSessionSummary[];
  schedules: SchedulesByTopicId;
}

const EMPTY_REPLAY: Replay = { sessions: [], schedules: new Map() };

/** Lets Plan start from the replay that Today has finished. */
const replayByHistory = new WeakMap<readonly PracticeSessionSummary[], Replay>();

/** Replays the history in batches after rendering. Returns the previous replay meanwhile. */
function useReplay(): Replay {
  const sessions = useSessions();
  const [replay, setReplay] = useState(() => replayByHistory.get(sessions) ?? EMPTY_REPLAY);

  useEffect(() => {
    if (replay.sessions === sessions) return;
    const schedules = new Map<string, ReviewSchedule>();
    let timeout = setTimeout(() => replayBatch(0));

    function replayBatch(startIndex: number): void {
      const endIndex = startIndex + BATCH_SIZE;
      applySessions(schedules, sessions.slice(startIndex, endIndex));
      if (endIndex < sessions.length) {
        timeout = setTimeout(() => replayBatch(endIndex));
        return;
      }
      const finishedReplay = { sessions, schedules };
      replayByHistory.set(sessions, finishedReplay);
      setReplay(finishedReplay);
    }

    return () => clearTimeout(timeout);
  }, [replay, sessions]);

  return replay;
}

/** The user topics that are on Plan, which excludes the topic of a removed step. */
function usePlannedTopics(): UserTopic[] {
  const topics = useStore(useAccount().plan, (state) => state.topics);
  const programs = usePrograms();
  return useMemo(() => {
    const stepTopicIds = getStepTopicIds(programs);
    return topics.filter(({ id, isStandalone }) => isStandalone || stepTopicIds.has(id));
  }, [programs, topics]);
}

export function useReviewQueue(): ReviewQueue {
  const { services } = useAccount();
  const userTopics = usePlannedTopics();
  const { sessions, schedules } = useReplay();
  const today = useToday();
  return useMemo(() => {
    const findTopic = (id: string) => services.topics.findTopic(id, userTopics);
    return buildReviewQueue(schedules, { sessions, today, findTopic });
  }, [schedules, services, sessions, today, userTopics]);
}
