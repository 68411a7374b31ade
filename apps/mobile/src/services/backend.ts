import type { Firestore } from 'firebase/firestore/lite';
import type { Adapters, FirebaseClients } from '@/adapters';
import type { AppConfig } from '@/config';

interface Backend extends FirebaseClients {
  publicDb: Firestore;
  functionsUrl: string;
  links: AppConfig['links'];
  adapters: Adapters;
}

let connected: Backend | undefined;
// Firebase can be set up only once, and a reload during development runs `createApp` again.
let clients: FirebaseClients | undefined;
let publicDb: Firestore | undefined;

/** Firebase opens when a client is first read, so saved stations show before its code is evaluated. */
export function connectBackend(config: AppConfig, adapters: Adapters): void {
  const getClients = () => (clients ??= adapters.openFirebase(config.firebase));
  connected = {
    functionsUrl: config.functionsUrl,
    links: config.links,
    adapters,
    get publicDb() {
      return (publicDb ??= adapters.openPublicDb(config.firebase));
    },
    get auth() {
      return getClients().auth;
    },
    get streamDb() {
      return getClients().streamDb;
    },
    get publicStreamDb() {
      return getClients().publicStreamDb;
    },
    get db() {
      return getClients().db;
    },
  };
}

/** What `createApp` was given, for services. */
export function backend(): Backend {
  if (!connected) throw new Error('A service was used before createApp.');
  return connected;
}
