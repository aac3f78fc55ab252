import { expect, test } from '../support';
import { findShownItem, seedAcceptedImport, typeAnswer, VOCABULARY } from '../support/notes';

test('vocabulary', async ({ browser, phone, createUser, takeScreenshot }) => {
  const user = await createUser();
  await seedAcceptedImport(browser, user, { title: 'Spanish food', items: VOCABULARY });
  await phone.open({ user, scripts: { answerRecognizer: { transcript: null } } });
  await phone.openTab('Plan');
  await phone.pressButton(/^Spanish food/);
  await takeScreenshot('test-overview-new');
  await phone.pressButton(/^Spoken-answer language/);
  await takeScreenshot('test-language');
  await phone.pressButton('English (UK)');

  await phone.pressButton('Start test');
  await takeScreenshot('test-question');
  await phone.pressButton('Answer by voice');
  await expect(phone.getButton('Open settings')).toBeVisible();
  await takeScreenshot('test-speech-failed');
  await typeAnswer(phone, 'pear');
  await takeScreenshot('test-incorrect');
  for (let answerCount = 0; answerCount < 3; answerCount += 1) {
    await phone.pressButton('Next');
    await typeAnswer(phone, (await findShownItem(phone, VOCABULARY)).a);
  }
  await takeScreenshot('test-correct');
  await phone.pressButton('Round options');
  await takeScreenshot('test-options');
  await phone.pressButton(/^End this round/);
  await takeScreenshot('test-result');
  await phone.pressButton('Done');
  await takeScreenshot('plan-test');
  await phone.pressButton(/^Spanish food/);
  await takeScreenshot('test-overview');
  await phone.goOffline();
  await phone.pressButton('Delete test');
  await takeScreenshot('test-delete');
  await phone.pressButton('Delete');
  await phone.getText(/We couldn’t reach SayGist/).scrollIntoViewIfNeeded();
  await takeScreenshot('test-delete-offline');
});

test('long content', async ({ browser, phone, createUser, takeScreenshot }) => {
  const user = await createUser();
  const item = {
    q: 'Why does the Moon always show the same face to the Earth, although it rotates on its axis?',
    a:
      'The Moon is tidally locked: the gravity of the Earth slowed its rotation until one turn on ' +
      'its axis took exactly as long as one orbit, so the same hemisphere always points towards ' +
      'the Earth and the far side is never seen from the ground.',
  };
  const title = 'Astronomy revision questions for the end-of-year examination';
  await seedAcceptedImport(browser, user, { title, items: [item] });
  await phone.open({ user });
  await phone.openTab('Plan');
  await phone.pressButton(/^Astronomy/);
  await takeScreenshot('test-overview-longest');
  await phone.pressButton('Start test');
  await typeAnswer(phone, 'It is locked by tides');
  await takeScreenshot('test-long-answer');
  await phone.pressButton('I was right');
  await phone.pressButton('See my score');
  await takeScreenshot('test-result-perfect');
});
