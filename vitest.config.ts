import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const exclude = ['**/node_modules/**', '**/dist/**', '.dev/**', '.cache/**'];
const needEmulators = '**/*.server.test.ts';
const bundles = 'test/bundles/**/*.test.ts';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    env: { METADATA_SERVER_DETECTION: 'none' },
    silent: 'passed-only',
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
          globalSetup: 'test/support/emulators.ts',
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      {
        extends: true,
        test: { name: 'bundles', include: [bundles], testTimeout: 900_000, hookTimeout: 900_000 },
      },
    ],
  },
});
