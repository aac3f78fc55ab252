import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/property';
import { joinTextRows, type RecognizedLine } from './textRows';

function buildLine(text: string, left: number, top: number, angle: number): RecognizedLine {
  const rotate = (x: number, y: number) => ({
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  });
  const [right, bottom] = [left + 200, top + 30];
  return {
    text,
    corners: [rotate(left, top), rotate(right, top), rotate(right, bottom), rotate(left, bottom)],
  };
}

test('pairs the cells of a table that was read by column, at any rotation', () => {
  fc.assert(
    fc.property(fc.integer({ min: -180, max: 180 }), (degrees) => {
      const angle = (degrees * Math.PI) / 180;
      const lines = [
        buildLine('el queso', 0, 0, angle),
        buildLine('la leche', 0, 40, angle),
        buildLine('cheese', 600, -4, angle),
        buildLine('milk', 600, 45, angle),
      ];
      expect(joinTextRows(lines)).toBe('el queso\tcheese\nla leche\tmilk');
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns no text for no lines', () => {
  expect(joinTextRows([])).toBe('');
});
