import { ridePolicy } from '@urjapath/domain/policy';
import { getRidingDueAt, getStuckAt, rideTransitions, type Ride } from '@urjapath/domain/rides';
import { move } from '@urjapath/domain/states';
import type { Instant } from '@urjapath/domain/time';
import type { LockReport } from '../adapters/vehicle-lock';
import { readPushTokens } from '../alerts/push-tokens';
import { deadline } from '../core/deadlines';
import { task } from '../core/outbox';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { askLock } from '../hubs/locks';
import { hubs } from '../hubs/records';
import { readInvoiceParties } from '../invoices/issue';
import { payments, purchases } from '../purchases/records';
import { stations } from '../stations/records';
import { parkingCheck, resumeBilling } from './parking';
import { callStaff, failUnlock, finishParkedRide, noteLockFailure, startRide } from './progress';
import { rides, tellRider } from './records';

interface LockQuestion {
  rideId: string;
  hubId: string;
  userId: string;
  operatorId: string;
  vehicleId: string;
  awaited: 'unlocking' | 'locking';
  askedAt: Instant;
  /** False only asks how the lock stands. */
  command: boolean;
  /** The payment that a locked ride refunds, if known. It is only prefetched. */
  paymentId?: string;
}

async function takeLocking(work: Work, ride: Ride, askedAt: Instant, report: LockReport | null) {
  if (report?.locked) return finishParkedRide(work, ride, report);
  const riding = { ...ride, status: move(rideTransitions, ride.status, 'riding') };
  if (!report?.moving) return noteLockFailure(work, riding, askedAt);
  await resumeBilling(work, riding);
}

/** Returns the updated ride. */
async function applyLockReport(work: Work, question: LockQuestion, report: LockReport | null) {
  const { rideId, hubId, awaited, askedAt, paymentId } = question;
  // All but the ride are prefetched for the steps below.
  const [ride] = await Promise.all([
    work.need(rides, rideId),
    work.get(purchases, rideId),
    paymentId && work.get(payments, paymentId),
    work.get(hubs, hubId),
    work.get(stations, hubId),
    readPushTokens(work, question.userId),
    awaited === 'locking' && readInvoiceParties(work, { ...question, stationId: hubId }),
  ]);
  if (ride.status !== awaited || ride.askedAt !== askedAt) return ride;
  if (awaited === 'locking') await takeLocking(work, ride, askedAt, report);
  else if (report && !report.locked) await startRide(work, ride);
  else await failUnlock(work, ride);
  return work.need(rides, rideId);
}

/** Returns the updated ride, or null while the lock's outcome is unknown. */
export async function sendLockQuestion(
  server: Server,
  question: LockQuestion,
): Promise<Ride | null> {
  const { rideId, vehicleId, awaited, askedAt, command } = question;
  const expiresAt = askedAt + ridePolicy.lockWait;
  const isExpired = server.clock.now() >= expiresAt;
  const isLocking = awaited === 'locking';
  const report = await askLock(server, (locks) =>
    command
      ? locks[isLocking ? 'lock' : 'unlock']({ vehicleId, expiresAt })
      : locks.report(vehicleId),
  );
  if (isExpired || (report && (command || report.locked === isLocking))) {
    return Work.run(server, (work) => applyLockReport(work, question, report), rideId);
  }
  return null;
}

/** A command is sent once. If its answer is lost, the ride's deadline asks how the lock stands. */
export const lockTask = task<LockQuestion>({
  name: 'ride.lock',
  retry: false,
  async run(server, question) {
    await sendLockQuestion(server, question);
    return 'done';
  },
});

/** Stores the ride's deadline. The caller sends the returned question after the commit. */
export function prepareLockQuestion(
  work: Work,
  ride: Ride,
  { awaited, command }: Pick<LockQuestion, 'awaited' | 'command'>,
): LockQuestion {
  const { id: rideId, hubId, userId, operatorId, vehicle } = ride;
  const askedAt = command ? work.now : (ride.askedAt ?? work.now);
  work.put(rides, { ...ride, status: awaited, askedAt, dueAt: work.now + ridePolicy.lockPollGap });
  return { rideId, hubId, userId, operatorId, vehicleId: vehicle.id, awaited, askedAt, command };
}

export function requestUnlock(work: Work, ride: Ride): void {
  move(rideTransitions, ride.status, 'unlocking');
  lockTask.enqueue(work, prepareLockQuestion(work, ride, { awaited: 'unlocking', command: true }));
}

/** Time never locks a vehicle: it may be moving. */
export const rideDeadline = deadline<Ride>(rides, async (work, ride) => {
  const { status } = ride;
  if (status === 'unlocking' || status === 'locking') {
    const question = prepareLockQuestion(work, ride, { awaited: status, command: false });
    return lockTask.enqueue(work, question);
  }
  if (ride.lockFailedAt !== null) {
    work.put(rides, { ...ride, dueAt: getRidingDueAt(ride, work.now) });
    return parkingCheck.enqueue(work, { rideId: ride.id });
  }
  if (ride.dueAt === getStuckAt(ride))
    return callStaff(work, work.put(rides, { ...ride, dueAt: null }));
  work.put(rides, { ...ride, dueAt: getStuckAt(ride) });
  await tellRider(work, ride, 'ride_deposit_used');
});
