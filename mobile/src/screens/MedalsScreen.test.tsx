import { fireEvent, screen } from '@testing-library/react-native';
import { buildSession, buildSummary } from '../../test/factories';
import { advanceTime, pressButton, renderApp } from '../../test/renderApp';

const passes = ['2026-12-30', '2027-01-13', '2027-01-14'].map((localDate) =>
  buildSummary({ localDate }),
);

async function openMedals() {
  const device = await renderApp({ arrange: ({ history }) => history.mergeSessions(passes) });
  fireEvent.press(screen.getByLabelText('Medals'));
  await advanceTime();
  return device;
}

test('a cell names its medal and the progress to the next', async () => {
  await openMedals();

  expect(screen.getByLabelText('Health · Medium: Bronze medal, 3 of 10 passes')).toBeOnTheScreen();
});

test('a cell opens the date of its medal', async () => {
  await openMedals();

  await pressButton(/^Health · Medium/);

  expect(screen.getByText('Earned on 14 January 2027')).toBeOnTheScreen();
});

test('the calendar goes back to the month of the first session', async () => {
  await openMedals();

  await pressButton('Previous month');

  expect(screen.getByRole('button', { name: /Wednesday 30 December/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('a day opens its result, loaded from the server', async () => {
  const { server } = await openMedals();
  const session = buildSession({ id: passes[1]!.id, transcript: 'my earlier words' });
  server.handle('GET /sessions/*', () => ({ body: session }));

  await pressButton(/13 January/);
  await pressButton(/^How vaccines work, Health/);

  expect(screen.getByText('my earlier words')).toBeOnTheScreen();
});

test('a result that is not on the phone says that it needs a connection', async () => {
  const { server } = await openMedals();
  server.isReachable = false;

  await pressButton(/13 January/);
  await pressButton(/^How vaccines work, Health/);

  expect(screen.getByText('Connect to the internet to load it.')).toBeOnTheScreen();
});
