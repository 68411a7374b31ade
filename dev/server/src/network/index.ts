export type { NetworkState } from './cpo';
export type { NetworkFaults } from './faults';
export { SimulatedNetwork } from './network';
export { planFromFeed, rupeeTariff, type NetworkPlan } from './plan';
export type { Courier, Push } from './sender';
export type { WireLocation, WireSession, WireTariff } from './wire';
