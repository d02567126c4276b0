import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './test/browser/support/chromium';

// Playwright empties its output folder at the start, so each run has its own. Workers inherit it.
process.env.TEST_OUTPUT_DIR ??= `test-results/${process.pid}`;

export default defineConfig({
  testDir: 'test/browser',
  outputDir: process.env.TEST_OUTPUT_DIR,
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  // The default, half the cores, leaves a 2-core machine partly idle.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: LAUNCH_OPTIONS,
  },
});
