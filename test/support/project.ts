import { randomBytes } from 'node:crypto';
import { loopback } from '@urjapath/dev-server/hub/remote';

/** How the emulators know an administrator. */
const asOwner = { headers: { authorization: 'Bearer owner' } };

/** The emulators keep each project's data apart, so tests that have their own can run at once. */
export function newProjectId(): string {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('No emulators. Name the test *.server.test.ts, or call provideEmulators().');
  }
  return `demo-${randomBytes(8).toString('hex')}`;
}

export async function clearProject(projectId: string): Promise<void> {
  const { FIRESTORE_EMULATOR_HOST: firestore, FIREBASE_AUTH_EMULATOR_HOST: auth } = process.env;
  const project = `emulator/v1/projects/${projectId}`;
  await Promise.all([
    loopback.delete(`http://${firestore}/${project}/databases/(default)/documents`, asOwner),
    loopback.delete(`http://${auth}/${project}/accounts`, asOwner),
  ]);
}

/** Signs in as a client would, and returns the ID token. */
export async function exchangeToken(projectId: string, customToken: string): Promise<string> {
  const api = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1`;
  const { data } = await loopback.post(
    `${api}/accounts:signInWithCustomToken`,
    { token: customToken, returnSecureToken: true, targetProjectId: projectId },
    asOwner,
  );
  if (!data.idToken) throw new Error(`Signing in failed: ${data.error?.message}`);
  return data.idToken;
}
