import { loopback } from '../hub/remote';
import { basePort, HOST, JOURNEYS_FIRESTORE_OFFSET, origin, portsFrom } from '../ports';
import type { Child } from './child';
import { startEmulators } from './emulators';
import { requireFreePorts } from './prerequisites';

const getBase = () => basePort(process.env.URJAPATH_PORT) + JOURNEYS_FIRESTORE_OFFSET;

export const getJourneysFirestoreHost = () => `${HOST}:${portsFrom(getBase()).firestore}`;

/** Starts the Firestore emulator that every journey worker shares. */
export async function startJourneysFirestore(): Promise<Child> {
  const base = getBase();
  const { firestore, firestoreWebsocket, emulatorHub } = portsFrom(base);
  await requireFreePorts({ firestore, firestoreWebsocket, emulatorHub });
  return startEmulators({ base, auth: false });
}

/** True while `npm run dev -- --journeys` is up. */
export async function isJourneysFirestoreRunning(): Promise<boolean> {
  const response = await loopback.get(origin(portsFrom(getBase()).firestore)).catch(() => null);
  return response?.status === 200;
}
