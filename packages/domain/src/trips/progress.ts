import { distanceKm, type Position } from '../geo';
import { liveTripPolicy, tripPolicy } from '../policy';
import { MINUTE, type Instant } from '../time';
import type { TripPlace, TripPlan } from './model';
import { getRoutePoint, locateOnRoute } from './route';

/** How far a driver has come along a plan. It never leaves the phone. */
export interface TripProgress {
  /** When the driver left the plan's origin. */
  startedAt: Instant;
  atKm: number;
  position: Position;
  /** When the driver was at `position`. */
  locatedAt: Instant;
  isOffRoute: boolean;
  /** The first stop that the driver has not left. */
  stopIndex: number;
  /** When they reached that stop, or null on the way to it. */
  arrivedAt: Instant | null;
  /** The last known charge or fuel. An assumed one is what the plan had for a stop with no report. */
  level: { percent: number; atKm: number; at: Instant; isAssumed: boolean };
  pace: Pace;
  /** The driver's last charge on this trip. */
  sessionId: string | null;
}

interface Pace {
  plannedMinutes: number;
  actualMinutes: number;
  /** The start of the sample that is being taken. */
  since: { atKm: number; at: Instant };
}

/** After a replan, `previous` carries the driver's pace over. */
export function startProgress(plan: TripPlan, now: Instant, previous?: TripProgress): TripProgress {
  const { lat, lng } = plan.trip.origin;
  return {
    startedAt: now,
    atKm: 0,
    position: { lat, lng },
    locatedAt: now,
    isOffRoute: false,
    stopIndex: 0,
    arrivedAt: null,
    level: { percent: plan.trip.startPercent, atKm: 0, at: now, isAssumed: false },
    pace: { plannedMinutes: 0, actualMinutes: 0, ...previous?.pace, since: { atKm: 0, at: now } },
    sessionId: null,
  };
}

/** Actual over planned driving time. */
export function getPaceRatio({ pace }: TripProgress): number {
  const { priorMinutes } = liveTripPolicy.pace;
  return (priorMinutes + pace.actualMinutes) / (priorMinutes + pace.plannedMinutes);
}

function samplePace(plan: TripPlan, pace: Pace, atKm: number, at: Instant): Pace {
  const { sampleMinutes, halfLifeMinutes, minRatio, maxRatio } = liveTripPolicy.pace;
  const planned = getRoutePoint(plan, atKm).minutes - getRoutePoint(plan, pace.since.atKm).minutes;
  if (planned < sampleMinutes) return pace;
  const actual = (at - pace.since.at) / MINUTE;
  const since = { atKm, at };
  if (actual < planned * minRatio || actual > planned * maxRatio) return { ...pace, since };
  const weight = 0.5 ** (planned / halfLifeMinutes);
  return {
    plannedMinutes: pace.plannedMinutes * weight + planned,
    actualMinutes: pace.actualMinutes * weight + actual,
    since,
  };
}

/** The level now, at the planned consumption plus `extraPercent`. */
export function estimateLevel(plan: TripPlan, progress: TripProgress, extraPercent = 0): number {
  const { level, atKm } = progress;
  const used = (Math.max(0, atKm - level.atKm) / plan.kmPerPercent) * (1 + extraPercent / 100);
  return Math.max(0, level.percent - used);
}

export function recordLevel(progress: TripProgress, percent: number, at: Instant): TripProgress {
  return { ...progress, level: { percent, atKm: progress.atKm, at, isAssumed: false } };
}

/** Moves on from the current stop. Unless it failed or reported a level, it is taken as planned. */
export function leaveStop(
  plan: TripPlan,
  progress: TripProgress,
  now: Instant,
  failedStationIds: string[],
): TripProgress {
  const stop = plan.stops[progress.stopIndex];
  if (!stop) return progress;
  const { id, lat, lng } = stop.station;
  const atKm = Math.max(progress.atKm, stop.atKm);
  const hasReport = progress.arrivedAt !== null && progress.level.at >= progress.arrivedAt;
  const assumed = { percent: stop.leavePercent, atKm: stop.atKm, at: now, isAssumed: true };
  return {
    ...progress,
    // Without a position, the driver's word puts them at the stop.
    ...(progress.atKm < stop.atKm && { position: { lat, lng }, isOffRoute: false }),
    atKm,
    locatedAt: now,
    stopIndex: progress.stopIndex + 1,
    arrivedAt: null,
    level: hasReport || failedStationIds.includes(id) ? progress.level : assumed,
    pace: { ...progress.pace, since: { atKm, at: now } },
  };
}

