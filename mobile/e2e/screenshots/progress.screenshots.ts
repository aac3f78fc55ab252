import {
  buildHistory,
  BUNDLED_TOPICS,
  expect,
  seedSessions,
  seedStreak,
  test,
  type SessionSeed,
} from '../support';

const PASS_COUNT_BY_CELL = {
  science1: 25,
  science2: 12,
  health2: 4,
  history1: 7,
  arts1: 2,
  economics3: 1,
};

/** Two months with a few missed days, and every tier of medal. */
function listHistorySeeds(): SessionSeed[] {
  const topics = Object.entries(PASS_COUNT_BY_CELL).flatMap(([cell, count]) => {
    const cellTopics = BUNDLED_TOPICS.filter(
      ({ category, difficulty }) => category + difficulty === cell,
    );
    return Array.from({ length: count }, (_, index) => cellTopics[index % cellTopics.length]);
  });
  return topics.map((topic, index) => ({
    topic,
    daysAgo: 1 + ((index * 7) % 60),
    score: 62 + ((index * 11) % 38),
  }));
}

test('Medals', async ({ phone, createUser, takeScreenshot }) => {
  const user = await createUser();
  await seedSessions(user, listHistorySeeds());
  await phone.open({ user });
  await phone.openTab('Medals');
  await takeScreenshot('medals-filled');

  await phone.pressButton(/^Science · Medium/);
  await takeScreenshot('medals-cell');

  await phone.pressButton('Dismiss');
  await phone.pressButton('Previous month');
  await phone
    .getButton(/see results$/)
    .last()
    .click();
  await takeScreenshot('medals-day');
});

test('first use', async ({ phone, createUser, takeScreenshot }) => {
  await phone.open({ user: await createUser({ proDays: 30 }) });
  await phone.pressButton('Reports');
  await takeScreenshot('reports-empty');

  await phone.advanceClock(31 * 86_400);
  await phone.setInBackground(true);
  await phone.setInBackground(false);
  await expect(phone.getText('Reports are part of Pro')).toBeVisible();
  await takeScreenshot('reports-expired');

  await phone.pressButton('Back');
  await phone.openTab('Medals');
  await takeScreenshot('medals-empty');
  await phone.pressButton(/^Science · Easy/);
  await takeScreenshot('medals-cell-empty');
});

test('Library', async ({ page, phone, createUser, takeScreenshot }) => {
  await phone.open({ user: await createUser() });
  await phone.pressButton('Library');
  await takeScreenshot('library-free');

  await page.getByRole('searchbox').fill('zebra crossing');
  await takeScreenshot('library-no-results');
});

test('Reports and Library for Pro', async ({ page, phone, createUser, takeScreenshot }) => {
  const user = await createUser({ proDays: 30 });
  const seeds = [1, 3, 8, 15, 22, 29, 33].map((daysAgo, index) => {
    const topic = BUNDLED_TOPICS[index * 41]!;
    const words = topic.referenceSummary.split(' ');
    return { daysAgo, topic, transcript: words.slice(0, words.length - 2 * daysAgo).join(' ') };
  });
  for (const sessionId of await seedSessions(user, seeds)) {
    await user.api.scoreSession({ path: { sessionId } });
  }
  await phone.open({ user });
  await phone.pressButton('Reports');
  await takeScreenshot('reports-filled');

  await phone.pressButton('Back');
  await phone.pressButton('Library');
  await phone.pressButton('History');
  await takeScreenshot('library-pro');
  await phone.pressButton('Any category');
  await page.getByRole('searchbox').fill('wrok');
  await takeScreenshot('library-pro-search');
});

test('Reports for a year', async ({ phone, createUser, takeScreenshot }) => {
  const user = await createUser({ proDays: 30 });
  await phone.open({ user, history: buildHistory(user, 365) });
  await phone.pressButton('Reports');
  await phone.pressButton('Year');
  await takeScreenshot('reports-year');
});

test('Reports without in-depth scores', async ({ phone, createUser, takeScreenshot }) => {
  const user = await createUser({ proDays: 30 });
  await seedStreak(user, 3);
  await phone.open({ user });
  await phone.pressButton('Reports');
  await takeScreenshot('reports-no-scores');
});
