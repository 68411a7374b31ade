import { readCode } from '@urjapath/domain/codes';
import { Refusal } from '@urjapath/domain/errors';
import { hubPlace, requireHubOpen } from '@urjapath/domain/hubs';
import { ridePolicy } from '@urjapath/domain/policy';
import { depositBill, openRideStatuses, requireRentable, type Ride } from '@urjapath/domain/rides';
import type { LockReport } from '../adapters/vehicle-lock';
import type { Handlers } from '../core/call';
import { spend } from '../core/limits';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { askLock, parkedAs } from '../hubs/locks';
import { ordersOf } from '../hubs/orders';
import { changeVehicle, readSharedVehicle, siteOf } from '../hubs/records';
import { buy } from '../purchases/buy';
import type { Product } from '../purchases/product';
import { setOrderStatus } from '../purchases/status';
import { requireService } from '../settings/flags';
import { requireNoDebt } from './debts';
import { vehicleInventory } from './inventory';
import { requestUnlock, rideDeadline } from './lock';
import { closeRide } from './progress';
import { rides } from './records';

interface Sighting {
  hubId: string;
  vehicleId: string;
  report: LockReport | null;
}

/** So that the next rider does not walk to a vehicle whose battery has run down. */
async function noteBattery(work: Work, { hubId, vehicleId: id }: Sighting, report: LockReport) {
  const { sharedVehicles } = (await siteOf(work, hubId)).hub;
  if (!sharedVehicles.some((vehicle) => vehicle.id === id && !vehicle.taken)) return;
  await changeVehicle(work, hubId, 'sharedVehicles', { id, ...parkedAs(report, work.now) });
}

/** Finds the vehicle that a code is on, and asks its lock how it stands. */
async function sight(server: Server, code: string): Promise<Sighting> {
  if (!server.locks) throw new Refusal('locks_unavailable');
  const meaning = readCode(code);
  const ids = 'readings' in meaning ? meaning.readings.map(({ key }) => key) : [];
  const found = await readSharedVehicle(server, ids);
  if (!found) throw new Refusal('ride_code_unknown');

  const { hubId, vehicle } = found;
  const report = await askLock(server, (locks) => locks.report(vehicle.id));
  const sighting = { hubId, vehicleId: vehicle.id, report };
  if (report?.locked && Math.round(report.batteryPercent) !== vehicle.battery?.percent) {
    await Work.run(server, (work) => noteBattery(work, sighting, report), hubId);
  }
  return sighting;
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
async function offerOf(work: Work, { hubId, vehicleId, report }: Sighting, userId: string | null) {
  const { station, hub } = await siteOf(work, hubId);
  const [unpaid] = await Promise.all([
    userId ? admitRider(work, userId) : [],
    requireService(work.server, station.operatorId, 'sharedMobility'),
  ]);
  requireHubOpen(station, work.now);
  const listed = hub.sharedVehicles.find(({ id }) => id === vehicleId);
  if (!listed) throw new Refusal('ride_code_unknown');
  const taken = listed.taken && !unpaid.some((ride) => ride.vehicle.id === vehicleId);
  const vehicle = { ...listed, taken };
  requireRentable(vehicle);
  if (!report) throw new Refusal('lock_unreachable');
  if (!report.locked) throw new Refusal('ride_vehicle_taken');
  return { station, vehicle };
}

export const lookUpVehicle: Handlers['ride.lookUp'] = async ({ server, caller }, { code }) => {
  const sighting = await sight(server, code);
  return Work.run(server, async (work) => {
    const { station, vehicle } = await offerOf(work, sighting, caller.userId);
    return { vehicle, hub: hubPlace(station) };
  });
};

export const buyRide: Handlers['ride.buy'] = async (call, order) => {
  const { code, shown } = order;
  const { userId, phone } = call.caller;
  if (!phone) throw new Refusal('ride_needs_phone');
  const sighting = await sight(call.server, code);
  const { hubId } = sighting;

  async function quoteRide(work: Work, id: string) {
    await Promise.all([
      spend(work, `rides ${userId}`, ridePolicy.ridesPerDriver),
      siteOf(work, hubId),
    ]);
    const { station, vehicle } = await offerOf(work, sighting, userId);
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
    const resources = [{ key: `vehicle ${vehicle.id}` }];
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

  return buy(call, order, quoteRide, { product: 'ride', lockKey: hubId });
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
