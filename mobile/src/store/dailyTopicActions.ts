import {
  assignNewTopic,
  ensureAssignment,
  rerollTopic,
  type AssignmentContext,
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

export function ensureDailyTopic(account: Account): void {
  const { assignment } = account.practice.getState();
  const ensuredAssignment = ensureAssignment(assignment, getAssignmentContext(account));
  if (ensuredAssignment !== assignment)
    account.practice.setState({ assignment: ensuredAssignment });
}

export function rerollDailyTopic(account: Account): void {
  const context = getAssignmentContext(account);
  const assignment = ensureAssignment(account.practice.getState().assignment, context);
  account.practice.setState({ assignment: rerollTopic(assignment, context) });
}

/** Offers a further topic once today's is done, which is not a reroll. */
export function assignAnotherTopic(account: Account): void {
  const context = getAssignmentContext(account);
  const assignment = ensureAssignment(account.practice.getState().assignment, context);
  account.practice.setState({ assignment: assignNewTopic(assignment, context) });
}

export function chooseCategory(account: Account, category: Category | null): void {
  account.practice.setState({ category });
  ensureDailyTopic(account);
}
