import type { Category, Topic as UserTopic } from '../services/api/generated/types.gen';

export type {
  Category,
  InDepthScore,
  Keyword,
  KeywordScore,
  MemorizationTest,
  PracticeSession,
  PracticeSessionInput,
  PracticeSessionSummary,
  Program,
  RecommendedBook,
  TestAttempt,
  User,
} from '../services/api/generated/types.gen';
export type { UserTopic };

/** The fields that built-in and user topics share. Only a built-in topic has `subjectId`. */
export type Topic = Omit<UserTopic, 'ownerId' | 'importId' | 'isStandalone'> & {
  subjectId?: string;
};

/** A file in the app's own storage. It has no absolute path, because iOS moves that on update. */
export interface StoredFile {
  name: string;
  mimeType: string;
}

export const CATEGORIES: readonly Category[] = [
  'science',
  'history',
  'economics',
  'technology',
  'arts',
  'philosophy',
  'health',
  'other',
];

export const SCORE_DIMENSIONS = ['informativeness', 'accuracy', 'structure', 'delivery'] as const;

export const DIFFICULTIES = [1, 2, 3] as const;
