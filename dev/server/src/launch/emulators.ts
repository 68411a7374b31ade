import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOST, portsFrom, PROJECT_ID, type Ports } from '../ports';
import { startChild, type Child } from './child';
import { emulatorFolder } from './paths';

const LIGHT_JAVA = '-Xms128m -Xmx2048m -XX:+UseSerialGC -XX:TieredStopAtLevel=1';

interface EmulatorSettings {
  base: number;
  projectId?: string;
  /** False leaves out the Auth emulator. */
  auth?: boolean;
  /** False leaves out the Firestore emulator. The functions then use FIRESTORE_EMULATOR_HOST. */
  firestore?: boolean;
  /** Also serves the functions that have been built into the emulator folder. */
  functions?: boolean;
  /** An earlier export to start from. */
  importFrom?: string;
  /** Where to export the data on stopping. */
  exportTo?: string;
  /** For heavy use: Java with this heap and its full compiler, rather than a light one. */
  heapMb?: number;
  onLine?(line: string): void;
}

function firebaseJson(ports: Ports, functions: boolean) {
  const at = (port: number) => ({ host: HOST, port });
  return {
    firestore: {},
    ...(functions && { functions: { source: 'functions' } }),
    emulators: {
      auth: at(ports.auth),
      firestore: { ...at(ports.firestore), websocketPort: ports.firestoreWebsocket },
      functions: at(ports.functions),
      hub: at(ports.emulatorHub),
      logging: at(ports.logging),
      eventarc: at(ports.eventarc),
      tasks: at(ports.tasks),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

export function startEmulators(settings: EmulatorSettings): Child {
  const { base, projectId = PROJECT_ID, importFrom, exportTo, heapMb, onLine } = settings;
  const { auth = true, firestore = true, functions = false } = settings;
  const emulatorNames = [auth && 'auth', firestore && 'firestore', functions && 'functions'];
  const folder = emulatorFolder(base);
  mkdirSync(folder, { recursive: true });
  const config = firebaseJson(portsFrom(base), functions);
  writeFileSync(join(folder, 'firebase.json'), JSON.stringify(config, null, 2));
  // The CLI finds its siblings by project id in the temporary folder, so each stack has its own.
  const temporary = mkdtempSync(join(tmpdir(), 'urjapath-'));

  const child = startChild({
    name: 'The Firebase emulators',
    command: [
      'firebase',
      'emulators:start',
      `--project=${projectId}`,
      `--only=${emulatorNames.filter(Boolean).join(',')}`,
      ...(importFrom ? [`--import=${importFrom}`] : []),
      ...(exportTo ? [`--export-on-exit=${exportTo}`] : []),
    ],
    cwd: folder,
    env: {
      TMPDIR: temporary,
      JAVA_TOOL_OPTIONS: heapMb ? `-Xmx${heapMb}m` : LIGHT_JAVA,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    logFile: join(folder, 'emulators.log'),
    readyWhen: /All emulators ready/,
    onLine,
  });
  void child.ended.then(() => rmSync(temporary, { recursive: true, force: true }));
  return child;
}

/** Points this process's Admin SDK at emulators, each given as host:port. */
export function pointAtEmulators(firestore: string, auth: string): void {
  process.env.FIRESTORE_EMULATOR_HOST = firestore;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = auth;
  process.env.METADATA_SERVER_DETECTION = 'none';
}
