import type { Topic } from '../types';

/** Apple recommends at most 100 contextual strings. */
const MAX_TERM_COUNT = 100;

/** Returns the terms of the topic's whole subject, so that recognition does not favour the answer. */
export function getSubjectVocabulary(topic: Topic, builtInTopics: readonly Topic[]): string[] {
  const subjectTopics = builtInTopics.filter(({ subjectId }) => subjectId === topic.subjectId);
  const terms = [topic, ...subjectTopics].flatMap(({ keywords }) =>
    keywords.map(({ term }) => term),
  );
  return [...new Set(terms)].slice(0, MAX_TERM_COUNT).sort();
}
