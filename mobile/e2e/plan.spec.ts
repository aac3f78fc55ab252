import { BUNDLED_TOPICS, expect, seedProgram, test, VACCINES_TOPIC } from './support';

test('a step passed and a program renamed offline reach a second phone', async ({
  page,
  phone,
  createPhone,
  createUser,
}) => {
  const user = await createUser();
  await seedProgram(user, [VACCINES_TOPIC, ...BUNDLED_TOPICS.slice(1, 5)]);
  await phone.open({ user });

  await test.step('work and restart offline', async () => {
    await phone.goOffline();
    await phone.openTab('Plan');
    await phone.pressButton(/^Step 1,/);
    await phone.completePractice();
    await phone.pressButton('Close');
    await phone.pressButton('How the body defends itself, Step 2 of 5');
    await phone.pressButton('Rename program');
    await page.getByRole('textbox', { name: 'Program name' }).fill('Immunity');
    await phone.pressButton('Done');
    await phone.reload();
    await phone.openTab('Plan');
    await expect(phone.getButton('Immunity, Step 2 of 5')).toBeVisible();
  });

  await test.step('reconnect', async () => {
    await phone.goOnline();
    await expect
      .poll(async () => {
        const { programs, sessions } = (await user.api.getChanges({ query: { cursor: 0 } })).data;
        return [programs[0]?.title, sessions.length];
      })
      .toEqual(['Immunity', 1]);
  });

  await test.step('open a second phone', async () => {
    const secondPhone = await createPhone();
    await secondPhone.open({ user });
    await secondPhone.openTab('Plan');
    await expect(secondPhone.getButton('Immunity, Step 2 of 5')).toBeVisible();
  });
});

test('a program deleted on one phone leaves the other', async ({
  phone,
  createPhone,
  createUser,
}) => {
  const user = await createUser();
  await seedProgram(user, BUNDLED_TOPICS.slice(0, 4));
  const secondPhone = await createPhone();
  await phone.open({ user });
  await secondPhone.open({ user });
  await secondPhone.openTab('Plan');
  await expect(secondPhone.getText('Step 1 of 4')).toBeVisible();

  await phone.openTab('Plan');
  await phone.pressButton(/^How the body defends itself/);
  await phone.pressButton('Delete program');
  await Promise.all([
    phone.page.waitForResponse((response) => response.request().method() === 'DELETE'),
    phone.pressButton('Delete'),
  ]);
  await secondPhone.setInBackground(true);
  await secondPhone.setInBackground(false);

  await expect(secondPhone.getText('Import notes or set a goal')).toBeVisible();
});
