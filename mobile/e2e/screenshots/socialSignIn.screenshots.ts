import { expect, test } from '../support';

test('social sign-in', async ({ page, phone, takeScreenshot }) => {
  await page.route('**/.well-known/openid-configuration', (route) => route.abort(), { times: 1 });
  await phone.open();
  await phone.pressButton('Continue with Local issuer');
  await expect(phone.getText(/That sign-in didn’t work/)).toBeVisible();
  await takeScreenshot('welcome-social-failed');

  await page.route('**/auth/social', (route) =>
    route.fulfill({
      status: 409,
      json: { code: 'email_code_required', email: 'learner@example.com' },
    }),
  );
  await phone.pressButton('Continue with Local issuer');
  await expect(phone.getButton('Send code')).toBeVisible({ timeout: 60_000 });
  await takeScreenshot('sign-in-link');
});
