import type { Firestore } from 'firebase-admin/firestore';
import { statSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { PROJECT_ID } from '../ports';
import { startChild } from './child';
import type { Lifetime } from './lifetime';
import { emulatorFolder, inRepository } from './paths';

/** Chargers first, since the app opens on them. */
const LISTS: [command: string, path: string, ...options: string[]][] = [
  ['import-stations', 'stations/bee-public-chargers.xlsx'],
  ['import-roads', 'roads/india-roads.geojson.gz'],
  ['import-stations', 'stations/delhi-cng-pumps.csv', '--fuel=cng'],
  ['import-stations', 'stations/fuel-outlets.csv.gz'],
];
const WORTH_SHOWING = /^(Stored|Rows:|error:)/;

const folder = process.env.URJAPATH_DATA;

/** The Firestore emulator keeps every station in memory. */
export const heapForRealLists = folder ? 4096 : undefined;

/**
 * Imports the lists and roads in URJAPATH_DATA as an operator would, while the app is in use. A
 * file that the saved data has is left alone, and one that was interrupted carries on.
 */
export async function loadRealLists(life: Lifetime, db: Firestore, base: number): Promise<void> {
  if (!folder) return;
  for (const [command, path, ...options] of LISTS) {
    const name = basename(path);
    const file = resolve(process.env.INIT_CWD ?? '.', folder, path);
    const found = statSync(file, { throwIfNoEntry: false });
    if (!found) {
      console.warn(`URJAPATH_DATA is set, but there is no ${file}.`);
      continue;
    }
    const edition = `${found.size} ${found.mtimeMs}`;
    const loaded = db.collection('devLoadedLists').doc(name);
    if ((await loaded.get()).get('edition') === edition) continue;

    await life.step(`Importing ${name} in the background`, async () => {
      const ops = startChild({
        name: `The import of ${name}`,
        command: [process.execPath, '--import=tsx', 'ops/src/main.ts', command, file, ...options],
        cwd: inRepository(),
        env: { GCLOUD_PROJECT: PROJECT_ID },
        logFile: join(emulatorFolder(base), `${name}.log`),
        onLine: (line) => WORTH_SHOWING.test(line) && console.log(`  ${line}`),
      });
      life.onEnd(ops.stop);
      await ops.ready;
      await loaded.set({ edition });
    });
  }
}
