import { readCode } from '@urjapath/domain/codes';
import { Refusal } from '@urjapath/domain/errors';
import { hubPlace, requireHubOpen } from '@urjapath/domain/hubs';
import { ridePolicy } from '@urjapath/domain/policy';
import { depositBill, openRideStatuses, requireRentable, type Ride } from '@urjapath/domain/rides';
import type { LockReport } from '../adapters/vehicle-lock';
import type { Handlers } from '../core/call';
import { readLimitCounter, spend } from '../core/limits';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { askLock, parkedAs } from '../hubs/locks';
import { ordersOf } from '../hubs/orders';
import { changeVehicle, readSharedVehicle, siteOf, type ListedVehicle } from '../hubs/records';
import { buy } from '../purchases/buy';
import { readHoldHistory } from '../purchases/hold-history';
import type { Product } from '../purchases/product';
import { setOrderStatus } from '../purchases/status';
import { requireService } from '../settings/flags';
import { stations } from '../stations/records';
import { requireNoDebt } from './debts';
import { vehicleInventory } from './inventory';
import { requestUnlock, rideDeadline } from './lock';
import { closeRide } from './progress';
import { rides } from './records';

interface Sighting extends ListedVehicle {
  report: LockReport | null;
}

/** So that the next rider does not walk to a vehicle whose battery has run down. */
async function noteBattery(work: Work, hubId: string, id: string, report: LockReport) {
  const { sharedVehicles } = (await siteOf(work, hubId)).hub;
  if (!sharedVehicles.some((vehicle) => vehicle.id === id && !vehicle.taken)) return;
  await changeVehicle(work, hubId, 'sharedVehicles', { id, ...parkedAs(report, work.now) });
}

async function findVehicleByCode(
  server: Server,
  code: string,
  hubId?: string,
): Promise<ListedVehicle> {
  if (!server.locks) throw new Refusal('locks_unavailable');
  const meaning = readCode(code);
  const ids = 'readings' in meaning ? meaning.readings.map(({ key }) => key) : [];
  const found = await readSharedVehicle(server, ids, hubId);
  if (!found) throw new Refusal('ride_code_unknown');
  return found;
}

/** Requests the lock's report, and stores a changed battery level. */
async function refreshVehicle(
  server: Server,
  { hubId, vehicle }: ListedVehicle,
): Promise<Sighting> {
  const report = await askLock(server, (locks) => locks.report(vehicle.id));
  if (!report?.locked || Math.round(report.batteryPercent) === vehicle.battery?.percent) {
    return { hubId, vehicle, report };
  }
  await Work.run(server, (work) => noteBattery(work, hubId, vehicle.id, report), hubId);
  return { hubId, vehicle: { ...vehicle, ...parkedAs(report, server.clock.now()) }, report };
}

/** A rider has one ride at a time, and no debt. Returns the rides that they left unpaid. */
async function admitRider(work: Work, userId: string): Promise<Ride[]> {
  const [open] = await Promise.all([
    ordersOf(work, userId, rides, openRideStatuses),
    requireNoDebt(work, userId),
  ]);
  const isRiding = open.some((ride) => openRideStatuses.some((status) => status === ride.status));
  if (isRiding) throw new Refusal('ride_under_way');
  return open.filter(({ status }) => status === 'pending_payment');
}

/** The sighted vehicle, if it can be ridden. The rider's own unpaid hold is no obstacle. */
function requireRideable({ vehicle: listed, report }: Sighting, ownUnpaid: Ride[]) {
  const taken = listed.taken && !ownUnpaid.some((ride) => ride.vehicle.id === listed.id);
  const vehicle = { ...listed, taken };
  requireRentable(vehicle);
  if (!report) throw new Refusal('lock_unreachable');
  if (!report.locked) throw new Refusal('ride_vehicle_taken');
  return vehicle;
}

async function readRentalStation(server: Server, hubId: string) {
  const station = await stations.read(server.db, hubId);
  if (station?.kind !== 'hub') throw new Refusal('not_found');
  await requireService(server, station.operatorId, 'sharedMobility');
  return station;
}

/** It locks the hub only to store a battery level, so scans do not delay other riders' orders. */
export const lookUpVehicle: Handlers['ride.lookUp'] = async ({ server, caller }, { code }) => {
  const { userId } = caller;
  const listed = await findVehicleByCode(server, code);
  const [sighting, station, ownUnpaid] = await Promise.all([
    refreshVehicle(server, listed),
    readRentalStation(server, listed.hubId),
    userId ? Work.run(server, (work) => admitRider(work, userId)) : [],
  ]);
  requireHubOpen(station, server.clock.now());
  return { vehicle: requireRideable(sighting, ownUnpaid), hub: hubPlace(station) };
};

export const buyRide: Handlers['ride.buy'] = async (call, order) => {
  const { code, shown } = order;
  const { server } = call;
  const { userId, phone } = call.caller;
  if (!phone) throw new Refusal('ride_needs_phone');
  const sighting = await refreshVehicle(server, await findVehicleByCode(server, code, order.hubId));
  const { hubId } = sighting;
  const limitKey = `rides ${userId}`;
  const resource = { key: `vehicle ${sighting.vehicle.id}` };

  async function quoteRide(work: Work, id: string) {
    await spend(work, limitKey, ridePolicy.ridesPerDriver);
    const { station, hub } = await siteOf(work, hubId);
    const [ownUnpaid] = await Promise.all([
      admitRider(work, userId),
      requireService(server, station.operatorId, 'sharedMobility'),
    ]);
    requireHubOpen(station, work.now);
    const current = hub.sharedVehicles.find((each) => each.id === sighting.vehicle.id);
    if (!current) throw new Refusal('ride_code_unknown');
    const vehicle = requireRideable({ ...sighting, vehicle: current }, ownUnpaid);
    const { ratePaise, depositPaise } = vehicle;
    if (shown && (ratePaise > shown.ratePaise || depositPaise > shown.depositPaise)) {
      throw new Refusal('ride_price_changed');
    }

    const { operatorId, name: title } = station;
    const ride = work.create(rides, {
      id,
      userId,
      operatorId,
      hubId,
      from: hubPlace(station),
      to: null,
      vehicle: { id: vehicle.id, code: vehicle.code, kind: vehicle.kind, label: vehicle.label },
      ratePaise,
      depositPaise,
      status: 'pending_payment',
      askedAt: null,
      lockFailedAt: null,
      startedAt: null,
      endedAt: null,
      costPaise: 0,
      createdAt: work.now,
      dueAt: null,
    });
    const resources = [resource];
    return {
      product: 'ride',
      kind: 'ride',
      operatorId,
      stationId: hubId,
      title,
      quote: depositBill(ride),
      vehicle: { id: vehicle.id, label: vehicle.label, plate: vehicle.code },
      resources,
    } as const;
  }

  return buy(call, order, quoteRide, {
    product: 'ride',
    lockKey: hubId,
    prefetch: (work) => [
      siteOf(work, hubId),
      readLimitCounter(work, limitKey, ridePolicy.ridesPerDriver),
      readHoldHistory(work, resource),
    ],
  });
};

export const sharedRide: Product = {
  async deliver(work, { id }) {
    requestUnlock(work, await work.need(rides, id));
    await setOrderStatus(work, id, 'unlocking');
  },
  inventory: vehicleInventory,
  release: closeRide,
  onSettled: closeRide,
  deadlines: [rideDeadline],
};
