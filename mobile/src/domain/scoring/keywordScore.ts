import { getRoundedPercentage } from '../percentage';
import { countWords } from '../text/tokenize';
import type { Keyword, KeywordScore } from '../types';
import { findKeywordMatches } from './keywordMatcher';

export const PASSING_SCORE = 60;
export const MIN_WORD_COUNT = 40;
export const SHORT_TRANSCRIPT_MAX_SCORE = 40;

function sumWeights(keywords: readonly Keyword[]): number {
  return keywords.reduce((sum, keyword) => sum + keyword.weight, 0);
}

export function scoreKeywords(transcript: string, keywords: readonly Keyword[]): KeywordScore {
  const matchedTerms = new Set(findKeywordMatches(transcript, keywords).map(({ term }) => term));
  const covered = keywords.filter(({ term }) => matchedTerms.has(term));
  const missed = keywords.filter(({ term }) => !matchedTerms.has(term));
  const score = getRoundedPercentage(sumWeights(covered), sumWeights(keywords));
  const isShort = countWords(transcript) < MIN_WORD_COUNT;
  return {
    score: isShort ? Math.min(score, SHORT_TRANSCRIPT_MAX_SCORE) : score,
    covered: covered.map(({ term }) => term),
    missed: missed.map(({ term }) => term),
  };
}
