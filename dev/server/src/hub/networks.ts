import { SimulatedNetwork, type NetworkPlan } from '../network';
import type { Hub } from '.';

export function hostNetwork(hub: Hub, plan: NetworkPlan): SimulatedNetwork {
  return hub.host(
    plan.id,
    ({ baseUrl, clock }) => new SimulatedNetwork({ ...plan, baseUrl, clock }),
  );
}
