import { buildTopic } from '../../../test/factories';
import { buildSearchIndex, searchTopics } from './topicSearch';

const index = buildSearchIndex([
  buildTopic({ title: 'Why prices rise', subjectId: 'money-and-inflation' }),
  buildTopic({ title: 'How vaccines work' }),
  buildTopic({ title: 'Ocean currents and El Niño' }),
  buildTopic({ title: 'What money is' }),
]);

function searchTitles(query: string) {
  return searchTopics(index, query).map(({ title }) => title);
}

test.each([
  ['VACC', 'How vaccines work'],
  ['el nino', 'Ocean currents and El Niño'],
  ['vacines', 'How vaccines work'],
  ['vacicnes', 'How vaccines work'],
  ['how do vaccines work?', 'How vaccines work'],
  ['oceans', 'Ocean currents and El Niño'],
  ['inflation', 'Why prices rise'],
])('"%s" finds "%s"', (query, expectedTitle) => {
  expect(searchTitles(query)).toEqual([expectedTitle]);
});

test('lists a match in the title before a match in the subject', () => {
  expect(searchTitles('money')).toEqual(['What money is', 'Why prices rise']);
});

test('does not search keywords or summaries', () => {
  expect(searchTitles('antigen')).toEqual([]);
});

test('lists every topic for an empty query', () => {
  expect(searchTitles(' ')).toHaveLength(4);
});
