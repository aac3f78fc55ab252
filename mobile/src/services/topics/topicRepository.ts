import type { Topic } from '../../domain/types';

export interface TopicRepository {
  builtInTopics: readonly Topic[];
  /** Looks `id` up among the built-in topics and then among the user's own. */
  findTopic(id: string, userTopics: readonly Topic[]): Topic | undefined;
}

export function createTopicRepository(builtInTopics: readonly Topic[]): TopicRepository {
  const builtInTopicById = new Map(builtInTopics.map((topic) => [topic.id, topic]));
  return {
    builtInTopics,
    findTopic: (id, userTopics) =>
      builtInTopicById.get(id) ?? userTopics.find((topic) => topic.id === id),
  };
}
