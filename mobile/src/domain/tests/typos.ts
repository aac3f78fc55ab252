import { distance } from 'fastest-levenshtein';

/** Among shorter words, one edit too often gives another word: "horse" and "house". */
const MIN_TYPO_LENGTH = 6;
const MIN_ANY_SUBSTITUTION_LENGTH = 8;
/** An edit within this many leading letters changes a prefix: "absorb" and "adsorb". */
const PREFIX_LENGTH = 2;
/** Latin, Greek and Cyrillic. In other scripts one character carries too much meaning. */
const ALPHABETIC_WORD = /^[a-z\u0370-\u052f]+$/;
const CHEMICAL_SUFFIX = /(?:[ai]te|ide|[aey]ne)s?$/;
const KEYBOARD_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';

function areAdjacentKeys(a: string, b: string): boolean {
  return KEYBOARD_ROWS.includes(a + b) || KEYBOARD_ROWS.includes(b + a);
}

function swapLetters(word: string, index: number): string {
  return word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2);
}

/** True when `given` is one edit away from `expected`, and unlikely to be a different word. */
export function isTypo(given: string, expected: string): boolean {
  if (given === expected || expected.length < MIN_TYPO_LENGTH) return false;
  if (given[0] !== expected[0]) return false;
  if (!ALPHABETIC_WORD.test(given) || !ALPHABETIC_WORD.test(expected)) return false;

  const index = [...`${given} `].findIndex((letter, position) => letter !== expected[position]);
  if (swapLetters(given, index) === expected) return true;
  if (index < PREFIX_LENGTH || distance(given, expected) > 1) return false;

  const [givenLetter, expectedLetter] = [given.charAt(index), expected.charAt(index)];
  // A final vowel marks gender or person: "hermano" and "hermana".
  const isFinalLetter = index === Math.max(given.length, expected.length) - 1;
  if (isFinalLetter && /^[aeiou]+$/.test(givenLetter + expectedLetter)) return false;
  if (given.length !== expected.length) return true;
  if (CHEMICAL_SUFFIX.test(given) && CHEMICAL_SUFFIX.test(expected)) {
    if (given.slice(-4) !== expected.slice(-4)) return false;
  }
  return (
    expected.length >= MIN_ANY_SUBSTITUTION_LENGTH || areAdjacentKeys(givenLetter, expectedLetter)
  );
}
