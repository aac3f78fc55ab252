import { expect, seedSessions, test, VACCINES_TOPIC } from './support';

test('a due topic is explained again without waiting, and compared with last time', async ({
  page,
  phone,
  createUser,
}) => {
  const user = await createUser();
  await seedSessions(user, [{ daysAgo: 1, topic: VACCINES_TOPIC, score: 0 }]);
  await phone.open({ user });

  await phone.pressButton('Explain again, How vaccines work');
  await phone.pressButton('Ready early');
  await phone.recordExplanation();
  await phone.pressButton('Submit');
  await phone.closeAd();

  await expect(phone.getText(/^0 → \d+$/)).toBeVisible();
  await expect(page.getByTestId('gained-content')).toContainText('antibody');
  await phone.pressButton('Close');
  await expect(phone.getText('2-day streak')).toBeVisible();
  await expect(phone.getButton(/^Explain again/)).toBeHidden();
});
