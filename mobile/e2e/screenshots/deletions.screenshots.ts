import { BUNDLED_TOPICS, expect, seedProgram, test, type Phone } from '../support';
import { seedAcceptedImport, VOCABULARY } from '../support/notes';

/** Returning to the app pulls the deletion that another device made. */
async function returnToApp(phone: Phone): Promise<void> {
  await phone.setInBackground(true);
  await phone.setInBackground(false);
}

test('deleted on another device', async ({ browser, phone, createUser, takeScreenshot }) => {
  const user = await createUser();
  const programId = await seedProgram(user, BUNDLED_TOPICS.slice(0, 4));
  await seedAcceptedImport(browser, user, { title: 'Spanish food', items: VOCABULARY });
  await phone.open({ user });
  await phone.openTab('Plan');

  await phone.pressButton(/^How the body defends itself/);
  await user.api.deleteProgram({ path: { programId } });
  await returnToApp(phone);
  await expect(phone.getText('This program was deleted')).toBeVisible();
  await takeScreenshot('program-deleted');

  await phone.pressButton('Back');
  await phone.pressButton(/^Spanish food/);
  for (const { id } of (await user.api.getChanges()).data.tests) {
    await user.api.deleteTest({ path: { testId: id } });
  }
  await returnToApp(phone);
  await expect(phone.getText('This test was deleted')).toBeVisible();
  await takeScreenshot('test-deleted');
});
