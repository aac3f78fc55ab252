import type { Topic } from '../../src/domain/types';
import type { ServerConfig } from '../../src/services/api/generated';
import {
  BUNDLED_TOPICS,
  expect,
  listTopics,
  seedSessions,
  seedStreak,
  setScorerMode,
  test,
  VACCINES_TOPIC,
  VACCINES_TRANSCRIPT,
} from '../support';

const dailyTopic = VACCINES_TOPIC;
const MISTAKEN_TRANSCRIPT = `${VACCINES_TRANSCRIPT} Also, mRNA vaccines change your DNA.`;

function findLongestTopic(getText: (topic: Topic) => string): Topic {
  return BUNDLED_TOPICS.reduce((longest, topic) =>
    getText(topic).length > getText(longest).length ? topic : longest,
  );
}

test('a free session', async ({ phone, createUser, takeScreenshot }) => {
  const user = await createUser();
  await seedStreak(user, 4);
  await phone.open({ user, dailyTopic });
  await takeScreenshot('today-free');

  await phone.pressButton('Start studying');
  await phone.advanceClock(130);
  await takeScreenshot('study-running');
  await phone.pressButton('Cancel session');
  await takeScreenshot('study-cancel');
  await phone.pressButton('Keep going');
  await phone.pressButton('Close');
  await takeScreenshot('today-in-progress');
  await phone.pressButton('Continue studying');
  await phone.advanceClock(200);
  await takeScreenshot('study-ready-early');
  await phone.advanceClock(600);
  await takeScreenshot('study-time-up');
  await phone.finishStudy();

  await takeScreenshot('record-idle');
  await phone.setScripts({ recorder: { transcript: VACCINES_TRANSCRIPT } });
  await phone.startRecording();
  await takeScreenshot('record-first-seconds');
  await phone.advanceClock(25);
  await takeScreenshot('record-running');
  await phone.pressButton('Stop recording');
  await takeScreenshot('record-recorded');

  await phone.pressButton('Submit');
  await takeScreenshot('ad');
  await phone.closeAd();
  await takeScreenshot('result-passed');
  await phone.pressButton('Close');
  await takeScreenshot('today-done');
});

test('a Pro session', async ({ page, phone, createUser, takeScreenshot }) => {
  const user = await createUser({ proDays: 30 });
  await seedStreak(user, 11);
  await phone.open({ user, dailyTopic });
  await takeScreenshot('today-pro');
  await phone.getText('Science').click();
  await takeScreenshot('today-pro-category');
  await phone.getText('Any category').click();

  await phone.pressButton('Start studying');
  await phone.finishStudy();
  await phone.recordExplanation(MISTAKEN_TRANSCRIPT);
  await takeScreenshot('record-pro-recorded');
  await page.route('**/score', async (route) => {
    await takeScreenshot('result-pro-loading');
    await route.continue();
  });
  await phone.pressButton('Submit');
  await expect(phone.getText('Fix this first')).toBeVisible({ timeout: 30_000 });
  await takeScreenshot('result-pro');
  await phone.pressButton('Close');
  await takeScreenshot('today-pro-done');
});

test('a new medal', async ({ phone, createUser, takeScreenshot }) => {
  const user = await createUser();
  const earlierTopics = listTopics(dailyTopic.category, dailyTopic.difficulty).slice(-2);
  await seedSessions(
    user,
    earlierTopics.map((topic, index) => ({ daysAgo: index + 1, topic })),
  );
  await phone.open({ user, dailyTopic });
  await phone.completePractice();
  await expect(phone.getText(/Bronze medal/)).toBeVisible();
  await takeScreenshot('result-medal');
});

test('a result from before Pro', async ({ phone, createUser, takeScreenshot }) => {
  const user = await createUser({ proDays: 30 });
  await seedSessions(user, [{ daysAgo: 0, topic: dailyTopic }]);
  await phone.open({ user, dailyTopic });
  await phone.pressButton('See your result');
  await expect(phone.getButton('Get in-depth feedback')).toBeVisible();
  await takeScreenshot('result-before-pro');
});

test('a failed in-depth score', async ({ phone, createUser, takeScreenshot }) => {
  const user = await createUser({ proDays: 30 });
  await setScorerMode(user, 'timeout');
  await phone.open({ user, dailyTopic });
  await phone.completePractice();
  await takeScreenshot('result-fallback');
});

