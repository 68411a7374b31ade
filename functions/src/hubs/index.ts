import { codeKey } from '@urjapath/domain/codes';
import { Refusal } from '@urjapath/domain/errors';
import type { Hub, HubSite } from '@urjapath/domain/hubs';
import { hubPolicy } from '@urjapath/domain/policy';
import type { hubRequests } from '@urjapath/domain/requests';
import { readManagedRecord } from '../access/scope';
import { clearAttention } from '../core/attention';
import type { Call, Handlers } from '../core/call';
import type { Stored } from '../core/collection';
import type { Feature } from '../core/feature';
import { Work } from '../core/work';
import { stations } from '../stations/records';
import { askLock, parkedAs } from './locks';
import {
  dropVehicle,
  findSharedVehicle,
  hearFrom,
  hubs,
  putVehicle,
  saveHub,
  siteOf,
} from './records';

function edit(call: Call, hubId: string, change: (work: Work, site: HubSite) => Promise<Hub>) {
  return call.commit(async (work) => {
    await hearFrom(work, hubId);
    return change(work, await siteOf(work, hubId));
  }, hubId);
}

function requireRoom(fleet: Stored[], vehicleId: string, count: number): void {
  if (fleet.length >= count && !fleet.some(({ id }) => id === vehicleId)) {
    throw new Refusal('hub_full', { most: count });
  }
}

async function requireUnusedPlate(work: Work, operatorId: string, plate: string): Promise<void> {
  const sites = await work.find(stations, (query) =>
    query.where('operatorId', '==', operatorId).where('kind', '==', 'hub'),
  );
  const siteHubs = await Promise.all(sites.map(({ id }) => work.get(hubs, id)));
  const owner = sites.find((_, index) =>
    siteHubs[index]?.supportVehicles.some(({ id }) => id === plate),
  );
  if (owner) throw new Refusal('hub_vehicle_exists', { hub: owner.name });
}

const handlers: Handlers<keyof typeof hubRequests> = {
  async 'staff.hub.get'(call, { hubId }) {
    await readManagedRecord(call, stations, hubId);
    return (await Work.run(call.server, (work) => siteOf(work, hubId))).hub;
  },

  async 'staff.hub.setPrices'(call, { hubId, prices }) {
    await readManagedRecord(call, stations, hubId);
    return edit(call, hubId, (work, { hub }) => saveHub(work, { ...hub, prices }));
  },

  async 'staff.hub.saveSupportVehicle'(
    call,
    { hubId, intent, vehicle: { plate: id, ...details } },
  ) {
    await readManagedRecord(call, stations, hubId);
    return edit(call, hubId, async (work, { station, hub: { supportVehicles } }) => {
      requireRoom(supportVehicles, id, hubPolicy.maxSupportVehicles);
      const existing = supportVehicles.find((vehicle) => vehicle.id === id);
      if (intent === 'add') await requireUnusedPlate(work, station.operatorId, id);
      else if (!existing) throw new Refusal('not_found');
      const taken = existing?.taken ?? false;
      return putVehicle(work, hubId, 'supportVehicles', { ...details, id, taken });
    });
  },

  async 'staff.hub.saveSharedVehicle'(call, { hubId, intent, vehicle: facts }) {
    await readManagedRecord(call, stations, hubId);
    const id = codeKey(facts.code);
    const report = await askLock(call.server, (locks) => locks.report(id));
    return edit(call, hubId, async (work, { station, hub }) => {
      requireRoom(hub.sharedVehicles, id, hubPolicy.maxSharedVehicles);
      const known = await findSharedVehicle(work, id);
      const isAtThisHub = known?.hubId === hubId;
      if (intent === 'edit' && !isAtThisHub) throw new Refusal('not_found');
      if (intent !== 'edit' && isAtThisHub)
        throw new Refusal('hub_vehicle_exists', { hub: station.name });
      if (known && !isAtThisHub) {
        const home = await work.get(stations, known.hubId);
        if (home && home.operatorId !== station.operatorId) throw new Refusal('hub_code_taken');
        if (home && intent !== 'move') throw new Refusal('hub_vehicle_exists', { hub: home.name });
        if (known.vehicle.taken) throw new Refusal('hub_vehicle_out');
        await dropVehicle(work, known.hubId, 'sharedVehicles', id);
      }
      if (facts.inService) clearAttention(work, 'lock_failed', id);
      const arrived = { id, lat: station.lat, lng: station.lng, battery: null, taken: false };
      const before = known?.hubId === hubId ? known.vehicle : arrived;
      // Everyone can read a hub, so it never says where a rider is.
      const seen = report && !before.taken && parkedAs(report, work.now);
      return putVehicle(work, hubId, 'sharedVehicles', { ...before, ...seen, ...facts });
    });
  },

  async 'staff.hub.removeVehicle'(call, { hubId, fleet, vehicleId }) {
    await readManagedRecord(call, stations, hubId);
    return edit(call, hubId, (work, { hub }) => {
      const vehicle = hub[fleet].find(({ id }) => id === vehicleId);
      if (!vehicle) throw new Refusal('not_found');
      if (vehicle.taken) throw new Refusal('hub_vehicle_out');
      if (fleet === 'sharedVehicles') clearAttention(work, 'lock_failed', vehicle.id);
      return dropVehicle(work, hubId, fleet, vehicleId);
    });
  },
};

export const hubFleets: Feature = { handlers };
