import fc from 'fast-check';
import { insertItem, moveItem, removeItem } from './listEditing';

const stepsArbitrary = fc.uniqueArray(fc.nat(), { minLength: 1, maxLength: 12 });

test('moves a item to the given index', () => {
  expect(moveItem(['a', 'b', 'c'], 0, 2)).toEqual(['b', 'c', 'a']);
});

test('no move loses or duplicates a item, even out of range', () => {
  const indexArbitrary = fc.integer({ min: -2, max: 14 });
  fc.assert(
    fc.property(stepsArbitrary, indexArbitrary, indexArbitrary, (items, fromIndex, toIndex) => {
      expect(moveItem(items, fromIndex, toIndex).sort()).toEqual([...items].sort());
    }),
    { seed: 1 },
  );
});

test('inserting a removed item at its index restores the order', () => {
  fc.assert(
    fc.property(stepsArbitrary, fc.nat(), (items, offset) => {
      const index = offset % items.length;
      expect(insertItem(removeItem(items, index), index, items[index])).toEqual(items);
    }),
    { seed: 1 },
  );
});
