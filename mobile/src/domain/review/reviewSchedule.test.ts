import fc from 'fast-check';
import { buildSummary, TODAY } from '../../../test/factories';
import { PROPERTY_OPTIONS } from '../../../test/property';
import { addDays } from '../time/localDate';
import type { PracticeSessionSummary } from '../types';
import { applySessions, type ReviewSchedule } from './reviewSchedule';

function replaySessions(sessions: PracticeSessionSummary[]) {
  const schedules = new Map<string, ReviewSchedule>();
  applySessions(schedules, sessions);
  return schedules;
}

function getIntervalDays(sessions: PracticeSessionSummary[]): number {
  const { dueDay, lastDay } = replaySessions(sessions).get('t001')!;
  return dueDay - lastDay;
}

function buildScoredSummary(dayOffset: number, keywordScore: number) {
  return buildSummary({ localDate: addDays(TODAY, dayOffset), keywordScore });
}

test.each([
  [59, 1],
  [60, 1],
  [70, 2],
  [89, 2],
  [90, 8],
])('a first score of %i is due after %i days', (score, expectedDays) => {
  expect(getIntervalDays([buildScoredSummary(0, score)])).toBe(expectedDays);
});

test('each review that is passed on its due day lengthens the interval', () => {
  const sessions = [buildScoredSummary(0, 80)];
  let dayOffset = 0;
  for (let count = 0; count < 4; count += 1) {
    const previousDays = getIntervalDays(sessions);
    dayOffset += previousDays;
    sessions.push(buildScoredSummary(dayOffset, 80));
    expect(getIntervalDays(sessions)).toBeGreaterThan(previousDays);
  }
});

test('a failed review of a well-known topic is due the next day', () => {
  const sessions = [
    buildScoredSummary(0, 95),
    buildScoredSummary(30, 95),
    buildScoredSummary(200, 30),
  ];

  expect(getIntervalDays(sessions)).toBe(1);
});

test('an in-depth score that arrives later replaces the keyword score', () => {
  const summary = buildScoredSummary(0, 95);
  const inDepth = { overall: 40, informativeness: 4, accuracy: 4, structure: 4, delivery: 4 };

  expect(getIntervalDays([summary])).toBe(8);
  expect(getIntervalDays([{ ...summary, inDepth }])).toBe(1);
});

test('a session without a score schedules nothing', () => {
  expect(replaySessions([buildSummary({ state: 'failed', keywordScore: null })]).size).toBe(0);
});

test('a later session with an earlier date counts for the same day', () => {
  const sessions = [buildScoredSummary(0, 80), buildScoredSummary(-1, 80)];

  expect(replaySessions(sessions)).toEqual(
    replaySessions([buildScoredSummary(0, 80), buildScoredSummary(0, 80)]),
  );
});

test('a session that syncs late gives the same schedules as a fresh replay', () => {
  const entryArbitrary = fc.record({ topic: fc.nat(2), score: fc.nat(100) });
  fc.assert(
    fc.property(fc.array(entryArbitrary, { maxLength: 20 }), fc.nat(19), (entries, lateIndex) => {
      const sessions = entries.map(({ topic, score }, index) => ({
        ...buildScoredSummary(index * 3, score),
        topicId: `t${topic}`,
      }));
      replaySessions(sessions.filter((_, index) => index !== lateIndex));

      expect(replaySessions(sessions)).toEqual(
        replaySessions(sessions.map((session) => ({ ...session }))),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
