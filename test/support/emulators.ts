import { pointAtEmulators, startEmulators } from '@urjapath/dev-server/launch/emulators';
import {
  getJourneysFirestoreHost,
  isJourneysFirestoreRunning,
  startJourneysFirestore,
} from '@urjapath/dev-server/launch/journeys-firestore';
import { requireEmulatorTools, requireFreePorts } from '@urjapath/dev-server/launch/prerequisites';
import { basePort, HOST, portsFrom, TEST_EMULATORS_OFFSET } from '@urjapath/dev-server/ports';

function getRunningEmulators() {
  const setting = process.env.URJAPATH_TEST_EMULATORS;
  if (!setting) return null;
  const [firestore, auth] = setting.split(',').map((address) => address.trim());
  if (!firestore || !auth) {
    throw new Error('URJAPATH_TEST_EMULATORS must be "firestoreHost:port,authHost:port".');
  }
  return { firestore, auth };
}

/**
 * Gives this process, and those that it starts, Firestore and Auth emulators: the ones that
 * URJAPATH_TEST_EMULATORS names, or else new ones. Returns the function that ends what it started.
 */
export async function provideEmulators({ own = false, heapMb = 2048 } = {}) {
  const running = own ? null : getRunningEmulators();
  if (running) {
    pointAtEmulators(running.firestore, running.auth);
    return async () => {};
  }

  const base = basePort(process.env.URJAPATH_PORT) + TEST_EMULATORS_OFFSET;
  const { firestore, firestoreWebsocket, auth, emulatorHub } = portsFrom(base);
  requireEmulatorTools();
  await requireFreePorts({ firestore, firestoreWebsocket, auth, emulatorHub });
  const emulators = startEmulators({ base, heapMb });
  await emulators.ready;
  pointAtEmulators(`${HOST}:${firestore}`, `${HOST}:${auth}`);
  return emulators.stop;
}

/**
 * Sets FIRESTORE_EMULATOR_HOST for the journeys' backends, and starts that emulator unless one is
 * running. Returns the function that ends what it started.
 */
export async function provideJourneysFirestore(): Promise<() => Promise<void>> {
  requireEmulatorTools();
  const running = getRunningEmulators();
  process.env.FIRESTORE_EMULATOR_HOST = running?.firestore ?? getJourneysFirestoreHost();
  if (running || (await isJourneysFirestoreRunning())) return async () => {};

  const firestore = await startJourneysFirestore();
  await firestore.ready;
  return firestore.stop;
}

/** Vitest's global set-up. */
export const setup = () => provideEmulators();
