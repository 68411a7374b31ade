import type { Adapters, FirebaseClients } from '@/adapters';
import type { AppConfig } from '@/config';

interface Backend extends FirebaseClients {
  functionsUrl: string;
  links: AppConfig['links'];
  adapters: Adapters;
}

let connected: Backend | undefined;

export function connectBackend(config: AppConfig, adapters: Adapters): void {
  // Firebase can be set up only once, and a reload during development runs the factory again.
  const clients = connected ?? adapters.openFirebase(config.firebase);
  connected = { ...clients, functionsUrl: config.functionsUrl, links: config.links, adapters };
}

/** What `createApp` was given, for services. */
export function backend(): Backend {
  if (!connected) throw new Error('A service was used before createApp.');
  return connected;
}
