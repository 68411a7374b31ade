import type { SharedVehicle } from '@urjapath/domain/hubs';
import { ridePolicy } from '@urjapath/domain/policy';
import type { Instant } from '@urjapath/domain/time';
import type { LockReport, VehicleLock } from '../adapters/vehicle-lock';
import { describeError, type Server } from '../core/server';
import { answerWithin } from '../core/timeout';

/** Null when no answer came. */
export async function askLock(
  { locks, log }: Server,
  question: (locks: VehicleLock) => Promise<LockReport | null>,
): Promise<LockReport | null> {
  if (!locks) return null;
  return answerWithin(ridePolicy.lockTimeout, 'The lock', question(locks)).catch(
    (error: unknown) => {
      log.warn('A lock did not answer', { detail: describeError(error) });
      return null;
    },
  );
}

/** What is stored of a parked vehicle's report. */
export function parkedAs(
  { lat, lng, batteryPercent }: LockReport,
  at: Instant,
): Pick<SharedVehicle, 'lat' | 'lng' | 'battery'> {
  return { lat, lng, battery: { percent: Math.round(batteryPercent), at } };
}
