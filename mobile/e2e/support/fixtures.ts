import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { STANDARD_PHONE } from './config';
import { Phone } from './phone';
import { captureScreen } from './screenshots';
import { logInUser, type TestUser, type UserOptions } from './users';

const TIME_ZONES = ['Europe/London', 'America/Los_Angeles', 'Asia/Tokyo'];

export interface HarnessOptions {
  safeAreaInsets: { top: number; bottom: number };
}

interface HarnessFixtures {
  /** The app in the test's `page`. */
  phone: Phone;
  /** Returns another phone, with its own storage. */
  createPhone: () => Promise<Phone>;
  /** Returns a new user in the phone's time zone. */
  createUser: (options?: UserOptions) => Promise<TestUser>;
  takeScreenshot: (name: string) => Promise<void>;
  /** Fails the test when a page has thrown an uncaught error. */
  pageErrors: Error[];
}

/** Returns a zone in which midnight is hours away, so that no test sees the date change. */
function findDaytimeZone(): string | undefined {
  return TIME_ZONES.find((timeZone) => {
    const hour = Number(new Date().toLocaleString('en-GB', { timeZone, hour: 'numeric' }));
    return hour >= 6 && hour < 18;
  });
}

async function preparePage(
  page: Page,
  insets: HarnessOptions['safeAreaInsets'],
  pageErrors: Error[],
): Promise<Phone> {
  page.on('pageerror', (error) => pageErrors.push(error));
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return new Phone(page, devTools);
}

export const test = base.extend<HarnessOptions & HarnessFixtures>({
  safeAreaInsets: [STANDARD_PHONE.safeAreaInsets, { option: true }],
  timezoneId: findDaytimeZone(),

  pageErrors: async ({}, provide) => {
    const errors: Error[] = [];
    await provide(errors);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  phone: async ({ page, safeAreaInsets, pageErrors }, provide) => {
    await provide(await preparePage(page, safeAreaInsets, pageErrors));
  },

  createPhone: async ({ browser, safeAreaInsets, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return preparePage(await context.newPage(), safeAreaInsets, pageErrors);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  createUser: async ({ timezoneId }, provide) => {
    await provide((options) => logInUser({ timezone: timezoneId, ...options }));
  },

  takeScreenshot: async ({ page }, provide, { project }) => {
    await provide((name) => captureScreen(page, project.name, name));
  },
});

export { expect };
