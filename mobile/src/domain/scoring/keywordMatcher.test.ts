import { findKeywordMatches } from './keywordMatcher';

function isCovered(transcript: string, term: string, aliases: string[] = []) {
  return findKeywordMatches(transcript, [{ term, weight: 1, aliases }]).length > 0;
}

test.each([
  ['antibodies', 'antibody'],
  ['mice', 'mouse'],
  ['bacterium', 'bacteria'],
  ['x rays', 'X-ray'],
  ['xray', 'X-ray'],
  ['anti bodies', 'antibody'],
  ['d n a', 'DNA'],
  ['greenhouse gases', 'greenhouse gas'],
  ['evaporating', 'evaporate'],
  ['stopped', 'stop'],
  ['froze', 'freeze'],
  ['Nazis', 'Nazi'],
  ['colors', 'colour'],
  ['organized', 'organise'],
  ['hemoglobin', 'haemoglobin'],
  ['el nino', 'El Niño'],
  ['Newton’s', 'Newton'],
  ['the immune um system', 'immune system'],
  ['seventeen eighty-nine', '1789'],
  ['nineteen oh five', '1905'],
  ['two thousand and eight', '2008'],
  ['thirteen point eight billion', '13.8'],
  ['1,000', '1000'],
])('"%s" covers the keyword "%s"', (transcript, term) => {
  expect(isCovered(transcript, term)).toBe(true);
});

test.each([
  ['university', 'universe'],
  ['capitalism', 'capital'],
  ['excellent', 'cell'],
  ['news', 'new'],
  ['hoping', 'hop'],
  ['rates', 'rat'],
  ['seed', 'see'],
  ['he at', 'heat'],
  ['a theist', 'atheist'],
  ['system immune', 'immune system'],
  ['17890', '1789'],
])('"%s" does not cover the keyword "%s"', (transcript, term) => {
  expect(isCovered(transcript, term)).toBe(false);
});

test('an alias covers its keyword', () => {
  expect(isCovered('plants take in carbon dioxide', 'CO2', ['carbon dioxide'])).toBe(true);
});
