import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import { isDevCode, root, sourcesOf } from './sources';

const app = join(root, 'apps/mobile');
const output = join(app, 'dist/checked');

const settings = {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-bundle',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'bundle',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'bundle',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.bundle',
  EXPO_PUBLIC_BUGSNAG_API_KEY: '0'.repeat(32),
};

function expo(args: string[], changes = {}) {
  const quiet = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  return promisify(execFile)('npx', ['--no', '--', 'expo', ...args], {
    cwd: app,
    env: { ...process.env, NODE_ENV: 'production', ...quiet, ...settings, ...changes },
  });
}

describe('the production export', () => {
  beforeAll(async () => {
    // Hermes's compiler does not run on every machine, and adds nothing to what is checked here.
    await expo(['export', '--source-maps', '--no-bytecode', '--no-minify', '--output-dir', output]);
  });

  test.each(['android', 'ios'])(
    'for %s holds the real adapters and nothing from dev/',
    (platform) => {
      const sources = sourcesOf(join(output, '_expo/static/js', platform));
      expect(sources).toContain('apps/mobile/production-app.ts');
      expect(sources.filter(isDevCode)).toEqual([]);

      const libraries = [
        '@rnmapbox/maps',
        '@bugsnag/expo',
        'react-native-nfc-manager',
        'expo-notifications',
      ];
      const missing = libraries.filter(
        (name) => !sources.some((source) => source.includes(`node_modules/${name}/`)),
      );
      expect(missing).toEqual([]);
    },
  );
});

test('an export stops, and names the settings, when one is missing or is a secret token', async () => {
  const wrong = { EXPO_PUBLIC_FIREBASE_API_KEY: '', EXPO_PUBLIC_MAPBOX_TOKEN: 'sk.secret' };
  await expect(expo(['export', '--output-dir', `${output}-refused`], wrong)).rejects.toThrow(
    /EXPO_PUBLIC_FIREBASE_API_KEY[^]*EXPO_PUBLIC_MAPBOX_TOKEN/,
  );
});

test('the app asks for no microphone, storage or always-on location', async () => {
  const config = JSON.parse((await expo(['config', '--type', 'introspect', '--json'])).stdout);
  const android = config._internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }: any) => $['tools:node'] !== 'remove')
    .map(({ $ }: any) => $['android:name']);
  const asked: string[] = [...android, ...Object.keys(config.ios.infoPlist)];

  expect(asked).toEqual(
    expect.arrayContaining(['android.permission.CAMERA', 'NFCReaderUsageDescription']),
  );
  const needless =
    /AUDIO|STORAGE|ALERT_WINDOW|BACKGROUND_LOCATION|Microphone|FaceID|Motion|LocationAlways/;
  expect(asked.filter((name) => needless.test(name))).toEqual([]);
});
