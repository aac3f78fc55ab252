import {
  countServerFiles,
  expect,
  seedStreak,
  test,
  VACCINES_TOPIC,
  VACCINES_TRANSCRIPT,
} from './support';

const topics = [VACCINES_TOPIC];

test('a session made offline reaches a second phone, with its streak and recording', async ({
  phone,
  createPhone,
  createUser,
}) => {
  const user = await createUser();
  await seedStreak(user, 2);
  await phone.open({ user, topics });

  await test.step('practise and restart offline', async () => {
    await phone.goOffline();
    await phone.completePractice();
    await phone.reload();
    await expect(phone.getText('3-day streak')).toBeVisible();
    await expect(phone.getText(/saved on this phone/)).toBeVisible();
    expect(await countServerFiles(user)).toBe(0);
  });

  await test.step('reconnect', async () => {
    await phone.goOnline();
    await expect.poll(() => countServerFiles(user)).toBe(1);
    await expect(phone.getText(/saved on this phone/)).toBeHidden();
  });

  await test.step('open a second phone', async () => {
    const secondPhone = await createPhone();
    await secondPhone.open({ user, topics });
    await expect(secondPhone.getText('3-day streak')).toBeVisible();
    await secondPhone.pressButton('See your result');
    await expect(secondPhone.getText(VACCINES_TRANSCRIPT)).toBeVisible();
    await secondPhone.pressButton('Play your recording');
    await expect(secondPhone.getButton('Pause your recording')).toBeVisible();
  });
});

test('an in-depth score requested offline replaces the fallback on reconnection', async ({
  phone,
  createUser,
}) => {
  await phone.open({ user: await createUser({ proDays: 30 }), topics });
  await phone.goOffline();
  await phone.completePractice();
  await expect(phone.getText('Fallback')).toBeVisible();

  await phone.goOnline();

  await expect(phone.getText('Key points')).toBeVisible({ timeout: 30_000 });
  await expect(phone.getText('Fallback')).toBeHidden();
});
