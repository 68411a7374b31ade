import type { Firestore } from 'firebase-admin/firestore';
import { statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { PROJECT_ID } from '../ports';
import { startChild } from './child';
import type { Lifetime } from './lifetime';
import { emulatorFolder, inRepository } from './paths';

/** Chargers first, since the app opens on them. */
const LISTS: [file: string, ...options: string[]][] = [
  ['bee-public-chargers.xlsx'],
  ['delhi-cng-pumps.csv', '--fuel=cng'],
  ['fuel-outlets.csv.gz'],
];
const WORTH_SHOWING = /^(Stored|Rows:|error:)/;

const folder = process.env.URJAPATH_DATA;

/** The Firestore emulator keeps every station in memory. */
export const heapForRealLists = folder ? 4096 : undefined;

/**
 * Imports the lists in URJAPATH_DATA as an operator would, while the app is already in use. A list
 * that the saved data has is left alone, and one that was interrupted carries on.
 */
export async function loadRealLists(life: Lifetime, db: Firestore, base: number): Promise<void> {
  if (!folder) return;
  for (const [name, ...options] of LISTS) {
    const file = resolve(process.env.INIT_CWD ?? '.', folder, 'stations', name);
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
        command: [
          process.execPath,
          '--import=tsx',
          'ops/src/main.ts',
          'import-stations',
          file,
          ...options,
        ],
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
