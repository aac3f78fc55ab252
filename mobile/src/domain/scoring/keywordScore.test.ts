import fc from 'fast-check';
import { buildTopic, buildTranscript } from '../../../test/factories';
import { PROPERTY_OPTIONS } from '../../../test/property';
import { splitByKeywords } from './highlight';
import { scoreKeywords } from './keywordScore';

const { keywords } = buildTopic();
const ALL_TERMS = 'antibody pathogen memory cell antigen booster';
const transcripts = fc
  .array(fc.oneof(fc.constantFrom(...ALL_TERMS.split(' ')), fc.string({ unit: 'grapheme' })))
  .map((words) => words.join(' '));

test('scores 60 for three of five equal keywords', () => {
  expect(scoreKeywords(buildTranscript('antibody pathogen booster'), keywords)).toEqual({
    score: 60,
    covered: ['antibody', 'pathogen', 'booster'],
    missed: ['memory cell', 'antigen'],
  });
});

test('weights the keywords', () => {
  const weighted = [
    { term: 'antibody', weight: 3, aliases: [] },
    { term: 'booster', weight: 1, aliases: [] },
  ];

  expect(scoreKeywords(buildTranscript('antibody'), weighted).score).toBe(75);
});

test('counts a repeated keyword once', () => {
  expect(scoreKeywords(buildTranscript('antibody antibodies antibody'), keywords).score).toBe(20);
});

test('caps the score at 40 when the transcript has 39 words', () => {
  expect(scoreKeywords(buildTranscript(ALL_TERMS, 39), keywords).score).toBe(40);
});

test('does not cap the score when the transcript has 40 words', () => {
  expect(scoreKeywords(buildTranscript(ALL_TERMS, 40), keywords).score).toBe(100);
});

test('does not count fillers toward the 40 words', () => {
  expect(scoreKeywords(`${buildTranscript(ALL_TERMS, 39)} um uh, er`, keywords).score).toBe(40);
});

test('rounds halves up', () => {
  const weighted = [
    { term: 'antibody', weight: 1, aliases: [] },
    { term: 'booster', weight: 7, aliases: [] },
  ];

  expect(scoreKeywords(buildTranscript('antibody'), weighted).score).toBe(13);
});

test('a further sentence never lowers the score', () => {
  fc.assert(
    fc.property(transcripts, transcripts, (first, second) => {
      const longerScore = scoreKeywords(`${first} and ${second}`, keywords).score;
      expect(longerScore).toBeGreaterThanOrEqual(scoreKeywords(first, keywords).score);
    }),
    PROPERTY_OPTIONS,
  );
});

test('highlighting keeps every character of the transcript', () => {
  fc.assert(
    fc.property(transcripts, (transcript) => {
      const segments = splitByKeywords(transcript, keywords);
      expect(segments.map(({ text }) => text).join('')).toBe(transcript);
    }),
    PROPERTY_OPTIONS,
  );
});

test('highlights a match as it was spoken', () => {
  expect(splitByKeywords('It keeps Memory Cells.', keywords)).toEqual([
    { text: 'It keeps ', isMatch: false },
    { text: 'Memory Cells', isMatch: true },
    { text: '.', isMatch: false },
  ]);
});
