import type { BrowserContext } from '@playwright/test';
import { startChild } from '@urjapath/dev-server/launch/child';
import { inRepository } from '@urjapath/dev-server/launch/paths';
import type { BackendOverrides } from '@urjapath/dev-server/page-backend';
import { base, projectId } from './settings';

/** Where the functions' handlers run. The Functions emulator starts a process for each one. */
export type FunctionsRuntime = 'in-process' | 'emulator';

/** Starts this worker's backend on the Firestore emulator that FIRESTORE_EMULATOR_HOST names. */
export function startBackendProcess(functionsRuntime: FunctionsRuntime) {
  const entry = 'test/support/journeys/backend-main.ts';
  return startChild({
    name: `The journeys' backend on port ${base}`,
    command: [process.execPath, '--import=tsx', entry, String(base), projectId, functionsRuntime],
    cwd: inRepository(),
    logFile: inRepository('.dev', `journeys-${base}.log`),
    readyWhen: /backend is ready/,
    onLine: (line) => line.startsWith('functions >') && console.log(line),
  });
}

/** Points the app and the back office in `context` at this worker's project. */
export async function connectToBackend(context: BrowserContext): Promise<void> {
  const firestorePort = Number(new URL(`http://${process.env.FIRESTORE_EMULATOR_HOST}`).port);
  const overrides: BackendOverrides = { projectId, firestorePort };
  await context.addInitScript(`globalThis.backendOverrides = ${JSON.stringify(overrides)}`);
}
