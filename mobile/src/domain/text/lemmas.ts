import { LEMMA_BY_IRREGULAR_FORM, UNINFLECTED_WORDS } from './irregularForms';
import { normalizeSpelling } from './spelling';

/** Such a stem doubles its consonant before a suffix, so "hoping" is not a form of "hop". */
const SHORT_CLOSED_SYLLABLE = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

function getPluralStems(word: string): string[] {
  if (word.length < 4 || /(ss|us|sis)$/.test(word)) return [];
  const stems = [word.slice(0, -1)];
  if (word.endsWith('ies')) stems.push(`${word.slice(0, -3)}y`);
  if (/(s|x|z|ch|sh|o)es$/.test(word)) stems.push(word.slice(0, -2));
  return stems;
}

function getVerbStems(word: string): string[] {
  const stem = word.replace(/(ed|ing)$/, '');
  if (stem === word || !/[aeiouy]/.test(stem) || /^.eed$/.test(word)) return [];
  const stems = [`${stem}e`];
  if (!SHORT_CLOSED_SYLLABLE.test(stem)) stems.push(stem);
  if (/..([^aeiousf])\1$/.test(stem) && !/^.{2,3}ll$/.test(stem)) stems.push(stem.slice(0, -1));
  if (word.endsWith('ied')) stems.push(`${word.slice(0, -3)}y`);
  return stems;
}

/**
 * Returns the candidate dictionary forms of a lowercase word, the word included. Two words are
 * inflections of each other when their candidates intersect. Derivational suffixes are kept, so
 * "capital" and "capitalism" stay distinct.
 */
export function getLemmaCandidates(word: string): string[] {
  if (UNINFLECTED_WORDS.has(word)) return [word];
  const irregularLemma = LEMMA_BY_IRREGULAR_FORM.get(word);
  const stems = word.endsWith('s') ? getPluralStems(word) : getVerbStems(word);
  return [word, ...stems, ...(irregularLemma ? [irregularLemma] : [])].map(normalizeSpelling);
}
