import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@urjapath/domain/time';
import { portsFrom } from '../ports';
import { findTakenPort } from './prerequisites';
import { hasUnfinishedRun } from './saved-run';

const SHUTDOWN_TIMEOUT_MS = 30 * SECOND;
const POLL_INTERVAL_MS = 250;

/** A killed run's programs take a few seconds to stop, and hold its ports until then. */
export async function waitForPreviousRun(base: number): Promise<void> {
  const ports = portsFrom(base);
  if (!hasUnfinishedRun(base) || !(await findTakenPort(ports))) return;
  console.log('… Waiting for the previous run to stop');
  const deadline = Date.now() + SHUTDOWN_TIMEOUT_MS;
  while (Date.now() < deadline && (await findTakenPort(ports))) await sleep(POLL_INTERVAL_MS);
}
