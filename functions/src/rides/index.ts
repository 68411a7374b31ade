import { Refusal } from '@urjapath/domain/errors';
import { distanceKm, type Position } from '@urjapath/domain/geo';
import { hubPlace, type HubPlace } from '@urjapath/domain/hubs';
import { ridePolicy } from '@urjapath/domain/policy';
import type { rideRequests } from '@urjapath/domain/requests';
import { openRideStatuses, rideMinutes, type Ride } from '@urjapath/domain/rides';
import { readManagedRecord } from '../access/scope';
import type { LockReport } from '../adapters/vehicle-lock';
import type { Call, Handlers } from '../core/call';
import type { Feature } from '../core/feature';
import { describeError, type Server } from '../core/server';
import { askLock } from '../hubs/locks';
import { hubsNear, hubsOffering } from '../hubs/nearby';
import { ordersAt } from '../hubs/orders';
import { payDebt } from './debts';
import { lockTask, prepareLockQuestion, rideDeadline, sendLockQuestion } from './lock';
import { failUnlock, finishRide, markVehicle, noteLockFailure } from './progress';
import { rides } from './records';
import { buyRide, lookUpVehicle } from './sell';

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

const endRide: Handlers['ride.end'] = async (call, { purchaseId }) => {
  const { server } = call;
  const before = await ownRide(call, purchaseId);
  if (before.status === 'locking' || before.status === 'completed') return before;
  if (before.status !== 'riding') throw new Refusal('wrong_state', { state: before.status });
  const report = await askLock(server, (locks) => locks.report(before.vehicle.id));
  const to = report && (await parkedAt(server, before, report));

  let updated: Ride | null | undefined;
  await call.commit(async (work) => {
    const ride = await rideDeadline.current(work, purchaseId);
    if (ride.status !== 'riding') return;
    if (!to) return noteLockFailure(work, ride, work.now);
    const command = { awaited: 'locking', command: true } as const;
    const question = prepareLockQuestion(work, { ...ride, to }, command);
    work.afterCommit(async () => {
      try {
        updated = await sendLockQuestion(server, question);
      } catch (error) {
        // The ride's deadline polls the lock, so the request has still succeeded.
        server.log.warn('A lock report was not applied', { detail: describeError(error) });
      }
    });
  }, purchaseId);
  return updated ?? ownRide(call, purchaseId);
};

const handlers: Handlers<keyof typeof rideRequests> = {
  'ride.hubs': async ({ server }, { near }) => ({
    stations: await hubsOffering(server, near, 'sharedMobility'),
    locks: server.locks !== undefined,
  }),

  'ride.lookUp': lookUpVehicle,

  'ride.buy': buyRide,

  'ride.returnHubs': async (call, { purchaseId, near }) =>
    returnHubs(call.server, await ownRide(call, purchaseId), near),

  'ride.end': endRide,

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
  deadlines: [rideDeadline],
  tasks: [lockTask],
};
