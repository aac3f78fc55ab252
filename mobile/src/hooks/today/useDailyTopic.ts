import { useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { listDayResults } from '../../domain/progress/dayResults';
import { getAssignedTopicId, MAX_REROLL_COUNT } from '../../domain/topics/dailyTopic';
import { ensureDailyTopic } from '../../store/dailyTopicActions';
import { useIsAwaitingFirstPull } from '../sync/useIsAwaitingFirstPull';
import { useAccount, useIsPro, useSessions, useToday, useTopic } from '../useAccount';

export function useDailyTopic() {
  const account = useAccount();
  const today = useToday();
  const isPro = useIsPro();
  const sessions = useSessions();
  const assignment = useStore(account.practice, (state) => state.assignment);
  const category = useStore(account.practice, (state) => (isPro ? state.category : null));
  // On a new phone the choice waits for the history, so that it can exclude recent topics.
  const canChoose = !useIsAwaitingFirstPull();
  const topic = useTopic(getAssignedTopicId(assignment, category));

  useLayoutEffect(() => {
    if (canChoose) ensureDailyTopic(account);
  }, [account, canChoose, category, today]);

  const results = useMemo(() => listDayResults(sessions, today), [sessions, today]);

  return {
    topic,
    category,
    remainingRerollCount: MAX_REROLL_COUNT - (assignment?.rerollCount ?? 0),
    results,
    hasPractisedToday: results.some(({ state }) => state !== 'failed'),
    finishedSession: results.find(({ topicId }) => topicId === topic?.id),
  };
}

export type DailyTopic = ReturnType<typeof useDailyTopic>;
