import { runMigrations } from '@urjapath/functions/migrations/run';
import { DevClock } from '../clock';
import { logins, seedLogins } from '../logins';
import { HOST, portsFrom, PROJECT_ID } from '../ports';
import { seedWorld, staffedShowcase } from '../sample';
import { seedFleet } from '../sample/fleet';
import { seedHistory } from '../sample/history';
import { loadRules } from './emulator-admin';
import { pointAtEmulators, startEmulators } from './emulators';
import { buildFunctions } from './functions';
import type { Lifetime } from './lifetime';
import { savedRun } from './saved-run';
import { createStack } from './stack';

interface BackendSettings {
  base: number;
  /** Forgets the data of earlier runs. */
  fresh: boolean;
  /** For the Firestore emulator, where it will hold more than the sample. */
  heapMb?: number;
}

/** Starts everything behind the app: the hub, the emulators, the functions and the sample world. */
export async function startBackend(life: Lifetime, { base, fresh, heapMb }: BackendSettings) {
  const ports = portsFrom(base);
  const run = savedRun(base, { fresh });
  const clock = new DevClock(Date.now, run.shareClock);
  clock.setLead(run.saved?.clockLead ?? 0);

  pointAtEmulators(`${HOST}:${ports.firestore}`, `${HOST}:${ports.auth}`);
  const stack = await createStack(base, PROJECT_ID, clock);
  const { hub, networks, server } = stack;
  hub.restore(run.saved?.hub ?? {});

  // Runs after the emulators have exported. A run that never got going keeps the earlier data.
  let started = false;
  life.onEnd(() => started && run.keep({ clockLead: clock.lead, hub: hub.save() }));

  const functions = await life.step('Building the functions', () =>
    buildFunctions(base, run.clockFile, PROJECT_ID),
  );
  await life.step('Starting the Firebase emulators', async () => {
    const data = { importFrom: run.importFrom, exportTo: run.exportTo };
    await life.keep(
      startEmulators({ base, heapMb, functions: true, onLine: functions.hear, ...data }),
    );
    await Promise.all([loadRules(PROJECT_ID), functions.upToDate()]);
  });

  if (run.saved) await life.step('Migrating the saved world', () => runMigrations(server));
  await life.step(run.saved ? 'Checking the saved world' : 'Seeding the sample world', async () => {
    await seedWorld(server, { networks, size: 'full' });
    await seedLogins(server);
    await seedFleet(server);
  });
  if (!run.saved) {
    await life.step('Adding 90 days of history', async () => {
      const attendant = await server.auth.getUserByEmail(logins.attendant.email);
      const attendantIds = { [staffedShowcase.fuel]: attendant.uid };
      await seedHistory(server, { providers: hub.providers, attendantIds });
    });
  }
  started = true;
  run.markStarted();

  return { ...stack, functions, lossNotice: run.lossNotice };
}
