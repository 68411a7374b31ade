import { join } from 'node:path';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { launchAndroidBundle } from './android/launch';
import { createStoredData, SAVED_STATION_NAME } from './android/stored-data';
import { getAndroidBundlePath, runExpo } from './expo-cli';
import { isDevCode, root, sourcesOf } from './sources';

const outputDirectory = join(root, 'apps/mobile/dist/checked');

beforeAll(async () => {
  // Hermes's compiler does not run on every machine, and adds nothing to what is checked here.
  const options = ['--source-maps', '--no-bytecode', '--no-minify'];
  await runExpo('apps/mobile', ['export', ...options, '--output-dir', outputDirectory]);
});

describe.each(['android', 'ios'])('the production bundle for %s', (platform) => {
  let sources: string[];
  beforeAll(() => {
    sources = sourcesOf(join(outputDirectory, '_expo/static/js', platform));
  });

  test('contains the production entry', () => {
    expect(sources).toContain('apps/mobile/production-app.ts');
  });

  test('contains nothing from dev/', () => {
    expect(sources.filter(isDevCode)).toEqual([]);
  });

  test.each(['@rnmapbox/maps', '@bugsnag/expo', 'react-native-nfc-manager', 'expo-notifications'])(
    'contains %s',
    (library) => {
      expect(sources).toContainEqual(expect.stringContaining(`node_modules/${library}/`));
    },
  );

  // With both its CommonJS and ES builds, Auth registers on one and the app looks in the other.
  test('contains one build of @firebase/app', () => {
    expect(sources.filter((source) => source.includes('/@firebase/app/'))).toHaveLength(1);
  });

  test.each(['/react-hook-form/', '/redux-toolkit.'])('contains one build of %s', (pathPart) => {
    expect(sources.filter((source) => source.includes(pathPart))).toHaveLength(1);
  });

  test('contains no translation or town list', () => {
    expect(sources.filter((source) => /strings\/locales|towns/.test(source))).toEqual([
      'packages/strings/locales/en.json',
    ]);
  });

  test("contains neither the server's request table nor its road graph", () => {
    expect(sources.filter((source) => /domain\/src\/(requests|roads)\//.test(source))).toEqual([]);
  });

  test("contains Firebase Auth's React Native build, which persists the session", () => {
    expect(sources).toContainEqual(expect.stringContaining('/@firebase/auth/dist/rn/'));
  });
});

// Inline requires change when modules are evaluated, which only the real bundle shows.
describe('the Android bundle, run with native stubs', () => {
  function launchApp({ storage = createStoredData(), isConnected = true } = {}) {
    const app = launchAndroidBundle(getAndroidBundlePath(outputDirectory), storage, isConnected);
    onTestFinished(app.stop);
    const findEvaluated = (pattern: RegExp) =>
      app.evaluatedModules.map(({ path }) => path).filter((path) => pattern.test(path));
    return { ...app, findEvaluated };
  }

  test('shows a saved station before evaluating Firebase', async () => {
    const app = launchApp();
    await app.waitForView(SAVED_STATION_NAME);
    expect(app.findEvaluated(/firebase/)).toEqual([]);
  });

  test('completes a launch without evaluating zod or other screens', async () => {
    const app = launchApp();
    await app.waitForView('Show list');
    await expect.poll(() => app.findEvaluated(/\/axios\//), { timeout: 30_000 }).not.toEqual([]);
    expect(app.findEvaluated(/\/zod\/|screens\/.*-screen\.tsx/)).toEqual([
      '/apps/mobile/src/screens/map/map-screen.tsx',
    ]);
  });

  test('leads from Onboarding to the map', async () => {
    const app = launchApp({ storage: new Map() });
    await app.pressView('Continue as guest');
    await app.waitForView('Show list');
    expect(app.errors).toEqual([]);
  });

  test('loads a form and its schema on first use', async () => {
    // Online, the form would wait for the server's sign-in methods.
    const app = launchApp({ isConnected: false });
    await app.pressView('Account');
    await app.pressView('Sign in');
    await app.waitForView('Mobile number');
    expect(app.errors).toEqual([]);
  });

  test('loads the town list on first use', async () => {
    const app = launchApp({ isConnected: false });
    await app.enterText('Search stations or places', 'Mysore');
    await app.waitForView('Mysuru · Karnataka');
    expect(app.errors).toEqual([]);
  });

  test('loads a language on first use', async () => {
    const app = launchApp();
    await app.pressView('Account');
    await app.pressView('Language');
    await app.pressView('தமிழ்');
    await app.waitForView('கணக்கு');
    expect(app.errors).toEqual([]);
  });
});
