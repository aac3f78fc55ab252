import { expect, readSignInCode, seedStreak, test } from './support';

const PROVIDER_BUTTON = 'Continue with Local issuer';

// The local issuer's tokens have no address, so the server asks for one.
test('links an account after an email code, then signs in without one', async ({
  page,
  phone,
  createPhone,
  createUser,
}) => {
  const user = await createUser();
  await seedStreak(user, 2);
  await phone.open();

  const [tokenRequest] = await Promise.all([
    page.waitForRequest(/\/token$/, { timeout: 60_000 }),
    phone.pressButton(PROVIDER_BUTTON),
  ]);
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await phone.pressButton('Send code');
  await expect(phone.getText('Check your inbox')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await readSignInCode(user.email));
  await expect(phone.getText(/^Step \d of \d$/)).toBeVisible();
  expect(tokenRequest.postData()).toContain('code_verifier=');

  const otherPhone = await createPhone();
  await otherPhone.open();
  await otherPhone.pressButton(PROVIDER_BUTTON);
  await otherPhone.pressButton('Not now');
  await otherPhone.pressButton('No reminders');

  await expect(otherPhone.getText('2-day streak')).toBeVisible();
  // The issuer has a single subject, which a later run must find unlinked.
  await user.api.deleteMe();
});

test('offers email when the issuer is unreachable', async ({ page, phone }) => {
  await page.route('**/.well-known/openid-configuration', (route) => route.abort());
  await phone.open();

  await phone.pressButton(PROVIDER_BUTTON);

  await expect(phone.getText(/That sign-in didn’t work/)).toBeVisible();
  await expect(phone.getButton('Continue with email')).toBeEnabled();
});
