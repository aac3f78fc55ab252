import { getLemmaCandidates } from '../text/lemmas';
import { tokenizeText, type Token } from '../text/tokenize';
import type { Keyword } from '../types';

/** `start` and `end` are offsets into the searched text. */
export interface KeywordMatch {
  term: string;
  start: number;
  end: number;
}

/** Consecutive tokens that are compared as one word. */
interface TokenSpan {
  lemmas: string[];
  tokenCount: number;
}

const MAX_SPAN_TOKEN_COUNT = 4;

/** These never join a neighbour: "he at" is not "heat", and "a theist" is not "atheist". */
const FUNCTION_WORDS = new Set(
  'a am an and are as at be by do for he her i in is it me no not of on or so the to us we'.split(
    ' ',
  ),
);

function canJoinWords(words: readonly string[]): boolean {
  const isSpelledOut = words.every((word) => word.length === 1);
  const isNumberSequence = words.every((word) => /^\d+$/.test(word));
  return !isNumberSequence && (isSpelledOut || !words.some((word) => FUNCTION_WORDS.has(word)));
}

/** Recognizers split words, as in "anti body" and "D N A", so joined tokens are candidates too. */
function getSpansAt(tokens: readonly Token[], index: number): TokenSpan[] {
  const words = tokens.slice(index, index + MAX_SPAN_TOKEN_COUNT).map((token) => token.text);
  return words
    .map((_, lastIndex) => words.slice(0, lastIndex + 1))
    .filter((spanWords) => spanWords.length === 1 || canJoinWords(spanWords))
    .map((spanWords) => ({
      lemmas: getLemmaCandidates(spanWords.join('')),
      tokenCount: spanWords.length,
    }));
}

/** Returns the word sequences that count as `phrase`: as written, and as one compound word. */
function getPatterns(phrase: string): string[][][] {
  const words = tokenizeText(phrase).map((token) => token.text);
  if (words.length === 0) return [];
  const wordSequences = words.length > 1 ? [words, [words.join('')]] : [words];
  return wordSequences.map((sequence) => sequence.map(getLemmaCandidates));
}

/** Returns the token index after the match of `pattern` at `startIndex`, or null. */
function matchPattern(
  pattern: readonly string[][],
  spansByIndex: readonly TokenSpan[][],
  startIndex: number,
): number | null {
  let index = startIndex;
  for (const lemmas of pattern) {
    const span = spansByIndex[index]?.find((candidate) =>
      candidate.lemmas.some((lemma) => lemmas.includes(lemma)),
    );
    if (!span) return null;
    index += span.tokenCount;
  }
  return index;
}

/** Maps each lemma to the indexes of the tokens at which a span with that lemma starts. */
function indexByLemma(spansByIndex: readonly TokenSpan[][]): Map<string, number[]> {
  const indexesByLemma = new Map<string, number[]>();
  spansByIndex.forEach((spans, index) => {
    for (const { lemmas } of spans) {
      for (const lemma of lemmas) {
        indexesByLemma.set(lemma, [...(indexesByLemma.get(lemma) ?? []), index]);
      }
    }
  });
  return indexesByLemma;
}

/** Finds every occurrence of each keyword's term or aliases, in any inflection or spelling. */
export function findKeywordMatches(text: string, keywords: readonly Keyword[]): KeywordMatch[] {
  const tokens = tokenizeText(text);
  const spansByIndex = tokens.map((_, index) => getSpansAt(tokens, index));
  const indexesByLemma = indexByLemma(spansByIndex);
  const matches: KeywordMatch[] = [];
  for (const { term, aliases } of keywords) {
    for (const pattern of [term, ...aliases].flatMap(getPatterns)) {
      const startIndexes = pattern[0]?.flatMap((lemma) => indexesByLemma.get(lemma) ?? []);
      for (const index of new Set(startIndexes)) {
        const token = tokens[index];
        const endIndex = matchPattern(pattern, spansByIndex, index);
        const lastToken = endIndex === null ? undefined : tokens[endIndex - 1];
        if (token && lastToken) matches.push({ term, start: token.start, end: lastToken.end });
      }
    }
  }
  return matches;
}
