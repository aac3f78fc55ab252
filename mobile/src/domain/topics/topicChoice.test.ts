import fc from 'fast-check';
import { buildSummary, buildTopic, TODAY } from '../../../test/factories';
import { PROPERTY_OPTIONS } from '../../../test/property';
import { addDays } from '../time/localDate';
import type { PracticeSessionSummary } from '../types';
import { ensureAssignment, getAssignedTopicId, rerollTopic } from './dailyTopic';
import { chooseRandomTopic, chooseRelatedTopic } from './topicChoice';

const topics = [
  buildTopic({ id: 'a', difficulty: 1, relatedIds: ['e', 'd'] }),
  buildTopic({ id: 'b', difficulty: 3 }),
  buildTopic({ id: 'c', difficulty: 2 }),
  buildTopic({ id: 'd', category: 'arts' }),
  buildTopic({ id: 'e', category: 'arts' }),
];

function buildPastSummary(topicId: string, daysAgo: number, isReview = false) {
  return buildSummary({ topicId, isReview, localDate: addDays(TODAY, -daysAgo) });
}

describe('chooseRandomTopic', () => {
  function chooseId(sessions: PracticeSessionSummary[], randomValue = 0) {
    const options = { category: null, offeredIds: [], random: () => randomValue };
    return chooseRandomTopic({ topics, sessions, today: TODAY }, options)?.id;
  }

  test('never chooses a topic done in the last 30 days', () => {
    fc.assert(
      fc.property(fc.nat(30), fc.nat(999), (daysAgo, thousandths) => {
        expect(chooseId([buildPastSummary('c', daysAgo)], thousandths / 1000)).not.toBe('c');
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never starts a new user on a hard topic', () => {
    const chosenIds = [0, 0.25, 0.5, 0.75].map((randomValue) => chooseId([], randomValue));

    expect(chosenIds).toEqual(['a', 'c', 'd', 'e']);
  });

  test('can choose a topic done 31 days ago', () => {
    expect(chooseId([buildPastSummary('a', 31)])).toBe('a');
  });

  test('is not affected by reviews', () => {
    expect(chooseId([buildPastSummary('a', 1, true)])).toBe('a');
  });

  test('takes the least recently done topic when all are excluded', () => {
    const sessions = ['d', 'a', 'b', 'c', 'e'].map((id, index) => buildPastSummary(id, 9 - index));

    expect(chooseId(sessions)).toBe('d');
  });
});

describe('chooseRelatedTopic', () => {
  function chooseId(sessions: PracticeSessionSummary[]) {
    return chooseRelatedTopic(topics[0]!, { topics, sessions, today: TODAY })?.id;
  }

  test('takes the first related topic that was not done recently', () => {
    expect(chooseId([buildPastSummary('e', 3)])).toBe('d');
  });

  test('falls back to the same category within one level of difficulty', () => {
    expect(chooseId([buildPastSummary('e', 3), buildPastSummary('d', 2)])).toBe('c');
  });

  test('takes the least recently done candidate when all are excluded', () => {
    expect(
      chooseId([buildPastSummary('d', 9), buildPastSummary('c', 3), buildPastSummary('e', 2)]),
    ).toBe('d');
  });
});

describe('the daily assignment', () => {
  const context = { topics, sessions: [], today: TODAY, category: null, random: () => 0 };

  test('stays the same within a day', () => {
    const assignment = ensureAssignment(null, context);

    expect(ensureAssignment(assignment, { ...context, random: () => 0.9 })).toBe(assignment);
  });

  test('ignores a fourth reroll', () => {
    let assignment = ensureAssignment(null, context);

    for (let count = 0; count < 4; count += 1) assignment = rerollTopic(assignment, context);

    expect(assignment.offeredIds).toEqual(['a', 'b', 'c', 'd']);
  });

  test('restores the rerolls on the next day', () => {
    const rerolled = rerollTopic(ensureAssignment(null, context), context);

    expect(ensureAssignment(rerolled, { ...context, today: addDays(TODAY, 1) }).rerollCount).toBe(
      0,
    );
  });

  test('shows the same topic on returning to a category', () => {
    const arts = ensureAssignment(null, { ...context, category: 'arts' });
    const health = ensureAssignment(arts, { ...context, category: 'health' });

    const artsAgain = ensureAssignment(health, { ...context, category: 'arts', random: () => 0.9 });

    expect(getAssignedTopicId(artsAgain, 'arts')).toBe('d');
  });
});
