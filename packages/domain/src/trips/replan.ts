import { distanceKm } from '../geo';
import { liveTripPolicy, tripPolicy } from '../policy';
import type { RequiredStop, Trip, TripPlan, TripStop } from './model';
import { estimateLevel, type TripProgress } from './progress';

/** A station that the next plan must call at, and where this plan passes it. */
interface Requirement {
  stationId: string;
  atKm: number;
  gainPercent: number;
}

const toRequirement = ({ station, atKm, arrivePercent, leavePercent }: TripStop): Requirement => ({
  stationId: station.id,
  atKm,
  gainPercent: leavePercent - arrivePercent,
});

function listRequiredStops(viaKm: number[], requirements: Requirement[]): RequiredStop[] {
  return [...requirements]
    .sort((a, b) => a.atKm - b.atKm)
    .slice(0, tripPolicy.maxRequiredStops)
    .map(({ stationId, atKm, gainPercent }) => ({
      stationId,
      viaCount: viaKm.filter((km) => km < atKm).length,
      minGainPercent: Math.max(0, Math.floor(gainPercent)),
    }));
}

export interface PlanChange {
  /** They stay in the plan if they can, like the stops that the driver chose. */
  bookedStationIds: string[];
  avoidedStationIds?: string[];
  /** A station to call at in place of the stop at `replacedId`, or else of the nearest. */
  substitute?: { stationId: string; atKm: number; replacedId?: string };
  /** For a trip that has started. `name` labels the driver's position. */
  from?: { progress: TripProgress; percent: number; name: string };
}

function findReplacedStop(stops: TripStop[], substitute: NonNullable<PlanChange['substitute']>) {
  const getDistance = ({ atKm }: TripStop) => Math.abs(atKm - substitute.atKm);
  const nearestFirst = [...stops].sort((a, b) => getDistance(a) - getDistance(b));
  return stops.find(({ station }) => station.id === substitute.replacedId) ?? nearestFirst[0];
}

/** The trips to request in place of `plan`, in order of preference, until one of them has a plan. */
export function listReplanAttempts(plan: TripPlan, change: PlanChange): Trip[] {
  const { substitute, from } = change;
  const stopsAhead = plan.stops.slice(from?.progress.stopIndex ?? 0);
  const passedKm = from ? from.progress.atKm + liveTripPolicy.passedKm : -Infinity;
  const viaKm = plan.viaKm.filter((km) => km > passedKm);

  const replaced = substitute && findReplacedStop(stopsAhead, substitute);
  const avoidedIds = new Set([...plan.trip.avoidedStationIds, ...(change.avoidedStationIds ?? [])]);
  if (replaced) avoidedIds.add(replaced.station.id);
  if (substitute) avoidedIds.delete(substitute.stationId);

  const retainedIds = [
    ...change.bookedStationIds,
    ...plan.trip.requiredStops.map(({ stationId }) => stationId),
  ];
  const retained = stopsAhead
    .filter(({ station }) => retainedIds.includes(station.id) && !avoidedIds.has(station.id))
    .map(toRequirement);
  const gainPercent = replaced
    ? toRequirement(replaced).gainPercent
    : tripPolicy.chosenStopGainPercent;
  const chosen = substitute ? [{ ...substitute, gainPercent }] : [];

  const trip: Trip = {
    ...plan.trip,
    vias: plan.trip.vias.slice(plan.viaKm.length - viaKm.length),
    avoidedStationIds: [...avoidedIds].slice(-tripPolicy.maxAvoidedStations),
    ...(from && {
      origin: { ...from.progress.position, name: from.name },
      startPercent: Math.max(tripPolicy.startPercent.min, Math.floor(from.percent)),
      departAt: Math.round(from.progress.locatedAt),
      isUnderWay: true,
    }),
  };
  const withRetained = [
    ...retained.slice(0, tripPolicy.maxRequiredStops - chosen.length),
    ...chosen,
  ];
  return (retained.length > 0 ? [withRetained, chosen] : [chosen]).map((requirements) => ({
    ...trip,
    requiredStops: listRequiredStops(viaKm, requirements),
  }));
}

/** A level that the vehicle should at least have, for a replacement that the driver has not asked for. */
export function estimateSafeLevel(plan: TripPlan, progress: TripProgress): number {
  return estimateLevel(plan, progress, tripPolicy.safetyPercent);
}

/** The stop of `next` that takes over from `failed`. Null if the other stops are enough. */
export function findReplacementStop(
  plan: TripPlan,
  next: TripPlan,
  failed: TripStop,
): TripStop | null {
  const isAdded = ({ station }: TripStop) =>
    station.id === failed.station.id || plan.stops.every((stop) => stop.station.id !== station.id);
  const getDistance = ({ station }: TripStop) => distanceKm(station, failed.station);
  return next.stops.filter(isAdded).sort((a, b) => getDistance(a) - getDistance(b))[0] ?? null;
}
