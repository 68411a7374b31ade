import { Refusal } from '../errors';
import { isOpenAt } from '../hours';
import { ridePolicy } from '../policy';
import { fullAddress, type Station } from '../stations';
import type { Instant } from '../time';
import type { Hub, HubPlace, SharedVehicle } from './model';

export function emptyHub(id: string): Hub {
  return {
    id,
    prices: { callOutPaise: 0, perKwhPaise: null, packs: [] },
    supportVehicles: [],
    sharedVehicles: [],
    sharedIds: [],
  };
}

export function hubPlace(station: Station): HubPlace {
  const { id, name, lat, lng } = station;
  return { id, name, address: fullAddress(station), lat, lng };
}

export function requireHubOpen(station: Station, now: Instant): void {
  if (!isOpenAt(station.hours, now, station.timeZone)) {
    throw new Refusal('hub_closed', { hub: station.name });
  }
}

export function isRentable({ inService, taken, battery }: SharedVehicle): boolean {
  return inService && !taken && (battery?.percent ?? 0) >= ridePolicy.minBatteryPercent;
}

/** The help that has both a price and a vehicle in service to bring it. */
export function helpOffered({ prices, supportVehicles }: Hub) {
  const fleet = supportVehicles.filter((vehicle) => vehicle.inService);
  const plugs = prices.perKwhPaise === null ? [] : fleet.flatMap((vehicle) => vehicle.plugs);
  const packs = prices.packs.filter(({ packType }) =>
    fleet.some((vehicle) => vehicle.packTypes.includes(packType)),
  );
  return { plugs: [...new Set(plugs)], packs, any: plugs.length + packs.length > 0 };
}

/** What a hub's pin says. */
export function fleetStatus(hub: Hub): 'available' | 'busy' | 'offline' {
  const support = helpOffered(hub).any ? hub.supportVehicles.filter((van) => van.inService) : [];
  if (hub.sharedVehicles.some(isRentable) || support.some((van) => !van.taken)) return 'available';
  return [...support, ...hub.sharedVehicles].some(({ taken }) => taken) ? 'busy' : 'offline';
}
