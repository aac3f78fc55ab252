import { expect, test, VACCINES_TOPIC, type Phone } from './support';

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

test('scores in depth the result from which Pro was bought', async ({ phone, createUser }) => {
  await phone.open({ user: await createUser(), dailyTopic: VACCINES_TOPIC });
  await phone.completePractice();
  await phone.pressButton(/^See what you got wrong/);
  await phone.pressButton(/^Subscribe/);
  await phone.pressButton('Continue');
  await expect(phone.getButton('Get in-depth feedback')).toBeInViewport();

  await phone.pressButton('Get in-depth feedback');

  await expect(phone.getText('Key points')).toBeVisible({ timeout: 30_000 });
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
