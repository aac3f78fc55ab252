import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../test/property';
import { insertItem, moveItem, removeItem } from './listEditing';

const stepsArbitrary = fc.uniqueArray(fc.nat(), { minLength: 1, maxLength: 12 });

test('moves an item to the given index', () => {
  expect(moveItem(['a', 'b', 'c'], 0, 2)).toEqual(['b', 'c', 'a']);
});

test('no move loses or duplicates an item, even out of range', () => {
  const indexArbitrary = fc.integer({ min: -2, max: 14 });
  fc.assert(
    fc.property(stepsArbitrary, indexArbitrary, indexArbitrary, (items, fromIndex, toIndex) => {
      expect(moveItem(items, fromIndex, toIndex).sort()).toEqual([...items].sort());
    }),
    PROPERTY_OPTIONS,
  );
});

test('inserting a removed item at its index restores the order', () => {
  fc.assert(
    fc.property(stepsArbitrary, fc.nat(), (items, offset) => {
      const index = offset % items.length;
      expect(insertItem(removeItem(items, index), index, items[index])).toEqual(items);
    }),
    PROPERTY_OPTIONS,
  );
});
