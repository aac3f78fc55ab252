import type { LaunchOptions, PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const STANDARD_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
export const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

function findChromium(): string {
  const searchDirectories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_NAMES.flatMap((name) =>
      searchDirectories.map((directory) => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export function createLaunchOptions(extraArgs: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
      ...extraArgs,
    ],
  };
}

/** Playwright copies a named group of `readyPattern` into the environment. */
function describeServer(scriptName: string, readyPattern: RegExp) {
  return {
    name: scriptName,
    command: `node --import tsx scripts/${scriptName}.ts`,
    cwd: ROOT_DIRECTORY,
    wait: { stdout: readyPattern },
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 } as const,
  };
}

const apiServer = describeServer('serveTestApi', /SayGist API: (?<E2E_API_URL>\S+)\n/);
const appServer = describeServer('serveTestApp', /Serving the app at (?<E2E_APP_URL>\S+)\/\n/);

export function getServerUrl(variableName: 'E2E_API_URL' | 'E2E_APP_URL'): string {
  const url = process.env[variableName];
  if (!url) throw new Error(`${variableName} is not set, so its server has not started.`);
  return url;
}

// Workers load this file again and inherit the id, so concurrent runs keep separate output.
process.env.E2E_RUN_ID ??= String(process.pid);
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results', process.env.E2E_RUN_ID);

export const baseConfig: PlaywrightTestConfig = {
  testDir: path.resolve(__dirname, '..'),
  outputDir: OUTPUT_DIRECTORY,
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  webServer: [
    ...(process.env.E2E_API_URL ? [] : [apiServer]),
    ...(process.env.E2E_APP_URL ? [] : [appServer]),
  ],
  use: {
    launchOptions: createLaunchOptions(),
    actionTimeout: 20_000,
    hasTouch: true,
    locale: 'en-GB',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
};
