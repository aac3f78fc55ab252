import type { Topic } from '../src/domain/types';
import { buildTranscript } from '../test/factories';
import {
  BUNDLED_TOPICS,
  expect,
  listTopics,
  seedSessions,
  seedStreak,
  setScorerMode,
  test,
  VACCINES_TOPIC,
  type Phone,
} from './support';

const topics = [VACCINES_TOPIC];

function getScoreRing({ page }: Phone, score: number | string = String.raw`\d+`) {
  return page.getByRole('img', { name: new RegExp(`^Score ${score} out of 100`) });
}

async function openRecord(phone: Phone): Promise<void> {
  await phone.pressButton('Start studying');
  await phone.finishStudy();
}

test('acceptance 1: a new account has one built-in topic, no streak and an empty plan', async ({
  phone,
  createUser,
}) => {
  await phone.open({ user: await createUser() });

  const title = await phone.page.getByTestId('hero-topic-title').textContent();
  expect(BUNDLED_TOPICS.map((topic) => topic.title)).toContain(title);
  await expect(phone.getText('0-day streak')).toBeVisible();
  await phone.openTab('Plan');
  await expect(phone.getText(/Import notes or set a goal/)).toBeVisible();
});

test('acceptance 2: the study timer keeps running in the background', async ({
  page,
  phone,
  createUser,
}) => {
  await page.clock.setFixedTime(Date.now());
  await phone.open({ user: await createUser() });
  await phone.pressButton('Start studying');
  await phone.advanceClock(10);
  await expect(phone.getText('14:50')).toBeVisible();

  await phone.setInBackground(true);
  await phone.advanceClock(120);
  await phone.setInBackground(false);

  await expect(phone.getText('12:50')).toBeVisible();
});

test('acceptance 3: recording stops at 60 seconds and enables Submit', async ({
  phone,
  createUser,
}) => {
  await phone.open({ user: await createUser() });
  await openRecord(phone);

  await phone.startRecording();
  await phone.advanceClock(70);

  await expect(phone.page.getByRole('img', { name: '1:00 recorded' })).toBeVisible();
  await expect(phone.getButton('Submit')).toBeEnabled();
});

test('acceptance 4: three of five keywords score 60, after an ad', async ({
  page,
  phone,
  createUser,
}) => {
  const terms = ['antibody', 'antigen', 'pathogen', 'booster', 'immunity'];
  const topic: Topic = {
    ...VACCINES_TOPIC,
    keywords: terms.map((term) => ({ term, weight: 1, aliases: [] })),
  };
  await phone.open({ user: await createUser(), topics: [topic] });
  await openRecord(phone);
  await phone.recordExplanation(buildTranscript('antibodies antigen pathogen', 60));

  await phone.pressButton('Submit');

  await expect(phone.getText('Test ad')).toBeVisible();
  await expect(getScoreRing(phone)).toBeHidden();
  await phone.closeAd();
  await expect(getScoreRing(phone, 60)).toBeVisible();
  const listTerms = (kind: string) => page.getByTestId(`${kind}-terms`).getByText(/\w/);
  await expect(listTerms('covered')).toHaveText(['antibody', 'antigen', 'pathogen']);
  await expect(listTerms('missed')).toHaveText(['booster', 'immunity']);
});

test('acceptance 5: Pro gets four sub-scores, their weighted overall score and no ad', async ({
  page,
  phone,
  createUser,
}) => {
  await phone.open({ user: await createUser({ proDays: 30 }), topics });

  await phone.completePractice();

  const weightByDimension = { Informativeness: 3, Accuracy: 3, Structure: 2, Delivery: 2 };
  let expectedOverall = 0;
  for (const [name, weight] of Object.entries(weightByDimension)) {
    const pattern = new RegExp(`^${name}: (\\d+) out of 10$`);
    const label = await page.getByLabel(pattern).getAttribute('aria-label');
    expectedOverall += weight * Number(label?.match(pattern)?.[1]);
  }
  await expect(getScoreRing(phone, expectedOverall)).toBeVisible();
  expect(await page.evaluate(() => window.saygist.ads.loadCount)).toBe(0);
});

