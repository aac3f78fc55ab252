import { expect, test, type Phone } from './support';

const SECONDS_PER_DAY = 86_400;

async function openPaywall(phone: Phone): Promise<void> {
  await phone.pressButton('Settings');
  await phone.pressButton('See Pro plans');
}

test('grants Pro after a purchase and ends it at the expiry', async ({
  page,
  phone,
  createUser,
}) => {
  const user = await createUser();
  await phone.open({ user });
  await openPaywall(phone);

  await page.getByRole('radio', { name: 'Monthly' }).click();
  await phone.pressButton('Subscribe for $5.99 a month');

  await expect(phone.getText('You have Pro')).toBeVisible();
  expect((await user.api.getMe()).data.isPro).toBe(true);
  await phone.reload();
  await expect(phone.getButton('Reports')).toBeVisible();

  await phone.advanceClock(31 * SECONDS_PER_DAY);
  await phone.reload();

  await expect(phone.getButton('Reports')).toBeHidden();
  await phone.pressButton('Settings');
  await expect(phone.getText(/^Your Pro ended on/)).toBeVisible();
});

test('restores a purchase', async ({ phone, createUser }) => {
  await phone.open({ user: await createUser() });
  await openPaywall(phone);
  const expiry = new Date(Date.now() + SECONDS_PER_DAY * 1000).toISOString();
  await phone.setScripts({
    billing: { entitlement: { receipt: `fake-receipt:yearly:${expiry}` } },
  });

  await phone.pressButton('Restore purchase');

  await expect(phone.getText('You have Pro')).toBeVisible();
});

test('grants no Pro for a receipt that the server refuses', async ({ page, phone, createUser }) => {
  const user = await createUser();
  await phone.open({ user });
  await openPaywall(phone);
  await phone.setScripts({ billing: { entitlement: { receipt: 'unknown' } } });

  await phone.pressButton('Restore purchase');

  await expect(page.getByRole('alert').filter({ hasText: /purchase/ })).toBeVisible();
  expect((await user.api.getMe()).data.isPro).toBe(false);
});
