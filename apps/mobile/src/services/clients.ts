import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import type { FirebaseClients, OpenPublicDb } from '@/adapters';

/** A second app, in which nobody signs in. */
const openPublicApp = (options: FirebaseOptions) => initializeApp(options, 'public');

export const openPublicDb: OpenPublicDb = (options) => getLiteFirestore(openPublicApp(options));

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    streamDb: getFirestore(app),
    publicStreamDb: getFirestore(openPublicApp(options)),
    // Listeners do not need the lite SDK, so it is evaluated at the first single read or write.
    get db() {
      return getLiteFirestore(app);
    },
  };
}
