import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';
import type { ProjectOptions } from './e2e/support/fixtures';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const SCREENSHOT_TEST_DIRECTORY = 'e2e/screenshots';

// Playwright empties its output directory at start, so simultaneous runs need one each. Workers
// load this file again, and inherit the variable.
process.env.TEST_RUN_ID ??= String(process.pid);

export default defineConfig<ProjectOptions>({
  outputDir: `test-results/${process.env.TEST_RUN_ID}`,
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: LARGE_PHONE,
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    {
      name: 'screenshots-light',
      testDir: SCREENSHOT_TEST_DIRECTORY,
      use: { deviceScaleFactor: 2 },
    },
    {
      name: 'screenshots-dark',
      testDir: SCREENSHOT_TEST_DIRECTORY,
      use: { deviceScaleFactor: 2, colorScheme: 'dark' },
    },
    {
      name: 'screenshots-french',
      testDir: SCREENSHOT_TEST_DIRECTORY,
      use: { deviceScaleFactor: 2, viewport: SMALL_PHONE, locale: 'fr-FR', language: 'fr' },
    },
  ],
});
