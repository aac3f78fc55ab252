import { fireEvent, screen } from '@testing-library/react-native';
import { buildProUser, buildSummary, buildTopic, buildUser } from '../../test/factories';
import { advanceTime, pressButton, renderApp } from '../../test/renderApp';

const topics = [
  buildTopic(),
  buildTopic({ id: 't002', title: 'Cubism', category: 'arts', difficulty: 3 }),
];

async function openLibrary(user = buildUser()) {
  const sessions = [90, 70].map((keywordScore) => buildSummary({ keywordScore }));
  await renderApp({ user, topics, arrange: ({ history }) => history.mergeSessions(sessions) });
  await pressButton('Library');
}

test('shows the best score of a topic', async () => {
  await openLibrary();

  expect(screen.getByText('Best 90')).toBeOnTheScreen();
});

test('is read-only for a free user, and says why', async () => {
  await openLibrary();

  expect(screen.queryByRole('button', { name: /Cubism/ })).not.toBeOnTheScreen();
  expect(screen.getByText(/With Pro you can start any topic/)).toBeOnTheScreen();
});

test('lets a Pro user start a topic', async () => {
  await openLibrary(buildProUser());

  await pressButton(/^Cubism/);

  expect(screen.getByText('15:00')).toBeOnTheScreen();
});

test.each(['Arts', 'Hard'])('filters by "%s"', async (name) => {
  await openLibrary();

  await pressButton(name);

  expect(screen.queryByText('How vaccines work')).not.toBeOnTheScreen();
  expect(screen.getByText('1 topic')).toBeOnTheScreen();
});

test('says when nothing matches', async () => {
  await openLibrary();

  fireEvent.changeText(screen.getByRole('searchbox'), 'zebra');
  await advanceTime();

  expect(screen.getByText('No topics found')).toBeOnTheScreen();
});

test('carries a search without results into a goal', async () => {
  await openLibrary();
  fireEvent.changeText(screen.getByRole('searchbox'), 'zebra stripes');
  await advanceTime();

  await pressButton('Set a goal');

  const goalField = screen.getByLabelText('What do you want to understand?');
  expect(goalField).toHaveDisplayValue('zebra stripes');
});
