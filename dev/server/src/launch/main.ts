import { watchFile } from 'node:fs';
import { parseArgs } from 'node:util';
import { SECOND } from '@urjapath/domain/time';
import { controlPage } from '../control';
import { logins, TEST_PASSWORD } from '../logins';
import { basePort, origin, portsFrom, PROJECT_ID } from '../ports';
import { showcase } from '../sample';
import { startBackOfficeServer } from './back-office';
import { startBackend } from './backend';
import { startMetro, warmUpMetro } from './browser-app';
import { loadRules } from './emulator-admin';
import { startJourneysFirestore } from './journeys-firestore';
import { Lifetime } from './lifetime';
import { inRepository } from './paths';
import { requireEmulatorTools, requireFreePorts } from './prerequisites';
import { waitForPreviousRun } from './previous-run';
import { heapForRealLists, loadRealLists } from './real-lists';

const USAGE = `Usage: npm run dev [-- OPTION]
  --fresh     forget the data of earlier runs
  --journeys  run only the Firestore emulator that npm run test:e2e reuses
URJAPATH_PORT moves every port (default 4100).`;

/** Production sweeps once a minute, which is a long wait for someone who is watching. */
const SCHEDULE_PAUSE = 5 * SECOND;

const life = new Lifetime();

async function develop(base: number, fresh: boolean): Promise<void> {
  const ports = portsFrom(base);
  await waitForPreviousRun(base);
  await requireFreePorts(ports);
  const [backend] = await Promise.all([
    startBackend(life, { base, fresh, heapMb: heapForRealLists }),
    life.step('Bundling the app', async () => {
      await life.keep(startMetro(ports.app));
      await warmUpMetro(ports.app);
    }),
    life.step('Serving the back office', () => life.keep(startBackOfficeServer(ports.backOffice))),
  ]);

  const { hub, networks, functions, schedule, time } = backend;
  for (const network of networks) network.meter = network.plan.readingInterval ? 'running' : 'demo';
  const advance = (duration: number) => time.advance(duration, { jobs: true });
  hub.host('control', (at) => ({ app: controlPage({ ...at, hosted: hub.hosted, advance }) }));
  void life.repeat(SECOND, hub.tick);
  void life.repeat(SCHEDULE_PAUSE, schedule.sweep);
  void life.repeat(SCHEDULE_PAUSE, schedule.runJobs);
  await functions.rebuildOnEdits();
  watchFile(inRepository('firestore.rules'), { interval: SECOND }, () =>
    loadRules(PROJECT_ID).then(
      () => console.log('Reloaded the rules.'),
      (error: Error) => console.error(error.message),
    ),
  );

  const accounts = Object.entries(logins).map(
    ([name, { email, phone }]) => `  ${name.padEnd(14)}${email.padEnd(26)}${phone}`,
  );
  console.log(`
Urjapath is running. Ctrl-C stops it and saves its data.

  App           ${origin(ports.app)}
  Back office   ${origin(ports.backOffice)}
  Control page  ${hub.url}/control
  Functions     ${backend.server.config.publicUrl}
  Charger code  ${showcase['2.2.1'].code}

Test logins, all with the password ${TEST_PASSWORD}:

${accounts.join('\n')}
`);
  if (backend.lossNotice) console.warn(`${backend.lossNotice}\n`);
  await loadRealLists(life, backend.server.db, base).catch((error: Error) =>
    console.error(error.message),
  );
}

async function serveJourneysFirestore(): Promise<void> {
  await life.keep(await startJourneysFirestore());
  console.log("The journeys' Firestore emulator is ready. npm run test:e2e now reuses it.");
}

try {
  const flag = { type: 'boolean', default: false } as const;
  const { values } = parseArgs({ options: { fresh: flag, journeys: flag, help: flag } });
  const base = basePort(process.env.URJAPATH_PORT);
  if (values.help) {
    console.log(USAGE);
  } else {
    requireEmulatorTools();
    await (values.journeys ? serveJourneysFirestore() : develop(base, values.fresh));
  }
} catch (error) {
  await life.end(error);
}
