import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { buildReviewQueue, type ReviewQueue } from '../../domain/review/reviewQueue';
import {
  applySessions,
  type ReviewSchedule,
  type SchedulesByTopicId,
} from '../../domain/review/reviewSchedule';
import type { PracticeSessionSummary } from '../../domain/types';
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

export function useReviewQueue(): ReviewQueue {
  const { plan, services } = useAccount();
  const userTopics = useStore(plan, (state) => state.topics);
  const { sessions, schedules } = useReplay();
  const today = useToday();
  return useMemo(() => {
    const findTopic = (id: string) => services.topics.findTopic(id, userTopics);
    return buildReviewQueue(schedules, { sessions, today, findTopic });
  }, [schedules, services, sessions, today, userTopics]);
}
