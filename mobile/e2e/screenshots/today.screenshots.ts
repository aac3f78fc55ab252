import { expect, test } from '../support';

test('Today with notices', async ({ page, phone, createUser, takeScreenshot }) => {
  await phone.open({ user: await createUser({ timezone: 'America/Argentina/Buenos_Aires' }) });
  await takeScreenshot('today-time-zone');
  await phone.pressButton('Keep Buenos Aires');
  for (const count of [3, 2, 1]) await phone.pressButton(`New random topic · ${count} left`);
  await takeScreenshot('today-no-rerolls');

  await page.route(/\/(changes|auth\/refresh)/, (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthorized', message: 'Sign in again.' } }),
  );
  await phone.reload();
  await expect(phone.getButton('Sign in')).toBeVisible();
  await takeScreenshot('today-signed-out');
});

test('a new phone before its first pull', async ({ page, phone, createUser, takeScreenshot }) => {
  await page.route(
    '**/changes*',
    async (route) => {
      await takeScreenshot('today-loading');
      await phone.openTab('Medals');
      await takeScreenshot('medals-loading');
      await route.continue();
    },
    { times: 1 },
  );
  await phone.open({ user: await createUser() });
});
