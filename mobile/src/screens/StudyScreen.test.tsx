import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, skipTime } from '../../test/renderApp';
import * as haptics from '../services/feedback/haptics';

async function openStudy() {
  const device = await renderApp();
  await pressButton('Start studying');
  return device;
}

test('shows the guiding questions and no keyword', async () => {
  await openStudy();

  expect(screen.getByText('What responds?')).toBeOnTheScreen();
  expect(screen.queryByText(/antigen/)).not.toBeOnTheScreen();
});

test('locks "Ready early" for the first five minutes', async () => {
  await skipTime(await openStudy(), 299_000);

  expect(screen.getByRole('button', { name: 'Ready early in 0:01' })).toBeDisabled();
});

test('waits for a tap when the time is up', async () => {
  await skipTime(await openStudy(), 20 * 60_000);

  expect(screen.getByText('0:00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Explain it now' })).toBeEnabled();
});

test('says what comes next when the time is up', async () => {
  await skipTime(await openStudy(), 15 * 60_000);

  expect(screen.getByText(/^Put your sources away/)).toBeOnTheScreen();
});

test('plays one haptic when the time runs out', async () => {
  const device = await openStudy();
  const playHaptic = jest.spyOn(haptics, 'playHaptic');

  await skipTime(device, 15 * 60_000);
  await skipTime(device, 60_000);

  expect(playHaptic).toHaveBeenCalledTimes(1);
});

test('returns to the assigned topic when the session is cancelled', async () => {
  await openStudy();

  await pressButton('Cancel session');
  await pressButton('Yes, cancel it');

  expect(screen.getByRole('button', { name: 'Start studying' })).toBeOnTheScreen();
});
