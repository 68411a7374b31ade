import { FUNCTIONS_REGION } from '@urjapath/domain/wire';
import { origin, portsFrom, PROJECT_ID } from './ports';

/** What a journey sets on its pages: each worker has its own project in one Firestore emulator. */
export interface BackendOverrides {
  projectId: string;
  firestorePort: number;
}

/** The backend that a dev entry of the app or the back office connects to. */
export function getPageBackend(base: number) {
  const { backendOverrides } = globalThis as { backendOverrides?: BackendOverrides };
  const ports = portsFrom(base);
  const projectId = backendOverrides?.projectId ?? PROJECT_ID;
  return {
    firebase: { projectId, apiKey: 'emulator', appId: 'emulator' },
    functionsUrl: `${origin(ports.functions)}/${projectId}/${FUNCTIONS_REGION}`,
    authUrl: origin(ports.auth),
    firestorePort: backendOverrides?.firestorePort ?? ports.firestore,
  };
}
