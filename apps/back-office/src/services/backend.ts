import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { browserLocalPersistence, initializeAuth, type Auth } from 'firebase/auth';

export interface BackendConfig {
  firebase: FirebaseOptions;
  /** The base URL of the Cloud Functions. */
  functionsUrl: string;
  /** Runs before the Auth client's first request. */
  configureAuth?(auth: Auth): void;
}

let backend: { auth: Auth; functionsUrl: string } | undefined;

export function initializeBackend({ firebase, functionsUrl, configureAuth }: BackendConfig): void {
  const auth = initializeAuth(initializeApp(firebase), { persistence: browserLocalPersistence });
  configureAuth?.(auth);
  backend = { auth, functionsUrl };
}

export function getBackend() {
  if (!backend) throw new Error('getBackend was called before initializeBackend');
  return backend;
}
