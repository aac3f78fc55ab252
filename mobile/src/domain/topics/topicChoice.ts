import { addDays, type LocalDate } from '../time/localDate';
import type { Category, PracticeSessionSummary, Topic } from '../types';

const EXCLUSION_DAY_COUNT = 30;
const HARD_DIFFICULTY = 3;

export interface ChoiceContext {
  topics: readonly Topic[];
  /** Sorted by submission time. */
  sessions: readonly PracticeSessionSummary[];
  today: LocalDate;
}

/** Reviews are left out, so that they do not change which topics can be chosen. */
function getLastDoneDates(sessions: readonly PracticeSessionSummary[]): Map<string, LocalDate> {
  const dateByTopicId = new Map<string, LocalDate>();
  for (const { topicId, localDate, state, isReview } of sessions) {
    if (state === 'scored' && !isReview) dateByTopicId.set(topicId, localDate);
  }
  return dateByTopicId;
}

/** Returns the candidates not done in the last 30 days, or else those least recently done. */
function getEligibleTopics(candidates: readonly Topic[], context: ChoiceContext): Topic[] {
  const dateByTopicId = getLastDoneDates(context.sessions);
  const getLastDoneDate = (topic: Topic) => dateByTopicId.get(topic.id) ?? '';
  const cutoffDate = addDays(context.today, -EXCLUSION_DAY_COUNT);
  const eligibleTopics = candidates.filter((topic) => getLastDoneDate(topic) < cutoffDate);
  if (eligibleTopics.length > 0) return eligibleTopics;
  const [oldestDate] = candidates.map(getLastDoneDate).sort();
  return candidates.filter((topic) => getLastDoneDate(topic) === oldestDate);
}

interface RandomChoiceOptions {
  category: Category | null;
  /** Topics already offered today. They are chosen only when the category has no others. */
  offeredIds: readonly string[];
  /** Returns a number in [0, 1). */
  random: () => number;
}

export function chooseRandomTopic(
  context: ChoiceContext,
  { category, offeredIds, random }: RandomChoiceOptions,
): Topic | undefined {
  const inCategory = context.topics.filter((topic) => !category || topic.category === category);
  const notOffered = inCategory.filter((topic) => !offeredIds.includes(topic.id));
  const eligibleTopics = getEligibleTopics(
    notOffered.length > 0 ? notOffered : inCategory,
    context,
  );
  const isFirstTopic = context.sessions.length === 0 && offeredIds.length === 0;
  const introductoryTopics = eligibleTopics.filter(
    ({ difficulty }) => difficulty < HARD_DIFFICULTY,
  );
  const candidates =
    isFirstTopic && introductoryTopics.length > 0 ? introductoryTopics : eligibleTopics;
  return candidates[Math.floor(random() * candidates.length)];
}

/** Prefers `relatedIds` in order, then the same category within one level of difficulty. */
export function chooseRelatedTopic(
  topic: Pick<Topic, 'id' | 'category' | 'difficulty' | 'relatedIds'>,
  context: ChoiceContext,
): Topic | undefined {
  const relatedTopics = topic.relatedIds.flatMap((id) =>
    context.topics.filter((candidate) => candidate.id === id),
  );
  const similarTopics = context.topics.filter(
    (candidate) =>
      candidate.id !== topic.id &&
      candidate.category === topic.category &&
      Math.abs(candidate.difficulty - topic.difficulty) <= 1,
  );
  return getEligibleTopics([...relatedTopics, ...similarTopics], context)[0];
}
