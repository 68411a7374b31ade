import { defineConfig } from '@playwright/test';
import journeysConfig from '../../playwright.config';

export default defineConfig(journeysConfig, {
  testDir: '.',
  globalSetup: '../support/journeys/global-setup.ts',
});
