import { buildInDepthScore, buildSession, buildSummary } from '../../../test/factories';
import { compareContent, compareScores } from './sessionComparison';

function buildInDepthSummary(keywordScore: number, overall: number) {
  return buildSummary({ keywordScore, inDepth: buildInDepthScore({ overall }) });
}

function buildTermSession(covered: string[], missed: string[]) {
  return buildSession({ keywordScore: { score: 50, covered, missed } });
}

function buildPointSession(quoteByLabel: Record<string, string | null>) {
  const keyPoints = Object.entries(quoteByLabel).map(([label, quote]) => ({ label, quote }));
  return buildSession({ inDepthScore: buildInDepthScore({ keyPoints }) });
}

test('compares in-depth scores when both sessions have one', () => {
  const change = compareScores(buildInDepthSummary(10, 50), buildInDepthSummary(20, 70));

  expect(change).toEqual({ kind: 'inDepth', previous: 50, current: 70 });
});

test('compares keyword scores when only one session has an in-depth score', () => {
  const change = compareScores(buildSummary({ keywordScore: 10 }), buildInDepthSummary(20, 70));

  expect(change).toEqual({ kind: 'keyword', previous: 10, current: 20 });
});

test('lists the terms gained and lost', () => {
  const { terms } = compareContent(
    buildTermSession(['a', 'b'], ['c', 'd']),
    buildTermSession(['a', 'c'], ['b', 'd']),
  );

  expect(terms).toEqual({ gained: ['c'], lost: ['b'] });
});

test('ignores a term that the topic has gained since the previous session', () => {
  const { terms } = compareContent(buildTermSession(['a'], []), buildTermSession(['a', 'new'], []));

  expect(terms.gained).toEqual([]);
});

test('lists the points gained and lost', () => {
  const { points } = compareContent(
    buildPointSession({ a: 'said', b: null }),
    buildPointSession({ a: null, b: 'said' }),
  );

  expect(points).toEqual({ gained: ['b'], lost: ['a'] });
});

test('compares no points when the previous session has no in-depth score', () => {
  const { points } = compareContent(buildSession(), buildPointSession({ a: 'said' }));

  expect(points).toEqual({ gained: [], lost: [] });
});
