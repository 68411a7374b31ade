import { Refusal } from '../errors';
import { isRentable, type SharedVehicle } from '../hubs';
import { flatBill, makeBill, toRupees, type Bill, type Paise } from '../money';
import { ridePolicy } from '../policy';
import { MINUTE, type Instant } from '../time';
import type { Ride, RideTerms } from './model';

const { gstPercent } = ridePolicy;

export function requireRentable(vehicle: SharedVehicle): void {
  if (!vehicle.inService) throw new Refusal('ride_vehicle_off');
  if (vehicle.taken) throw new Refusal('ride_vehicle_taken');
  if (!isRentable(vehicle)) throw new Refusal('ride_battery_low');
}

/** Each minute begun counts. */
export function rideMinutes({ startedAt }: Pick<Ride, 'startedAt'>, until: Instant): number {
  return startedAt === null ? 0 : Math.max(1, Math.ceil((until - startedAt) / MINUTE));
}

export function minutesCovered({ depositPaise, ratePaise }: RideTerms): number {
  return Math.floor(depositPaise / ratePaise);
}

export function depositRunsOutAt(ride: Ride): Instant {
  return (ride.startedAt ?? ride.createdAt) + minutesCovered(ride) * MINUTE;
}

export function depositBill({ depositPaise }: RideTerms): Bill {
  return flatBill('deposit', depositPaise, gstPercent);
}

/** For a part of a ride's cost: what its deposit covered, or its overrun. */
export function ridePartBill(amount: Paise): Bill {
  return flatBill('ride', amount, gstPercent);
}

/** What a ride costs, as the bill that its deposit pays and the debt that is left. */
export function rideCharges({ ratePaise, depositPaise }: RideTerms, minutes: number) {
  const costPaise = ratePaise * minutes;
  const overrun = costPaise - depositPaise;
  if (overrun >= ridePolicy.minDebtPaise) {
    return { costPaise, bill: ridePartBill(depositPaise), debtPaise: overrun };
  }
  const line = { code: 'ride', unit: 'minute', quantity: minutes, gstPercent } as const;
  const bill = makeBill([{ ...line, rupees: toRupees(costPaise), taxIncluded: true }]);
  return { costPaise, bill, debtPaise: 0 };
}

type RideProgress = Pick<Ride, 'status' | 'startedAt' | 'askedAt' | 'lockFailedAt'>;

/** Billing stops at the rider's first try to end the ride, however long the lock then takes. */
export function getBillingEnd(ride: RideProgress, now: Instant): Instant {
  return ride.lockFailedAt ?? (ride.status === 'locking' ? (ride.askedAt ?? now) : now);
}

export function getStuckAt(ride: Ride): Instant {
  return depositRunsOutAt(ride) + ridePolicy.stuckAfter;
}

/** The next deadline of a ride whose status is `riding`. */
export function getRidingDueAt(ride: Ride, now: Instant): Instant {
  if (ride.lockFailedAt === null) {
    return now < depositRunsOutAt(ride) ? depositRunsOutAt(ride) : getStuckAt(ride);
  }
  const graceEndsAt = ride.lockFailedAt + ridePolicy.lockFailureGrace;
  return now < graceEndsAt
    ? Math.min(now + ridePolicy.parkingCheckInterval, graceEndsAt)
    : now + ridePolicy.silentLockCheckInterval;
}

/** An open ride's running time and cost. */
export function getRideMeter(ride: RideTerms & RideProgress, now: Instant) {
  const until = getBillingEnd(ride, now);
  return {
    elapsedMs: Math.max(0, until - (ride.startedAt ?? until)),
    costPaise: rideCharges(ride, rideMinutes(ride, until)).costPaise,
  };
}
