import type { FirebaseOptions } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type * as lite from 'firebase/firestore/lite';

export interface FirebaseClients {
  auth: Auth;
  /** For listeners. */
  streamDb: Firestore;
  /** For map tiles. It has no user, so it does not wait for Auth to restore one. */
  publicStreamDb: Firestore;
  /**
   * For single reads and writes. It uses plain HTTP, so it works when the listeners' stream has
   * dropped, and a write with no connection fails rather than waiting in a queue.
   */
  db: lite.Firestore;
}

export type OpenFirebase = (options: FirebaseOptions) => FirebaseClients;

/** For the first map tiles. It needs neither Auth nor the listeners' SDK, which are slow to load. */
export type OpenPublicDb = (options: FirebaseOptions) => lite.Firestore;
