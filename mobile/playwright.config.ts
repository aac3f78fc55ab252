import { defineConfig } from '@playwright/test';
import { baseConfig, STANDARD_PHONE } from './e2e/support/config';
import type { HarnessOptions } from './e2e/support/fixtures';

export default defineConfig<HarnessOptions>(baseConfig, {
  testMatch: '*.spec.ts',
  use: STANDARD_PHONE,
});
