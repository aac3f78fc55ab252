import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test, VACCINES_TOPIC } from './support';
import { createLaunchOptions, OUTPUT_DIRECTORY } from './support/config';

const SPEECH_PATH = path.join(OUTPUT_DIRECTORY, 'explanation.wav');
const EXPLANATION =
  'A vaccine trains the immune system. The body makes antibodies against the virus, ' +
  'and memory cells remember it, so the next infection is stopped much faster.';

// Chromium takes the file as a launch argument, which Playwright allows only for a whole file.
test.use({
  permissions: ['microphone'],
  launchOptions: createLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${SPEECH_PATH}`,
  ]),
});

test.beforeAll(() => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync('flite', ['-voice', 'rms', '-t', EXPLANATION, '-o', SPEECH_PATH]);
});

test('the server transcribes an explanation spoken into the microphone', async ({
  page,
  phone,
  createUser,
}) => {
  test.slow();
  await phone.open({ user: await createUser(), topics: [VACCINES_TOPIC], usesMicrophone: true });
  await phone.pressButton('Start studying');
  await phone.finishStudy();

  await phone.startRecording();
  await expect(phone.getText(/^4[0-6]$/)).toBeVisible({ timeout: 30_000 });
  await phone.pressButton('Stop recording');
  await phone.pressButton('Submit');

  await expect(phone.getText('Test ad')).toBeVisible({ timeout: 120_000 });
  await phone.closeAd();
  await expect(page.getByTestId('covered-terms')).toContainText('immune system');
});
