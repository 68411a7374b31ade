import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { listen } from '../hub/listen';
import { loopback } from '../hub/remote';
import { origin } from '../ports';
import { buildIfChanged, SHARED_SOURCES } from './build-cache';
import { startChild, type Child } from './child';
import { inRepository } from './paths';

const PROJECT = inRepository('dev/browser');
const EXPORT = join(PROJECT, 'dist/journeys');
const SOURCES = ['apps/mobile', 'dev/browser', ...SHARED_SOURCES];

function expo(args: [string, ...string[]], readyWhen?: RegExp): Child {
  return startChild({
    name: 'Expo',
    command: [inRepository('node_modules/.bin/expo'), ...args],
    cwd: PROJECT,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      BROWSER: 'none',
      // One bundle, so that warming it up leaves nothing for the first visit to wait for.
      EXPO_NO_METRO_LAZY: '1',
      // Even offline, Expo would otherwise try to download the native debugger.
      EXPO_UNSTABLE_HEADLESS: '1',
      // With CI set, Metro would not reload on edits.
      CI: '0',
      // So that "localhost" is the same address that everything else here uses.
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    logFile: inRepository('.dev', `expo-${args[0]}.log`),
    readyWhen,
    onLine: (line) => /error|failed|unable to resolve/i.test(line) && console.log(`app > ${line}`),
  });
}

/** Metro, which reloads the page on edits. */
export function startMetro(port: number): Child {
  return expo(['start', '--web', '--localhost', `--port=${port}`], /Waiting on/);
}

/** Has Metro build the bundle now, so that the first visit is not a minute of blank page. */
export async function warmUpMetro(port: number): Promise<void> {
  const page = await loopback.get<string>(origin(port), { headers: { accept: 'text/html' } });
  const script = /<script src="(\/[^"]+)"/.exec(page.data)?.[1];
  if (script) await loopback.get(origin(port) + script);
}

/** The static build that journeys use. It is made again only when a source has changed. */
export function exportApp(): Promise<void> {
  return buildIfChanged(SOURCES, EXPORT, () => {
    console.log('Exporting the app…');
    return expo(['export', '--platform=web', '--no-minify', `--output-dir=${EXPORT}`]).ready;
  });
}

export function serveExport(port: number, outputDirectory = EXPORT) {
  mkdirSync(outputDirectory, { recursive: true });
  const site = new Hono()
    .use((context, next) => {
      context.header('content-security-policy', "img-src 'self' data: blob:");
      return next();
    })
    .use(serveStatic({ root: outputDirectory }))
    .use(serveStatic({ root: outputDirectory, path: 'index.html' }));
  return listen(site, port);
}
