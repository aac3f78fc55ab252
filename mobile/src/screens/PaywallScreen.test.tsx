import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeBilling } from '../../dev/billing.fake';
import { advanceTime, pressButton, relaunchApp, renderApp } from '../../test/renderApp';
import { buildErrorReply } from '../../test/stubServer';
import type { TestDevice } from '../../test/testDevice';

const SUBSCRIBE_LABEL = 'Subscribe for $39.99 a year';

function acceptReceipts({ server, user }: TestDevice): void {
  server.handle('POST /billing/purchases', ({ body }) => {
    const proExpiresAt = (body as { receipt: string }).receipt.split(':').slice(2).join(':');
    server.changes = { user: { ...user, isPro: true, proExpiresAt } };
    return { body: server.changes.user };
  });
}

async function openPaywall(script: Partial<FakeBilling['script']> = {}): Promise<TestDevice> {
  const device = await renderApp();
  Object.assign(device.services.billing.script, script);
  acceptReceipts(device);
  await pressButton('Settings');
  await pressButton('See Pro plans');
  return device;
}

test('shows each plan with its price, period and saving', async () => {
  await openPaywall();

  expect(screen.getByRole('radio', { name: 'Yearly, $39.99 a year, Save 44%' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Monthly, $5.99 a month' })).not.toBeChecked();
});

test('buys the selected plan', async () => {
  await openPaywall();

  fireEvent.press(screen.getByRole('radio', { name: /^Monthly/ }));
  await pressButton('Subscribe for $5.99 a month');

  expect(screen.getByText('Active until 14 February 2027')).toBeOnTheScreen();
});

test.each([
  ['isCancelled', /You haven’t been charged/],
  ['fails', /The purchase didn’t go through/],
] as const)('allows another attempt when the purchase %s', async (purchaseOutcome, message) => {
  await openPaywall({ purchaseOutcome });

  await pressButton(SUBSCRIBE_LABEL);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
});

test('says that the store is unavailable', async () => {
  await openPaywall({ isStoreAvailable: false });

  expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).not.toBeOnTheScreen();
});

test('loads the plans again after a failure', async () => {
  const { services } = await openPaywall();
  await pressButton('Close');
  jest.spyOn(services.billing, 'getPlans').mockRejectedValueOnce(new Error('Timeout.'));
  await pressButton('See Pro plans');

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeOnTheScreen();
});

test('grants no Pro when the server refuses the receipt', async () => {
  const { server } = await openPaywall();
  server.handle('POST /billing/purchases', () => buildErrorReply(422, 'invalid_receipt'));

  await pressButton(SUBSCRIBE_LABEL);

  expect(screen.getByText(/couldn’t confirm it yet/)).toBeOnTheScreen();
  expect(screen.queryByText('You have Pro')).not.toBeOnTheScreen();
});

test('retries a failed verification without a second charge', async () => {
  const { server, services } = await openPaywall();
  const purchase = jest.spyOn(services.billing, 'purchase');
  server.isReachable = false;
  await pressButton(SUBSCRIBE_LABEL);

  server.isReachable = true;
  await pressButton('Confirm my purchase');

  expect(screen.getByText('You have Pro')).toBeOnTheScreen();
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('sends an unverified purchase on the next launch', async () => {
  const device = await openPaywall();
  device.server.isReachable = false;
  await pressButton(SUBSCRIBE_LABEL);

  device.server.isReachable = true;
  await relaunchApp(device);
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Reports' })).toBeOnTheScreen();
});

test.each([
  [null, 'No subscription was found for this store account'],
  [{ receipt: 'fake-receipt:monthly:2026-12-01T00:00:00.000Z' }, /earlier subscription has ended/],
])('explains why restoring %j gives no Pro', async (entitlement, message) => {
  await openPaywall({ entitlement });

  await pressButton('Restore purchase');

  expect(screen.getByText(message)).toBeOnTheScreen();
});
