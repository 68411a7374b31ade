// Where everything in development listens. This file imports nothing, so any bundle can use it.

export const HOST = '127.0.0.1';
/** The `demo-` prefix makes Firebase's tools refuse to reach any real service. */
export const PROJECT_ID = 'demo-urjapath';

const DEFAULT_BASE = 4100;
const HIGHEST_BASE = 65_000;

/** The Firestore emulator that the journey workers share belongs to a stack this far above the base. */
export const JOURNEYS_FIRESTORE_OFFSET = 20;
/** Emulators that a server test run or a benchmark starts for itself, this far above the base. */
export const TEST_EMULATORS_OFFSET = 36;

const JOURNEY_WORKERS_OFFSET = 50;
const PORTS_PER_WORKER = 12;
export const MAX_JOURNEY_WORKERS = 10;

/** The port base of the backend of the Playwright worker with this parallel index. */
export function getWorkerBase(base: number, workerIndex: number): number {
  if (workerIndex >= MAX_JOURNEY_WORKERS) {
    throw new RangeError(`--workers must be at most ${MAX_JOURNEY_WORKERS}.`);
  }
  return base + JOURNEY_WORKERS_OFFSET + workerIndex * PORTS_PER_WORKER;
}

/** Reads the URJAPATH_PORT setting. */
export function basePort(setting: string | undefined): number {
  if (!setting?.trim()) return DEFAULT_BASE;
  const base = Number(setting);
  if (Number.isInteger(base) && base >= 1024 && base <= HIGHEST_BASE) return base;
  throw new Error(`URJAPATH_PORT must be a number from 1024 to ${HIGHEST_BASE}, not "${setting}".`);
}

export function portsFrom(base: number) {
  return {
    app: base,
    backOffice: base + 1,
    /** Stand-ins, checkout pages, simulated networks and the control page. */
    hub: base + 2,
    functions: base + 3,
    firestore: base + 4,
    auth: base + 5,
    // The Firebase CLI opens the rest for its own use.
    firestoreWebsocket: base + 6,
    emulatorHub: base + 7,
    logging: base + 8,
    eventarc: base + 9,
    tasks: base + 10,
  };
}

export type Ports = ReturnType<typeof portsFrom>;

export function origin(port: number): string {
  return `http://${HOST}:${port}`;
}
