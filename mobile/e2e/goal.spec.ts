import { randomUUID } from 'node:crypto';
import goalTexts from '../src/locales/en/goal.json';
import type { Goal } from '../src/services/api/generated';
import { expect, getTopic, test, type Phone } from './support';

async function openGoal(phone: Phone): Promise<void> {
  await phone.openTab('Plan');
  await phone.pressButton('Set a goal');
}

async function submitGoal(phone: Phone, text: string): Promise<Goal> {
  await phone.page.getByRole('textbox', { name: 'What do you want to understand?' }).fill(text);
  const [response] = await Promise.all([
    phone.page.waitForResponse(
      (candidate) => candidate.url().endsWith('/goals') && candidate.request().method() === 'POST',
    ),
    phone.pressButton('Build my path'),
  ]);
  return (await response.json()) as Goal;
}

async function readStepTitles(phone: Phone): Promise<string[]> {
  await expect(phone.getButton('Add to Plan')).toBeVisible({ timeout: 30_000 });
  const labels = await phone
    .getButton(/^Edit step/)
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel ?? ''));
  return labels
    .sort((a, b) => a.localeCompare(b, 'en', { numeric: true }))
    .map((label) => label.replace(/^Edit step \d+, /, ''));
}

test('acceptance check 10: a goal becomes the current program, and passing completes its first step', async ({
  phone,
  createUser,
}) => {
  const user = await createUser();
  await phone.open({ user });
  await openGoal(phone);
  const { id: goalId } = await submitGoal(phone, 'how vaccines work');
  const titles = await readStepTitles(phone);
  const { program } = (await user.api.getGoal({ path: { goalId } })).data;
  const firstTopic = getTopic(program!.steps[0]!.topicId);

  expect(titles.length).toBeGreaterThanOrEqual(4);
  expect(titles.length).toBeLessThanOrEqual(12);
  expect(titles.indexOf('How vaccines work')).toBeGreaterThan(0);
  expect(firstTopic.difficulty).toBe(1);

  await phone.pressButton('Add to Plan');
  await expect(phone.getText(`Step 1 of ${titles.length}`)).toBeVisible();
  await expect(phone.getText(program!.books[0]!.title)).toBeVisible();

  await phone.pressButton(`Step 1, ${titles[0]}, You are here, Start`);
  await phone.completePractice(firstTopic.referenceSummary);
  await expect(phone.getButton(`Next · step 2, ${titles[1]}`)).toBeVisible();
  await phone.pressButton('Close');
  await expect(phone.getButton(`Step 2, ${titles[1]}, You are here, Start`)).toBeVisible();
});

test('a dragged step keeps its new position after a restart', async ({
  page,
  phone,
  createUser,
}) => {
  await phone.open({ user: await createUser() });
  await openGoal(phone);
  await submitGoal(phone, 'how vaccines work');
  const [first, second, third, ...rest] = await readStepTitles(phone);
  const expectedTitles = [second, third, first, ...rest];

  // The list ignores a drag until it has measured its rows and positioned them absolutely.
  await page
    .getByTestId('step-handle-1')
    .locator('xpath=ancestor::*[contains(@style, "absolute")]')
    .first()
    .waitFor();
  await page.getByTestId('step-handle-1').hover();
  const target = (await page.getByTestId('step-handle-3').boundingBox())!;
  await page.mouse.down();
  // The list activates the drag on a timer, and exposes no state to wait for.
  await page.waitForTimeout(500);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();
  await expect.poll(() => readStepTitles(phone)).toEqual(expectedTitles);

  await phone.reload();
  await phone.openTab('Plan');
  await phone.pressButton(/Your path is ready to review$/);
  expect(await readStepTitles(phone)).toEqual(expectedTitles);
});

test('a goal outside the library gets no path and keeps its text', async ({
  page,
  phone,
  createUser,
}) => {
  await phone.open({ user: await createUser() });
  await openGoal(phone);

  await submitGoal(phone, 'qwzx vbnm plkj');

  await expect(phone.getText('Our library doesn’t cover this yet')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('qwzx vbnm plkj');
});

test('every example goal gets a path', async ({ createUser }) => {
  const user = await createUser();
  for (const text of Object.values(goalTexts.examples)) {
    const { data: goal } = await user.api.createGoal({ body: { id: randomUUID(), text } });
    await expect
      .poll(async () => (await user.api.getGoal({ path: { goalId: goal.id } })).data.status, {
        message: text,
      })
      .toBe('ready');
  }
});
