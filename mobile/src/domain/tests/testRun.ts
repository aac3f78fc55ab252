import type { MemorizationTest } from '../types';

/** `misspelled` and `overridden` count as correct. */
export type Verdict = 'correct' | 'misspelled' | 'overridden' | 'incorrect';

export interface GivenAnswer {
  itemIndex: number;
  /** Empty when the user did not know the answer. */
  text: string;
  verdict: Verdict;
}

/** One round of a test. The current item has been answered when `answers[position]` exists. */
export interface TestRun {
  attemptId: string;
  isReversed: boolean;
  itemIndexes: number[];
  position: number;
  answers: GivenAnswer[];
  /** The current item's answer before it is checked. */
  typedText: string;
}

export interface Flashcard {
  question: string;
  answer: string;
}

export function getFlashcard(
  test: MemorizationTest,
  itemIndex: number | undefined,
  isReversed: boolean,
): Flashcard {
  const item = test.items[itemIndex ?? -1];
  if (!item) throw new RangeError(`Test "${test.id}" has no item at index ${itemIndex}.`);
  return isReversed ? { question: item.a, answer: item.q } : { question: item.q, answer: item.a };
}

/** Returns the BCP 47 tag of the answers in the given direction, or null when it is unknown. */
export function getAnswerLanguage(test: MemorizationTest, isReversed: boolean): string | null {
  return isReversed ? test.questionLanguage : test.answerLanguage;
}

export function isRunFinished(run: TestRun): boolean {
  return run.position >= run.itemIndexes.length;
}

export function listResults(run: TestRun): { itemIndex: number; isCorrect: boolean }[] {
  return run.answers.map(({ itemIndex, verdict }) => ({
    itemIndex,
    isCorrect: verdict !== 'incorrect',
  }));
}

export function listMistakes(run: TestRun): GivenAnswer[] {
  return run.answers.filter(({ verdict }) => verdict === 'incorrect');
}
