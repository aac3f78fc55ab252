import { getRoundedPercentage } from '../percentage';
import type { MemorizationTest, TestAttempt } from '../types';

const ROUND_SIZE = 20;
/** A test of up to this many items runs whole, so that no round is left with only a few. */
const MAX_SINGLE_ROUND_SIZE = 25;

interface LatestResult {
  isCorrect: boolean;
  attemptIndex: number;
}

export interface TestProgress {
  knownCount: number;
  missedCount: number;
  unseenCount: number;
  /** The share of answered items whose latest answer was correct. Null before any attempt. */
  score: number | null;
  lastRoundScore: number | null;
}

/** Returns the share of correct results, with halves rounded up. */
export function calculatePercentage(results: readonly { isCorrect: boolean }[]): number {
  const correctCount = results.filter(({ isCorrect }) => isCorrect).length;
  return getRoundedPercentage(correctCount, results.length);
}

/** `attempts` is sorted from oldest to newest. The keys are item indexes. */
function getLatestResults(attempts: readonly TestAttempt[]): Map<number, LatestResult> {
  return new Map(
    attempts.flatMap(({ results }, attemptIndex) =>
      results.map(({ itemIndex, isCorrect }) => [itemIndex, { isCorrect, attemptIndex }] as const),
    ),
  );
}

export function getTestProgress(
  test: MemorizationTest,
  attempts: readonly TestAttempt[],
): TestProgress {
  const results = [...getLatestResults(attempts).values()];
  const knownCount = results.filter(({ isCorrect }) => isCorrect).length;
  const lastResults = attempts.at(-1)?.results ?? [];
  return {
    knownCount,
    missedCount: results.length - knownCount,
    unseenCount: test.items.length - results.length,
    score: results.length > 0 ? calculatePercentage(results) : null,
    lastRoundScore: lastResults.length > 0 ? calculatePercentage(lastResults) : null,
  };
}

export function getRoundSize(itemCount: number): number {
  return itemCount <= MAX_SINGLE_ROUND_SIZE ? itemCount : ROUND_SIZE;
}

function getPriority(result: LatestResult | undefined): number {
  if (!result) return 1;
  return result.isCorrect ? 2 + result.attemptIndex : 0;
}

/**
 * Returns the item indexes of the next round: missed items, then unseen ones, then those answered
 * longest ago. Items of equal priority are chosen in the order of the notes and then shuffled.
 */
export function selectRoundItems(
  itemCount: number,
  attempts: readonly TestAttempt[],
  random: () => number,
): number[] {
  const latestResults = getLatestResults(attempts);
  return Array.from({ length: itemCount }, (_, itemIndex) => ({
    itemIndex,
    priority: getPriority(latestResults.get(itemIndex)),
    shuffleKey: random(),
  }))
    .sort((a, b) => a.priority - b.priority || a.itemIndex - b.itemIndex)
    .slice(0, getRoundSize(itemCount))
    .sort((a, b) => a.priority - b.priority || a.shuffleKey - b.shuffleKey)
    .map(({ itemIndex }) => itemIndex);
}
