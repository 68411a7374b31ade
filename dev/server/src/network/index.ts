export { SimulatedNetwork } from './network';
export { planFromFeed, rupeeTariff, type NetworkPlan } from './plan';
