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
import { dropVehicle, findSharedVehicle, hearFrom, putVehicle, saveHub, siteOf } from './records';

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

const handlers: Handlers<keyof typeof hubRequests> = {
  async 'staff.hub.get'(call, { hubId }) {
    await readManagedRecord(call, stations, hubId);
    return (await Work.run(call.server, (work) => siteOf(work, hubId))).hub;
  },

  async 'staff.hub.setPrices'(call, { hubId, prices }) {
    await readManagedRecord(call, stations, hubId);
    return edit(call, hubId, (work, { hub }) => saveHub(work, { ...hub, prices }));
  },

  async 'staff.hub.saveSupportVehicle'(call, { hubId, vehicle: { plate: id, ...facts } }) {
    await readManagedRecord(call, stations, hubId);
    return edit(call, hubId, (work, { hub: { supportVehicles } }) => {
      requireRoom(supportVehicles, id, hubPolicy.maxSupportVehicles);
      const taken = supportVehicles.some((van) => van.id === id && van.taken);
      return putVehicle(work, hubId, 'supportVehicles', { ...facts, id, taken });
    });
  },

  async 'staff.hub.saveSharedVehicle'(call, { hubId, vehicle: facts }) {
    await readManagedRecord(call, stations, hubId);
    const id = codeKey(facts.code);
    const report = await askLock(call.server, (locks) => locks.report(id));
    return edit(call, hubId, async (work, { station, hub }) => {
      requireRoom(hub.sharedVehicles, id, hubPolicy.maxSharedVehicles);
      const known = await findSharedVehicle(work, id);
      if (known && known.hubId !== hubId) {
        const home = await work.get(stations, known.hubId);
        if (home && home.operatorId !== station.operatorId) throw new Refusal('hub_code_taken');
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
