import {
  assignNewTopic,
  ensureAssignment,
  rerollTopic,
  type AssignmentContext,
  type DailyAssignment,
} from '../domain/topics/dailyTopic';
import type { Category } from '../domain/types';
import type { Account } from './account';
import { getToday, hasPro } from './profileActions';

function getAssignmentContext(account: Account): AssignmentContext {
  return {
    topics: account.services.topics.builtInTopics,
    sessions: account.history.getState().sessions,
    today: getToday(account),
    category: hasPro(account) ? account.practice.getState().category : null,
    random: account.services.random,
  };
}

/** Stores the result of `update` for today's assignment, which is created if it is missing. */
function updateAssignment(
  account: Account,
  update: (assignment: DailyAssignment, context: AssignmentContext) => DailyAssignment,
): void {
  const context = getAssignmentContext(account);
  const stored = account.practice.getState().assignment;
  const assignment = update(ensureAssignment(stored, context), context);
  if (assignment !== stored) account.practice.setState({ assignment });
}

export function ensureDailyTopic(account: Account): void {
  updateAssignment(account, (assignment) => assignment);
}

export function rerollDailyTopic(account: Account): void {
  updateAssignment(account, rerollTopic);
}

/** Offers a further topic once today's is done, which is not a reroll. */
export function assignAnotherTopic(account: Account): void {
  updateAssignment(account, assignNewTopic);
}

export function chooseCategory(account: Account, category: Category | null): void {
  account.practice.setState({ category });
  ensureDailyTopic(account);
}
