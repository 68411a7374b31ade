import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import type { FirebaseClients } from '@/adapters';

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    streamDb: getFirestore(app),
    publicStreamDb: getFirestore(initializeApp(options, 'public')),
    db: lite.getFirestore(app),
  };
}
