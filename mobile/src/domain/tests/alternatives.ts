const MAX_SYNONYM_WORD_COUNT = 3;
const BRACKETED_TEXT = /[([（][^)\]）]*[)\]）]/g;
const BRACKETED_ABBREVIATION = /\(([A-Z][A-Z\d]+)\)/g;
/** Kana after a word with kanji. A bracketed する makes a verb of a noun, and is not its reading. */
const KANA_READING =
  /^([^(（]*[\u3400-\u9fff][^(（]*)[(（](?!する[)）])([\u3040-\u30ff ]+)[)）]\s*$/;
/** A glossary entry defines its term first and then elaborates. */
const FIRST_SENTENCE = /^.{30,}?\p{Ll}{3}\.(?= \p{Lu})/u;
const LIST_SEPARATOR = /(?<!\d) \/ | \/ (?!\d)|[\n•|／]/;
/** Excludes units such as "km/h" and "mol/L". */
const WORD_SLASH = /(?<=\p{L}{2})\/(?=\p{L}{3})/u;
const GENDER_SUFFIX = /(\p{L}{2,}?)(o?)\s*\/\s*-?a(?!\p{L})/gu;

/** Returns `text` unsplit when a part is too long to be a synonym, as in a sentence. */
function splitSynonyms(text: string, separator: RegExp): string[] {
  const parts = text.split(separator);
  const areShort = parts.every((part) => part.trim().split(/\s+/).length <= MAX_SYNONYM_WORD_COUNT);
  return areShort && parts.length > 1 ? [text, ...parts] : [text];
}

function expandGender(text: string): string[] {
  return [text, text.replace(GENDER_SUFFIX, '$1$2'), text.replace(GENDER_SUFFIX, '$1a')];
}

/** Bracketed kana that are shorter than the word are a particle or an ending. */
function extractReadings(option: string): string[] {
  const [, word, kana] = KANA_READING.exec(option) ?? [];
  return word && kana && kana.length >= word.trim().length ? [kana] : [];
}

function splitOption(option: string, isVocabulary: boolean): string[] {
  const hasSynonymCommas = isVocabulary && !/ and |[.?!]\s*$/.test(option);
  return expandGender(option)
    .flatMap((text) => splitSynonyms(text, /;|,? or /))
    .flatMap((text) => splitSynonyms(text, WORD_SLASH))
    .flatMap((text) => (hasSynonymCommas ? splitSynonyms(text, /,(?! ?\d)|、/) : [text]));
}

/**
 * Returns the accepted forms of `answer`, one list for each option that it offers. Bracketed text
 * is optional, and a bracketed abbreviation or kana reading is accepted alone. A comma separates
 * synonyms only in a vocabulary test; elsewhere it lists required parts.
 */
export function listAlternatives(answer: string, isVocabulary: boolean): string[][] {
  const maskedAnswer = answer.replace(BRACKETED_TEXT, (text) => text.replace(/ \/ /g, '/'));
  return maskedAnswer.split(LIST_SEPARATOR).map((option) => {
    const abbreviations = Array.from(option.matchAll(BRACKETED_ABBREVIATION), (match) => match[1]);
    const requiredText = option.replace(BRACKETED_TEXT, ' ');
    const forms = [
      option,
      ...splitOption(requiredText, isVocabulary),
      ...(FIRST_SENTENCE.exec(requiredText) ?? []),
      ...extractReadings(option),
      ...abbreviations.filter((abbreviation) => abbreviation !== undefined),
    ];
    return [...new Set(forms.map((form) => form.trim()))].filter(Boolean);
  });
}
