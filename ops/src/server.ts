import { SECOND } from '@urjapath/domain/time';
import { FUNCTIONS_REGION } from '@urjapath/domain/wire';
import { parseConfig, type Config } from '@urjapath/functions/core/config';
import type { Log, Server } from '@urjapath/functions/core/server';
import { createServer } from '@urjapath/functions/create-server';
import { deleteApp, initializeApp } from 'firebase-admin/app';

/** Standard output belongs to the command's result. */
const toStandardError: Log['info'] = (message, fields) => console.error(message, fields ?? '');

/** Checked when read, so that a command that talks to no network needs no OCPI settings. */
function configOf(projectId: string): Config {
  const read = () => {
    const {
      URJAPATH_OCPI_PARTY_ID: ocpiPartyId,
      URJAPATH_PUBLIC_URL:
        publicUrl = `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
    } = process.env;
    if (!ocpiPartyId) throw new Error('Set URJAPATH_OCPI_PARTY_ID as it is set for the functions.');
    return parseConfig({ publicUrl, ocpiPartyId });
  };
  return new Proxy({} as Config, { get: (_, name: keyof Config) => read()[name] });
}

/** Firestore's client would retry a stopped emulator for minutes. */
async function requireEmulator(host: string): Promise<void> {
  try {
    await fetch(`http://${host}`, { method: 'HEAD', signal: AbortSignal.timeout(30 * SECOND) });
  } catch (cause) {
    throw new Error(`No emulator answers at ${host} (FIRESTORE_EMULATOR_HOST).`, { cause });
  }
}

export async function withServer<Result>(
  projectId: string | undefined,
  work: (server: Server) => Promise<Result>,
): Promise<Result> {
  if (!projectId) throw new Error('Name a Firebase project with --project or GCLOUD_PROJECT.');
  const emulator = process.env.FIRESTORE_EMULATOR_HOST;
  if (emulator) {
    // An emulator needs no credentials, so Google's library should not go looking for any.
    process.env.METADATA_SERVER_DETECTION ??= 'none';
    await requireEmulator(emulator);
  } else if (projectId.startsWith('demo-')) {
    throw new Error(
      `${projectId} exists only in the emulators. Set FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST.`,
    );
  }

  // Firebase Auth rejects gcloud's user credentials with a 403 unless they name a quota project.
  // A service account's key needs none, and may lack the permission to name one.
  if (!process.env.GOOGLE_APPLICATION_CREDENTIALS) {
    process.env.GOOGLE_CLOUD_QUOTA_PROJECT ??= projectId;
  }

  const app = initializeApp({ projectId });
  const server = createServer({
    app,
    config: configOf(projectId),
    log: { info: toStandardError, warn: toStandardError, error: toStandardError },
    clock: { now: Date.now },
    paymentProviders: [],
  });
  try {
    return await work(server);
  } finally {
    await server.db.terminate();
    await deleteApp(app);
  }
}
