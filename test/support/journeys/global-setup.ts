import { buildBackOffice } from '@urjapath/dev-server/launch/back-office';
import { exportApp } from '@urjapath/dev-server/launch/browser-app';
import { startChild } from '@urjapath/dev-server/launch/child';
import { inRepository } from '@urjapath/dev-server/launch/paths';
import { controls } from './backend';
import { chromiumOptions } from './settings';

/** True if `npm run dev -- --journeys` is up. It has then caught up with the sources. */
async function reuseBackend(): Promise<boolean> {
  const running = await controls.refresh().catch((error) => {
    if (error.code === 'ECONNREFUSED') return null;
    throw new Error(`The journeys' backend is not ready: ${error.message}`);
  });
  if (!running) return false;
  if (running.checkout !== inRepository()) {
    throw new Error(`These ports serve ${running.checkout}. Set URJAPATH_PORT to others.`);
  }
  if (running.stale) console.warn('dev/server has changed: restart npm run dev -- --journeys.');
  return true;
}

function startBackend() {
  return startChild({
    name: "The journeys' backend",
    command: [process.execPath, '--import=tsx', 'dev/server/src/launch/main.ts', '--journeys'],
    cwd: inRepository(),
    logFile: inRepository('.dev/journeys.log'),
    readyWhen: /backend is ready/,
    onLine: console.log,
  });
}

export default async function globalSetup() {
  chromiumOptions();
  const backend = (await reuseBackend()) ? null : startBackend();
  try {
    await Promise.all([exportApp(), buildBackOffice(), backend?.ready]);
  } catch (error) {
    await backend?.stop();
    throw error;
  }
  return backend?.stop;
}