/** Puts the driver at the stop `stopIndex`, past any before it. */
export function reachStop(
  plan: TripPlan,
  progress: TripProgress,
  stopIndex: number,
  now: Instant,
): TripProgress {
  const stop = plan.stops[stopIndex];
  if (!stop || stopIndex < progress.stopIndex) return progress;
  const { atKm, station } = stop;
  return {
    ...progress,
    atKm,
    position: { lat: station.lat, lng: station.lng },
    locatedAt: now,
    isOffRoute: false,
    stopIndex,
    arrivedAt: (stopIndex === progress.stopIndex ? progress.arrivedAt : null) ?? now,
    pace: { ...progress.pace, since: { atKm, at: now } },
  };
}

export function recordPosition(
  plan: TripPlan,
  previous: TripProgress,
  position: Position,
  now: Instant,
  failedStationIds: string[],
): TripProgress {
  const { arrivalKm, passedKm } = liveTripPolicy;
  const match = locateOnRoute(plan, position, previous.atKm);
  // From a parallel road the nearest point still says how far the driver has come.
  const atKm = match.awayKm <= tripPolicy.coveredKm ? match.atKm : previous.atKm;
  const isOffRoute = match.awayKm > tripPolicy.nearRouteKm;
  let progress = { ...previous, atKm, position, locatedAt: now, isOffRoute };
  for (const stop of plan.stops.slice(previous.stopIndex)) {
    if (distanceKm(position, stop.station) <= arrivalKm && stop.atKm - atKm <= passedKm) {
      return reachStop(plan, progress, progress.stopIndex, now);
    }
    if (atKm < stop.atKm + passedKm) break;
    progress = leaveStop(plan, progress, now, failedStationIds);
  }
  return { ...progress, pace: samplePace(plan, progress.pace, atKm, now) };
}

export function isPositionStale({ locatedAt }: TripProgress, now: Instant): boolean {
  return now - locatedAt >= liveTripPolicy.positionStaleAfter;
}

/** With a stale position, the driver is taken to have driven on at their pace, up to the next stop. */
export function extrapolateProgress(
  plan: TripPlan,
  progress: TripProgress,
  now: Instant,
): TripProgress {
  if (!isPositionStale(progress, now) || progress.arrivedAt !== null) return progress;
  const drivenMinutes = (now - progress.locatedAt) / MINUTE / getPaceRatio(progress);
  const reached = getRoutePoint(
    plan,
    getRoutePoint(plan, progress.atKm).minutes + drivenMinutes,
    'minutes',
  );
  const next = plan.stops[progress.stopIndex] ?? plan.end;
  const { lat, lng, km } = getRoutePoint(plan, Math.min(reached.km, next.atKm));
  return { ...progress, position: { lat, lng }, atKm: km, locatedAt: now };
}

/** The next via point or stop, or else the destination. */
export function getNextTarget(
  { trip, stops, end, viaKm }: TripPlan,
  progress: TripProgress,
): TripPlace {
  const stop = stops[progress.stopIndex];
  const viaIndex = viaKm.findIndex((km) => km > progress.atKm + liveTripPolicy.passedKm);
  const [via, atKm = Infinity] = [trip.vias[viaIndex], viaKm[viaIndex]];
  if (via && atKm < (stop ?? end).atKm) return via;
  return stop?.station ?? trip.destination;
}

export function hasTripExpired({ trip, end }: TripPlan, progress: TripProgress, now: Instant) {
  return now > progress.startedAt + (end.arriveAt - trip.departAt) + liveTripPolicy.expiresAfter;
}

export function hasReachedDestination({ end }: TripPlan, progress: TripProgress): boolean {
  return !progress.isOffRoute && end.atKm - progress.atKm <= liveTripPolicy.passedKm;
}
