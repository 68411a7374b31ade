import { join } from 'node:path';
import { HOST } from '../ports';
import { buildIfChanged, SHARED_SOURCES } from './build-cache';
import { startChild, type Child } from './child';
import { inRepository } from './paths';

const PROJECT_DIRECTORY = inRepository('dev/back-office');
export const BACK_OFFICE_BUILD = join(PROJECT_DIRECTORY, 'dist');
const SOURCES = ['apps/back-office', 'dev/back-office', ...SHARED_SOURCES];

function startVite(args: [string, ...string[]], readyWhen?: RegExp): Child {
  return startChild({
    name: 'Vite',
    command: [inRepository('node_modules/.bin/vite'), ...args],
    cwd: PROJECT_DIRECTORY,
    logFile: inRepository('.dev', `vite-${args[0]}.log`),
    readyWhen,
    onLine: (line) => /\berror\b/i.test(line) && console.log(`back office > ${line}`),
  });
}

/** Vite's dev server, which reloads the page on edits. */
export function startBackOfficeServer(port: number): Child {
  return startVite(['serve', `--host=${HOST}`, `--port=${port}`, '--strictPort'], /ready in/);
}

/** Writes the static build that journeys use to `BACK_OFFICE_BUILD`, if a source has changed. */
export function buildBackOffice(): Promise<void> {
  return buildIfChanged(SOURCES, BACK_OFFICE_BUILD, () => startVite(['build']).ready);
}
