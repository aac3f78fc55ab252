import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';
import { MIN_STUDY_SECONDS } from '../../src/domain/practice/activeSession';
import type { Topic } from '../../src/domain/types';
import type { Changes } from '../../src/services/api/generated';
import { getServerUrl } from './config';
import {
  applyLaunchState,
  createStoredValues,
  type AccountOptions,
  type FakeScripts,
} from './launch';
import { VACCINES_TRANSCRIPT } from './topics';
import type { TestUser } from './users';

const LOAD_TIMEOUT_MS = 60_000;
const METERING_DURATION_MS = 1000;
const AD_DURATION_SECONDS = 5;

export interface OpenOptions extends AccountOptions {
  /** Without a user, the app opens on Welcome. */
  user?: TestUser;
  /** Replaces the built-in topics. With one topic, Today offers that one. */
  topics?: Topic[];
  /** Applied before the first render, and again after each reload. */
  scripts?: FakeScripts;
  /** Uses the browser's microphone instead of scripted transcripts. */
  usesMicrophone?: boolean;
}

/** The app in one browser context, with the actions that many tests share. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly devTools: CDPSession,
  ) {}

  /** With a `user`, resolves once the app has pulled that user's data. Call it once. */
  async open(options: OpenOptions = {}): Promise<void> {
    const { user, topics, scripts = {} } = options;
    await this.page.addInitScript(applyLaunchState, {
      options: {
        apiUrl: getServerUrl('E2E_API_URL'),
        recorder: options.usesMicrophone ? undefined : ('fake' as const),
        topics,
      },
      scripts,
      storedValues: user ? await createStoredValues(user, options) : [],
    });
    await Promise.all([user && this.waitForPull(), this.reload()]);
  }

  /** Restarts the app with its stored data. The clock keeps its adjustment. */
  async reload(): Promise<void> {
    const options = { timeout: LOAD_TIMEOUT_MS };
    const [bundle] = await Promise.all([
      this.page.waitForResponse(
        (response) => response.request().resourceType() === 'script',
        options,
      ),
      this.page.goto(getServerUrl('E2E_APP_URL'), options),
    ]);
    if (bundle.status() >= 400) {
      throw new Error(`The bundle request failed with status ${bundle.status()}. See Metro's log.`);
    }
    await this.page.getByRole('button').first().waitFor();
  }

  /** Resolves when the last page of the next pull has arrived. */
  async waitForPull(): Promise<void> {
    await this.page.waitForResponse(
      async (response) =>
        new URL(response.url()).pathname === '/changes' &&
        response.request().method() === 'GET' &&
        response.ok() &&
        !((await response.json()) as Changes).hasMore,
      { timeout: LOAD_TIMEOUT_MS },
    );
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores the screens under the top one, which stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async openTab(name: 'Today' | 'Plan' | 'Medals'): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async advanceClock(seconds: number): Promise<void> {
    await this.page.evaluate((ms) => window.saygist.clock.advance(ms), seconds * 1000);
  }

  async setScripts(scripts: FakeScripts): Promise<void> {
    await this.page.evaluate((entries) => {
      const controls = window.saygist as unknown as Record<string, { script: object }>;
      for (const [name, script] of entries) Object.assign(controls[name]!.script, script);
    }, Object.entries(scripts));
  }

  /** Only the API becomes unreachable: a phone still has the app's files, so `reload` works. */
  private async setOffline(offline: boolean): Promise<void> {
    const conditions = { offline, latency: 0, downloadThroughput: -1, uploadThroughput: -1 };
    const urlPattern = `*://${new URL(getServerUrl('E2E_API_URL')).host}/*`;
    await this.devTools.send('Network.enable');
    await this.devTools.send('Network.emulateNetworkConditionsByRule', {
      matchedNetworkConditions: offline ? [{ urlPattern, ...conditions }] : [],
    });
    await this.devTools.send('Network.overrideNetworkState', conditions);
  }

  async goOffline(): Promise<void> {
    await this.setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.setOffline(false);
  }

  async setInBackground(isInBackground: boolean): Promise<void> {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isInBackground ? 'hidden' : 'visible',
    );
  }

  /** From Study to Record. */
  async finishStudy(): Promise<void> {
    await expect(this.getText('Find out')).toBeVisible();
    await this.advanceClock(MIN_STUDY_SECONDS);
    await this.pressButton(/^(Ready early|Explain it now)$/);
  }

  async startRecording(): Promise<void> {
    await this.pressButton(/^(Record|Retry · \d left)$/);
    await expect(this.getText('seconds left')).toBeVisible();
  }

  /** On Record. A null `transcript` leaves the transcription to the server. */
  async recordExplanation(transcript: string | null = VACCINES_TRANSCRIPT): Promise<void> {
    await this.setScripts({ recorder: { transcript } });
    await this.startRecording();
    // Without a transcript, a capture with too few level samples is rejected as silent.
    if (transcript === null) await this.page.waitForTimeout(METERING_DURATION_MS);
    await this.advanceClock(35);
    await this.pressButton('Stop recording');
  }

  async closeAd(): Promise<void> {
    await expect(this.getText('Test ad')).toBeVisible();
    await this.advanceClock(AD_DURATION_SECONDS);
    await this.pressButton('See my result');
  }

  /** From Today or Study to the scored Result, past the ad of a free user. */
  async completePractice(transcript = VACCINES_TRANSCRIPT): Promise<void> {
    const startButton = this.getButton('Start studying');
    await expect(startButton.or(this.getText('Find out')).first()).toBeVisible();
    if (await startButton.isVisible()) await startButton.click();
    await this.finishStudy();
    await this.recordExplanation(transcript);
    await this.pressButton('Submit');

    const ad = this.getText('Test ad');
    const transcriptHeading = this.getText('What you said');
    await expect(ad.or(transcriptHeading)).toBeVisible({ timeout: 30_000 });
    if (await ad.isVisible()) await this.closeAd();
    await expect(transcriptHeading).toBeVisible();
  }
}
