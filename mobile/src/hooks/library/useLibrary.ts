import { useDeferredValue, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { getBestScores } from '../../domain/progress/sessionSummary';
import { buildSearchIndex, searchTopics } from '../../domain/topics/topicSearch';
import type { Category } from '../../domain/types';
import { useAccount, useSessions } from '../useAccount';

export interface LibraryFilter {
  query: string;
  category: Category | null;
  difficulty: number | null;
}

const EMPTY_FILTER: LibraryFilter = { query: '', category: null, difficulty: null };

export function useLibrary() {
  const { plan, services } = useAccount();
  const userTopics = useStore(plan, (state) => state.topics);
  const sessions = useSessions();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  // Deferred, so that rendering the list never delays a keystroke.
  const { query, category, difficulty } = useDeferredValue(filter);

  const index = useMemo(
    () => buildSearchIndex([...userTopics, ...services.topics.builtInTopics]),
    [services, userTopics],
  );
  const topics = useMemo(
    () =>
      searchTopics(index, query).filter(
        (topic) =>
          (category === null || topic.category === category) &&
          (difficulty === null || topic.difficulty === difficulty),
      ),
    [category, difficulty, index, query],
  );
  const bestScoreByTopicId = useMemo(() => getBestScores(sessions), [sessions]);

  return {
    filter,
    topics,
    totalCount: index.length,
    bestScoreByTopicId,
    changeFilter: (changes: Partial<LibraryFilter>) => setFilter({ ...filter, ...changes }),
    resetFilter: () => setFilter(EMPTY_FILTER),
  };
}
