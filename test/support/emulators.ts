import { pointAtEmulators, startEmulators } from '@urjapath/dev-server/launch/emulators';
import { requireEmulatorTools, requireFreePorts } from '@urjapath/dev-server/launch/prerequisites';
import { basePort, HOST, portsFrom, TEST_EMULATORS_OFFSET } from '@urjapath/dev-server/ports';

/**
 * Gives this process, and those that it starts, Firestore and Auth emulators: the ones that
 * URJAPATH_TEST_EMULATORS names, or else new ones. Returns the function that ends what it started.
 */
export async function provideEmulators({ own = false, heapMb = 2048 } = {}) {
  const running = process.env.URJAPATH_TEST_EMULATORS;
  if (running && !own) {
    const [firestore, auth] = running.split(',').map((address) => address.trim());
    if (!firestore || !auth) {
      throw new Error('URJAPATH_TEST_EMULATORS must be "firestoreHost:port,authHost:port".');
    }
    pointAtEmulators(firestore, auth);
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

/** Vitest's global set-up. */
export const setup = () => provideEmulators();
