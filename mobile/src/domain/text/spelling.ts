/** Applied to both sides of a comparison, so an output need not be a correct spelling. */
const SPELLING_RULES: readonly (readonly [RegExp, string])[] = [
  [/(?<=\w{3}|^od)our(?=$|s$|ed$|ing$|ite|abl|ful|less|al|hood|is)/, 'or'],
  [/(?<=\w{3}[iy])s(?=e[dsr]?$|ers$|ing$|ations?$)/, 'z'],
  [/(?<=\w{2}[tb])re(?=s?$)/, 'er'],
  [/(?<=def|off|lic|pret)ence/, 'ense'],
  [/(?<=\w{3})ogue(?=s?$)/, 'og'],
  [/(?<=h|an|p|leuk|arch|medi|f|pal)ae(?=\w{2})/, 'e'],
  [/(?<=^|^f|rrh)oe(?=str|soph|dem|t[ua]|a$)/, 'e'],
  [/(?<=\w{2}e)ll(?=ers?$|ors?$)/, 'l'],
  [/^sulph/, 'sulf'],
  [/^sceptic/, 'skeptic'],
  [/^programme/, 'program'],
  [/^aluminium/, 'aluminum'],
  [/^aeroplane/, 'airplane'],
  [/^mould/, 'mold'],
  [/^grey/, 'gray'],
  [/^plough/, 'plow'],
  [/^practis/, 'practic'],
  [/^judgement/, 'judgment'],
  [/^ageing/, 'aging'],
  [/^tyre/, 'tire'],
  [/^artefact/, 'artifact'],
];

/** One test that rules out nearly every word is far faster on Hermes than each replacement. */
const ANY_RULE_PATTERN = new RegExp(SPELLING_RULES.map(([pattern]) => pattern.source).join('|'));

/** Maps the British and American spellings of a lowercase word to one form. */
export function normalizeSpelling(word: string): string {
  if (!ANY_RULE_PATTERN.test(word)) return word;
  return SPELLING_RULES.reduce(
    (spelling, [pattern, replacement]) => spelling.replace(pattern, replacement),
    word,
  );
}

/** Lowercases `text` and removes the accents of Latin letters. Other scripts keep their marks. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/(?<=[a-z][\u0300-\u036f]*)[\u0300-\u036f]/gi, '')
    .normalize('NFC')
    .toLowerCase();
}
