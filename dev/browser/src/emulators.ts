import { HOST, origin, portsFrom, PROJECT_ID } from '@urjapath/dev-server/ports';
import { FUNCTIONS_REGION } from '@urjapath/domain/wire';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import type { AppConfig } from '@/config';
import type { FirebaseClients } from '@/services/clients';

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
    return clients;
  }

  return { config, connect };
}
