import type { Server } from '@urjapath/functions/core/server';
import { writeTiles } from '@urjapath/functions/tiles/writer';
import type { Hub } from '.';
import { SimulatedNetwork, type NetworkPlan } from '../network';
import { joinNetwork } from '../sample';

export function hostNetwork(hub: Hub, plan: NetworkPlan): SimulatedNetwork {
  return hub.host(
    plan.id,
    ({ baseUrl, clock }) => new SimulatedNetwork({ ...plan, baseUrl, clock }),
  );
}

/** Connects a network, pulls all that it has and draws the map. Returns the pull's report. */
export async function putOnMap(server: Server, network: SimulatedNetwork) {
  const reports = await joinNetwork(server, network);
  await writeTiles(server);
  return reports;
}
