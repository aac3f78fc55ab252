import { buildSummary } from '../../../test/factories';
import { listDayResults } from './dayResults';

const localDate = '2027-01-15';

test('lists the sessions of the date, newest first', () => {
  const first = buildSummary({ localDate });
  const second = buildSummary({ localDate });
  const sessions = [buildSummary({ localDate: '2027-01-14' }), first, second];

  expect(listDayResults(sessions, localDate)).toEqual([second, first]);
});

test('keeps a failed session while only other topics follow it', () => {
  const failed = buildSummary({ localDate, topicId: 'a', state: 'failed' });
  const sessions = [failed, buildSummary({ localDate, topicId: 'b' })];

  expect(listDayResults(sessions, localDate)).toContain(failed);
});

test('omits a failed session whose topic was recorded again', () => {
  const retry = buildSummary({ localDate, topicId: 'a' });
  const sessions = [buildSummary({ localDate, topicId: 'a', state: 'failed' }), retry];

  expect(listDayResults(sessions, localDate)).toEqual([retry]);
});
