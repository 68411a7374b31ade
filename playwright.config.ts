import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { MAX_JOURNEY_WORKERS } from '@urjapath/dev-server/ports';
import type { WorkerOptions } from './test/support/journeys';
import { PHONE } from './test/support/journeys/settings';

// One core is left for the Firestore emulator, unless that would leave a single worker.
const workerCount = Math.min(Math.max(availableParallelism() - 1, 2), MAX_JOURNEY_WORKERS);

/** Journeys that match `pattern` run on the Functions emulator, and the others in process. */
function splitByRuntime(pattern: RegExp) {
  const use = { functionsRuntime: 'emulator' } as const;
  return [
    { name: 'emulator', grep: pattern, use, workers: 1 },
    { name: 'in-process', grepInvert: pattern },
  ];
}

const emulatorPattern = process.env.URJAPATH_FUNCTIONS_EMULATOR;

export default defineConfig<object, WorkerOptions>({
  testDir: 'test/journeys',
  globalSetup: './test/support/journeys/global-setup.ts',
  ...(emulatorPattern && { projects: splitByRuntime(new RegExp(emulatorPattern)) }),
  workers: workerCount,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: PHONE,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
