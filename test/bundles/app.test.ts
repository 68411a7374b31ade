import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from './expo-cli';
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

  test("contains Firebase Auth's React Native build, which persists the session", () => {
    expect(sources).toContainEqual(expect.stringContaining('/@firebase/auth/dist/rn/'));
  });
});
