import { defineConfig } from '@playwright/test';
import { baseConfig, SMALL_PHONE, STANDARD_PHONE } from './e2e/support/config';
import type { HarnessOptions } from './e2e/support/fixtures';

export default defineConfig<HarnessOptions>(baseConfig, {
  testMatch: '*.screenshots.ts',
  timeout: 180_000,
  projects: [STANDARD_PHONE, SMALL_PHONE].flatMap((phone) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${colorScheme}-${phone.viewport.width}`,
      use: { ...phone, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
