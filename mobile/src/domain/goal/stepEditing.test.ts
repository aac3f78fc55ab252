import fc from 'fast-check';
import { insertStep, moveStep, removeStep } from './stepEditing';

const stepsArbitrary = fc.uniqueArray(fc.nat(), { minLength: 1, maxLength: 12 });

test('moves a step to the given index', () => {
  expect(moveStep(['a', 'b', 'c'], 0, 2)).toEqual(['b', 'c', 'a']);
});

test('no move loses or duplicates a step, even out of range', () => {
  const indexArbitrary = fc.integer({ min: -2, max: 14 });
  fc.assert(
    fc.property(stepsArbitrary, indexArbitrary, indexArbitrary, (steps, fromIndex, toIndex) => {
      expect(moveStep(steps, fromIndex, toIndex).sort()).toEqual([...steps].sort());
    }),
    { seed: 1 },
  );
});

test('inserting a removed step at its index restores the order', () => {
  fc.assert(
    fc.property(stepsArbitrary, fc.nat(), (steps, offset) => {
      const index = offset % steps.length;
      expect(insertStep(removeStep(steps, index), index, steps[index])).toEqual(steps);
    }),
    { seed: 1 },
  );
});
