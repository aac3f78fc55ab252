import { createEmail, expect, readSignInCode, test } from '../support';

test('Welcome, Sign-in and Setup', async ({ page, phone, takeScreenshot }) => {
  const email = createEmail();
  const emailField = page.getByRole('textbox', { name: 'Email' });
  await phone.open({
    scripts: { recorder: { permission: 'undetermined', support: 'downloadable' } },
  });
  await takeScreenshot('welcome');

  await phone.pressButton('Continue with email');
  await takeScreenshot('sign-in-empty');
  await emailField.fill('learner@example');
  await phone.pressButton('Send code');
  await takeScreenshot('sign-in-invalid');
  await emailField.fill(email);
  await phone.goOffline();
  await phone.pressButton('Send code');
  await expect(phone.getText(/needs a connection/)).toBeVisible();
  await takeScreenshot('sign-in-offline');
  await phone.goOnline();
  await phone.pressButton('Send code');
  await expect(phone.getText('Check your inbox')).toBeVisible();
  await takeScreenshot('sign-in-code');
  const code = await readSignInCode(email);
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(phone.getText(/That code is wrong/)).toBeVisible();
  await takeScreenshot('sign-in-wrong-code');
  await page.getByLabel('Six-digit code').fill(code);

  await expect(phone.getButton('Allow microphone')).toBeVisible();
  await takeScreenshot('setup-microphone');
  await phone.pressButton('Allow microphone');
  await takeScreenshot('setup-speech-model');
  await phone.pressButton('Download English');
  await takeScreenshot('setup-reminder');
  await phone.pressButton('Remind me');
  await takeScreenshot('today-first-use');
});
