import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { RecommendedBook } from '../../src/domain/types';
import type { Goal } from '../../src/services/api/generated';
import {
  BUNDLED_TOPICS,
  expect,
  seedProgram,
  seedSessions,
  test,
  VACCINES_TOPIC,
  type Phone,
} from '../support';

const stepTopics = BUNDLED_TOPICS.slice(0, 7);
const longestTopics = [...BUNDLED_TOPICS]
  .sort((a, b) => b.title.length - a.title.length)
  .slice(0, 12);
const BOOKS: RecommendedBook[] = [
  {
    title: 'Immune',
    author: 'Philipp Dettmer',
    note: 'An illustrated tour of the immune system.',
    source: 'catalogue',
  },
  { title: 'The Body', author: 'Bill Bryson', note: '', source: 'general' },
  {
    title: 'On Immunity',
    author: 'Eula Biss',
    note: 'Why people fear vaccines.',
    source: 'suggestion',
  },
  { title: 'Lecture handbook, chapter 4', author: '', note: '', source: 'notes' },
];

async function openGoal(phone: Phone): Promise<void> {
  await phone.openTab('Plan');
  await phone.pressButton('Set a goal');
}

async function submitGoal(phone: Phone, text: string): Promise<void> {
  await phone.page.getByRole('textbox').fill(text);
  await phone.pressButton('Build my path');
}

async function stubGoal(page: Page, fields: Partial<Goal>): Promise<void> {
  await page.route('**/goals', (route) =>
    route.fulfill({
      json: {
        program: null,
        error: null,
        nearestSubjects: [],
        ...route.request().postDataJSON(),
        ...fields,
      },
    }),
  );
}

test('Goal', async ({ page, phone, createUser, takeScreenshot }) => {
  const user = await createUser();
  await phone.open({ user });
  await phone.openTab('Plan');
  await takeScreenshot('plan-empty');
  await phone.pressButton('Set a goal');
  await takeScreenshot('goal-empty');
  await submitGoal(phone, 'why');
  await takeScreenshot('goal-too-short');
  await submitGoal(phone, 'how to train a puppy to sit');
  await expect(phone.getText('Our library doesn’t cover this yet')).toBeVisible();
  await takeScreenshot('goal-not-covered');

  await stubGoal(page, {
    status: 'failed',
    error: { code: 'goal_not_covered', message: 'Not covered.' },
    nearestSubjects: ['Evolution and genetics', 'Psychology', 'The brain and the nervous system'],
  });
  await phone.pressButton('Build my path');
  await expect(phone.getButton('Psychology')).toBeVisible();
  await takeScreenshot('goal-nearest-subjects');
  await page.unroute('**/goals');

  await phone.goOffline();
  await submitGoal(phone, 'how vaccines work');
  await takeScreenshot('goal-offline');
  await seedSessions(user, [{ daysAgo: 1, topic: VACCINES_TOPIC }]);
  await phone.goOnline();
  await expect(phone.getText(/We couldn’t reach SayGist/)).toBeVisible();
  await takeScreenshot('goal-failed');

  await phone.pressButton('Try again');
  await expect(phone.getText('Already passed')).toBeVisible();
  await takeScreenshot('goal-preview');
  await phone.pressButton(/^Edit step 2,/);
  await takeScreenshot('goal-step-sheet');
  await phone.pressButton('Done');
  await page
    .getByRole('button', { name: /^Remove / })
    .first()
    .click();
  await takeScreenshot('goal-step-removed');
  await phone.pressButton('Close');
  await takeScreenshot('plan-goal-draft');
});

test('Goal with a language model', async ({ page, phone, createUser, takeScreenshot }) => {
  const config = { isTranscriptionAvailable: true, usesLanguageModel: true, identityProviders: [] };
  await page.route('**/config', (route) => route.fulfill({ json: config }));
  await page.routeWebSocket('**/jobs/watch', () => {});
  await phone.open({ user: await createUser() });
  await openGoal(phone);
  await page.getByRole('textbox').fill('Why Rome fell');
  await takeScreenshot('goal-language-model');
  await stubGoal(page, { status: 'running' });
  await phone.pressButton('Build my path');
  await expect(phone.getText('Choosing steps and books')).toBeVisible();
  await takeScreenshot('goal-planning');
  await phone.pressButton('Cancel');

  const steps = longestTopics.map(({ id, title }) => ({ topicId: id, title }));
  const title = 'Why sourdough bread rises, tastes sour and keeps longer than other bread';
  await stubGoal(page, { status: 'ready', program: { title, steps, books: BOOKS, topics: [] } });
  await phone.pressButton('Build my path');
  await expect(phone.getButton('Add to Plan')).toBeVisible();
  await takeScreenshot('goal-preview-longest');
  await phone.pressButton('Add to Plan');
  await takeScreenshot('plan-longest');
  await phone.pressButton(/^Why sourdough/);
  await expect(phone.getText('Added to your Plan')).not.toBeInViewport();
  await takeScreenshot('program-longest');
});

