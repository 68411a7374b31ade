import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

/** Server tests share one Firestore emulator, whose transaction locks time out under load. */
const MAX_WORKERS = 4;
const exclude = ['**/node_modules/**', '**/dist/**', '.dev/**', '.cache/**'];
const needEmulators = '**/*.server.test.ts';
const bundles = 'test/bundles/**/*.test.ts';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    env: { METADATA_SERVER_DETECTION: 'none' },
    silent: 'passed-only',
    // One core is left for the Firestore emulator, unless that would leave a single worker.
    maxWorkers: Math.min(Math.max(availableParallelism() - 1, 2), MAX_WORKERS),
    experimental: { fsModuleCache: true, fsModuleCachePath: '.cache/vitest' },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: [...exclude, needEmulators, bundles, '**/*.native.test.*'],
          testTimeout: 120_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: [needEmulators],
          exclude,
          // Each test world has its own project, so files can share a worker's loaded modules.
          isolate: false,
          globalSetup: 'test/support/emulators.ts',
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
      {
        extends: true,
        test: { name: 'bundles', include: [bundles], testTimeout: 900_000, hookTimeout: 900_000 },
      },
    ],
  },
});
