import { defineConfig } from '@playwright/test';
import { appUrl, PHONE } from './test/support/journeys/settings';

export default defineConfig({
  testDir: 'test/journeys',
  globalSetup: './test/support/journeys/global-setup.ts',
  // Journeys share one backend and its clock, which is reset before each.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: appUrl,
    viewport: PHONE,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
