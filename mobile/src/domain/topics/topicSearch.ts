import { distance } from 'fastest-levenshtein';
import { getLemmaCandidates } from '../text/lemmas';
import { foldText } from '../text/spelling';
import type { Topic } from '../types';

const MIN_TYPO_WORD_LENGTH = 4;
const IGNORED_WORDS = new Set('a an and are do does how in is of the to what why'.split(' '));

/** Only text that is visible before Result is indexed, so that a search reveals no answer. */
export interface SearchEntry {
  topic: Topic;
  titleWords: string[];
  subjectWords: string[];
}

function splitWords(text: string): string[] {
  return (
    foldText(text)
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

export function buildSearchIndex(topics: readonly Topic[]): SearchEntry[] {
  return topics.map((topic) => ({
    topic,
    titleWords: splitWords(topic.title),
    subjectWords: splitWords(`${topic.subjectId ?? ''} ${topic.category}`),
  }));
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** One inserted, missing or wrong letter, or two swapped ones. */
function isTypoOf(queryWord: string, word: string): boolean {
  const editCount = distance(queryWord, word);
  return editCount <= 1 || (editCount === 2 && sortLetters(queryWord) === sortLetters(word));
}

type WordMatcher = (word: string) => boolean;

function createExactMatcher(queryWord: string): WordMatcher {
  const lemmas = getLemmaCandidates(queryWord);
  return (word) => word.startsWith(queryWord) || lemmas.includes(word);
}

function createTypoMatcher(queryWord: string): WordMatcher {
  const matchesExactly = createExactMatcher(queryWord);
  if (queryWord.length < MIN_TYPO_WORD_LENGTH) return matchesExactly;
  return (word) =>
    matchesExactly(word) ||
    [-1, 0, 1].some((extra) =>
      isTypoOf(queryWord, word.slice(0, Math.max(queryWord.length + extra, MIN_TYPO_WORD_LENGTH))),
    );
}

/** Returns the topics that match every word: those that do so by title come first. */
function findMatches(index: readonly SearchEntry[], matchers: readonly WordMatcher[]): Topic[] {
  const matchesAll = (words: string[]) => matchers.every((matches) => words.some(matches));
  const byTitle = index.filter(({ titleWords }) => matchesAll(titleWords));
  const bySubject = index.filter((entry) =>
    matchesAll([...entry.titleWords, ...entry.subjectWords]),
  );
  return [...new Set([...byTitle, ...bySubject])].map(({ topic }) => topic);
}

/** Ignores case and accents. Typos are tolerated only when nothing matches as typed. */
export function searchTopics(index: readonly SearchEntry[], query: string): Topic[] {
  const allWords = splitWords(query);
  const contentWords = allWords.filter((word) => !IGNORED_WORDS.has(word));
  const queryWords = contentWords.length > 0 ? contentWords : allWords;
  const exactMatches = findMatches(index, queryWords.map(createExactMatcher));
  return exactMatches.length > 0
    ? exactMatches
    : findMatches(index, queryWords.map(createTypoMatcher));
}
