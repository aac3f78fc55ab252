import type { Keyword } from '../types';
import { findKeywordMatches } from './keywordMatcher';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into consecutive segments. Of overlapping matches the first and longest wins. */
export function splitByKeywords(text: string, keywords: readonly Keyword[]): TextSegment[] {
  const matches = findKeywordMatches(text, keywords).sort(
    (a, b) => a.start - b.start || b.end - a.end,
  );
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of matches) {
    if (start < offset) continue;
    segments.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}
