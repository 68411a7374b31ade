import { HOST, origin, portsFrom, PROJECT_ID } from '@urjapath/dev-server/ports';
import { FUNCTIONS_REGION } from '@urjapath/domain/wire';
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
import type { FirebaseClients } from '@/services/clients';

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
  const ports = portsFrom(base);
  const config: AppConfig = {
    firebase: { projectId: PROJECT_ID, apiKey: 'emulator', appId: 'emulator' },
    functionsUrl: `${origin(ports.functions)}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
  };

  function connect(clients: FirebaseClients): FirebaseClients {
    connectAuthEmulator(clients.auth, origin(ports.auth), { disableWarnings: true });
    connectFirestoreEmulator(clients.streamDb, HOST, ports.firestore);
    lite.connectFirestoreEmulator(clients.db, HOST, ports.firestore);
    flushSnapshotsAfterDenial(clients.streamDb);
    return clients;
  }

  return { config, connect };
}
