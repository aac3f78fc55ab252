import { expect, test } from '../support';

test('paywall', async ({ page, phone, createUser, takeScreenshot }) => {
  await phone.open({ user: await createUser(), scripts: { billing: { isStoreAvailable: false } } });
  await phone.pressButton('Settings');
  await phone.pressButton('See Pro plans');
  await takeScreenshot('paywall-unavailable');
  await phone.pressButton('Close');

  await phone.setScripts({ billing: { isStoreAvailable: true } });
  await phone.pressButton('See Pro plans');
  await takeScreenshot('paywall-plans');

  for (const [purchaseOutcome, name] of [
    ['isCancelled', 'cancelled'],
    ['fails', 'failed'],
  ] as const) {
    await phone.setScripts({ billing: { purchaseOutcome } });
    await phone.pressButton(/^Subscribe/);
    await takeScreenshot(`paywall-${name}`);
  }

  await phone.setScripts({ billing: { purchaseOutcome: 'succeeds' } });
  await page.route(
    '**/billing/purchases',
    async (route) => {
      await takeScreenshot('paywall-purchasing');
      await route.abort();
    },
    { times: 1 },
  );
  await phone.pressButton(/^Subscribe/);
  await expect(phone.getText(/couldn’t confirm it yet/)).toBeVisible();
  await takeScreenshot('paywall-unconfirmed');

  await phone.pressButton('Confirm my purchase');
  await expect(phone.getText('You have Pro')).toBeVisible();
  await takeScreenshot('paywall-pro');
});

test('paywall without plans', async ({ page, phone, createUser, takeScreenshot }) => {
  await phone.open({ user: await createUser() });
  await phone.pressButton('Settings');

  await page.evaluate(() => {
    window.saygist.billing.getPlans = () => new Promise(() => {});
  });
  await phone.pressButton('See Pro plans');
  await takeScreenshot('paywall-loading');
  await phone.pressButton('Close');

  await page.evaluate(() => {
    window.saygist.billing.getPlans = () => Promise.reject(new Error('The store is unreachable.'));
  });
  await phone.pressButton('See Pro plans');
  await takeScreenshot('paywall-unreachable');
});
