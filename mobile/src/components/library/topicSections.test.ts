import { buildTopic } from '../../../test/factories';
import library from '../../locales/en/library.json';
import { BUNDLED_TOPICS } from '../../services/topics/bundledTopics';
import { groupBySubject } from './topicSections';

test('lists the user’s topics first, then subjects in category order', () => {
  const sections = groupBySubject([
    buildTopic({ subjectId: 'immunity', category: 'health' }),
    buildTopic({ subjectId: 'rome', category: 'history' }),
    buildTopic({ source: 'user', category: 'other' }),
  ]);

  expect(sections.map(({ title }) => title)).toEqual([
    'Your topics',
    'Ancient Rome',
    'Germs and immunity',
  ]);
});

test('sorts a subject by difficulty', () => {
  const [section] = groupBySubject(
    ([3, 1, 2] as const).map((difficulty) => buildTopic({ subjectId: 'rome', difficulty })),
  );

  expect(section?.data.map(({ difficulty }) => difficulty)).toEqual([1, 2, 3]);
});

test('library.json has a title for exactly the bundled subjects', () => {
  const bundledIds = new Set(BUNDLED_TOPICS.map(({ subjectId }) => subjectId));

  expect(new Set(Object.keys(library.subjects))).toEqual(bundledIds);
});
