import { getLemmaCandidates } from '../text/lemmas';
import { foldText, normalizeSpelling } from '../text/spelling';
import type { MemorizationTest } from '../types';
import { listAlternatives } from './alternatives';
import { getAnswerWords, getPrimaryLanguage, isNumber } from './answerWords';
import { coversKeyTerms, getKeyTerms } from './keyTerms';
import { getAnswerLanguage, getFlashcard, type Verdict } from './testRun';
import { isTypo } from './typos';

const MIN_DEFINITION_TERM_COUNT = 3;
/** A translated sentence must be exact, so only a much longer answer counts as a definition. */
const MIN_VOCABULARY_DEFINITION_TERM_COUNT = 7;
const LEAD_IN_WORDS = ['it', 'its', 'is', 'was', 'are', 'they', 'answer', 'in'];
const REQUESTED_COUNT = /^(?:name|give|list|what (?:are|were))\s+(two|three|four|five)\b/i;

type Words = readonly string[];
type WordComparison = (given: string, expected: string) => boolean;

function areSameWord(given: string, expected: string): boolean {
  return normalizeSpelling(given) === normalizeSpelling(expected);
}

function differInPlural(a: string, b: string): boolean {
  const isPluralOf = (plural: string, word: string) =>
    plural.endsWith('s') && getLemmaCandidates(plural).includes(word);
  return isPluralOf(a, b) || isPluralOf(b, a);
}

function startsWith(given: Words, expected: Words, areEqual: WordComparison): boolean {
  return expected.length > 0 && expected.every((word, index) => areEqual(given[index] ?? '', word));
}

/** Spaces do not matter, except between numbers. */
function areSameLetters(given: Words, expected: Words): boolean {
  return (
    given.join('') === expected.join('') &&
    given.filter(isNumber).length === expected.filter(isNumber).length
  );
}

/** Returns how many of `options` the words name, or 0 when a word belongs to none of them. */
function countNamedOptions(
  given: Words,
  options: readonly Words[][],
  areEqual: WordComparison,
  paddingWords: Words,
): number {
  const namedOptions = new Set<Words[]>();
  let rest = given;
  while (rest.length > 0) {
    const [match] = options
      .flatMap((option) => option.map((form) => ({ option, form })))
      .filter(({ form }) => startsWith(rest, form, areEqual))
      .sort((a, b) => b.form.length - a.form.length);
    if (match) namedOptions.add(match.option);
    else if (!paddingWords.includes(rest[0] ?? '')) return 0;
    rest = rest.slice(match?.form.length ?? 1);
  }
  return namedOptions.size;
}

function hasDifferentAccents(givenText: string, expectedText: string): boolean {
  const splitWords = (text: string) =>
    text
      .normalize('NFC')
      .toLowerCase()
      .match(/\p{L}+/gu) ?? [];
  const expectedWords: string[] = splitWords(expectedText);
  const foldedWords = expectedWords.map(foldText);
  return splitWords(givenText).some(
    (word) => !expectedWords.includes(word) && foldedWords.includes(foldText(word)),
  );
}

function getRequestedCount(question: string, optionCount: number): number {
  const [count = '1'] = getAnswerWords(REQUESTED_COUNT.exec(question)?.[1] ?? '', 'en');
  return Math.min(Number(count), optionCount);
}

export function checkAnswer(
  test: MemorizationTest,
  itemIndex: number,
  isReversed: boolean,
  givenText: string,
): Verdict {
  const { question, answer } = getFlashcard(test, itemIndex, isReversed);
  if (givenText.trim() === answer.trim()) return 'correct';
  const language = getAnswerLanguage(test, isReversed);
  const given = getAnswerWords(givenText, language);
  if (given.length === 0) return 'incorrect';

  const isVocabulary = test.isReversible;
  const questionWords = getAnswerWords(question, language);
  // Items that share a question, as synonyms do in reverse, accept each other's answers.
  const options = test.items
    .map((_, index) => getFlashcard(test, index, isReversed))
    .filter((flashcard) => flashcard.question === question)
    .flatMap((flashcard) => listAlternatives(flashcard.answer, isVocabulary))
    .map((forms) => forms.map((form) => getAnswerWords(form, language)));
  const forms = options.flat();
  const requestedCount = getRequestedCount(question, options.length);
  // A question that offers a choice contains the wrong answer too.
  const allowsSentence = !isVocabulary && !questionWords.includes('or');
  const paddingWords = [
    'and',
    'or',
    ...(allowsSentence ? [...LEAD_IN_WORDS, ...questionWords] : []),
  ];
  const isNamed = (areEqual: WordComparison) =>
    countNamedOptions(given, options, areEqual, paddingWords) >= requestedCount;

  if (
    isNamed(areSameWord) ||
    (requestedCount === 1 && forms.some((form) => areSameLetters(given, form)))
  ) {
    return hasDifferentAccents(givenText, answer) ? 'misspelled' : 'correct';
  }

  const isWordOfTest = (word: string) =>
    test.items.some(({ q, a }) =>
      foldText(`${q} ${a}`)
        .split(/\P{L}+/u)
        .includes(word),
    );
  const isEnglish = getPrimaryLanguage(language ?? 'en') === 'en';
  const isMisspelling: WordComparison = (a, b) =>
    (isTypo(a, b) || (isEnglish && differInPlural(a, b))) && !isWordOfTest(a);
  if (isNamed((a, b) => areSameWord(a, b) || isMisspelling(a, b))) return 'misspelled';

  if (!isEnglish) return 'incorrect';
  const minTermCount = isVocabulary
    ? MIN_VOCABULARY_DEFINITION_TERM_COUNT
    : MIN_DEFINITION_TERM_COUNT;
  const coveredOptions = options.filter((option) =>
    option.some(
      (form) =>
        getKeyTerms(form).length >= minTermCount && coversKeyTerms(given, form, questionWords),
    ),
  );
  return coveredOptions.length >= requestedCount ? 'correct' : 'incorrect';
}
