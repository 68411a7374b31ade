import { randomBytes } from 'node:crypto';

/** The emulators keep each project's data apart, so tests that have their own can run at once. */
export function newProjectId(): string {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('No emulators. Name the test *.server.test.ts, or call provideEmulators().');
  }
  return `demo-${randomBytes(8).toString('hex')}`;
}
