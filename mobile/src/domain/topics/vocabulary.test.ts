import { buildTopic } from '../../../test/factories';
import { getSubjectVocabulary } from './vocabulary';

function buildSubjectTopic(subjectId: string, terms: string[]) {
  return buildTopic({
    subjectId,
    keywords: terms.map((term) => ({ term, weight: 1, aliases: [] })),
  });
}

const topic = buildSubjectTopic('immunity', ['vaccine']);

test('lists the terms of the whole subject, and of no other', () => {
  const topics = [buildSubjectTopic('immunity', ['fever']), buildSubjectTopic('money', ['coin'])];

  expect(getSubjectVocabulary(topic, topics)).toEqual(['fever', 'vaccine']);
});

describe('in a subject of 150 terms', () => {
  const terms = Array.from({ length: 150 }, (_, index) => `term ${index}`);
  const vocabulary = getSubjectVocabulary(topic, [buildSubjectTopic('immunity', terms)]);

  test('lists 100 terms', () => {
    expect(vocabulary).toHaveLength(100);
  });

  test('keeps the terms of the topic itself', () => {
    expect(vocabulary).toContain('vaccine');
  });
});
