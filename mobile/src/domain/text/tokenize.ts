import { mergeNumberWords } from './numberWords';
import { foldText } from './spelling';

/** `start` and `end` are offsets into the original text. */
export interface Token {
  text: string;
  start: number;
  end: number;
}

const TOKEN_PATTERN = /\d+(?:[.,]\d+)*(?:st|nd|rd|th)?|[\p{L}\p{M}]+(?:['’]\p{L}+)*|\p{N}|[%&]/gu;
const FILLER_PATTERN = /^(u+[hm]+|e+r+m*|a+h+|h+m+|mm+)$/;

const WORD_BY_SYMBOL: ReadonlyMap<string, string> = new Map([
  ['%', 'percent'],
  ['&', 'and'],
  ['1st', 'first'],
  ['2nd', 'second'],
  ['3rd', 'third'],
  ['4th', 'fourth'],
  ['5th', 'fifth'],
]);

function normalizeToken(rawText: string): string {
  const text = foldText(rawText).replace(/['’]s$|['’]|,(?=\d{3})/g, '');
  return WORD_BY_SYMBOL.get(text) ?? text;
}

/** Splits `text` into folded words, without fillers and possessives, and with numbers as digits. */
export function tokenizeText(text: string): Token[] {
  const tokens = Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    text: normalizeToken(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  })).filter((token) => !FILLER_PATTERN.test(token.text));
  return mergeNumberWords(tokens.map((token) => token.text)).map((span) => ({
    text: span.text,
    start: tokens[span.startIndex]?.start ?? 0,
    end: tokens[span.endIndex - 1]?.end ?? 0,
  }));
}

/** Counts the whitespace-separated words of `text`, excluding fillers such as "um". */
export function countWords(text: string): number {
  return text
    .split(/\s+/)
    .map((word) => word.toLowerCase().replace(/[^\p{L}\p{N}]/gu, ''))
    .filter((word) => word !== '' && !FILLER_PATTERN.test(word)).length;
}