test('offline', async ({ phone, createUser, takeScreenshot }) => {
  await phone.open({ user: await createUser({ proDays: 30 }), dailyTopic });
  await phone.goOffline();
  await takeScreenshot('today-offline');
  await phone.completePractice();
  await takeScreenshot('result-pro-offline');
  await phone.pressButton('Close');
  await takeScreenshot('today-unsent');
});

test('a result that is not on the phone', async ({ page, phone, createUser, takeScreenshot }) => {
  const user = await createUser();
  await seedSessions(user, [{ daysAgo: 0, topic: VACCINES_TOPIC }]);
  await phone.open({ user, dailyTopic });
  await page.route('**/sessions/*', async (route) => {
    await takeScreenshot('result-loading');
    await route.abort();
  });
  await phone.pressButton('See your result');
  await expect(phone.getButton('Try again')).toBeVisible();
  await takeScreenshot('result-unavailable');
});

test('recording problems', async ({ page, phone, createUser, takeScreenshot }) => {
  await phone.open({
    user: await createUser(),
    dailyTopic,
    scripts: { recorder: { permission: 'denied' } },
  });
  await phone.pressButton('Start studying');
  await phone.finishStudy();
  await takeScreenshot('record-denied');

  await phone.setInBackground(true);
  await phone.setScripts({ recorder: { permission: 'granted' } });
  await phone.setInBackground(false);
  await phone.recordExplanation('');
  await takeScreenshot('record-no-words');

  await phone.setScripts({ recorder: { transcript: 'Something about germs, I think.' } });
  await phone.startRecording();
  await phone.advanceClock(20);
  await page.evaluate(() => window.saygist.recorder.interrupt());
  await takeScreenshot('record-interrupted');

  await phone.startRecording();
  await phone.pressButton('Close');
  await takeScreenshot('record-leave');
  await phone.pressButton('Keep recording');
  await phone.advanceClock(60);
  await expect(phone.getButton('Submit')).toBeVisible();
  await phone.recordExplanation('Something about germs, I think.');
  await takeScreenshot('record-no-retries');

  await phone.pressButton('Submit');
  await phone.closeAd();
  await takeScreenshot('result-not-passed');
});

test('transcription on the server', async ({ page, phone, createUser, takeScreenshot }) => {
  await phone.open({
    user: await createUser(),
    dailyTopic,
    scripts: { recorder: { support: 'none' } },
  });
  await phone.pressButton('Start studying');
  await phone.finishStudy();
  await takeScreenshot('record-server-transcription');

  await phone.recordExplanation(null);
  await phone.goOffline();
  await phone.pressButton('Submit');
  await takeScreenshot('result-transcript-offline');

  await page.route('**/transcription', async (route) => {
    await takeScreenshot('result-transcribing');
    await route.continue();
  });
  await phone.goOnline();
  await expect(phone.getButton('Record again')).toBeVisible({ timeout: 60_000 });
  await takeScreenshot('result-no-words');
  await phone.pressButton('Close');
  await takeScreenshot('today-no-words');
});

test('no way to transcribe', async ({ page, phone, createUser, takeScreenshot }) => {
  await page.route('**/config', async (route) => {
    const config = (await (await route.fetch()).json()) as ServerConfig;
    await route.fulfill({ json: { ...config, isTranscriptionAvailable: false } });
  });
  await phone.open({
    user: await createUser(),
    dailyTopic,
    scripts: { recorder: { support: 'none' } },
  });
  await phone.pressButton('Start studying');
  await phone.finishStudy();
  await expect(phone.getButton('Open settings')).toBeVisible();
  await takeScreenshot('record-no-transcription');
});

test('the longest content', async ({ phone, createUser, takeScreenshot }) => {
  const topic: Topic = {
    ...findLongestTopic(({ referenceSummary }) => referenceSummary),
    title: findLongestTopic(({ title }) => title).title,
    guideQuestions: findLongestTopic(({ guideQuestions }) => guideQuestions.join()).guideQuestions,
    relatedIds: [VACCINES_TOPIC.id],
  };
  await phone.open({
    user: await createUser(),
    topics: [topic, { ...VACCINES_TOPIC, title: topic.title }],
    dailyTopic: topic,
  });
  await takeScreenshot('today-longest');
  await phone.pressButton('Start studying');
  await takeScreenshot('study-longest');
  await phone.finishStudy();
  await takeScreenshot('record-longest');
  await phone.recordExplanation(topic.referenceSummary);
  await phone.pressButton('Submit');
  await phone.closeAd();
  await takeScreenshot('result-longest');
});
