import { Refusal } from '@urjapath/domain/errors';
import { distanceKm, type Position } from '@urjapath/domain/geo';
import { hubPlace, type HubPlace } from '@urjapath/domain/hubs';
import { ridePolicy } from '@urjapath/domain/policy';
import type { rideRequests } from '@urjapath/domain/requests';
import { openRideStatuses, rideMinutes, type Ride } from '@urjapath/domain/rides';
import type { LockReport } from '../adapters/vehicle-lock';
import type { Call, Handlers } from '../core/call';
import type { Feature } from '../core/feature';
import type { Server } from '../core/server';
import { askLock } from '../hubs/locks';
import { hubsNear, hubsOffering } from '../hubs/nearby';
import { ordersAt } from '../hubs/orders';
import { readManagedRecord } from '../office/scope';
import { payDebt, rideOverrun } from './debts';
import { commandLock, lockTask, rideDeadline } from './lock';
import { failUnlock, finishRide, followSettlement, markVehicle, noteLockFailure } from './progress';
import { rides } from './records';
import { buyRide, lookUpVehicle, sharedRide } from './sell';

async function ownRide({ server, caller }: Call, id: string): Promise<Ride> {
  const ride = await rides.read(server.db, id);
  if (!ride || ride.userId !== caller.userId) throw new Refusal('not_found');
  return ride;
}

/** Any hub of the vehicle's operator takes it back, at any hour and whatever is switched off. */
async function returnHubs(server: Server, ride: Ride, near: Position, km?: number) {
  const nearby = await hubsNear(server, near, km);
  return nearby.filter(({ operatorId }) => operatorId === ride.operatorId).map(hubPlace);
}

async function parkedAt(server: Server, ride: Ride, report: LockReport): Promise<HubPlace> {
  if (report.moving) throw new Refusal('ride_moving');
  if (distanceKm(report, ride.from) <= ridePolicy.parkWithinKm) return ride.from;
  const [hub] = await returnHubs(server, ride, report, ridePolicy.parkWithinKm);
  if (!hub) throw new Refusal('ride_not_at_hub', { metres: ridePolicy.parkWithinKm * 1000 });
  return hub;
}

const handlers: Handlers<keyof typeof rideRequests> = {
  'ride.hubs': async ({ server }, { near }) => ({
    stations: await hubsOffering(server, near, 'sharedMobility'),
    locks: server.locks !== undefined,
  }),

  'ride.lookUp': lookUpVehicle,

  'ride.buy': buyRide,

  'ride.returnHubs': async (call, { purchaseId, near }) =>
    returnHubs(call.server, await ownRide(call, purchaseId), near),

  async 'ride.end'(call, { purchaseId }) {
    const before = await ownRide(call, purchaseId);
    if (before.status === 'locking' || before.status === 'completed') return before;
    if (before.status !== 'riding') throw new Refusal('wrong_state', { state: before.status });
    const report = await askLock(call.server, (locks) => locks.report(before.vehicle.id));
    const to = report && (await parkedAt(call.server, before, report));
    await call.commit(async (work) => {
      const ride = await rideDeadline.current(work, purchaseId);
      if (ride.status !== 'riding') return;
      if (to) commandLock(work, { ...ride, to }, 'locking');
      else await noteLockFailure(work, ride, work.now);
    }, purchaseId);
    return ownRide(call, purchaseId);
  },

  'ride.payDebt': payDebt,

  'staff.ride.list': (call, { hubId }) => ordersAt(call, hubId, rides, openRideStatuses),

  async 'staff.ride.close'(call, { purchaseId, minutes }) {
    await readManagedRecord(call, rides, purchaseId);
    return call.commit(async (work) => {
      const ride = await work.need(rides, purchaseId);
      await markVehicle(work, ride, { inService: false });
      if (ride.startedAt === null) await failUnlock(work, ride);
      else await finishRide(work, ride, work.now, Math.min(minutes, rideMinutes(ride, work.now)));
      return work.need(rides, purchaseId);
    }, purchaseId);
  },
};

export const sharedRides: Feature = {
  handlers,
  products: { ride: sharedRide, ride_debt: rideOverrun },
  deadlines: [rideDeadline],
  tasks: [lockTask],
  listeners: [followSettlement],
};
