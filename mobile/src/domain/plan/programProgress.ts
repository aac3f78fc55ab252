import type { ProgramStep } from '../../services/api/generated/types.gen';
import { getBestScores } from '../progress/sessionSummary';
import type { PracticeSessionSummary, Program } from '../types';

export interface StepProgress extends ProgramStep {
  /** The position in the program, from 1. */
  number: number;
  isDone: boolean;
  /** Undefined when the step's topic has no scored session. */
  bestScore: number | undefined;
}

export interface ProgramProgress {
  program: Program;
  steps: StepProgress[];
  doneCount: number;
  /** The steps that are not done, in order. The first is the current step. */
  remainingSteps: StepProgress[];
  /** The scored sessions on the program's topics, sorted by submission time. */
  sessions: PracticeSessionSummary[];
  /** The pass that completed the last remaining step. Undefined while a step remains. */
  finishingSession: PracticeSessionSummary | undefined;
}

export function getStepTopicIds(programs: readonly Program[]): Set<string> {
  return new Set(programs.flatMap(({ steps }) => steps.map(({ topicId }) => topicId)));
}

/** A step is done when its topic has a passed session. `history` is sorted by submission time. */
export function getProgramProgress(
  program: Program,
  history: readonly PracticeSessionSummary[],
): ProgramProgress {
  const topicIds = getStepTopicIds([program]);
  const sessions = history.filter(
    (session) => topicIds.has(session.topicId) && session.state === 'scored',
  );
  const firstPassByTopicId = new Map<string, PracticeSessionSummary>();
  for (const session of sessions) {
    if (session.isPassed && !firstPassByTopicId.has(session.topicId)) {
      firstPassByTopicId.set(session.topicId, session);
    }
  }
  const bestScoreByTopicId = getBestScores(sessions);
  const steps = program.steps.map((step, index) => ({
    ...step,
    number: index + 1,
    isDone: firstPassByTopicId.has(step.topicId),
    bestScore: bestScoreByTopicId.get(step.topicId),
  }));
  const remainingSteps = steps.filter(({ isDone }) => !isDone);
  return {
    program,
    steps,
    doneCount: steps.length - remainingSteps.length,
    remainingSteps,
    sessions,
    finishingSession:
      remainingSteps.length === 0 ? [...firstPassByTopicId.values()].at(-1) : undefined,
  };
}

function getLastActivityMs({ program, sessions }: ProgramProgress): number {
  const lastSession = sessions.findLast(({ isReview }) => !isReview);
  const createdAtMs = Date.parse(program.createdAt);
  return lastSession ? Math.max(createdAtMs, Date.parse(lastSession.submittedAt)) : createdAtMs;
}

/** The program that was created or studied most recently comes first. */
export function listProgramProgress(
  programs: readonly Program[],
  history: readonly PracticeSessionSummary[],
): ProgramProgress[] {
  const topicIds = getStepTopicIds(programs);
  const sessions =
    topicIds.size === 0 ? [] : history.filter(({ topicId }) => topicIds.has(topicId));
  return programs
    .map((program) => getProgramProgress(program, sessions))
    .sort((a, b) => getLastActivityMs(b) - getLastActivityMs(a));
}

/** Returns the first remaining step of the most recently active unfinished program. */
export function findCurrentStep(
  programs: readonly Program[],
  sessions: readonly PracticeSessionSummary[],
): { program: Program; step: StepProgress } | undefined {
  for (const { program, remainingSteps } of listProgramProgress(programs, sessions)) {
    const [step] = remainingSteps;
    if (step) return { program, step };
  }
  return undefined;
}
