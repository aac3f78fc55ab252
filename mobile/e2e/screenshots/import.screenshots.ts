import { expect, test } from '../support';
import {
  ANALYSIS_TIMEOUT,
  chooseFiles,
  createNotesFile,
  GEOLOGY_COURSE_HTML,
  openImport,
  submitPdf,
  VOCABULARY_HTML,
  WATER_CYCLE_HTML,
} from '../support/notes';

test('photos', async ({ browser, page, phone, createUser, takeScreenshot }) => {
  await phone.open({
    user: await createUser(),
    scripts: { notesPicker: { cameraPermission: 'denied' } },
  });
  await openImport(phone);
  await takeScreenshot('import-empty');
  await phone.pressButton(/^Take photos/);
  await takeScreenshot('import-camera-denied');

  const photo = await createNotesFile(browser, 'page.jpg', WATER_CYCLE_HTML);
  await chooseFiles(phone, /^Choose photos/, [photo, photo, photo, photo]);
  await expect(phone.getButton('Page 4')).toBeVisible(ANALYSIS_TIMEOUT);
  await takeScreenshot('import-photos');
  await phone.pressButton('Page 2');
  await takeScreenshot('import-photo');
  await phone.pressButton('Done');
  await phone.goOffline();
  await takeScreenshot('import-offline');
  await phone.goOnline();

  await page.route('**/imports', (route) => route.abort(), { times: 1 });
  await phone.pressButton('Read my notes');
  await expect(phone.getButton('Try again')).toBeVisible();
  await takeScreenshot('import-upload-failed');
  await phone.pressButton('Try again');
  await expect(page.getByLabel('Uploading, done')).toBeVisible();
  await takeScreenshot('import-progress');
  await expect(phone.getButton('Add to Plan')).toBeVisible(ANALYSIS_TIMEOUT);
  await takeScreenshot('import-topic');
});

test('test preview', async ({ browser, phone, createUser, takeScreenshot }) => {
  await phone.open({ user: await createUser() });
  await openImport(phone);
  const pdf = await createNotesFile(browser, 'spanish-unit-4.pdf', VOCABULARY_HTML);
  await chooseFiles(phone, /^Attach a PDF/, [pdf]);
  await takeScreenshot('import-pdf');
  await phone.pressButton('Read my notes');
  await expect(phone.getButton('Add to Plan')).toBeVisible(ANALYSIS_TIMEOUT);
  await takeScreenshot('import-test');
  await phone.pressButton('Edit la manzana, apple');
  await takeScreenshot('import-item');
  await phone.pressButton('Save');
  await phone.pressButton('Add an item');
  await phone.pressButton('Save');
  await takeScreenshot('import-item-invalid');
  await phone.pressButton('Discard item');
  await phone.pressButton(/^Correct the text/);
  await takeScreenshot('import-correction');
  await phone.pressButton('Back');
  await phone.goOffline();
  await takeScreenshot('import-test-offline');
  await phone.pressButton('Close');
  await takeScreenshot('plan-import-draft');
});

test('program preview', async ({ browser, page, phone, createUser, takeScreenshot }) => {
  await phone.open({ user: await createUser() });
  await submitPdf(phone, await createNotesFile(browser, 'geology.pdf', GEOLOGY_COURSE_HTML));
  await page.getByRole('radio', { name: 'Program' }).click(ANALYSIS_TIMEOUT);
  await expect(phone.getButton(/^Edit step 2,/)).toBeVisible();
  await takeScreenshot('import-program');
  await phone.pressButton(/^Edit step 2,/);
  await takeScreenshot('import-step');
  await phone.pressButton('Done');
  await page.route('**/rebuild', () => {});
  await page.getByRole('radio', { name: 'Topic' }).click();
  await takeScreenshot('import-rebuilding');
});

test('failure', async ({ browser, phone, createUser, takeScreenshot }) => {
  await phone.open({ user: await createUser() });
  await submitPdf(phone, await createNotesFile(browser, 'title-page.pdf', '<h1>Geology</h1>'));
  await expect(phone.getButton('Try again')).toBeVisible(ANALYSIS_TIMEOUT);
  await takeScreenshot('import-failed');
  await phone.pressButton('Discard');
  await takeScreenshot('import-discard');
});
