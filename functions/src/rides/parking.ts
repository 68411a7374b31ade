import { distanceKm, type Position } from '@urjapath/domain/geo';
import { hubPlace, type HubPlace } from '@urjapath/domain/hubs';
import { ridePolicy } from '@urjapath/domain/policy';
import { getRidingDueAt, type Ride } from '@urjapath/domain/rides';
import type { LockReport } from '../adapters/vehicle-lock';
import { clearAttention } from '../core/attention';
import { task } from '../core/outbox';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { askLock } from '../hubs/locks';
import { hubsNear } from '../hubs/nearby';
import { finishParkedRide } from './progress';
import { rides, tellRider } from './records';

/** Any hub of the vehicle's operator takes it back, at any hour and whatever is switched off. */
export async function listReturnHubs(server: Server, ride: Ride, near: Position, km?: number) {
  const nearby = await hubsNear(server, near, km);
  return nearby.filter(({ operatorId }) => operatorId === ride.operatorId).map(hubPlace);
}

/** The hub at which the vehicle stands still, or null. */
export async function findParkingHub(
  server: Server,
  ride: Ride,
  report: LockReport,
): Promise<HubPlace | null> {
  if (report.moving) return null;
  if (distanceKm(report, ride.from) <= ridePolicy.parkWithinKm) return ride.from;
  const [hub] = await listReturnHubs(server, ride, report, ridePolicy.parkWithinKm);
  return hub ?? null;
}

/** Whether `hub` is where the lock failed. A lock that was silent then counts in the rider's favour. */
export function isSameHub({ to }: Ride, hub: HubPlace): boolean {
  return to === null || to.id === hub.id;
}

/** The vehicle was ridden on after a try to end the ride. */
export async function resumeBilling(work: Work, ride: Ride): Promise<void> {
  const resumed = { ...ride, to: null, lockFailedAt: null };
  work.put(rides, { ...resumed, dueAt: getRidingDueAt(resumed, work.now) });
  if (ride.lockFailedAt === null) return;
  clearAttention(work, 'ride_stuck', ride.id);
  await tellRider(work, ride, 'ride_resumed');
}

/** After a lock failure: ends the ride if the vehicle has stayed, and resumes it if it has left. */
export const parkingCheck = task<{ rideId: string }>({
  name: 'ride.parking',
  retry: false,
  async run(server, { rideId }) {
    const before = await rides.read(server.db, rideId);
    if (!before || before.lockFailedAt === null) return 'done';
    const { lockFailedAt, vehicle } = before;
    const report = await askLock(server, (locks) => locks.report(vehicle.id));
    if (!report) return 'done';
    const hub = await findParkingHub(server, before, report);

    const applyReport = async (work: Work) => {
      const ride = await work.need(rides, rideId);
      if (ride.status !== 'riding' || ride.lockFailedAt !== lockFailedAt) return;
      if (!hub || !isSameHub(ride, hub)) return resumeBilling(work, ride);
      if (report.locked || work.now >= lockFailedAt + ridePolicy.lockFailureGrace) {
        await finishParkedRide(work, { ...ride, to: hub }, report);
      }
    };
    await Work.run(server, applyReport, rideId);
    return 'done';
  },
});
