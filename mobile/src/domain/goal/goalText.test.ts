import { findGoalTextError, normalizeGoalText } from './goalText';

test.each([
  ['4 characters', 'tide', 'tooShort'],
  ['4 characters padded with spaces', '  tide \n', 'tooShort'],
  ['5 characters', 'tides', null],
  ['200 characters', 'a'.repeat(200), null],
  ['200 characters outside the Basic Multilingual Plane', '𠮷'.repeat(200), null],
  ['201 characters', 'a'.repeat(201), 'tooLong'],
])('validates a goal of %s', (_, text, expected) => {
  expect(findGoalTextError(text)).toBe(expected);
});

test('joins the lines of pasted text', () => {
  expect(normalizeGoalText(' how\r\nvaccines\u00a0 work ')).toBe('how vaccines work');
});
