import fc from 'fast-check';
import { buildAttempt, buildMemorizationTest } from '../../../test/importFactories';
import { PROPERTY_OPTIONS } from '../../../test/property';
import { calculatePercentage, getTestProgress, selectRoundItems } from './testProgress';

const listIndexes = (start: number, end: number) =>
  Array.from({ length: end - start }, (_, index) => start + index);

test('rounds a percentage half up', () => {
  const results = listIndexes(0, 8).map((index) => ({ isCorrect: index === 0 }));

  expect(calculatePercentage(results)).toBe(13);
});

test('counts an item by its latest result', () => {
  const attempts = [buildAttempt([0], [1]), buildAttempt([1])];

  expect(getTestProgress(buildMemorizationTest(), attempts)).toMatchObject({
    knownCount: 2,
    missedCount: 0,
    unseenCount: 1,
  });
});

test.each([
  [25, 25],
  [26, 20],
])('a test of %i items runs in rounds of %i', (itemCount, expectedRoundSize) => {
  expect(selectRoundItems(itemCount, [], () => 0)).toHaveLength(expectedRoundSize);
});

test('puts missed items before unseen ones in a round of 20', () => {
  const attempts = [buildAttempt(listIndexes(0, 18), [18, 19])];

  expect(selectRoundItems(100, attempts, () => 0)).toEqual(listIndexes(18, 38));
});

test('returns to the items answered longest ago once all are known', () => {
  const attempts = [buildAttempt(listIndexes(20, 40)), buildAttempt(listIndexes(0, 20))];

  expect(selectRoundItems(40, attempts, () => 0)).toEqual(listIndexes(20, 40));
});

test('reaches every item in successive correct rounds', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 120 }), (itemCount) => {
      const attempts: ReturnType<typeof buildAttempt>[] = [];
      while (attempts.length < Math.ceil(itemCount / 20)) {
        attempts.push(buildAttempt(selectRoundItems(itemCount, attempts, () => 0)));
      }
      const indexes = attempts.flatMap(({ results }) => results.map(({ itemIndex }) => itemIndex));
      expect(new Set(indexes).size).toBe(itemCount);
    }),
    PROPERTY_OPTIONS,
  );
});
