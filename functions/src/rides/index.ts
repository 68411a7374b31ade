import { Refusal } from '@urjapath/domain/errors';
import type { HubPlace } from '@urjapath/domain/hubs';
import { ridePolicy } from '@urjapath/domain/policy';
import type { rideRequests } from '@urjapath/domain/requests';
import { getBillingEnd, openRideStatuses, rideMinutes, type Ride } from '@urjapath/domain/rides';
import { readManagedRecord } from '../access/scope';
import type { LockReport } from '../adapters/vehicle-lock';
import type { Call, Handlers } from '../core/call';
import type { Feature } from '../core/feature';
import { describeError, type Server } from '../core/server';
import { askLock } from '../hubs/locks';
import { hubsOffering } from '../hubs/nearby';
import { ordersAt } from '../hubs/orders';
import { purchases } from '../purchases/records';
import { listDebts, payDebt, waiveDebt } from './debts';
import { lockTask, prepareLockQuestion, rideDeadline, sendLockQuestion } from './lock';
import { findParkingHub, isSameHub, listReturnHubs, parkingCheck } from './parking';
import { failUnlock, finishRide, markVehicle, noteLockFailure } from './progress';
import { rides } from './records';
import { buyRide, lookUpVehicle } from './sell';

async function ownRide({ server, caller }: Call, id: string): Promise<Ride> {
  const ride = await rides.read(server.db, id);
  if (!ride || ride.userId !== caller.userId) throw new Refusal('not_found');
  return ride;
}

async function requireParked(server: Server, ride: Ride, report: LockReport): Promise<HubPlace> {
  if (report.moving) throw new Refusal('ride_moving');
  const hub = await findParkingHub(server, ride, report);
  if (!hub) throw new Refusal('ride_not_at_hub', { metres: ridePolicy.parkWithinKm * 1000 });
  return hub;
}

const endRide: Handlers['ride.end'] = async (call, { purchaseId }) => {
  const { server } = call;
  const before = await ownRide(call, purchaseId);
  if (before.status === 'locking' || before.status === 'completed') return before;
  if (before.status !== 'riding') throw new Refusal('wrong_state', { state: before.status });
  const report = await askLock(server, (locks) => locks.report(before.vehicle.id));
  const to = report && (await requireParked(server, before, report));

  let updated: Ride | null | undefined;
  await call.commit(async (work) => {
    const [ride, { payment }] = await Promise.all([
      rideDeadline.current(work, purchaseId),
      work.need(purchases, purchaseId),
    ]);
    if (ride.status !== 'riding') return;
    if (!to) return noteLockFailure(work, ride, work.now);
    const command = { awaited: 'locking', command: true } as const;
    const lockFailedAt = isSameHub(ride, to) ? ride.lockFailedAt : null;
    const lockQuery = prepareLockQuestion(work, { ...ride, to, lockFailedAt }, command);
    work.afterCommit(async () => {
      try {
        updated = await sendLockQuestion(server, { ...lockQuery, paymentId: payment?.id });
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
    listReturnHubs(call.server, await ownRide(call, purchaseId), near),

  'ride.end': endRide,

  'ride.payDebt': payDebt,

  'staff.ride.listDebts': listDebts,

  'staff.ride.waiveDebt': waiveDebt,

  'staff.ride.list': (call, { hubId }) => ordersAt(call, hubId, rides, openRideStatuses),

  async 'staff.ride.close'(call, { purchaseId, minutes }) {
    await readManagedRecord(call, rides, purchaseId);
    return call.commit(async (work) => {
      const ride = await work.need(rides, purchaseId);
      await markVehicle(work, ride, { inService: false });
      const endedAt = getBillingEnd(ride, work.now);
      if (ride.startedAt === null) await failUnlock(work, ride);
      else await finishRide(work, ride, endedAt, Math.min(minutes, rideMinutes(ride, endedAt)));
      return work.need(rides, purchaseId);
    }, purchaseId);
  },
};

export const sharedRides: Feature = {
  handlers,
  deadlines: [rideDeadline],
  tasks: [lockTask, parkingCheck],
};
