import { basename } from 'node:path';
import { languages } from '@urjapath/domain/languages';
import { expect, test } from 'vitest';
import { runExpo } from './expo-cli';

const { stdout } = await runExpo('apps/mobile', ['config', '--type', 'introspect', '--json']);
const config = JSON.parse(stdout);
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;

const IOS_PROMPT_KEYS = [
  'NFCReaderUsageDescription',
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

test('an export fails and names each setting that is empty, secret or not https', async () => {
  const invalidEnv = {
    EXPO_PUBLIC_FIREBASE_API_KEY: '',
    EXPO_PUBLIC_MAPBOX_TOKEN: 'sk.secret',
    EXPO_PUBLIC_PRIVACY_POLICY_URL: '',
    EXPO_PUBLIC_TERMS_URL: 'http://urjapath.example/terms',
  };
  await expect(
    runExpo('apps/mobile', ['export', '--output-dir', 'dist/invalid'], invalidEnv),
  ).rejects.toThrow(
    /EXPO_PUBLIC_FIREBASE_API_KEY[^]*EXPO_PUBLIC_MAPBOX_TOKEN[^]*PRIVACY_POLICY_URL[^]*TERMS_URL/,
  );
});

test('the Android manifest requests only the expected permissions', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }: any) => $['tools:node'] !== 'remove')
    .map(({ $ }: any) => $['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'NFC',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the translations and the town list are embedded as assets', () => {
  const [, { assets }] = config.plugins.find(([name]: any) => name === 'expo-asset');
  const expected = languages.filter((code) => code !== 'en').map((code) => `${code}.json`);
  expect(assets.map((path: string) => basename(path)).sort()).toEqual(
    [...expected, 'towns.json'].sort(),
  );
});

test('Info.plist has only the expected permission prompts', () => {
  // Expo adds this key for dev/phone's launcher, and strips it from release builds.
  const { NSLocalNetworkUsageDescription, ...releasePlist } = infoPlist;
  const promptKeys = Object.keys(releasePlist).filter((key) => key.endsWith('UsageDescription'));
  expect(promptKeys.sort()).toEqual(IOS_PROMPT_KEYS);
});

test.each(languages)('every iOS permission prompt has a valid text in %s', (language) => {
  // Expo writes each value into InfoPlist.strings without escaping it.
  const validText = expect.stringMatching(/^[^"\\]+$/);
  const expected = Object.fromEntries(IOS_PROMPT_KEYS.map((key) => [key, validText]));
  expect(config.locales[language].ios).toEqual(expected);
});

test('both platforms open urjapath:// links', () => {
  expect(JSON.stringify(manifest.application[0].activity)).toContain('"android:scheme":"urjapath"');
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('urjapath');
});

test('Info.plist declares a scene delegate', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test('Info.plist selects the NDEF application of ISO 7816 tags', () => {
  const identifiers = infoPlist['com.apple.developer.nfc.readersession.iso7816.select-identifiers'];
  expect(identifiers).toContain('D2760000850101');
});

test('Info.plist lets the app detect the UPI apps', () => {
  const expected = ['phonepe', 'tez', 'paytmmp', 'bhim', 'credpay'];
  expect(infoPlist.LSApplicationQueriesSchemes).toEqual(expected);
});
