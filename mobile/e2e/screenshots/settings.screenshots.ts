import { expect, listTopics, seedProgram, test } from '../support';
import {
  GEOLOGY_COURSE_HTML,
  seedAcceptedImport,
  seedImport,
  WATER_CYCLE_HTML,
} from '../support/notes';

const LONG_TITLE = 'How the immune system recognises, remembers and sometimes attacks the body';

test('settings', async ({ phone, createUser, takeScreenshot }) => {
  const user = await createUser();
  await user.api.updateMe({ body: { remindersOn: true } });
  await phone.open({ user });
  await phone.pressButton('Settings');
  await takeScreenshot('settings-free');

  for (const [button, name] of [
    [/^Reminder time/, 'reminder-time'],
    ['Sign out', 'sign-out'],
    ['Delete history', 'delete-history'],
    ['Delete account', 'delete-account'],
  ] as const) {
    await phone.pressButton(button);
    await takeScreenshot(`settings-${name}`);
    await phone.getButton('Dismiss').click({ position: { x: 10, y: 10 } });
  }
  for (const [button, name] of [
    ['Privacy', 'legal-privacy'],
    ['Terms of use', 'legal-terms'],
    [/^Imports and programs/, 'saved-empty'],
  ] as const) {
    await phone.pressButton(button);
    await takeScreenshot(name);
    await phone.pressButton('Back');
  }
});

test('settings with problems', async ({ phone, createUser, takeScreenshot }) => {
  const email = `a.learner.with.a.very.long.address.${Date.now()}@department.example.com`;
  const user = await createUser({ email, proDays: 200, timezone: 'America/Argentina/Cordoba' });
  await phone.open({ user, scripts: { push: { permission: 'denied' } } });
  await phone.pressButton('Settings');
  await phone.goOffline();
  await phone.pressButton(/^Export everything/);
  await expect(phone.getText(/couldn’t prepare your export/)).toBeVisible();
  await takeScreenshot('settings-pro-offline');
  await phone.pressButton(/^Imports and programs/);
  await takeScreenshot('saved-offline');
});

test('export with unsent work', async ({ page, phone, createUser, takeScreenshot }) => {
  await phone.open({ user: await createUser() });
  await page.route('**/sessions/*', (route) => route.abort());
  await phone.completePractice();
  await phone.pressButton('Close');
  await phone.pressButton('Settings');
  await phone.pressButton(/^Export everything/);
  await phone.getButton('Export anyway').scrollIntoViewIfNeeded();
  await takeScreenshot('settings-export-unsent');
});

test('saved content', async ({ browser, page, phone, createUser, takeScreenshot }) => {
  const user = await createUser();
  await seedAcceptedImport(browser, user, { title: 'Spanish food words' });
  await seedAcceptedImport(browser, user, { title: 'Lecture notes' }, WATER_CYCLE_HTML);
  await seedImport(browser, user, GEOLOGY_COURSE_HTML);
  await seedProgram(user, listTopics('health', 1).slice(0, 5), { title: LONG_TITLE });
  await phone.open({ user });
  await phone.pressButton('Settings');
  await page.route('**/imports', () => {}, { times: 1 });
  await phone.pressButton(/^Imports and programs/);
  await takeScreenshot('saved-loading');
  await phone.pressButton('Back');
  await phone.pressButton(/^Imports and programs/);
  await expect(phone.getText('Spanish food words')).toBeVisible();
  await takeScreenshot('saved-filled');
  await phone.getButton('Delete Lecture notes').first().click();
  await takeScreenshot('saved-delete-import');
});
