import { normalizeGoalText } from '../domain/goal/goalText';
import { t } from '../locales/i18n';
import { getErrorMessage } from '../services/api/apiError';
import type { Goal, ProgramDraft } from '../services/api/generated';
import type { Account } from './account';
import { EMPTY_GOAL_DRAFT, type GoalOutcome } from './goalDraftStore';
import { saveProgram } from './planActions';

function getOutcome({ status, program, error, nearestSubjects }: Goal): GoalOutcome {
  if (status === 'queued' || status === 'running') return { status };
  if (program) return { status: 'ready', program };
  if (error?.code === 'goal_not_covered') return { status: 'notCovered', nearestSubjects };
  return { status: 'failed', message: error?.message ?? t('common.errors.unexpected') };
}

/** Ignores a cancelled request, and never replaces a program that the user may have edited. */
function setOutcome({ drafts }: Account, goalId: string, outcome: GoalOutcome): void {
  const draft = drafts.goal.getState();
  if (draft.request?.id === goalId && draft.outcome.status !== 'ready') {
    drafts.goal.setState({ outcome });
  }
}

export function receiveGoal(account: Account, goal: Goal): void {
  setOutcome(account, goal.id, getOutcome(goal));
}

export function failGoal(account: Account, goalId: string, message: string): void {
  setOutcome(account, goalId, { status: 'failed', message });
}

export function changeGoalText({ drafts }: Account, text: string): void {
  drafts.goal.setState({ text, outcome: { status: 'idle' } });
}

/** Never rejects: a failure becomes the draft's outcome. */
export async function submitGoal(account: Account): Promise<void> {
  const { api, drafts, services } = account;
  const draft = drafts.goal.getState();
  if (draft.outcome.status === 'sending') return;
  const text = normalizeGoalText(draft.text);
  const request = draft.request?.text === text ? draft.request : { id: services.createId(), text };
  drafts.goal.setState({ request, outcome: { status: 'sending' } });
  try {
    receiveGoal(account, (await api.createGoal({ body: request })).data);
  } catch (error) {
    failGoal(account, request.id, getErrorMessage(error, t('goal.connection')));
  }
}

/** Drops the request and its program, and keeps the text. */
export function discardGoalRequest({ drafts }: Account): void {
  drafts.goal.setState((draft) => ({ ...EMPTY_GOAL_DRAFT, text: draft.text }));
}

export function editGoalProgram(
  { drafts }: Account,
  getChanges: (program: ProgramDraft) => Partial<ProgramDraft>,
): void {
  const { outcome } = drafts.goal.getState();
  if (outcome.status !== 'ready') return;
  const program = { ...outcome.program, ...getChanges(outcome.program) };
  drafts.goal.setState({ outcome: { status: 'ready', program } });
}

/** Works offline. Does nothing without a ready program, as on a second tap. */
export function saveGoalProgram(account: Account): void {
  const { drafts, plan, services } = account;
  const { outcome } = drafts.goal.getState();
  if (outcome.status !== 'ready') return;
  const { title, steps, books, topics } = outcome.program;
  plan.mergeRecords({
    topics: topics.filter(({ id }) => steps.some(({ topicId }) => topicId === id)),
  });
  saveProgram(account, {
    id: services.createId(),
    title,
    origin: 'goal',
    importId: null,
    steps,
    books,
    createdAt: new Date(services.clock.now()).toISOString(),
  });
  drafts.goal.setState(EMPTY_GOAL_DRAFT);
}
