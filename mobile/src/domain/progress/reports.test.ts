import { buildSummary, TODAY } from '../../../test/factories';
import { buildReport } from './reports';

function buildInDepthSummary(localDate: string, subScore: number) {
  const subScores = {
    informativeness: subScore,
    accuracy: subScore,
    structure: subScore,
    delivery: subScore,
  };
  return buildSummary({ localDate, inDepth: { ...subScores, overall: 10 * subScore } });
}

test('averages the in-depth scores of a week', () => {
  const sessions = [buildInDepthSummary('2027-01-11', 6), buildInDepthSummary(TODAY, 9)];

  expect(buildReport(sessions, TODAY, 1).weeks[0]?.averages).toMatchObject({
    overall: 75,
    accuracy: 7.5,
  });
});

test('leaves a gap for a week with only keyword scores', () => {
  const sessions = [
    buildInDepthSummary('2027-01-03', 6),
    buildSummary({ localDate: '2027-01-10' }),
  ];

  const overallScores = buildReport(sessions, TODAY, 3).weeks.map(
    ({ averages }) => averages?.overall,
  );

  expect(overallScores).toEqual([60, undefined, undefined]);
});

test('counts the scored sessions of the period by category, the most first', () => {
  const sessions = [
    buildSummary({ category: 'science', localDate: '2026-01-01' }),
    buildSummary({ category: 'science' }),
    buildSummary({ category: 'arts' }),
    buildSummary({ category: 'arts' }),
    buildSummary({ category: 'history', state: 'failed' }),
  ];

  expect(buildReport(sessions, TODAY, 6).categoryCounts).toEqual([
    { category: 'arts', count: 2 },
    { category: 'science', count: 1 },
  ]);
});
