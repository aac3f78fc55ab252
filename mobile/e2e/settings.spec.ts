import { readFile } from 'node:fs/promises';
import { countServerFiles, expect, seedStreak, test, VACCINES_TOPIC, type Phone } from './support';
import { seedAcceptedImport } from './support/notes';

function listReminderTimes({ page }: Phone): Promise<string[]> {
  return page.evaluate(async () =>
    (await window.saygist.push.listScheduled())
      .slice(0, 2)
      .map(({ timeMs }) => new Date(timeMs).toISOString()),
  );
}

test('check 12: deleting an import removes its files and its test', async ({
  browser,
  phone,
  createUser,
}) => {
  const user = await createUser();
  await seedAcceptedImport(browser, user, { title: 'Food words' });
  await phone.open({ user });
  await phone.openTab('Plan');
  await expect(phone.getText('Food words')).toBeVisible();
  expect(await countServerFiles(user)).toBe(1);

  await phone.openTab('Today');
  await phone.pressButton('Settings');
  await phone.pressButton(/^Imports and programs/);
  await phone.pressButton('Delete Food words');
  await phone.pressButton('Delete import');

  await expect(phone.getText('Nothing added yet')).toBeVisible();
  expect(await countServerFiles(user)).toBe(0);
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await phone.openTab('Plan');
  await expect(phone.getText(/Import notes or set a goal/)).toBeVisible();
  await expect(phone.getText('Food words')).toBeHidden();
});

test.describe('in London', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('reminds at 19:00 across a clock change, but not on a finished day', async ({
    page,
    phone,
    createUser,
  }) => {
    const user = await createUser();
    await user.api.updateMe({ body: { remindersOn: true } });
    await phone.open({ user, topics: [VACCINES_TOPIC] });
    await page.evaluate(() => window.saygist.clock.setTime(Date.parse('2026-10-24T09:00Z')));
    await phone.reload();
    await expect
      .poll(() => listReminderTimes(phone))
      .toEqual(['2026-10-24T18:00:00.000Z', '2026-10-25T19:00:00.000Z']);

    await phone.completePractice();

    await expect
      .poll(() => listReminderTimes(phone))
      .toEqual(['2026-10-25T19:00:00.000Z', '2026-10-26T19:00:00.000Z']);
  });
});

test('opens Plan when its reminder launches the app', async ({ page, phone, createUser }) => {
  await phone.open({ user: await createUser(), scripts: { push: { launchTarget: 'plan' } } });

  await expect(page.getByRole('tab', { name: 'Plan' })).toHaveAttribute('aria-selected', 'true');
});

test('exports a recording that was made offline', async ({ page, phone, createUser }) => {
  await phone.open({ user: await createUser(), topics: [VACCINES_TOPIC] });
  await phone.goOffline();
  await phone.completePractice();
  await phone.pressButton('Close');
  await phone.pressButton('Settings');
  await phone.goOnline();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.pressButton(/^Export everything/),
  ]);

  const archive = await readFile(await download.path(), 'latin1');
  expect(archive).toMatch(/^PK/);
  expect(archive).toContain('sessions.json');
  expect(archive).toMatch(/recordings\/[\w-]+\.wav/);
});

test('deletes the history on every device', async ({ phone, createPhone, createUser }) => {
  const user = await createUser();
  await seedStreak(user, 3);
  const otherPhone = await createPhone();
  await Promise.all([phone.open({ user }), otherPhone.open({ user })]);
  await expect(otherPhone.getText('3-day streak')).toBeVisible();

  await phone.pressButton('Settings');
  await phone.pressButton('Delete history');
  await phone.pressButton('Delete my history');
  await expect(phone.getText('Your history is deleted')).toBeVisible();

  await phone.pressButton('Back');
  await expect(phone.getText('0-day streak')).toBeVisible();
  await otherPhone.reload();
  await expect(otherPhone.getText('0-day streak')).toBeVisible();
});

test('deletes the account from the server and the phone', async ({ page, phone, createUser }) => {
  const user = await createUser();
  await phone.open({ user, topics: [VACCINES_TOPIC] });
  await phone.completePractice();
  await expect.poll(() => countServerFiles(user)).toBe(1);
  await phone.pressButton('Close');

  await phone.pressButton('Settings');
  await phone.pressButton('Delete account');
  await phone.pressButton('Delete my account');

  await expect(phone.getButton('Continue with email')).toBeVisible();
  expect(await countServerFiles(user)).toBe(0);
  await expect(user.api.getMe()).rejects.toMatchObject({ status: 401 });
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
});
