import { buildSummary } from '../../../test/factories';
import { findMedalEarnedBy, getMedalCell, getMedals } from './medals';

function buildPasses(count: number) {
  return Array.from({ length: count }, () => buildSummary({ category: 'science' }));
}

test.each([
  [2, []],
  [3, ['bronze']],
  [9, ['bronze']],
  [10, ['bronze', 'silver']],
  [24, ['bronze', 'silver']],
  [25, ['bronze', 'silver', 'gold']],
])('%i passes earn %j', (count, expectedTiers) => {
  const medals = getMedals(getMedalCell(buildPasses(count), 'science', 2));

  expect(medals.map(({ tier }) => tier)).toEqual(expectedTiers);
});

test('a cell counts only the passes of its category and difficulty', () => {
  const sessions = [
    buildSummary({ category: 'science', isPassed: false }),
    buildSummary({ category: 'science', difficulty: 1 }),
    buildSummary({ category: 'arts' }),
  ];

  expect(getMedalCell(sessions, 'science', 2).passes).toEqual([]);
});

test('attributes a medal to the pass that reached its count', () => {
  const sessions = buildPasses(4);

  const tiers = sessions.map((session) => findMedalEarnedBy(sessions, session)?.tier);

  expect(tiers).toEqual([undefined, undefined, 'bronze', undefined]);
});
