import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

export interface FirebaseClients {
  auth: Auth;
  /** For listeners. */
  streamDb: Firestore;
  /**
   * For single reads and writes. It uses plain HTTP, so it works when the listeners' stream has
   * dropped, and a write with no connection fails rather than waiting in a queue.
   */
  db: lite.Firestore;
}

export type OpenFirebase = (options: FirebaseOptions) => FirebaseClients;

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    streamDb: getFirestore(app),
    db: lite.getFirestore(app),
  };
}
