import { createServer } from '@urjapath/functions/create-server';
import { initializeApp } from 'firebase-admin/app';
import { DevClock } from '../clock';
import { startHub } from '../hub';
import { hostNetwork } from '../hub/networks';
import { loopback } from '../hub/remote';
import { returnPage } from '../hub/return-page';
import { timeControls } from '../hub/time-controls';
import { seedLogins } from '../logins';
import { HOST, portsFrom, PROJECT_ID } from '../ports';
import { sampleNetworks, seedWorld, visitStaffedStations } from '../sample';
import { addressesOf, devServerParts } from '../server-parts';
import { loadRules } from './emulator-admin';
import { pointAtEmulators, startEmulators } from './emulators';
import { buildFunctions } from './functions';
import type { Lifetime } from './lifetime';
import { savedRun } from './saved-run';

interface BackendSettings {
  base: number;
  /** Forgets the data of earlier runs. */
  fresh: boolean;
  /** Saves this run's data at its end. */
  keep: boolean;
  /** For the Firestore emulator, where it will hold more than the sample. */
  heapMb?: number;
}

/** Starts everything behind the app: the hub, the emulators, the functions and the sample world. */
export async function startBackend(life: Lifetime, { base, fresh, keep, heapMb }: BackendSettings) {
  const ports = portsFrom(base);
  const addresses = addressesOf(base);
  const run = savedRun(base, { fresh });
  const clock = new DevClock(Date.now, run.shareClock);
  clock.setLead(run.saved?.clockLead ?? 0);

  const hub = await startHub({ clock, publicUrl: addresses.publicUrl, port: ports.hub });
  hub.host('return', () => ({ app: returnPage }));
  const networks = sampleNetworks('full').map((plan) => hostNetwork(hub, plan));
  hub.restore(run.saved?.hub ?? {});

  // Runs after the emulators have exported. A run that never got going keeps the earlier data.
  let started = false;
  life.onEnd(() => keep && started && run.keep({ clockLead: clock.lead, hub: hub.save() }));

  const functions = await life.step('Building the functions', () =>
    buildFunctions(base, run.clockFile),
  );
  await life.step('Starting the Firebase emulators', async () => {
    const data = { importFrom: run.importFrom, exportTo: keep ? run.exportTo : undefined };
    await life.keep(
      startEmulators({ base, heapMb, functions: true, onLine: functions.hear, ...data }),
    );
    pointAtEmulators(`${HOST}:${ports.firestore}`, `${HOST}:${ports.auth}`);
    await Promise.all([loadRules(PROJECT_ID), functions.upToDate()]);
  });

  const server = createServer({
    ...devServerParts(addresses, clock),
    app: initializeApp({ projectId: PROJECT_ID }),
    log: { info() {}, warn: console.warn, error: console.error },
  });
  await life.step(run.saved ? 'Checking the saved world' : 'Seeding the sample world', async () => {
    await seedWorld(server, { networks, size: 'full' });
    await seedLogins(server);
  });
  started = true;

  async function scheduled(name: 'sweep' | 'jobs'): Promise<void> {
    const { status } = await loopback.post(`${addresses.publicUrl}/scheduled/${name}`);
    if (status !== 204) throw new Error(`The ${name} function answered ${status}.`);
  }

  const schedule = {
    sweep: () => scheduled('sweep'),
    runJobs: () => visitStaffedStations(server).then(() => scheduled('jobs')),
  };
  const time = timeControls(hub, clock, schedule);
  return { hub, clock, networks, server, functions, schedule, time };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
