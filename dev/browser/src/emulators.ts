import { getPageBackend } from '@urjapath/dev-server/page-backend';
import { HOST, origin, portsFrom } from '@urjapath/dev-server/ports';
import { onLog } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getDocFromServer,
  type Firestore,
} from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import type { AppConfig } from '@/config';
import type { FirebaseClients } from '@/adapters';

/**
 * When a write makes the rules deny an open listener, the emulator omits the consistency marker
 * for that write, so the SDK withholds it from every other listener. A new target forces a marker.
 * The denial is detected from the log of the app's fallback poll, which follows it immediately.
 */
function flushSnapshotsAfterDenial(streamDb: Firestore): void {
  onLog(
    ({ message }) => {
      if (!message.includes('permission-denied')) return;
      getDocFromServer(doc(streamDb, 'hubs/nonexistent')).catch(() => undefined);
    },
    { level: 'warn' },
  );
}

/** Points the app at the emulators of the stack with this port base. */
export function emulatorsAt(base: number) {
  const { firebase, functionsUrl, authUrl, firestorePort } = getPageBackend(base);
  const websiteUrl = `${origin(portsFrom(base).hub)}/website`;
  const links = {
    privacyPolicy: `${websiteUrl}/privacy`,
    terms: `${websiteUrl}/terms`,
    store: `${websiteUrl}/store`,
  };
  const config: AppConfig = { firebase, functionsUrl, links };

  function connectLiteDb(db: lite.Firestore): lite.Firestore {
    lite.connectFirestoreEmulator(db, HOST, firestorePort);
    return db;
  }

  function connect(clients: FirebaseClients): FirebaseClients {
    connectAuthEmulator(clients.auth, authUrl, { disableWarnings: true });
    connectFirestoreEmulator(clients.streamDb, HOST, firestorePort);
    connectFirestoreEmulator(clients.publicStreamDb, HOST, firestorePort);
    connectLiteDb(clients.db);
    flushSnapshotsAfterDenial(clients.streamDb);
    return clients;
  }

  return { config, connect, connectLiteDb };
}
