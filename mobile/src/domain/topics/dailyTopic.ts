import type { LocalDate } from '../time/localDate';
import type { Category } from '../types';
import { chooseRandomTopic, type ChoiceContext } from './topicChoice';

export const MAX_REROLL_COUNT = 3;

/** The topics assigned on one local date. The key `any` holds the topic of a random category. */
export interface DailyAssignment {
  date: LocalDate;
  rerollCount: number;
  topicIdByCategory: Partial<Record<Category | 'any', string>>;
  offeredIds: string[];
}

export interface AssignmentContext extends ChoiceContext {
  category: Category | null;
  random: () => number;
}

export function getAssignedTopicId(
  assignment: DailyAssignment | null,
  category: Category | null,
): string | undefined {
  return assignment?.topicIdByCategory[category ?? 'any'];
}

/** Replaces the category's topic without counting a reroll. */
export function assignNewTopic(
  assignment: DailyAssignment,
  context: AssignmentContext,
): DailyAssignment {
  const { category, random } = context;
  const topic = chooseRandomTopic(context, { category, random, offeredIds: assignment.offeredIds });
  if (!topic) return assignment;
  return {
    ...assignment,
    topicIdByCategory: { ...assignment.topicIdByCategory, [category ?? 'any']: topic.id },
    offeredIds: [...assignment.offeredIds, topic.id],
  };
}

/** Returns `assignment` itself when it already has a topic for today and the category. */
export function ensureAssignment(
  assignment: DailyAssignment | null,
  context: AssignmentContext,
): DailyAssignment {
  const current =
    assignment?.date === context.today
      ? assignment
      : { date: context.today, rerollCount: 0, topicIdByCategory: {}, offeredIds: [] };
  const topicId = getAssignedTopicId(current, context.category);
  return context.topics.some(({ id }) => id === topicId)
    ? current
    : assignNewTopic(current, context);
}

export function rerollTopic(
  assignment: DailyAssignment,
  context: AssignmentContext,
): DailyAssignment {
  if (assignment.rerollCount >= MAX_REROLL_COUNT) return assignment;
  return { ...assignNewTopic(assignment, context), rerollCount: assignment.rerollCount + 1 };
}
