import type { Server } from '@urjapath/functions/core/server';
import { syncNetwork } from '@urjapath/functions/ingest/sync';
import { connectNetwork } from '@urjapath/functions/networks/connection';
import { writeTiles } from '@urjapath/functions/tiles/writer';
import type { Hub } from '.';
import { SimulatedNetwork, type NetworkPlan } from '../network';

export function hostNetwork(hub: Hub, plan: NetworkPlan): SimulatedNetwork {
  return hub.host(
    plan.id,
    ({ baseUrl, clock }) => new SimulatedNetwork({ ...plan, baseUrl, clock }),
  );
}

/** Registers with a network, pulls all that it has and draws the map. Returns the pull's report. */
export async function joinNetwork(server: Server, network: SimulatedNetwork) {
  const { plainTokens: plainToken, ...invitation } = network.invitation();
  const { id } = await connectNetwork(server, { name: network.name, plainToken, ...invitation });
  const reports = await syncNetwork(server, id, { full: true });
  const failed = Object.values(reports).find((report) => report?.outcome === 'failed');
  if (failed) throw new Error(`Pulling ${network.name} failed: ${JSON.stringify(failed.error)}`);
  await writeTiles(server);
  return reports;
}