test('Plan and Program', async ({ page, phone, createUser, takeScreenshot }) => {
  const user = await createUser();
  await seedProgram(user, stepTopics, { books: BOOKS });
  await seedProgram(user, BUNDLED_TOPICS.slice(20, 24), { title: 'A finished path' });
  await seedSessions(user, [
    ...stepTopics.slice(0, 2).map((topic) => ({ daysAgo: 1, topic })),
    ...BUNDLED_TOPICS.slice(20, 24).map((topic, index) => ({ daysAgo: 9 - index, topic })),
    { daysAgo: 3, score: 55 },
  ]);
  const savedTopic = {
    ...VACCINES_TOPIC,
    id: randomUUID(),
    title: 'Enzymes and activation energy',
    source: 'user',
    isStandalone: true,
  };
  await page.route('**/changes?*', async (route) => {
    const changes = (await (await route.fetch()).json()) as object;
    await route.fulfill({ json: { ...changes, topics: [savedTopic] } });
  });
  await phone.open({ user });
  await expect(phone.getButton(/^Explain again/)).toBeVisible();
  await takeScreenshot('today-up-next');
  await phone.openTab('Plan');
  await takeScreenshot('plan-filled');
  await phone.pressButton('Add to your Plan');
  await takeScreenshot('plan-add-sheet');
  await phone.pressButton('Dismiss');
  await phone.pressButton(/^Immune, Philipp/);
  await takeScreenshot('plan-books-sheet');
  await phone.pressButton('Dismiss');
  await phone.pressButton(/^How the body defends itself/);
  await takeScreenshot('program-active');
  await phone.goOffline();
  await phone.pressButton('Rename program');
  await page.getByRole('textbox').fill('Immunity');
  await takeScreenshot('program-rename');
  await phone.pressButton('Done');
  await phone.pressButton('Back');
  await takeScreenshot('plan-offline');
  await phone.pressButton(/^A finished path/);
  await takeScreenshot('program-finished');
  await phone.pressButton('Delete program');
  await takeScreenshot('program-delete');
});

test('Plan before the first pull', async ({ page, phone, createUser, takeScreenshot }) => {
  await page.route(
    '**/changes*',
    async (route) => {
      await phone.openTab('Plan');
      await takeScreenshot('plan-loading');
      await route.continue();
    },
    { times: 1 },
  );
  await phone.open({ user: await createUser() });
});

test('a step that was not passed', async ({ phone, createUser, takeScreenshot }) => {
  const user = await createUser();
  await seedProgram(user, stepTopics);
  await seedSessions(user, [{ daysAgo: 0, topic: stepTopics[0], score: 40 }]);
  await phone.open({ user });
  await phone.openTab('Plan');
  await takeScreenshot('plan-step-not-passed');
  await phone.pressButton(/^Skip step/);
  await takeScreenshot('plan-skip-sheet');
});

test('Result of a review', async ({ phone, createUser, takeScreenshot }) => {
  const user = await createUser();
  await seedProgram(user, stepTopics);
  await seedSessions(user, [{ daysAgo: 3, topic: VACCINES_TOPIC, score: 50 }]);
  await phone.open({ user });
  await phone.pressButton(/^Explain again/);
  await phone.completePractice();
  await expect(phone.getText('New this time')).toBeVisible();
  await takeScreenshot('result-comparison');
  await phone.pressButton('Close');
  await phone.openTab('Plan');
  await takeScreenshot('plan-up-to-date');
});

test('Result that finishes a program, for a Pro user', async ({
  phone,
  createUser,
  takeScreenshot,
}) => {
  const user = await createUser({ proDays: 30 });
  await seedProgram(user, stepTopics.slice(0, 3));
  const [sessionId = ''] = await seedSessions(user, [
    {
      daysAgo: 3,
      topic: VACCINES_TOPIC,
      score: 20,
      transcript: 'Some vaccines need a booster, because the protection fades over the years.',
    },
    ...stepTopics.slice(1, 3).map((topic) => ({ daysAgo: 1, topic })),
  ]);
  await user.api.scoreSession({ path: { sessionId } });
  await phone.open({ user });
  await phone.pressButton(/^Explain again/);
  await phone.completePractice();
  await expect(phone.getText('Program complete')).toBeVisible();
  await takeScreenshot('result-program-complete');
});
