import { randomUUID } from 'node:crypto';
import { STUDY_SECONDS } from '../../src/domain/practice/activeSession';
import { summarizeSession } from '../../src/domain/progress/sessionSummary';
import { PASSING_SCORE } from '../../src/domain/scoring/keywordScore';
import { addDays, getLocalDate, MS_PER_DAY } from '../../src/domain/time/localDate';
import type { PracticeSessionInput, PracticeSessionSummary, Topic } from '../../src/domain/types';
import type { ProgramInput } from '../../src/services/api/generated';
import { buildInDepthScore } from '../../test/factories';
import { BUNDLED_TOPICS } from './topics';
import type { TestUser } from './users';

const UPLOAD_BATCH_SIZE = 10;

export interface SessionSeed {
  daysAgo: number;
  /** The default is a different built-in topic for each session. */
  topic?: Topic;
  /** The keyword score. The default passes. */
  score?: number;
  /** The default is the topic's model answer. */
  transcript?: string;
  isReview?: boolean;
}

function createSessionInput(
  timezone: string,
  seed: SessionSeed,
  index: number,
): PracticeSessionInput {
  const topic = seed.topic ?? BUNDLED_TOPICS.at(-1 - ((index * 37) % BUNDLED_TOPICS.length));
  if (!topic) throw new Error('BUNDLED_TOPICS is empty.');
  const score = seed.score ?? 80;
  const terms = topic.keywords.map(({ term }) => term);
  const coveredCount = Math.round((terms.length * score) / 100);
  const submittedAtMs = Date.now() - seed.daysAgo * MS_PER_DAY;
  return {
    topicId: topic.id,
    topicTitle: topic.title,
    category: topic.category,
    difficulty: topic.difficulty,
    isReview: seed.isReview ?? false,
    state: 'scored',
    studyStartedAt: new Date(submittedAtMs - STUDY_SECONDS * 1000).toISOString(),
    studySeconds: STUDY_SECONDS,
    submittedAt: new Date(submittedAtMs).toISOString(),
    localDate: addDays(getLocalDate(Date.now(), timezone), -seed.daysAgo),
    timezone,
    attempts: 1,
    durationSec: 52,
    longPauseCount: 1,
    transcript: seed.transcript ?? topic.referenceSummary,
    keywordScore: {
      score,
      covered: terms.slice(0, coveredCount),
      missed: terms.slice(coveredCount),
    },
  };
}

/** Builds one session a day, ending yesterday, with varied scores, for `OpenOptions.history`. */
export function buildHistory(user: TestUser, sessionCount: number): PracticeSessionSummary[] {
  return Array.from({ length: sessionCount }, (_, index) => {
    const score = 45 + ((index * 13) % 56);
    return summarizeSession({
      ...createSessionInput(user.timezone, { daysAgo: index + 1, score }, index),
      id: randomUUID(),
      isPassed: score >= PASSING_SCORE,
      hasRecording: false,
      scoreStatus: user.isPro ? 'ready' : null,
      inDepthScore: user.isPro ? buildInDepthScore({ overall: score }) : null,
    });
  });
}

/** Saves scored sessions through the API and returns their ids, in the order of `seeds`. */
export async function seedSessions(user: TestUser, seeds: SessionSeed[]): Promise<string[]> {
  const requests = seeds.map((seed, index) => ({
    path: { sessionId: randomUUID() },
    body: createSessionInput(user.timezone, seed, index),
  }));
  for (let start = 0; start < requests.length; start += UPLOAD_BATCH_SIZE) {
    const batch = requests.slice(start, start + UPLOAD_BATCH_SIZE);
    await Promise.all(batch.map((request) => user.api.saveSession(request)));
  }
  return requests.map(({ path }) => path.sessionId);
}

/** Saves one session on each of `dayCount` days, ending yesterday. */
export function seedStreak(user: TestUser, dayCount: number): Promise<string[]> {
  return seedSessions(
    user,
    Array.from({ length: dayCount }, (_, index) => ({ daysAgo: index + 1 })),
  );
}

/** Saves a program with one step for each of `topics` and returns its id. */
export async function seedProgram(
  user: TestUser,
  topics: Topic[],
  fields: Partial<ProgramInput> = {},
): Promise<string> {
  const programId = randomUUID();
  const createdAt = new Date().toISOString();
  await user.api.saveProgram({
    path: { programId },
    body: {
      title: 'How the body defends itself',
      origin: 'goal',
      steps: topics.map(({ id, title }) => ({ topicId: id, title })),
      books: [{ title: 'Immune', author: 'Philipp Dettmer', note: '', source: 'catalogue' }],
      createdAt,
      updatedAt: createdAt,
      ...fields,
    },
  });
  return programId;
}
