import fc from 'fast-check';
import { buildMemorizationTest } from '../../../test/importFactories';
import { PROPERTY_OPTIONS } from '../../../test/property';
import { formatAnkiFile, getAnkiFileName } from './ankiExport';

function formatRows(q: string, a: string): string[] {
  const file = formatAnkiFile(buildMemorizationTest({ items: [{ q, a }] }));
  return file.split('\n').slice(2, -1);
}

test('writes Anki’s headers and one tab-separated row for each item', () => {
  const test = buildMemorizationTest({ items: [{ q: '猫', a: 'cat' }] });

  expect(formatAnkiFile(test)).toBe('#separator:tab\n#html:true\n猫\tcat\n');
});

test('keeps markup, comments and formulas as text', () => {
  expect(formatRows('#include <b>', '=1+1')).toEqual(['&#35;include &#60;b&#62;\t&#61;1+1']);
});

test('recovers any text from its row', () => {
  const text = fc.string({ unit: fc.constantFrom(...'a#=&;<>"[\t\n1 ') }).map((s) => s.trim());
  const decodeField = (field: string) =>
    field
      .replace(/<br>/g, '\n')
      .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)));

  fc.assert(
    fc.property(text, text, (q, a) => {
      expect(formatRows(q, a).map((row) => row.split('\t').map(decodeField))).toEqual([[q, a]]);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['Spanish: food / drink', 'Spanish-food-drink.txt'],
  ['../..', 'test.txt'],
])('names the file of "%s" without path characters', (title, expected) => {
  expect(getAnkiFileName(buildMemorizationTest({ title }))).toBe(expected);
});
