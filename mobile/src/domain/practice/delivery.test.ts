import { calculateWordsPerMinute, countLongPauses, isSilent } from './delivery';

/** Each character is half a second: `#` is speech and `.` is silence. */
function buildSamples(pattern: string, noiseLevel = 0.02) {
  return [...pattern].map((character, index) => ({
    offsetMs: index * 500,
    level: character === '#' ? 0.8 : noiseLevel,
  }));
}

test('counts a silence of two seconds', () => {
  expect(countLongPauses(buildSamples('##....##...##'))).toBe(1);
});

test('ignores the silence before the first word and after the last', () => {
  expect(countLongPauses(buildSamples('......####......'))).toBe(0);
});

test('finds a pause in a noisy room', () => {
  expect(countLongPauses(buildSamples('##.....##', 0.4))).toBe(1);
});

test('treats steady noise as silence', () => {
  expect(isSilent(buildSamples('..........', 0.4))).toBe(true);
});

test('leaves fillers out of the pace', () => {
  expect(calculateWordsPerMinute('one um two three', 2)).toBe(90);
});
