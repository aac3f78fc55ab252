import { buildSummary, buildTopic, TODAY } from '../../../test/factories';
import { addDays } from '../time/localDate';
import type { PracticeSessionSummary } from '../types';
import { buildReviewQueue } from './reviewQueue';
import { applySessions, type ReviewSchedule } from './reviewSchedule';

function buildQueue(sessions: PracticeSessionSummary[]) {
  const schedules = new Map<string, ReviewSchedule>();
  applySessions(schedules, sessions);
  const findTopic = (id: string) => (id === 'deleted' ? undefined : buildTopic({ id }));
  return buildReviewQueue(schedules, { sessions, today: TODAY, findTopic });
}

function listDueIds(sessions: PracticeSessionSummary[]): string[] {
  return buildQueue(sessions).due.map(({ topic }) => topic.id);
}

function buildPastSummary(topicId: string, daysAgo: number, keywordScore = 80) {
  return buildSummary({ topicId, keywordScore, localDate: addDays(TODAY, -daysAgo) });
}

const overdueSessions = ['a', 'b', 'c', 'd', 'e'].map((id, index) =>
  buildPastSummary(id, 50 - index),
);

test('offers three topics of five that are overdue', () => {
  expect(listDueIds(overdueSessions)).toEqual(['a', 'b', 'c']);
});

test('a recent failure is more urgent than an older high score', () => {
  expect(listDueIds([buildPastSummary('high', 10, 95), buildPastSummary('low', 2, 30)])).toEqual([
    'low',
    'high',
  ]);
});

test('a finished review is not replaced on the same day', () => {
  const review = buildSummary({ topicId: 'a', isReview: true });

  expect(listDueIds([...overdueSessions, review])).toEqual(['b', 'c']);
});

test('after three reviews, the next overdue topic comes tomorrow', () => {
  const reviews = ['a', 'b', 'c'].map((topicId) => buildSummary({ topicId, isReview: true }));

  expect(buildQueue([...overdueSessions, ...reviews])).toMatchObject({
    due: [],
    upcoming: { topic: { id: 'd' }, remainingDays: 1 },
  });
});

test('a review that waits for its transcript is no longer due', () => {
  const review = buildSummary({
    topicId: 'a',
    isReview: true,
    state: 'submitted',
    keywordScore: null,
  });

  expect(listDueIds([buildPastSummary('a', 9), review])).toEqual([]);
});

test('a review with no words is still due', () => {
  const review = buildSummary({
    topicId: 'a',
    isReview: true,
    state: 'failed',
    keywordScore: null,
  });

  expect(listDueIds([buildPastSummary('a', 9), review])).toEqual(['a']);
});

test('a deleted topic takes none of the three slots', () => {
  expect(listDueIds([buildPastSummary('deleted', 99), ...overdueSessions])).toEqual([
    'a',
    'b',
    'c',
  ]);
});

test('names the next review when none is due', () => {
  const { upcoming } = buildQueue([
    buildPastSummary('later', 1, 95),
    buildPastSummary('sooner', 0),
  ]);

  expect(upcoming).toMatchObject({ topic: { id: 'sooner' }, remainingDays: 2 });
});
