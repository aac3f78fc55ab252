import type { Topic } from '../../src/domain/types';
import { BUNDLED_TOPICS } from '../../src/services/topics/bundledTopics';

export { BUNDLED_TOPICS };

export function getTopic(id: string): Topic {
  const topic = BUNDLED_TOPICS.find((candidate) => candidate.id === id);
  if (!topic) throw new Error(`No built-in topic has id "${id}".`);
  return topic;
}

export function listTopics(category: Topic['category'], difficulty: number): Topic[] {
  return BUNDLED_TOPICS.filter(
    (topic) => topic.category === category && topic.difficulty === difficulty,
  );
}

export const VACCINES_TOPIC = getTopic('t001');

/** A passing explanation of `VACCINES_TOPIC`, as a learner would say it. */
export const VACCINES_TRANSCRIPT =
  'A vaccine trains your immune system before you ever meet the real disease. It contains a ' +
  'harmless piece of a germ, called an antigen. Your white blood cells notice it and make ' +
  'antibodies that fit it exactly. Then some of them stay behind as memory cells. So if the real ' +
  'virus turns up later, your body recognises it and fights the infection much faster, often ' +
  'before you feel ill. When most people are protected you get herd immunity.';
