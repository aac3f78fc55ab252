import topics from '../../../assets/topics.json';
import { findKeywordMatches } from '../scoring/keywordMatcher';
import { scoreKeywords } from '../scoring/keywordScore';

test('every reference summary scores at least 90', () => {
  const failingIds = topics
    .filter(
      ({ referenceSummary, keywords }) => scoreKeywords(referenceSummary, keywords).score < 90,
    )
    .map(({ id }) => id);

  expect(failingIds).toEqual([]);
});

test('no title or guiding question contains a keyword', () => {
  const revealedTerms = topics.flatMap(({ id, title, guideQuestions, keywords }) =>
    [title, ...guideQuestions]
      .flatMap((text) => findKeywordMatches(text, keywords))
      .map(({ term }) => `${id}: ${term}`),
  );

  expect(revealedTerms).toEqual([]);
});

test('no rubric is bundled', () => {
  expect(topics.filter((topic) => 'rubric' in topic)).toEqual([]);
});
