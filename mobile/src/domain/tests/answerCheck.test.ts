import fc from 'fast-check';
import { buildMemorizationTest } from '../../../test/importFactories';
import { PROPERTY_OPTIONS } from '../../../test/property';
import { checkAnswer } from './answerCheck';

function checkWord(given: string, a: string, answerLanguage: string | null = null) {
  const test = buildMemorizationTest({ items: [{ q: 'prompt', a }], answerLanguage });
  return checkAnswer(test, 0, false, given);
}

function checkFact(given: string, q: string, a: string) {
  const test = buildMemorizationTest({ items: [{ q, a }], isReversible: false });
  return checkAnswer(test, 0, false, given);
}

test.each([
  ['APPLE!', 'apple'],
  ['apple', 'an apple'],
  ['manzana', 'la manzana'],
  ['eau', 'l’eau'],
  ['eat', 'to eat'],
  ['sofa', '(the) couch / sofa'],
  ['the couch', '(the) couch / sofa'],
  ['couch or sofa', 'couch / sofa'],
  ['shrimp', 'prawn, shrimp'],
  ['shrimp', 'prawn/shrimp'],
  ['amiga', 'amigo/a'],
  ['estudiante', 'el/la estudiante'],
  ['DNA', 'deoxyribonucleic acid (DNA)'],
  ['icecream', 'ice-cream'],
  ['St Johns', 'St. John’s'],
  ['color', 'colour'],
  ['twenty seven', '27'],
  ['435', 'Four hundred thirty-five (435)'],
  ['seventeen seventy six', '1776'],
  ['July fourth, 1776', 'July 4, 1776'],
  ['world war two', 'World War II'],
  ['one half', '1/2'],
  ['three point one four', '3.14'],
  ['minus five', '-5'],
  ['1000', '1,000'],
  ['er', 'er'],
  ['Яблоко', 'яблоко'],
  ['ねこ', '猫 / ねこ'],
  ['かいはつする', '開発する (かいはつする)'],
  ['開発する', '開発する (かいはつする)'],
  ['みず', '水（みず）'],
  ['strasse', 'Straße'],
])('accepts "%s" for "%s"', (given, answer) => {
  expect(checkWord(given, answer)).toBe('correct');
});

test.each([
  ['tara', 'țară'],
  ['egg', 'Eggs'],
  ['brekfast', 'breakfast'],
  ['mitochondira', 'mitochondria'],
  ['photosynthesys', 'photosynthesis'],
  ['strawbery', 'strawberry'],
])('accepts "%s" for "%s" and flags the spelling', (given, answer) => {
  expect(checkWord(given, answer)).toBe('misspelled');
});

test.each([
  ['1', '1/2'],
  ['2', '1 / 2'],
  ['12', '1/2'],
  ['5', '-5'],
  ['314', '3.14'],
  ['1777', '1776'],
  ['1000001', '1000000'],
  ['World War I', 'World War II'],
  ['four', 'fourth'],
  ['km', 'km/h'],
  ['C', 'C++'],
  ['vitamin', 'vitamin A'],
  ['house', 'horse'],
  ['meiosis', 'mitosis'],
  ['hypotension', 'hypertension'],
  ['adsorption', 'absorption'],
  ['sulphite', 'sulphate'],
  ['hermana', 'hermano'],
  ['profesora', 'profesor'],
  ['give in', 'give up'],
  ['apple pear', 'apple'],
  ['not apple', 'apple'],
  ['the', 'the apple'],
  ['かき', 'かぎ'],
  ['する', '勉強 (する)'],
  ['な', '静か (な)'],
  ['', 'apple'],
  ['?', 'apple'],
])('rejects "%s" for "%s"', (given, answer) => {
  expect(checkWord(given, answer)).toBe('incorrect');
});

test('does not treat an English word as another language’s article', () => {
  expect(checkWord('out', 'die out', 'en')).toBe('incorrect');
});

test('rejects a near miss that is another word of the test', () => {
  const items = [
    { q: 'el postre', a: 'dessert' },
    { q: 'el desierto', a: 'desert' },
  ];

  expect(checkAnswer(buildMemorizationTest({ items }), 0, false, 'desert')).toBe('incorrect');
});

test('accepts either synonym when the reversed question is shared', () => {
  const items = [
    { q: 'el plátano', a: 'banana' },
    { q: 'el guineo', a: 'banana' },
  ];

  expect(checkAnswer(buildMemorizationTest({ items }), 0, true, 'guineo')).toBe('correct');
});

test('accepts a short answer inside a sentence that repeats the question', () => {
  expect(checkFact('The capital is Paris', 'What is the capital of France?', 'Paris')).toBe(
    'correct',
  );
});

test('requires every part of a list', () => {
  expect(checkFact('red', 'Colours of the flag?', 'red, white, blue')).toBe('incorrect');
  expect(checkFact('blue, red and white', 'Colours of the flag?', 'red, white, blue')).toBe(
    'correct',
  );
});

test('requires as many options as the question asks for', () => {
  const [question, answer] = ['Name two noble gases.', 'helium / neon / argon'];

  expect(checkFact('neon', question, answer)).toBe('incorrect');
  expect(checkFact('neon and helium', question, answer)).toBe('correct');
});

test.each([
  ['plants use sunlight to make glucose out of water and carbon dioxide', 'correct'],
  ['something that plants do', 'incorrect'],
  ['plants do not use sunlight to make glucose from water and carbon dioxide', 'incorrect'],
])('judges the definition "%s" by its key terms', (given, expected) => {
  const definition =
    'The process by which green plants use sunlight to make glucose from carbon dioxide and water.';

  expect(checkFact(given, 'Photosynthesis', definition)).toBe(expected);
});

test.each([
  ['water boils at 90 degrees at sea level', 'Pure water boils at 100 degrees at sea level'],
  ['a general decrease in prices over time', 'A general increase in prices over time'],
])('rejects the definition "%s" for its one wrong term', (given, definition) => {
  expect(checkFact(given, 'Define it', definition)).toBe('incorrect');
});

test('accepts the defining sentence of a glossary entry', () => {
  const entry =
    'A manuscript that is shared publicly before peer review. Many disciplines run dedicated ' +
    'servers, where authors collect early feedback, establish priority and reach readers quickly.';

  expect(checkFact('a manuscript shared before peer review', 'Preprint', entry)).toBe('correct');
});

test('accepts any answer as it is written', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (answer) => {
      expect(checkWord(answer, answer)).toBe('correct');
    }),
    PROPERTY_OPTIONS,
  );
});

test('never accepts a different integer', () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer(), (given, answer) => {
      fc.pre(given !== answer);
      expect(checkWord(String(given), String(answer))).toBe('incorrect');
    }),
    PROPERTY_OPTIONS,
  );
});
