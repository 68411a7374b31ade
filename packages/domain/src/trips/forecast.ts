import { checkInOpens, fitsArrival, getMovesLeft, type Booking } from '../bookings';
import { liveTripPolicy, tripPolicy } from '../policy';
import { MINUTE, type Instant } from '../time';
import type { Arrival, TripPlan, TripStop } from './model';
import { estimateLevel, getPaceRatio, type TripProgress } from './progress';
import { getRoutePoint } from './route';

/** A stop's time and cost, scaled to the charge that it must add from `arrivePercent`. */
export function rescaleStop(stop: TripStop, arrivePercent: number) {
  const { station, minutes, costPaise } = stop;
  const leavePercent = Math.max(stop.leavePercent, arrivePercent);
  const plannedGain = stop.leavePercent - stop.arrivePercent;
  const isMetered = station.gun !== null || station.fuel !== null;
  const share = isMetered && plannedGain > 0 ? (leavePercent - arrivePercent) / plannedGain : 1;
  const fixedMinutes = station.gun ? tripPolicy.stopMinutes.charge : minutes;
  return {
    leavePercent,
    minutes: fixedMinutes + (minutes - fixedMinutes) * share,
    costPaise: costPaise === null ? null : Math.round(costPaise * share),
  };
}

/**
 * The plan with the times and levels that follow from `progress`. Stops already left are unchanged.
 * `bookings` has each stop's booking by its index: an early driver waits for its check-in.
 */
export function forecastTrip(
  plan: TripPlan,
  progress: TripProgress,
  now: Instant,
  bookings: (Booking | undefined)[] = [],
): TripPlan {
  const paceRatio = getPaceRatio(progress);
  const cursor = {
    atKm: progress.atKm,
    at: progress.locatedAt,
    percent: estimateLevel(plan, progress),
  };

  function driveTo({ leg, atKm }: Arrival) {
    const km = Math.max(0, atKm - cursor.atKm);
    const planned = Math.max(
      0,
      getRoutePoint(plan, atKm).minutes - getRoutePoint(plan, cursor.atKm).minutes,
    );
    const breakCount = km > 0 ? Math.round(leg.breakCount * Math.min(1, km / leg.km)) : 0;
    const minutes = planned * paceRatio + breakCount * tripPolicy.breakMinutes;
    return {
      // A position can be old, and the driver has not arrived until one says so.
      arriveAt: Math.round(Math.max(now, cursor.at + minutes * MINUTE)),
      arrivePercent: Math.max(0, cursor.percent - km / plan.kmPerPercent),
    };
  }

  const stops = plan.stops.map((stop, index): TripStop => {
    if (index < progress.stopIndex) return stop;
    const { arriveAt, arrivePercent } = driveTo(stop);
    const booking = bookings[index];
    const readyAt = Math.max(
      arriveAt,
      stop.waitMinutes > 0 ? getReadyTime(stop) : 0,
      booking ? checkInOpens(booking) : 0,
    );
    const stay = rescaleStop(stop, arrivePercent);
    Object.assign(cursor, {
      atKm: stop.atKm,
      at: readyAt + stay.minutes * MINUTE,
      percent: stay.leavePercent,
    });
    return {
      ...stop,
      ...stay,
      arriveAt,
      arrivePercent,
      waitMinutes: (readyAt - arriveAt) / MINUTE,
    };
  });
  return { ...plan, stops, end: { ...plan.end, ...driveTo(plan.end) } };
}

/** When the driver is there and the station is open. */
export function getReadyTime({ arriveAt, waitMinutes }: TripStop): Instant {
  return Math.round(arriveAt + waitMinutes * MINUTE);
}

/** Whether the next arrival would be well under both its planned level and the driver's reserve. */
export function isRunningLow(plan: TripPlan, forecast: TripPlan, progress: TripProgress): boolean {
  if (progress.arrivedAt !== null) return false;
  const getLevel = ({ stops, end }: TripPlan) => (stops[progress.stopIndex] ?? end).arrivePercent;
  const reserve = Math.min(getLevel(plan), plan.trip.minPercent);
  return getLevel(forecast) < Math.max(reserve - liveTripPolicy.shortfallPercent, reserve / 2);
}

/** Each stop's booking, by its index. A booking made apart from the plan counts if its time fits. */
export function matchBookings({ stops }: TripPlan, tripId: string, bookings: Booking[]) {
  const getOffset = (booking: Booking, stop: TripStop) =>
    stop.station.id === booking.stationId ? Math.abs(booking.slotStart - stop.arriveAt) : Infinity;
  return stops.map((stop) =>
    bookings.find((booking) => {
      const offset = getOffset(booking, stop);
      const maxOffset = booking.tripId === tripId ? Infinity : liveTripPolicy.bookingMatchWithin;
      // A round trip can call at one station twice.
      const isNearest = stops.every((other) => getOffset(booking, other) >= offset);
      return booking.type !== 'parking' && offset < maxOffset && isNearest;
    }),
  );
}

/**
 * A last move is `deferred` until its slot is near, since the arrival may change again.
 * A `separate` booking belongs to no trip, so it can only be moved by itself.
 */
type MoveState = 'due' | 'deferred' | 'exhausted' | 'separate';

/** The bookings whose slots no longer fit the driver's arrival. */
export function listBookingConflicts(
  plan: TripPlan,
  progress: TripProgress | null,
  bookings: (Booking | undefined)[],
  now: Instant,
) {
  const { stops } = progress ? forecastTrip(plan, progress, now) : plan;
  return stops.flatMap((stop, index) => {
    const booking = bookings[index];
    if (booking?.state !== 'confirmed' || index < (progress?.stopIndex ?? 0)) return [];
    const arriveAt = getReadyTime(stop);
    const isLate = arriveAt > booking.slotStart && !fitsArrival(booking, arriveAt);
    if (!isLate && booking.slotStart - arriveAt <= liveTripPolicy.maxEarlyArrival) return [];
    return { booking, stop, stopIndex: index, arriveAt, isLate, move: getMoveState(booking, now) };
  });
}

function getMoveState(booking: Booking, now: Instant): MoveState {
  if (!booking.tripId) return 'separate';
  const movesLeft = getMovesLeft(booking);
  if (movesLeft === 0) return 'exhausted';
  const isDistant = booking.slotStart - now > liveTripPolicy.lastMoveWithin;
  return movesLeft === 1 && isDistant ? 'deferred' : 'due';
}

export type BookingConflict = ReturnType<typeof listBookingConflicts>[number];

/** Being early for a later stop costs nothing yet, and may not last. */
export function findUrgentConflict(conflicts: BookingConflict[], nextStopIndex: number) {
  return conflicts.find(({ isLate, stopIndex }) => isLate || stopIndex === nextStopIndex);
}
