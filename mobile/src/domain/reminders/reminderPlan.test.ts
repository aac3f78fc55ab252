import fc from 'fast-check';
import { buildTopic, buildUser } from '../../../test/factories';
import { PROPERTY_OPTIONS } from '../../../test/property';
import { startSession } from '../practice/activeSession';
import { getLocalDate } from '../time/localDate';
import { planReminders, type ReminderContext } from './reminderPlan';

function buildContext(now: string, timeZone: string, reminderTime = '19:00'): ReminderContext {
  return {
    nowMs: Date.parse(now),
    deviceTimeZone: timeZone,
    user: buildUser({ timezone: timeZone, reminderTime }),
    activeDates: new Set(),
    activeSession: null,
  };
}

function listFireTimes(context: ReminderContext): string[] {
  return planReminders(context).map(({ fireAtMs }) => new Date(fireAtMs).toISOString());
}

test('keeps 19:00 in London across the end of summer time', () => {
  const times = listFireTimes(buildContext('2026-10-24T09:00Z', 'Europe/London'));

  expect(times.slice(0, 2)).toEqual(['2026-10-24T18:00:00.000Z', '2026-10-25T19:00:00.000Z']);
});

test('moves a time that the clock change skips forward by an hour', () => {
  const [time] = listFireTimes(buildContext('2027-03-28T00:00Z', 'Europe/Berlin', '02:30'));

  expect(time).toBe('2027-03-28T01:30:00.000Z');
});

test('fires once at a time that the clock change repeats', () => {
  const times = listFireTimes(buildContext('2026-10-25T00:00Z', 'Europe/Berlin', '02:30'));

  expect(times.slice(0, 2)).toEqual(['2026-10-25T00:30:00.000Z', '2026-10-26T01:30:00.000Z']);
});

test('starts tomorrow when practice was completed at 10:00', () => {
  const context = buildContext('2027-01-15T10:00Z', 'UTC');

  const [time] = listFireTimes({ ...context, activeDates: new Set(['2027-01-15']) });

  expect(time).toBe('2027-01-16T19:00:00.000Z');
});

test('follows the clock of the device after travel', () => {
  const context = buildContext('2027-01-15T15:00Z', 'Europe/London');

  const [time] = listFireTimes({ ...context, deviceTimeZone: 'America/New_York' });

  expect(time).toBe('2027-01-16T00:00:00.000Z');
});

test('keeps a reminder that falls on the next date of the stored time zone', () => {
  const context = buildContext('2027-01-15T15:00Z', 'Europe/London');

  const [time] = listFireTimes({
    ...context,
    deviceTimeZone: 'America/New_York',
    activeDates: new Set(['2027-01-15']),
  });

  expect(time).toBe('2027-01-16T00:00:00.000Z');
});

test('reports the streak only while it will be intact', () => {
  const context = buildContext('2027-01-15T10:00Z', 'UTC');

  const reminders = planReminders({
    ...context,
    activeDates: new Set(['2027-01-13', '2027-01-14']),
  });

  expect(reminders.slice(0, 3).map(({ streakLength }) => streakLength)).toEqual([2, 0, 0]);
});

test('omits a reminder that would interrupt a session', () => {
  const context = buildContext('2027-01-15T18:50Z', 'UTC');
  const activeSession = startSession('session', buildTopic(), false, context.nowMs);

  expect(listFireTimes({ ...context, activeSession })[0]).toBe('2027-01-16T19:00:00.000Z');
});

test('plans nothing when reminders are off', () => {
  const context = buildContext('2027-01-15T10:00Z', 'UTC');

  expect(planReminders({ ...context, user: buildUser({ remindersOn: false }) })).toEqual([]);
});

test('plans one future reminder a day, at the chosen time, in any zone', () => {
  const dates = fc.date({ min: new Date('2026'), max: new Date('2029'), noInvalidDate: true });
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(dates, zones, (now, timeZone) => {
      const reminders = planReminders(buildContext(now.toISOString(), timeZone, '07:45'));
      const formatter = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
      const timesMs = reminders.map(({ fireAtMs }) => fireAtMs);

      expect(new Set(timesMs.map((timeMs) => formatter.format(timeMs)))).toEqual(
        new Set(['07:45']),
      );
      expect(new Set(timesMs.map((ms) => getLocalDate(ms, timeZone))).size).toBe(timesMs.length);
      expect(Math.min(...timesMs)).toBeGreaterThan(now.getTime());
    }),
    PROPERTY_OPTIONS,
  );
});
