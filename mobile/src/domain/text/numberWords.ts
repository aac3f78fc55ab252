const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const DIGITS = UNITS.slice(0, 10);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

interface ParsedNumber {
  value: number;
  /** The index of the first word after the number. */
  endIndex: number;
}

type NumberParser = (words: readonly string[], index: number) => ParsedNumber | null;

const parseBelowHundred: NumberParser = (words, index) => {
  const unit = UNITS.indexOf(words[index] ?? '');
  if (unit >= 0) return { value: unit, endIndex: index + 1 };
  const tensIndex = TENS.indexOf(words[index] ?? '');
  if (tensIndex < 0) return null;
  const tens = (tensIndex + 2) * 10;
  const nextUnit = UNITS.indexOf(words[index + 1] ?? '');
  return nextUnit >= 1 && nextUnit <= 9
    ? { value: tens + nextUnit, endIndex: index + 2 }
    : { value: tens, endIndex: index + 1 };
};

/** Extends `parseSmaller` to "<smaller> <scaleWord> [and] <smaller>". */
function createScaleParser(
  scaleWord: string,
  scale: number,
  parseSmaller: NumberParser,
): NumberParser {
  return (words, index) => {
    const multiplier = parseSmaller(words, index);
    if (!multiplier || words[multiplier.endIndex] !== scaleWord) return multiplier;
    const scaleEndIndex = multiplier.endIndex + 1;
    const remainder = parseSmaller(words, scaleEndIndex + (words[scaleEndIndex] === 'and' ? 1 : 0));
    return {
      value: multiplier.value * scale + (remainder?.value ?? 0),
      endIndex: remainder?.endIndex ?? scaleEndIndex,
    };
  };
}

const parseBelowThousand = createScaleParser('hundred', 100, parseBelowHundred);
const parseBelowMillion = createScaleParser('thousand', 1000, parseBelowThousand);

/** Parses a year spoken in two halves: "seventeen eighty nine", "nineteen oh five". */
const parseYear: NumberParser = (words, index) => {
  const century = parseBelowHundred(words, index);
  if (!century || century.value < 10 || century.value > 20) return null;
  const hasZero = words[century.endIndex] === 'oh';
  const year = parseBelowHundred(words, century.endIndex + (hasZero ? 1 : 0));
  if (!year || year.value < 10 !== hasZero) return null;
  return { value: century.value * 100 + year.value, endIndex: year.endIndex };
};

/** Parses a number with optional decimal digits: "thirteen point eight". */
const parseDecimal: NumberParser = (words, index) => {
  const whole = parseBelowMillion(words, index);
  if (!whole || words[whole.endIndex] !== 'point') return whole;
  const followingDigits = words.slice(whole.endIndex + 1).map((word) => DIGITS.indexOf(word));
  const digits = followingDigits.slice(0, [...followingDigits, -1].indexOf(-1));
  if (digits.length === 0) return whole;
  return {
    value: Number(`${whole.value}.${digits.join('')}`),
    endIndex: whole.endIndex + 1 + digits.length,
  };
};

/** `endIndex` is exclusive. Both indexes refer to the words that were merged. */
interface WordSpan {
  text: string;
  startIndex: number;
  endIndex: number;
}

/** Returns one span for each word, except that the words of an English number become its digits. */
export function mergeNumberWords(words: readonly string[]): WordSpan[] {
  const spans: WordSpan[] = [];
  let startIndex = 0;
  while (startIndex < words.length) {
    const number = parseYear(words, startIndex) ?? parseDecimal(words, startIndex);
    const endIndex = number?.endIndex ?? startIndex + 1;
    spans.push({ text: String(number?.value ?? words[startIndex]), startIndex, endIndex });
    startIndex = endIndex;
  }
  return spans;
}
