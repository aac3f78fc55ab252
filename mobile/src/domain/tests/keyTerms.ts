import { getLemmaCandidates } from '../text/lemmas';
import { isNumber } from './answerWords';
import { isTypo } from './typos';

/** A phrase with at most this many key terms needs all of them. */
const MAX_PHRASE_TERM_COUNT = 3;
const REQUIRED_TERM_SHARE = 0.6;
/** One sentence can answer a definition that runs for a paragraph. */
const MAX_REQUIRED_TERM_COUNT = 8;

const FUNCTION_WORDS = new Set(
  `about also and any are as at be because been being between both but by can could do does each eg
  etc for from had has have he her his how ie if in into is it its may might must of on onto or
  other our she should so some such than that their them then there these they this those through
  to used usually was we were what when where whereby which while who whose will with would you
  your`.split(/\s+/),
);
const NEGATIONS = new Set(
  'no not never cannot cant dont doesnt didnt isnt arent wont without neither nor'.split(' '),
);
const OPPOSITES = `increase/decrease rise/fall gain/lose more/less high/low higher/lower large/small
  larger/smaller fast/slow faster/slower before/after above/below inside/outside absorb/release
  attract/repel positive/minus maximum/minimum strong/weak true/false public/private buy/sell
  import/export internal/external hot/cold north/south east/west left/right same/different
  directly/inversely`
  .split(/\s+/)
  .map((pair) => pair.split('/'));

export function getKeyTerms(words: readonly string[]): string[] {
  return [...new Set(words)].filter((word) => !FUNCTION_WORDS.has(word) && !NEGATIONS.has(word));
}

type TermLookup = (term: string) => boolean;

/** The lookup finds a term among `words` in any inflection, or with a typo. */
function createTermLookup(words: readonly string[]): TermLookup {
  const lemmas = new Set(words.flatMap(getLemmaCandidates));
  return (term) =>
    getLemmaCandidates(term).some((lemma) => lemmas.has(lemma)) ||
    words.some((word) => isTypo(word, term));
}

function hasOpposite(isGiven: TermLookup, isExpected: TermLookup): boolean {
  const isSwapped = (term: string, opposite: string) =>
    isGiven(opposite) && isExpected(term) && !isExpected(opposite);
  return OPPOSITES.some(([a = '', b = '']) => isSwapped(a, b) || isSwapped(b, a));
}

function hasDifferentNumber(given: readonly string[], expected: readonly string[]): boolean {
  const isMissingFrom = (words: readonly string[]) => (word: string) =>
    isNumber(word) && !words.includes(word);
  return given.some(isMissingFrom(expected)) && expected.some(isMissingFrom(given));
}

/** Checks a paraphrased definition. The terms of `question` do not count. */
export function coversKeyTerms(
  given: readonly string[],
  expected: readonly string[],
  question: readonly string[],
): boolean {
  const isAsked = createTermLookup(question);
  const terms = getKeyTerms(expected).filter((term) => !isAsked(term));
  if (terms.length === 0) return false;
  const shareCount = Math.ceil(terms.length * REQUIRED_TERM_SHARE);
  const isParagraph = shareCount > MAX_REQUIRED_TERM_COUNT;
  const isNegated = (words: readonly string[]) => words.some((word) => NEGATIONS.has(word));
  // A paragraph's negation may belong to a detail that the user is free to omit.
  const hasOtherPolarity = isNegated(given)
    ? !isNegated(expected)
    : isNegated(expected) && !isParagraph;
  if (hasOtherPolarity || hasDifferentNumber(given, expected)) return false;
  const isGiven = createTermLookup(given);
  const requiredCount =
    terms.length <= MAX_PHRASE_TERM_COUNT
      ? terms.length
      : Math.min(shareCount, MAX_REQUIRED_TERM_COUNT);
  return (
    terms.filter(isGiven).length >= requiredCount &&
    !hasOpposite(isGiven, createTermLookup(expected))
  );
}
