import { execFile } from 'node:child_process';
import { join } from 'node:path';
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

/** Runs the Expo CLI in `workspace`, a path from the repository's root. */
export function runExpo(workspace: string, args: string[], envOverrides = {}) {
  return promisify(execFile)(join(root, 'node_modules/.bin/expo'), args, {
    cwd: join(root, workspace),
    env: { ...process.env, ...baseEnv, ...envOverrides },
  });
}
