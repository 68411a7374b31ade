import { watchFile } from 'node:fs';
import { parseArgs } from 'node:util';
import { SECOND } from '@urjapath/domain/time';
import { controlPage } from '../control';
import { logins, TEST_PASSWORD } from '../logins';
import { basePort, JOURNEYS_OFFSET, origin, portsFrom, PROJECT_ID } from '../ports';
import { showcase } from '../sample';
import { BACK_OFFICE_BUILD, startBackOfficeServer } from './back-office';
import { startBackend } from './backend';
import { serveExport, startMetro, warmUpMetro } from './browser-app';
import { loadRules } from './emulator-admin';
import { journeyControls } from './journey-controls';
import { Lifetime } from './lifetime';
import { inRepository } from './paths';
import { requireEmulatorTools, requireFreePorts } from './prerequisites';
import { heapForRealLists, loadRealLists } from './real-lists';

const USAGE = `Usage: npm run dev [-- OPTION]
  --fresh     forget the data of earlier runs
  --journeys  run only the backend that npm run test:e2e reuses
URJAPATH_PORT moves every port (default 4100).`;

/** Production sweeps once a minute, which is a long wait for someone who is watching. */
const SCHEDULE_PAUSE = 5 * SECOND;

const life = new Lifetime();

async function develop(base: number, fresh: boolean): Promise<void> {
  const ports = portsFrom(base);
  await requireFreePorts(ports);
  const [backend] = await Promise.all([
    startBackend(life, { base, fresh, keep: true, heapMb: heapForRealLists }),
    life.step('Bundling the app', async () => {
      await life.keep(startMetro(ports.app));
      await warmUpMetro(ports.app);
    }),
    life.step('Serving the back office', () => life.keep(startBackOfficeServer(ports.backOffice))),
  ]);

  const { hub, networks, functions, schedule, time } = backend;
  for (const network of networks) network.meter = 'demo';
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
  await loadRealLists(life, backend.server.db, base).catch((error: Error) =>
    console.error(error.message),
  );
}

/** Nothing sweeps by itself here: a journey decides when time passes. */
async function serveJourneys(base: number): Promise<void> {
  const ports = portsFrom(base);
  await requireFreePorts(ports);
  const backend = await startBackend(life, { base, fresh: true, keep: false });
  const controls = await journeyControls(backend);
  await serveExport(ports.app);
  await serveExport(ports.backOffice, BACK_OFFICE_BUILD);
  backend.hub.host('journeys', () => controls);
  void life.repeat(SECOND, backend.hub.tick);
  console.log(`The journeys' backend is ready at ${origin(ports.app)} (process ${process.pid}).`);
}

try {
  const flag = { type: 'boolean', default: false } as const;
  const { values } = parseArgs({ options: { fresh: flag, journeys: flag, help: flag } });
  const base = basePort(process.env.URJAPATH_PORT);
  if (values.help) {
    console.log(USAGE);
  } else {
    requireEmulatorTools();
    await (values.journeys ? serveJourneys(base + JOURNEYS_OFFSET) : develop(base, values.fresh));
  }
} catch (error) {
  await life.end(error);
}
