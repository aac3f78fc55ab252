import { BUNDLED_TOPICS, countServerFiles, expect, seedProgram, test } from './support';
import {
  ANALYSIS_TIMEOUT,
  chooseFiles,
  createNotesFile,
  findShownItem,
  GEOLOGY_COURSE_HTML,
  openImport,
  reopenFromPlan,
  seedImport,
  submitPdf,
  typeAnswer,
  VOCABULARY,
  VOCABULARY_HTML,
  WATER_CYCLE_HTML,
} from './support/notes';

test('acceptance 9: a 3-page vocabulary PDF becomes a test that can be taken from Plan', async ({
  browser,
  phone,
  createUser,
}) => {
  await phone.open({ user: await createUser() });

  await submitPdf(phone, await createNotesFile(browser, 'unit-4.pdf', VOCABULARY_HTML));
  await expect(phone.getText('This looks like a test')).toBeVisible(ANALYSIS_TIMEOUT);
  await expect(phone.getText('3 pages read')).toBeVisible();
  await phone.pressButton('Add to Plan');
  await phone.pressButton(/^Spanish food, 18 items/);
  await phone.pressButton('Start test');
  for (let answerCount = 0; answerCount < VOCABULARY.length; answerCount += 1) {
    await typeAnswer(phone, (await findShownItem(phone, VOCABULARY)).a);
    await phone.pressButton(/^(Next|See my score)$/);
  }

  await expect(phone.getText('100%')).toBeVisible();
});

test('Plan scrolls to an accepted test that lies below its programs', async ({
  browser,
  phone,
  createUser,
}) => {
  const user = await createUser();
  for (const start of [0, 4, 8]) await seedProgram(user, BUNDLED_TOPICS.slice(start, start + 4));
  await phone.open({ user });
  await submitPdf(phone, await createNotesFile(browser, 'unit-4.pdf', VOCABULARY_HTML));

  await phone.getButton('Add to Plan').click(ANALYSIS_TIMEOUT);

  await expect(phone.getButton(/^Spanish food, 18 items/)).toBeInViewport({ ratio: 1 });
});

test('the title of a test stays in view when the keyboard shrinks the window', async ({
  browser,
  page,
  phone,
  createUser,
}) => {
  await phone.open({ user: await createUser() });
  await submitPdf(phone, await createNotesFile(browser, 'unit-4.pdf', VOCABULARY_HTML));
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await titleField.click(ANALYSIS_TIMEOUT);

  await page.setViewportSize({ width: 390, height: 480 });

  await expect(titleField).toBeInViewport({ ratio: 1 });
});

test('a photo is read, corrected and saved as a topic', async ({
  browser,
  page,
  phone,
  createUser,
}) => {
  await phone.open({ user: await createUser() });
  await openImport(phone);

  const photo = await createNotesFile(browser, 'page.jpg', WATER_CYCLE_HTML);
  await chooseFiles(phone, /^Choose photos/, [photo]);
  await phone.pressButton('Read my notes');
  await expect(phone.getText('This looks like a topic')).toBeVisible(ANALYSIS_TIMEOUT);
  await phone.pressButton(/^Correct the text/);
  const textField = page.getByRole('textbox', { name: 'Text of your notes' });
  await expect(textField).toHaveValue(/transpiration/);
  await textField.fill((await textField.inputValue()).replace('The water cycle', 'How rain forms'));
  await phone.pressButton('Rebuild from this text');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('How rain forms');
  await phone.pressButton('Add to Plan');

  await expect(phone.getButton(/How rain forms/)).toBeVisible();
});

test('an import resumes after a restart at every step', async ({
  browser,
  page,
  phone,
  createUser,
}) => {
  const user = await createUser();
  let isSocketHeld = true;
  await page.routeWebSocket('**/jobs/watch', (socket) => {
    if (!isSocketHeld) socket.connectToServer();
  });
  await phone.open({ user });
  await openImport(phone);
  await chooseFiles(phone, /^Attach a PDF/, [
    await createNotesFile(browser, 'unit-4.pdf', VOCABULARY_HTML),
  ]);
  await expect(phone.getText('Your PDF')).toBeVisible();

  await reopenFromPlan(phone, /^unit-4\.pdf, Draft/);
  await page.route('**/imports', (route) => route.abort(), { times: 1 });
  await phone.pressButton('Read my notes');
  await expect(phone.getButton('Try again')).toBeVisible();

  await reopenFromPlan(phone, /^unit-4\.pdf/);
  await expect(page.getByLabel('Uploading, done')).toBeVisible();
  isSocketHeld = false;

  await reopenFromPlan(phone, /^unit-4\.pdf/);
  await page.getByRole('textbox', { name: 'Title' }).fill('Kitchen words', ANALYSIS_TIMEOUT);
  await phone.pressButton('Edit la manzana, apple');
  await phone.pressButton('Remove item');

  await reopenFromPlan(phone, /^unit-4\.pdf, Ready to review/);
  await phone.pressButton('Add to Plan');

  await expect(phone.getButton(/^Kitchen words, 17 items/)).toBeVisible();
  expect((await user.api.listImports()).data).toHaveLength(1);
});

test('the type can be changed, and an edited program is saved', async ({
  browser,
  page,
  phone,
  createUser,
}) => {
  await phone.open({ user: await createUser() });
  await submitPdf(phone, await createNotesFile(browser, 'geology.pdf', GEOLOGY_COURSE_HTML));

  await page.getByRole('radio', { name: 'Topic' }).click(ANALYSIS_TIMEOUT);
  await expect(phone.getText(/key terms from your notes/)).toBeVisible();
  await page.getByRole('radio', { name: 'Program' }).click();
  await phone.pressButton(/^Edit step 1,/);
  await page.getByRole('textbox', { name: 'Step title' }).fill('What minerals are');
  await phone.pressButton('Done');
  await phone.pressButton('Add to Plan');

  await expect(phone.getText('Step 1 of 4')).toBeVisible();
  await expect(phone.getButton(/^Step 1, What minerals are/)).toBeVisible();
});

test('a failed import names its cause, and discarding it deletes its files', async ({
  browser,
  phone,
  createUser,
}) => {
  const user = await createUser();
  await phone.open({ user });
  const html = '<p style="break-before: page">A page of notes.</p>'.repeat(51);

  await submitPdf(phone, await createNotesFile(browser, 'book.pdf', html));
  await expect(phone.getText(/This PDF has 51 pages/)).toBeVisible(ANALYSIS_TIMEOUT);
  await phone.pressButton('Discard');
  await phone.pressButton('Discard import');

  await expect.poll(() => countServerFiles(user)).toBe(0);
});

test('an import from another phone can be finished from Settings', async ({
  browser,
  phone,
  createUser,
}) => {
  const user = await createUser();
  await seedImport(browser, user, VOCABULARY_HTML);
  await phone.open({ user });

  await phone.pressButton('Settings');
  await phone.pressButton(/^Imports and programs/);
  await phone.pressButton(/^Spanish food, Ready/);
  await expect(phone.getText('This looks like a test')).toBeVisible();
  await reopenFromPlan(phone, /^Spanish food, Ready/);
  await phone.pressButton('Add to Plan');

  await expect(phone.getButton(/^Spanish food, 18 items/)).toBeVisible();
});
