import type { MemorizationTest, TestAttempt } from '../src/domain/types';
import type { Import, ImportProposal } from '../src/services/api/generated';
import { createTestId, NOW_MS } from './factories';

const NOW = new Date(NOW_MS).toISOString();

export const FOOD_ITEMS = [
  { q: 'la manzana', a: 'apple' },
  { q: 'el queso', a: 'cheese' },
  { q: 'el desayuno', a: 'breakfast' },
];

export function buildMemorizationTest(overrides: Partial<MemorizationTest> = {}): MemorizationTest {
  return {
    id: 'test-1',
    importId: 'import-1',
    title: 'Spanish food',
    items: FOOD_ITEMS,
    isReversible: true,
    questionLanguage: 'es',
    answerLanguage: 'en',
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildAttempt(correctIndexes: number[], missedIndexes: number[] = []): TestAttempt {
  return {
    id: createTestId(),
    testId: 'test-1',
    finishedAt: NOW,
    isReversed: false,
    results: [
      ...correctIndexes.map((itemIndex) => ({ itemIndex, isCorrect: true })),
      ...missedIndexes.map((itemIndex) => ({ itemIndex, isCorrect: false })),
    ],
  };
}

export function buildProposal(overrides: Partial<ImportProposal> = {}): ImportProposal {
  return {
    classification: 'test',
    reason: 'We found 3 word pairs.',
    title: 'Spanish food',
    items: FOOD_ITEMS,
    isReversible: true,
    questionLanguage: 'es',
    answerLanguage: 'en',
    topics: [],
    books: [],
    ...overrides,
  };
}

export function buildImport(overrides: Partial<Import> = {}): Import {
  return {
    id: 'import-1',
    kind: 'pdf',
    status: 'ready',
    title: 'Spanish food',
    classification: 'test',
    fileCount: 1,
    pageCount: 3,
    finishedPageCount: 3,
    unreadablePageNumbers: [],
    extractedText: 'la manzana: apple',
    proposal: buildProposal(),
    error: null,
    createdAt: NOW,
    ...overrides,
  };
}
