import { mergeNumberWords } from '../text/numberWords';
import { foldText } from '../text/spelling';

const WORD_PATTERN = /\d+(?:[./]\d+)*(?:(?:st|nd|rd|th)\b)?|[\p{L}\p{M}]+|\p{N}+|[<>#]/gu;
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(
  /\s+/,
);

const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi'.split(' ');

/** Applied in order to folded text, so that what is typed and what is spoken agree. */
const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  // Unicode does not decompose these Latin letters.
  [/ß/g, 'ss'],
  [/æ/g, 'ae'],
  [/œ/g, 'oe'],
  [/ø/g, 'o'],
  [/ł/g, 'l'],
  [/đ/g, 'd'],
  [/ı/g, 'i'],
  [/\bl['’](?=\p{L})/gu, 'l '],
  [/['’]/g, ''],
  [/(?<=\d),(?=\d{3}\b)/g, ''],
  [/(?<=\d),(?=\d)/g, '.'],
  [/(?<=\d)\s*[/⁄]\s*(?=\d)/g, '/'],
  [/(?<![\p{L}\d.])\.(?=\d)/gu, '0.'],
  [/(?<=^|[\s=(^])[-−](?=\d)|−|\bnegative\b/g, ' minus '],
  [/\+/g, ' plus '],
  [/=/g, ' equals '],
  [/%|\bper cent\b/g, ' percent '],
  [/&/g, ' and '],
  [/\b(?:(?:one|a)[ -])?half\b/g, '1/2'],
  [/\b(?:one|a)[ -]third\b/g, '1/3'],
  [/\btwo[ -]thirds\b/g, '2/3'],
  [/\b(?:one|a)[ -]quarter\b/g, '1/4'],
  [/\bthree[ -]quarters\b/g, '3/4'],
  [/\ba (?=hundred|thousand|million)/g, 'one '],
];

const ENGLISH_ARTICLES = ['the', 'a', 'an'];
const ARTICLES_BY_LANGUAGE: Readonly<Record<string, readonly string[]>> = {
  en: ['to'],
  es: ['el', 'la', 'los', 'las', 'un', 'una', 'unos', 'unas'],
  fr: ['le', 'la', 'les', 'l', 'un', 'une', 'des'],
  de: ['der', 'die', 'das', 'ein', 'eine'],
  it: ['il', 'lo', 'la', 'l', 'i', 'gli', 'le', 'un', 'uno', 'una'],
  pt: ['o', 'os', 'as', 'um', 'uma'],
  nl: ['de', 'het', 'een'],
};

export function getPrimaryLanguage(tag: string): string {
  return tag.replace(/-.*/, '').toLowerCase();
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

/** Converts the numeral that ends a name: "World War II". */
function convertRomanNumeral(words: readonly string[]): readonly string[] {
  const value = ROMAN_NUMERALS.indexOf(words.at(-1) ?? '') + 1;
  const followsName = /^\p{L}{3}/u.test(words.at(-2) ?? '');
  return value > 0 && followsName ? [...words.slice(0, -1), String(value)] : words;
}

function convertOrdinal(word: string): string {
  const value = ORDINALS.indexOf(word) + 1;
  return value > 0 ? `${value}th` : word;
}

/** Recognizers also write a decimal partly in digits: "3 point 14". */
function convertNumbers(words: readonly string[]): string[] {
  return mergeNumberWords(convertRomanNumeral(words))
    .map(({ text }) => convertOrdinal(text))
    .join(' ')
    .replace(/(\d) point ((?:\d+(?: |$))+)/g, (_, digit: string, decimals: string) => {
      return `${digit}.${decimals.replace(/ /g, '')} `;
    })
    .split(' ')
    .filter(Boolean);
}

/** The last word always stays: it is "A" in "vitamin A", and the whole answer in "the". */
function removeArticles(words: readonly string[], language: string | null): string[] {
  const leadingArticles =
    language === null
      ? Object.values(ARTICLES_BY_LANGUAGE).flat()
      : (ARTICLES_BY_LANGUAGE[getPrimaryLanguage(language)] ?? []);
  const lastIndex = words.length - 1;
  const startIndex = words.findIndex((word) => !leadingArticles.includes(word));
  return words.filter(
    (word, index) =>
      index === lastIndex ||
      (startIndex >= 0 && index >= startIndex && !ENGLISH_ARTICLES.includes(word)),
  );
}

/** Returns the words of `text` without case, punctuation, articles and Latin accents. */
export function getAnswerWords(text: string, language: string | null): string[] {
  const normalizedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    foldText(text),
  );
  const words = removeArticles(convertNumbers(normalizedText.match(WORD_PATTERN) ?? []), language);
  // "July 4th" is "July 4", but "fourth" alone is not "four".
  const ordinalSuffix = words.length === 1 ? 'th' : '';
  return words.map((word) => word.replace(/(?<=\d)(?:st|nd|rd|th)$/, ordinalSuffix));
}
