import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { isDevCode, root, sourcesOf } from './sources';

const projectDirectory = join(root, 'apps/back-office');
const outputDirectory = join(root, '.cache/back-office-build');

const VALID_SETTINGS = {
  VITE_FIREBASE_PROJECT_ID: 'demo-bundle',
  VITE_FIREBASE_API_KEY: 'bundle',
  VITE_FIREBASE_APP_ID: 'bundle',
  VITE_FUNCTIONS_URL: '',
};

function buildSite(overrides = {}) {
  const args = ['build', '--sourcemap', '--emptyOutDir', '--outDir', outputDirectory];
  return promisify(execFile)('npx', ['--no', '--', 'vite', ...args], {
    cwd: projectDirectory,
    env: { ...process.env, NODE_ENV: 'production', ...VALID_SETTINGS, ...overrides },
  });
}

test('the production back office builds, and contains nothing from dev/', async () => {
  await buildSite();
  const sources = sourcesOf(outputDirectory);
  expect(sources).toContain('apps/back-office/main.ts');
  expect(sources.filter(isDevCode)).toEqual([]);
});

test('the back office build fails, and names each invalid setting', async () => {
  await expect(
    buildSite({ VITE_FIREBASE_API_KEY: '', VITE_FUNCTIONS_URL: 'not a url' }),
  ).rejects.toThrow(/VITE_FIREBASE_API_KEY[^]*VITE_FUNCTIONS_URL/);
});
