import { ridePolicy } from '@urjapath/domain/policy';
import { depositRunsOutAt, rideMinutes, rideTransitions, type Ride } from '@urjapath/domain/rides';
import { move } from '@urjapath/domain/states';
import type { Instant } from '@urjapath/domain/time';
import type { LockReport } from '../adapters/vehicle-lock';
import { deadline } from '../core/deadlines';
import { task } from '../core/outbox';
import { Work } from '../core/work';
import { askLock, parkedAs } from '../hubs/locks';
import { hearFrom } from '../hubs/records';
import { hubs } from '../hubs/records';
import { purchases } from '../purchases/records';
import { stations } from '../stations/records';
import {
  callStaff,
  failUnlock,
  finishRide,
  markVehicle,
  noteLockFailure,
  startRide,
} from './progress';
import { rides, tellRider } from './records';

interface LockQuestion {
  rideId: string;
  hubId: string;
  vehicleId: string;
  awaited: 'unlocking' | 'locking';
  askedAt: Instant;
  /** False only asks how the lock stands. */
  command: boolean;
}

const stuckAt = (ride: Ride) => depositRunsOutAt(ride) + ridePolicy.stuckAfter;

/** The rider pays up to the moment of asking, however long the lock then took. */
async function takeLocking(work: Work, ride: Ride, askedAt: Instant, report: LockReport | null) {
  if (report?.locked) {
    await markVehicle(work, ride, parkedAs(report, work.now));
    if (ride.to) await hearFrom(work, ride.to.id);
    return finishRide(work, ride, askedAt, rideMinutes(ride, askedAt));
  }
  const status = move(rideTransitions, ride.status, 'riding');
  const runsOutAt = depositRunsOutAt(ride);
  const dueAt = askedAt < runsOutAt ? runsOutAt : stuckAt(ride);
  work.put(rides, { ...ride, status, to: null, dueAt });
  if (!report?.moving) await noteLockFailure(work, ride, askedAt);
}

async function takeOutcome(work: Work, question: LockQuestion, report: LockReport | null) {
  const { rideId, hubId, awaited, askedAt } = question;
  const [ride] = await Promise.all([
    work.need(rides, rideId),
    work.get(purchases, rideId),
    work.get(hubs, hubId),
    work.get(stations, hubId),
  ]);
  if (ride.status !== awaited || ride.askedAt !== askedAt) return;
  if (awaited === 'locking') return takeLocking(work, ride, askedAt, report);
  return report && !report.locked ? startRide(work, ride) : failUnlock(work, ride);
}

/** A command is sent once. If its answer is lost, the ride's deadline asks how the lock stands. */
export const lockTask = task<LockQuestion>({
  name: 'ride.lock',
  retry: false,
  async run(server, question) {
    const { rideId, vehicleId, awaited, askedAt, command } = question;
    const expiresAt = askedAt + ridePolicy.lockWait;
    const lastChance = server.clock.now() >= expiresAt;
    const closing = awaited === 'locking';
    const report = await askLock(server, (locks) =>
      command
        ? locks[closing ? 'lock' : 'unlock']({ vehicleId, expiresAt })
        : locks.report(vehicleId),
    );
    if (lastChance || (report && (command || report.locked === closing))) {
      await Work.run(server, (work) => takeOutcome(work, question, report), rideId);
    }
    return 'done';
  },
});

function awaitLock(work: Work, ride: Ride, awaited: LockQuestion['awaited'], command: boolean) {
  const askedAt = command ? work.now : (ride.askedAt ?? work.now);
  work.put(rides, { ...ride, status: awaited, askedAt, dueAt: work.now + ridePolicy.lockPollGap });
  const vehicleId = ride.vehicle.id;
  lockTask.enqueue(work, {
    rideId: ride.id,
    hubId: ride.hubId,
    vehicleId,
    awaited,
    askedAt,
    command,
  });
}

export function commandLock(work: Work, ride: Ride, to: LockQuestion['awaited']): void {
  move(rideTransitions, ride.status, to);
  awaitLock(work, ride, to, true);
}

/** Time never locks a vehicle: it may be moving. */
export const rideDeadline = deadline<Ride>(rides, async (work, ride) => {
  const { status } = ride;
  if (status === 'unlocking' || status === 'locking') return awaitLock(work, ride, status, false);
  if (ride.dueAt === stuckAt(ride))
    return callStaff(work, work.put(rides, { ...ride, dueAt: null }));
  work.put(rides, { ...ride, dueAt: stuckAt(ride) });
  await tellRider(work, ride, 'ride_deposit_used');
});
