import { expect, getTopic, seedSessions, seedStreak, test, VACCINES_TOPIC } from '../support';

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

test('Today after Pro has ended', async ({ phone, createUser, takeScreenshot }) => {
  const user = await createUser({ proDays: -1 });
  await seedStreak(user, 6);
  await phone.open({ user, dailyTopic: VACCINES_TOPIC });
  await expect(phone.getButton('Renew Pro')).toBeVisible();
  await takeScreenshot('today-pro-ended');
});

test('Today with earlier results', async ({ phone, createUser, takeScreenshot }) => {
  const user = await createUser();
  await seedSessions(user, [
    { daysAgo: 0, topic: getTopic('t002'), score: 45 },
    { daysAgo: 0, topic: getTopic('t100') },
  ]);
  await phone.open({ user, dailyTopic: VACCINES_TOPIC });
  await takeScreenshot('today-earlier-results');
});

test('Today with work that is not backed up', async ({
  page,
  phone,
  createUser,
  takeScreenshot,
}) => {
  await phone.open({ user: await createUser(), dailyTopic: VACCINES_TOPIC });
  await page.route('**/sessions/*', (route) => route.abort());
  await phone.completePractice();
  await phone.pressButton('Close');
  await expect(phone.getButton('Back up now')).toBeVisible({ timeout: 60_000 });
  await takeScreenshot('today-unreachable');

  await page.route('**/sessions/*', (route) =>
    route.fulfill({
      status: 422,
      json: { code: 'invalid_request', message: 'Some of the data isn’t valid.' },
    }),
  );
  await phone.pressButton('Back up now');
  await expect(phone.getButton('Stop trying')).toBeVisible();
  await takeScreenshot('today-rejected');
});

test('Today on a full phone', async ({ page, phone, createUser, takeScreenshot }) => {
  await phone.open({ user: await createUser(), dailyTopic: VACCINES_TOPIC });
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The storage quota is exceeded.');
    };
  });
  await phone.pressButton('New random topic · 3 left');
  await expect(phone.getText(/^This phone can’t save/)).toBeVisible();
  await takeScreenshot('today-storage-full');
});
