import fc from 'fast-check';
import { buildSummary } from '../../../test/factories';
import { PROPERTY_OPTIONS } from '../../../test/property';
import { addDays, getLocalDate, getSkippedDates } from '../time/localDate';
import { calculateStreak, getActiveDates } from './streak';

function listDatesEndingOn(lastDate: string, dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDate, -index));
}

function getDate(timestamp: string, timeZone: string) {
  return getLocalDate(Date.parse(timestamp), timeZone);
}

function getCurrentStreak(dates: string[], today: string, skippedDates: string[] = []) {
  return calculateStreak(new Set(dates), today, skippedDates).current;
}

test('is 0 without sessions', () => {
  expect(calculateStreak(new Set(), '2027-01-15', [])).toEqual({
    current: 0,
    best: 0,
    lastActiveDate: null,
  });
});

test('stays intact on the day after the last session', () => {
  expect(getCurrentStreak(listDatesEndingOn('2027-01-14', 4), '2027-01-15')).toBe(4);
});

test('is 0 after a missed day, and keeps the best', () => {
  const streak = calculateStreak(new Set(listDatesEndingOn('2027-01-13', 4)), '2027-01-15', []);

  expect(streak).toMatchObject({ current: 0, best: 4 });
});

test('restarts at 1 after a missed day', () => {
  expect(
    getCurrentStreak([...listDatesEndingOn('2027-01-13', 4), '2027-01-15'], '2027-01-15'),
  ).toBe(1);
});

test('keeps the best after a shorter streak', () => {
  const dates = new Set([...listDatesEndingOn('2027-01-13', 4), '2027-01-15']);

  expect(calculateStreak(dates, '2027-01-15', []).best).toBe(4);
});

test('counts only scored sessions', () => {
  const sessions = [buildSummary({ state: 'failed' }), buildSummary({ state: 'submitted' })];

  expect(getActiveDates(sessions).size).toBe(0);
});

test('dates a session in the stored time zone', () => {
  expect(getDate('2027-01-12T04:00Z', 'America/Chicago')).toBe('2027-01-11');
});

test('counts the 25-hour day at the end of daylight saving time once', () => {
  const dates = ['2026-11-01T04:30Z', '2026-11-02T04:30Z'].map((time) =>
    getDate(time, 'America/New_York'),
  );

  expect(getCurrentStreak(dates, '2026-11-01')).toBe(1);
});

test('survives the 23-hour day at the start of daylight saving time', () => {
  const today = getDate('2027-03-28T22:30Z', 'Europe/Berlin');

  expect(getCurrentStreak(listDatesEndingOn('2027-03-28', 3), today)).toBe(3);
});

test('survives a westward switch of time zone', () => {
  const today = getDate('2027-01-12T06:00Z', 'America/Los_Angeles');

  expect(getCurrentStreak(listDatesEndingOn('2027-01-11', 4), today)).toBe(4);
});

test('survives an eastward switch that skips a date', () => {
  const switchMs = Date.parse('2027-01-12T20:00Z');
  const skippedDates = getSkippedDates(switchMs, 'America/Los_Angeles', 'Australia/Sydney');

  expect(getCurrentStreak(listDatesEndingOn('2027-01-11', 4), '2027-01-13', skippedDates)).toBe(4);
});

test('counts a session that is sent late for the day on which it was submitted', () => {
  const monday = getDate('2027-01-11T23:50Z', 'UTC');

  expect(getCurrentStreak([...listDatesEndingOn('2027-01-10', 4), monday], '2027-01-12')).toBe(5);
});

test('equals a count of consecutive days back from today, in any order of arrival', () => {
  const today = '2027-03-05';
  fc.assert(
    fc.property(fc.array(fc.nat(12)), (daysAgo) => {
      const firstDay = daysAgo.includes(0) ? 0 : 1;
      let expected = 0;
      while (daysAgo.includes(firstDay + expected)) expected += 1;

      expect(
        getCurrentStreak(
          daysAgo.map((days) => addDays(today, -days)),
          today,
        ),
      ).toBe(expected);
    }),
    PROPERTY_OPTIONS,
  );
});
