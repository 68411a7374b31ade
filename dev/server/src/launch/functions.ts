import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { context } from 'esbuild';
import { prepareBundle } from '../../../../functions/build';
import { loopback } from '../hub/remote';
import { addressesOf } from '../server-parts';
import { emulatorFolder, inRepository } from './paths';

/** How long the emulator waits for more changes before it reloads. */
const RELOAD_DEBOUNCE = 1000;
const FIRST_USED = ['driver', 'payments', 'ocpi'];

/** Builds the dev functions, and follows what the emulator says of them. */
export async function buildFunctions(base: number, clockFile: string, projectId: string) {
  const folder = join(emulatorFolder(base), 'functions');
  const options = prepareBundle(inRepository('dev/server/src/functions.ts'), folder);
  writeFileSync(
    join(folder, '.env.local'),
    `URJAPATH_STACK_PORT=${base}\nURJAPATH_CLOCK_FILE=${JSON.stringify(clockFile)}\n`,
  );
  const builder = await context({ ...options, logLevel: 'warning' });
  await builder.rebuild();

  let load: { at: number; failure: string | null } | null = null;
  const errors: string[] = [];

  return {
    rebuildOnEdits: () => builder.watch(),

    /** What the functions have logged as errors, since the last call. */
    takeErrors: () => errors.splice(0),

    hear(line: string): void {
      const failed = line.includes('Failed to load function definition');
      if (failed || line.includes('Loaded functions definitions')) {
        if (load) console.log(failed ? line : 'Reloaded the functions.');
        load = { at: Date.now(), failure: failed ? line : null };
      }
      if (!line.startsWith('> ') || line.includes('"severity":"INFO"')) return;
      if (line.includes('"severity":"ERROR"')) errors.push(line);
      console.log(`functions ${line}`);
    },

    /** Resolves once the emulator runs the sources as they now are. */
    async upToDate(): Promise<void> {
      await builder.rebuild();
      const builtAt = statSync(join(folder, 'index.js')).mtimeMs;
      while (!load || load.at < builtAt + RELOAD_DEBOUNCE) await sleep(100);
      if (load.failure) throw new Error(load.failure);
      // A function's first call starts its process, which takes seconds.
      const { publicUrl } = addressesOf(base, projectId);
      await Promise.all(FIRST_USED.map((name) => loopback.get(`${publicUrl}/${name}`)));
    },
  };
}
