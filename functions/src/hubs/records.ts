import { Refusal } from '@urjapath/domain/errors';
import {
  emptyHub,
  fleetStatus,
  type Hub,
  type HubSite,
  type SharedVehicle,
} from '@urjapath/domain/hubs';
import { hubPolicy } from '@urjapath/domain/policy';
import type { Query } from 'firebase-admin/firestore';
import { collection, readAll, type Stored } from '../core/collection';
import type { Server } from '../core/server';
import type { Work } from '../core/work';
import { stations } from '../stations/records';
import { markStation } from '../tiles/changes';

type Fleet = 'supportVehicles' | 'sharedVehicles';

export const hubs = collection<Hub>('hubs');

export async function hubOf(work: Work, hubId: string): Promise<Hub> {
  return (await work.get(hubs, hubId)) ?? emptyHub(hubId);
}

export async function siteOf(work: Work, hubId: string): Promise<HubSite> {
  const [station, hub] = await Promise.all([work.get(stations, hubId), hubOf(work, hubId)]);
  if (station?.kind !== 'hub') throw new Refusal('not_found');
  return { station, hub };
}

/** The one writer of hubs. The station and its pin are touched only when their status changes. */
export async function saveHub(work: Work, hub: Hub): Promise<Hub> {
  const station = await work.get(stations, hub.id);
  const fleet = fleetStatus(hub);
  if (station && station.fleet !== fleet) {
    markStation(work, work.put(stations, { ...station, fleet }));
  }
  return work.put(hubs, { ...hub, sharedIds: hub.sharedVehicles.map(({ id }) => id) });
}

/** Word from a hub's staff, crew or locks keeps its status from turning unknown. */
export async function hearFrom(work: Work, hubId: string): Promise<void> {
  const station = await work.get(stations, hubId);
  if (!station || work.now - station.updatedAt < hubPolicy.noteHeardEvery) return;
  markStation(work, work.put(stations, { ...station, unseen: false, updatedAt: work.now }));
}

export async function changeVehicle<Kind extends Fleet>(
  work: Work,
  hubId: string,
  fleet: Kind,
  fields: Partial<Hub[Kind][number]> & Stored,
): Promise<Hub> {
  const [hub] = await Promise.all([hubOf(work, hubId), work.get(stations, hubId)]);
  const vehicles = hub[fleet].map((each) =>
    each.id === fields.id ? { ...each, ...fields } : each,
  );
  return saveHub(work, { ...hub, [fleet]: vehicles });
}

/** Adds a vehicle, or replaces the one with its id. */
export async function putVehicle<Kind extends Fleet>(
  work: Work,
  hubId: string,
  fleet: Kind,
  vehicle: Hub[Kind][number],
): Promise<Hub> {
  const hub = await hubOf(work, hubId);
  const vehicles = [...hub[fleet].filter(({ id }) => id !== vehicle.id), vehicle];
  return saveHub(work, { ...hub, [fleet]: vehicles.sort((a, b) => a.id.localeCompare(b.id)) });
}

export async function dropVehicle(work: Work, hubId: string, fleet: Fleet, vehicleId: string) {
  const hub = await hubOf(work, hubId);
  return saveHub(work, { ...hub, [fleet]: hub[fleet].filter(({ id }) => id !== vehicleId) });
}

export interface ListedVehicle {
  hubId: string;
  vehicle: SharedVehicle;
}

function filterByVehicleIds(query: Query<Hub, Hub>, ids: string[]): Query<Hub, Hub> {
  return query.where('sharedIds', 'array-contains-any', ids).limit(1);
}

function selectVehicle(hub: Hub | undefined, ids: string[]): ListedVehicle | null {
  const vehicle = hub?.sharedVehicles.find(({ id }) => ids.includes(id));
  return hub && vehicle ? { hubId: hub.id, vehicle } : null;
}

/** Finds the shared vehicle with this `id`, and locks the hub that lists it. */
export async function findSharedVehicle(work: Work, id: string): Promise<ListedVehicle | null> {
  const [hub] = await work.find(hubs, (query) => filterByVehicleIds(query, [id]));
  return selectVehicle(hub, [id]);
}

/** Reads the first shared vehicle that has one of these `ids`, outside a transaction. */
export async function readSharedVehicle(
  { db }: Server,
  ids: string[],
  expectedHubId?: string,
): Promise<ListedVehicle | null> {
  if (ids.length === 0) return null;
  const expectedHub = expectedHubId ? await hubs.read(db, expectedHubId) : null;
  const listed = expectedHub && selectVehicle(expectedHub, ids);
  if (listed) return listed;
  const [hub] = await readAll(filterByVehicleIds(hubs.in(db), ids));
  return selectVehicle(hub, ids);
}
