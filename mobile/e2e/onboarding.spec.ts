import { createEmail, expect, logInUser, readSignInCode, test, type Phone } from './support';

async function sendCode(phone: Phone, email: string): Promise<void> {
  await phone.pressButton('Continue with email');
  await phone.page.getByRole('textbox', { name: 'Email' }).fill(email);
  await phone.pressButton('Send code');
}

test('signs in with the emailed code, sets up and reaches Today', async ({ page, phone }) => {
  const email = createEmail();
  await phone.open({ scripts: { recorder: { permission: 'undetermined' } } });

  await sendCode(phone, email);
  await expect(phone.getText('Check your inbox')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await readSignInCode(email));
  await phone.pressButton('Allow microphone');
  await expect(page.locator('input[type=time]')).toHaveValue('19:00');
  await page.locator('input[type=time]').fill('07:30');
  await phone.pressButton('Remind me');

  await expect(phone.getButton('Start studying')).toBeVisible();
  expect(await page.evaluate(() => window.saygist.recorder.script.permission)).toBe('granted');
  await expect
    .poll(() => logInUser({ email }))
    .toMatchObject({ reminderTime: '07:30', remindersOn: true });
  await phone.reload();
  await expect(phone.getButton('Start studying')).toBeVisible();
});

test('accepts the right code after a wrong one', async ({ page, phone }) => {
  const email = createEmail();
  await phone.open();
  await sendCode(phone, email);
  await expect(phone.getText('Check your inbox')).toBeVisible();
  const code = await readSignInCode(email);

  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(phone.getText(/That code is wrong/)).toBeVisible();
  await page.getByLabel('Six-digit code').fill(code);

  await expect(phone.getText('Check your inbox')).toBeHidden();
  await expect(phone.getText(/^Step \d of \d$/)).toBeVisible();
});

test('keeps the address when sign-in has no connection', async ({ page, phone }) => {
  const email = createEmail();
  await phone.open();
  await phone.goOffline();

  await sendCode(phone, email);

  await expect(phone.getText(/Signing in needs a connection/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
  await phone.goOnline();
  await phone.pressButton('Send code');
  await expect(phone.getText('Check your inbox')).toBeVisible();
});
