import { readFile } from 'node:fs/promises';
import { expect, test } from './support';
import {
  findShownItem,
  reopenFromPlan,
  seedAcceptedImport,
  typeAnswer,
  VOCABULARY,
} from './support/notes';

const FOOD_TEST = { title: 'Food', items: VOCABULARY.slice(0, 2) };

test('a round resumes offline after each restart, and its score reaches another phone', async ({
  browser,
  page,
  phone,
  createPhone,
  createUser,
}) => {
  const user = await createUser();
  await seedAcceptedImport(browser, user, FOOD_TEST);
  await phone.open({ user });
  await phone.goOffline();
  await phone.openTab('Plan');
  await phone.pressButton(/^Food/);
  await phone.pressButton('Start test');
  await typeAnswer(phone, 'pear');

  await reopenFromPlan(phone, /^Food, 2 items · paused at 1 of 2/);
  await expect(phone.getText('You answered: pear')).toBeVisible();
  await phone.pressButton('Next');
  const item = await findShownItem(phone, FOOD_TEST.items);
  await page.getByRole('textbox', { name: 'Your answer' }).fill(item.a);

  await reopenFromPlan(phone, /^Food, 2 items · paused at 2 of 2/);
  await phone.pressButton('Check');
  await phone.pressButton('See my score');

  await reopenFromPlan(phone, /^Food/);
  await expect(phone.getText('1 of 2 correct')).toBeVisible();
  await Promise.all([page.waitForResponse(/\/attempts\//), phone.goOnline()]);
  const otherPhone = await createPhone();
  await otherPhone.open({ user });
  await otherPhone.openTab('Plan');

  await expect(otherPhone.getButton('Food, 2 items · 1 to repeat, 50% correct')).toBeVisible();
});

test('a test is shared as a tab-separated file', async ({ browser, page, phone, createUser }) => {
  const user = await createUser();
  await seedAcceptedImport(browser, user, FOOD_TEST);
  await phone.open({ user });
  await phone.openTab('Plan');
  await phone.pressButton(/^Food/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.pressButton(/^Export for Anki/),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('la manzana\tapple\n');
});
