import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { root } from './sources';

/** Valid production settings that reach no real service. */
const baseEnv = {
  NODE_ENV: 'production',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-bundle',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'bundle',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'bundle',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.bundle',
  EXPO_PUBLIC_BUGSNAG_API_KEY: '0'.repeat(32),
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://urjapath.example/privacy',
  EXPO_PUBLIC_TERMS_URL: 'https://urjapath.example/terms',
};

/** Runs the Expo CLI in `workspace`, absolute or relative to the repository's root. */
export function runExpo(workspace: string, args: string[], envOverrides = {}) {
  return promisify(execFile)('npx', ['--no', '--', 'expo', ...args], {
    cwd: resolve(root, workspace),
    env: { ...process.env, ...baseEnv, ...envOverrides },
  });
}

export function getAndroidBundlePath(outputDirectory: string): string {
  const { fileMetadata } = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  return join(outputDirectory, fileMetadata.android.bundle);
}
