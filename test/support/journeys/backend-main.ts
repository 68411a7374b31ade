// One Playwright worker's backend. Usage: backend-main.ts BASE_PORT PROJECT_ID FUNCTIONS_RUNTIME
// Nothing sweeps by itself here: a journey decides when time passes.

import { DevClock } from '@urjapath/dev-server/clock';
import { BACK_OFFICE_BUILD } from '@urjapath/dev-server/launch/back-office';
import { serveExport } from '@urjapath/dev-server/launch/browser-app';
import { clearDocuments, loadRules } from '@urjapath/dev-server/launch/emulator-admin';
import { pointAtEmulators, startEmulators } from '@urjapath/dev-server/launch/emulators';
import { buildFunctions } from '@urjapath/dev-server/launch/functions';
import { journeyControls } from '@urjapath/dev-server/launch/journey-controls';
import { Lifetime } from '@urjapath/dev-server/launch/lifetime';
import { requireFreePorts } from '@urjapath/dev-server/launch/prerequisites';
import { savedRun } from '@urjapath/dev-server/launch/saved-run';
import { createStack } from '@urjapath/dev-server/launch/stack';
import { HOST, portsFrom } from '@urjapath/dev-server/ports';
import { seedWorld } from '@urjapath/dev-server/sample/index';
import { SECOND } from '@urjapath/domain/time';
import type { Server } from '@urjapath/functions/core/server';
import { serveFunctionsInProcess } from './in-process-functions';

const [baseArgument, projectId, functionsRuntime] = process.argv.slice(2);
const base = Number(baseArgument);
const ports = portsFrom(base);
const life = new Lifetime();

// Each worker needs its own Auth emulator, which serves client requests for one project only.
async function startInProcessRuntime(server: Server) {
  const authReady = life.keep(startEmulators({ base, projectId, firestore: false }));
  return { functions: await serveFunctionsInProcess(server), authReady };
}

async function startEmulatorRuntime(clockFile: string) {
  const functions = await buildFunctions(base, clockFile, projectId);
  await life.keep(
    startEmulators({ base, projectId, firestore: false, functions: true, onLine: functions.hear }),
  );
  await functions.upToDate();
  return { functions, authReady: Promise.resolve() };
}

try {
  await requireFreePorts(ports);
  pointAtEmulators(process.env.FIRESTORE_EMULATOR_HOST, `${HOST}:${ports.auth}`);
  const { clockFile, shareClock } = savedRun(base, { fresh: true });
  const clock = new DevClock(Date.now, shareClock);
  clock.setLead(0);
  const stack = await createStack(base, projectId, clock);
  const { hub, networks, server } = stack;
  // The Firestore emulator may outlive this run.
  life.onEnd(() => clearDocuments(projectId));

  const { functions, authReady } = await (functionsRuntime === 'emulator'
    ? startEmulatorRuntime(clockFile)
    : startInProcessRuntime(server));
  await Promise.all([
    life.step('Seeding the sample world', () => seedWorld(server, { networks, size: 'full' })),
    loadRules(projectId),
    authReady,
  ]);

  const controls = await journeyControls({ ...stack, functions });
  hub.host('journeys', () => controls);
  await serveExport(ports.app);
  await serveExport(ports.backOffice, BACK_OFFICE_BUILD);
  void life.repeat(SECOND, hub.tick);
  console.log(`The backend is ready after ${process.uptime().toFixed(1)} s.`);
} catch (error) {
  await life.end(error);
}
