import type {
  InDepthScore,
  PracticeSession,
  PracticeSessionSummary,
  Topic,
  User,
} from '../src/domain/types';

/** Friday 15 January 2027, at noon UTC. */
export const NOW_MS = Date.parse('2027-01-15T12:00:00Z');
export const TODAY = '2027-01-15';

let sequenceNumber = 0;

export function createTestId(): string {
  sequenceNumber += 1;
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: createTestId(),
    email: 'learner@example.com',
    createdAt: '2027-01-01T00:00:00.000Z',
    timezone: 'UTC',
    reminderTime: '19:00',
    remindersOn: true,
    isPro: false,
    proExpiresAt: null,
    skippedDates: [],
    ...overrides,
  };
}

export function buildProUser(overrides: Partial<User> = {}): User {
  return buildUser({ isPro: true, proExpiresAt: '2028-01-01T00:00:00.000Z', ...overrides });
}

export function buildTopic(overrides: Partial<Topic> = {}): Topic {
  return {
    id: 't001',
    title: 'How vaccines work',
    category: 'health',
    difficulty: 2,
    guideQuestions: ['What goes in?', 'What responds?', 'What stays behind?'],
    keywords: ['antibody', 'pathogen', 'memory cell', 'antigen', 'booster'].map((term) => ({
      term,
      weight: 1,
      aliases: [],
    })),
    referenceSummary: 'A vaccine shows the body an antigen, so that it is ready for the pathogen.',
    relatedIds: [],
    source: 'builtin',
    ...overrides,
  };
}

/** Pads `words` with a neutral word to `wordCount` words. */
export function buildTranscript(words: string, wordCount = 60): string {
  const spokenWords = words.split(' ');
  return [...spokenWords, ...Array<string>(wordCount - spokenWords.length).fill('also')].join(' ');
}

export function buildSummary(
  overrides: Partial<PracticeSessionSummary> = {},
): PracticeSessionSummary {
  const localDate = overrides.localDate ?? TODAY;
  return {
    id: createTestId(),
    topicId: 't001',
    topicTitle: 'How vaccines work',
    category: 'health',
    difficulty: 2,
    isReview: false,
    state: 'scored',
    submittedAt: `${localDate}T10:00:00.000Z`,
    localDate,
    timezone: 'UTC',
    isPassed: true,
    keywordScore: 80,
    inDepth: null,
    ...overrides,
  };
}

export function buildSession(overrides: Partial<PracticeSession> = {}): PracticeSession {
  const { inDepth, keywordScore, ...summary } = buildSummary({
    localDate: overrides.localDate ?? TODAY,
  });
  return {
    ...summary,
    studyStartedAt: summary.submittedAt,
    studySeconds: 300,
    attempts: 1,
    durationSec: 40,
    longPauseCount: 0,
    transcript: buildTranscript('antibody pathogen antigen booster'),
    keywordScore: {
      score: 80,
      covered: ['antibody', 'pathogen', 'antigen', 'booster'],
      missed: ['memory cell'],
    },
    hasRecording: false,
    scoreStatus: null,
    inDepthScore: null,
    ...overrides,
  };
}

export function buildInDepthScore(overrides: Partial<InDepthScore> = {}): InDepthScore {
  return {
    informativeness: 8,
    accuracy: 6,
    structure: 7,
    delivery: 8,
    overall: 72,
    referenceCoverage: 0.7,
    keyPoints: [
      { label: 'A harmless piece trains the body', quote: 'a harmless piece' },
      { label: 'Others are protected too', quote: null },
    ],
    misconceptions: [],
    tips: ['**Open with a definition.**', 'Add an example.'],
    followUpQuestion: 'Why is the second response faster?',
    deliveryMetrics: { wordsPerMinute: 142, fillerCount: 2, longPauseCount: 1, durationSec: 40 },
    ...overrides,
  };
}