test('acceptance 6: a scorer timeout gives Pro a keyword score labelled fallback', async ({
  phone,
  createUser,
}) => {
  const user = await createUser({ proDays: 30 });
  await setScorerMode(user, 'timeout');
  await phone.open({ user, topics });

  await phone.completePractice();

  await expect(phone.getText('Fallback')).toBeVisible();
  await expect(getScoreRing(phone)).toBeVisible();
});

test('acceptance 7: the first session of a day extends the streak, the second does not', async ({
  phone,
  createUser,
}) => {
  const user = await createUser();
  await seedStreak(user, 4);
  await phone.open({ user });
  await expect(phone.getText('4-day streak')).toBeVisible();

  await phone.completePractice();
  await phone.pressButton('Close');
  await expect(phone.getText('5-day streak')).toBeVisible();

  await phone.pressButton('Try another topic');
  await phone.completePractice();
  await phone.pressButton('Close');
  await expect(phone.getText('5-day streak')).toBeVisible();
});

test('acceptance 8: the third pass earns a bronze medal on Result and in Medals', async ({
  page,
  phone,
  createUser,
}) => {
  const [first, second, third] = listTopics('science', 2) as [Topic, Topic, Topic];
  const user = await createUser();
  await seedSessions(user, [
    { daysAgo: 2, topic: first },
    { daysAgo: 1, topic: second },
  ]);
  await phone.open({ user, topics: [third] });

  await phone.completePractice(third.referenceSummary);

  await expect(phone.getText(/Bronze medal/)).toBeVisible();
  await phone.pressButton('Close');
  await phone.openTab('Medals');
  await expect(page.getByLabel(/^Science · Medium: Bronze medal/)).toBeVisible();
});

test('acceptance 11: a denied microphone disables recording and offers the settings', async ({
  page,
  phone,
  createUser,
}) => {
  await phone.open({ user: await createUser(), scripts: { recorder: { permission: 'denied' } } });

  await openRecord(phone);

  await expect(phone.getText(/SayGist needs the microphone/)).toBeVisible();
  await expect(phone.getButton('Record')).toBeDisabled();
  await phone.pressButton('Open settings');
  expect(await page.evaluate(() => window.saygist.systemSettingsOpenCount)).toBe(1);
});

test('reaches the keyword result without a request after Submit', async ({
  page,
  phone,
  createUser,
}) => {
  await page.clock.install();
  await phone.open({
    user: await createUser(),
    topics,
    scripts: { ads: { failsToLoad: true } },
  });
  await openRecord(phone);
  await phone.recordExplanation();
  await expect(phone.getButton('Submit')).toBeEnabled();
  const requestUrls: string[] = [];
  page.on('request', (request) => {
    if (['xhr', 'fetch'].includes(request.resourceType())) requestUrls.push(request.url());
  });
  // Paused timers hold back the background sync, which would otherwise race the assertions.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);

  await phone.pressButton('Submit');

  await expect(phone.getText('You passed')).toBeVisible();
  expect(requestUrls).toEqual([]);
});

test('resumes after a restart at each step of a session', async ({ phone, createUser }) => {
  await phone.open({ user: await createUser(), topics });

  await test.step('studying', async () => {
    await phone.pressButton('Start studying');
    await phone.advanceClock(120);
    await phone.reload();
    await phone.pressButton('Continue studying');
    await expect(phone.getText(/^1[12]:\d\d$/)).toBeVisible();
  });

  await test.step('ready to record', async () => {
    await phone.finishStudy();
    await expect(phone.getButton('Record')).toBeEnabled();
    await phone.reload();
    await phone.pressButton('Explain it now');
  });

  await test.step('recorded', async () => {
    await phone.recordExplanation();
    await expect(phone.getButton('Submit')).toBeEnabled();
    await phone.reload();
    await phone.pressButton('Review and submit');
    await expect(phone.getButton('Retry · 2 left')).toBeEnabled();
  });

  await test.step('submitted', async () => {
    await phone.pressButton('Submit');
    await expect(phone.getText('Test ad')).toBeVisible();
    await phone.reload();
    await phone.pressButton('See your result');
    await expect(phone.getText('You passed')).toBeVisible();
  });
});
