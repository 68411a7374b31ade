import { createServer } from '@urjapath/functions/create-server';
import { initializeApp } from 'firebase-admin/app';
import type { DevClock } from '../clock';
import { startHub } from '../hub';
import { hostNetwork } from '../hub/networks';
import { loopback } from '../hub/remote';
import { returnPage } from '../hub/return-page';
import { timeControls } from '../hub/time-controls';
import { portsFrom } from '../ports';
import { sampleNetworks, visitStaffedStations } from '../sample';
import { addressesOf, devServerParts } from '../server-parts';

/**
 * The parts of a backend that run in its launcher's process: the hub with the sample networks, a
 * server for seeding, and the calls that stand in for the scheduler.
 */
export async function createStack(base: number, projectId: string, clock: DevClock) {
  const addresses = addressesOf(base, projectId);
  const hub = await startHub({ clock, publicUrl: addresses.publicUrl, port: portsFrom(base).hub });
  hub.host('return', () => ({ app: returnPage }));
  const networks = sampleNetworks('full').map((plan) => hostNetwork(hub, plan));

  const server = createServer({
    ...devServerParts(addresses, clock),
    app: initializeApp({ projectId }),
    log: { info() {}, warn: console.warn, error: console.error },
  });

  async function callScheduled(name: 'sweep' | 'jobs'): Promise<void> {
    const { status } = await loopback.post(`${addresses.publicUrl}/scheduled/${name}`);
    if (status !== 204) throw new Error(`The ${name} function answered ${status}.`);
  }

  const schedule = {
    sweep: () => callScheduled('sweep'),
    runJobs: () => visitStaffedStations(server).then(() => callScheduled('jobs')),
  };
  const time = timeControls(hub, clock, schedule);
  return { projectId, hub, clock, networks, server, schedule, time };
}

export type Stack = Awaited<ReturnType<typeof createStack>>;
