import { createFillCode } from '@urjapath/domain/bookings';
import type { CodeClaim } from '@urjapath/domain/codes';
import { Refusal } from '@urjapath/domain/errors';
import {
  buildChargerLabels,
  confirmStation,
  applyStationChanges,
  createStaffedStation,
  getStationHealth,
  type QrLabel,
} from '@urjapath/domain/office';
import type { staffStationRequests } from '@urjapath/domain/requests';
import type { Station } from '@urjapath/domain/stations';
import { requireManaged, requireManager, requireServed } from '../access/scope';
import { reviewBookings } from '../bookings/trouble';
import type { Handlers } from '../core/call';
import { readAll } from '../core/collection';
import { newId } from '../core/ids';
import type { Server } from '../core/server';
import { hubs } from '../hubs/records';
import { locationSources } from '../ingest/records';
import { recordAdminEdit } from '../lists/inventory';
import { operators } from '../settings/flags';
import { connectorsOf, stations } from '../stations/records';
import { markStation, publishStations } from '../tiles/changes';
import { openOutages } from './outages';
import { listStations } from './station-list';

async function readLabels({ db }: Server, { id, kind }: Station): Promise<QrLabel[]> {
  if (kind === 'fuel') return [{ title: 'Fill now', ...createFillCode(id) }];
  if (kind === 'hub') {
    const vehicles = (await hubs.read(db, id))?.sharedVehicles ?? [];
    return vehicles.map(({ label, code }) => ({ title: label, code, content: code }));
  }
  const [connectors, source] = await Promise.all([
    readAll(connectorsOf(id).in(db)),
    locationSources.read(db, id),
  ]);
  return buildChargerLabels(connectors, JSON.parse(source?.claims ?? '[]') as CodeClaim[]);
}

async function attachHealth({ db }: Server, station: Station) {
  const outage = station.source === 'network' ? await openOutages.read(db, station.id) : null;
  return { ...station, health: getStationHealth(station, outage) };
}

export const stationHandlers: Handlers<keyof typeof staffStationRequests> = {
  async 'staff.station.list'(call, filter) {
    const { items, next } = await listStations(call, filter);
    return { items: await Promise.all(items.map((each) => attachHealth(call.server, each))), next };
  },

  async 'staff.station.get'({ server: { db }, caller }, { stationId }) {
    const station = requireServed(caller, await stations.read(db, stationId));
    const fromFeed = station.source === 'network';
    return { station, connectors: fromFeed ? await readAll(connectorsOf(stationId).in(db)) : [] };
  },

  async 'staff.station.labels'({ server, caller }, { stationId }) {
    const station = requireManaged(caller, await stations.read(server.db, stationId));
    return { stationName: station.name, labels: await readLabels(server, station) };
  },

  'staff.station.create': ({ caller, commit }, { operatorId, kind, location, slotCapacity }) =>
    commit(async (work) => {
      requireManager(caller, operatorId);
      const operator = await work.need(operators, operatorId);
      const station = createStaffedStation(
        { id: newId(), kind, slotCapacity, ...location },
        operator,
        work.now,
      );
      markStation(work, work.create(stations, station));
      return { id: station.id };
    }),

  'staff.station.update': ({ caller, commit }, { stationId, changes }) =>
    commit(async (work) => {
      const before = requireManaged(caller, await work.get(stations, stationId));
      markStation(work, work.put(stations, applyStationChanges(before, changes, work.now)), before);
      if (before.source === 'listed') await recordAdminEdit(work, before, 'corrected');
      reviewBookings(work, stationId);
      return null;
    }, stationId),

  'staff.station.confirm': ({ caller, commit }, { stationId }) =>
    commit(async (work) => {
      const before = requireServed(caller, await work.get(stations, stationId));
      markStation(work, work.put(stations, confirmStation(before, work.now)));
      if (before.unseen) reviewBookings(work, stationId);
      return null;
    }, stationId),

  'staff.station.remove': ({ caller, commit }, { stationId }) =>
    commit(async (work) => {
      const before = requireManaged(caller, await work.get(stations, stationId));
      if (before.source === 'network') throw new Refusal('station_not_editable');
      if (before.source === 'listed') await recordAdminEdit(work, before, 'removed');
      const hub = before.kind === 'hub' ? await work.get(hubs, stationId) : null;
      if (hub && hub.supportVehicles.length + hub.sharedVehicles.length > 0) {
        throw new Refusal('hub_has_vehicles');
      }
      if (hub) work.remove(hubs, stationId);
      work.remove(stations, stationId);
      publishStations(work, [{ before, after: null }]);
      reviewBookings(work, stationId);
      return null;
    }, stationId),
};
