import type { SharedVehicle } from '@urjapath/domain/hubs';
import { emptyBill } from '@urjapath/domain/money';
import type { Purchase } from '@urjapath/domain/purchases';
import {
  depositRunsOutAt,
  getBillingEnd,
  getRidingDueAt,
  rideCharges,
  rideMinutes,
  rideTransitions,
  type Ride,
} from '@urjapath/domain/rides';
import { move } from '@urjapath/domain/states';
import type { Instant } from '@urjapath/domain/time';
import type { LockReport } from '../adapters/vehicle-lock';
import { clearAttention, raiseAttention } from '../core/attention';
import type { Work } from '../core/work';
import { parkedAs } from '../hubs/locks';
import { endingOf } from '../hubs/orders';
import { changeVehicle, dropVehicle, hearFrom, hubOf, putVehicle } from '../hubs/records';
import { settle } from '../purchases/settle';
import { setOrderStatus } from '../purchases/status';
import { rideDebts, rides, tellRider } from './records';

export function markVehicle(work: Work, ride: Ride, fields: Partial<SharedVehicle>) {
  return changeVehicle(work, ride.hubId, 'sharedVehicles', { ...fields, id: ride.vehicle.id });
}

const about = ({ id, operatorId, vehicle, from, to }: Ride) => ({
  purchaseId: id,
  operatorId,
  detail: `${(to ?? from).name}, ${vehicle.code}`,
});

export function callStaff(work: Work, ride: Ride): void {
  raiseAttention(work, 'ride_stuck', ride.id, about(ride));
}

export async function startRide(work: Work, ride: Ride): Promise<void> {
  const status = move(rideTransitions, ride.status, 'riding');
  const started = { ...ride, status, startedAt: work.now };
  work.put(rides, { ...started, dueAt: depositRunsOutAt(started) });
  await setOrderStatus(work, ride.id, 'riding');
  await hearFrom(work, ride.hubId);
  await tellRider(work, ride, 'ride_started');
}

/** A faulty lock would fail the next rider too, and may have left the vehicle open. */
async function withdrawVehicle(work: Work, ride: Ride): Promise<void> {
  await markVehicle(work, ride, { inService: false });
  raiseAttention(work, 'lock_failed', ride.vehicle.id, about(ride));
}

export async function failUnlock(work: Work, ride: Ride): Promise<void> {
  await withdrawVehicle(work, ride);
  await settle(work, ride.id, { bill: emptyBill, status: 'failed', reason: 'not_delivered' });
  await tellRider(work, ride, 'ride_unlock_failed');
}

/** The rider wanted to end the ride at `askedAt`, and the lock did not close. */
export async function noteLockFailure(work: Work, ride: Ride, askedAt: Instant): Promise<void> {
  const failed = { ...ride, lockFailedAt: ride.lockFailedAt ?? askedAt };
  work.put(rides, { ...failed, dueAt: getRidingDueAt(failed, work.now) });
  if (ride.lockFailedAt !== null) return;
  callStaff(work, ride);
  await tellRider(work, ride, 'ride_lock_failed');
}

/** Settles the deposit. What the ride cost beyond it becomes a debt. */
export async function finishRide(work: Work, ride: Ride, endedAt: Instant, minutes: number) {
  const { id, userId, operatorId, hubId } = ride;
  const { bill, costPaise, debtPaise } = rideCharges(ride, minutes);
  work.put(rides, { ...ride, endedAt, costPaise });
  const settled = await settle(work, id, { bill, status: 'completed', reason: 'unused' });
  if (debtPaise === 0) {
    const { keptPaise, refundedPaise } = settled;
    return tellRider(work, ride, 'ride_completed', { keptPaise, refundedPaise });
  }
  work.create(rideDebts, {
    id,
    userId,
    operatorId,
    hubId,
    hubName: ride.from.name,
    amountPaise: debtPaise,
    owed: true,
    purchaseId: null,
    createdAt: work.now,
  });
  await tellRider(work, ride, 'ride_overrun', { costPaise, debtPaise });
}

/** Ends a ride whose vehicle stands at `ride.to`, locked or not. */
export async function finishParkedRide(work: Work, ride: Ride, report: LockReport): Promise<void> {
  await markVehicle(work, ride, parkedAs(report, work.now));
  if (!report.locked) await withdrawVehicle(work, ride);
  if (ride.to) await hearFrom(work, ride.to.id);
  const endedAt = getBillingEnd(ride, work.now);
  await finishRide(work, ride, endedAt, rideMinutes(ride, endedAt));
}

/** Ends a ride as its purchase has ended, and lists its vehicle at the hub where it was left. */
export async function closeRide(work: Work, purchase: Purchase): Promise<void> {
  const ride = await work.need(rides, purchase.id);
  const status = move(rideTransitions, ride.status, endingOf(purchase));
  work.put(rides, { ...ride, status, dueAt: null });
  if (ride.startedAt !== null) clearAttention(work, 'ride_stuck', ride.id);
  if (!purchase.isUnheld) await markVehicle(work, ride, { taken: false });
  if (!ride.to || ride.to.id === ride.hubId) return;

  const { sharedVehicles } = await hubOf(work, ride.hubId);
  const vehicle = sharedVehicles.find(({ id }) => id === ride.vehicle.id);
  await dropVehicle(work, ride.hubId, 'sharedVehicles', ride.vehicle.id);
  if (vehicle) await putVehicle(work, ride.to.id, 'sharedVehicles', vehicle);
}
