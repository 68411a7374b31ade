import { distanceKm } from '../geo';
import { sumBy } from '../groups';
import { roadPolicy, tripPolicy } from '../policy';
import { measureWay, straightWay, type Spot } from '../roads';
import { totalsOf, type Trip, type TripGap, type TripPlan } from '../trips';
import type { Vehicle } from '../vehicles';
import type { Atlas } from './atlas';
import {
  createCourse,
  defaultPlanOptions,
  type Course,
  type PlanOptions,
  type Section,
} from './course';
import { describeMissingRoad, findNearestStation, gapAfter } from './gap';
import { choicesOf, itineraryOf } from './itinerary';
import { leastBy } from './nearby';
import { search } from './search';

export type PlanResult = { plan: TripPlan } | { gap: TripGap };

/** The straight line to the nearest road. */
const getOffRoadKm = ({ accesses }: Spot) =>
  (accesses[0]?.streetKm ?? Infinity) / roadPolicy.winding;

function findFastestDrive({ graph, pace }: Course, { from, spot, outward }: Section) {
  const streetsReachKm = Math.min(
    Math.max(tripPolicy.joinEndsKm, getOffRoadKm(from) + getOffRoadKm(spot)),
    roadPolicy.longestEstimateKm,
  );
  const drives = [
    outward.wayTo(spot),
    distanceKm(from, spot) <= streetsReachKm ? straightWay(from, spot) : null,
  ].flatMap((way) => (way ? { way, ...measureWay(graph, way, pace) } : []));
  return leastBy(drives, ({ minutes }) => minutes);
}

function planCourse(course: Course): PlanResult {
  const drives = [];
  for (const section of course.sections) {
    const drive = findFastestDrive(course, section);
    if (!drive) return { gap: describeMissingRoad(course, section) };
    drives.push(drive);
  }
  const direct = { first: drives.map(({ way }) => way), stops: [] };
  const canDriveDirect =
    course.sections.every(({ required }) => !required) &&
    sumBy(drives, ({ km }) => km) + course.battery.reserves.later.end.minKm <= course.startKm;
  const needsBreak = sumBy(drives, ({ minutes }) => minutes) > course.maxDrivingMinutes;
  if (canDriveDirect && !needsBreak && !course.options.mayUsePetrol) {
    return { plan: itineraryOf(course, direct) };
  }
  const { arrived, reached } = search(course);
  if (arrived) return { plan: itineraryOf(course, choicesOf(course, arrived)) };
  return canDriveDirect
    ? { plan: itineraryOf(course, direct) }
    : { gap: gapAfter(course, reached) };
}

/** Plans on the roads, or on straight lines where the trip lies outside the road data. */
function planOnBestMap(atlas: Atlas, trip: Trip, vehicle: Vehicle, options: PlanOptions) {
  const estimate = () =>
    planCourse(createCourse(atlas, atlas.onStraightLines, trip, vehicle, options));
  if (!atlas.onRoads) return estimate();

  const course = createCourse(atlas, atlas.onRoads, trip, vehicle, options);
  const spots = [course.origin, ...course.sections.map(({ spot }) => spot)];
  // Where the roads are known they have the last word: a straight line may cross a mountain.
  if (spots.every((spot) => getOffRoadKm(spot) <= tripPolicy.coveredKm)) return planCourse(course);
  const straightKm = sumBy(course.sections, ({ from, spot }) => distanceKm(from, spot));
  if (sumBy(spots, getOffRoadKm) > straightKm / 2) return estimate();

  const onRoads = planCourse(course);
  if ('plan' in onRoads) return onRoads;
  // Only stations that the roads leave out can be a reason to trust straight lines instead.
  const leftOut = spots
    .flatMap((spot) => course.offersNear(spot, getOffRoadKm(spot), Infinity))
    .some(({ pin }) => course.map.stationSpot(pin).accesses.length === 0);
  return leftOut ? estimate() : onRoads;
}

/** The search limits the petrol of each leg, and no stop refills it. */
function hasEnoughPetrol(plan: TripPlan): boolean {
  const { tank, minPercent } = plan.trip;
  return totalsOf(plan).petrolKm + minPercent * plan.kmPerPercent <= (tank?.petrolKm ?? 0);
}

/** The best plan for one goal that keeps the reserves, or the gap that rules out every plan. */
export function planTrip(
  atlas: Atlas,
  trip: Trip,
  vehicle: Vehicle,
  overrides: Partial<PlanOptions> = {},
): PlanResult {
  const options = { ...defaultPlanOptions, ...overrides };
  const result = planOnBestMap(atlas, trip, vehicle, options);
  if ('plan' in result) return result;

  if (trip.tank?.petrolKm) {
    const onPetrol = planOnBestMap(atlas, trip, vehicle, { ...options, mayUsePetrol: true });
    if ('plan' in onPetrol && hasEnoughPetrol(onPetrol.plan)) return onPetrol;
  }
  if (!trip.isUnderWay) return result;

  const minPercent = Math.min(trip.minPercent, tripPolicy.fallbackMinPercent);
  const endPercent = Math.min(trip.endPercent ?? minPercent, minPercent);
  const relaxed = planOnBestMap(atlas, { ...trip, minPercent, endPercent }, vehicle, options);
  // The plan states the driver's own reserves, so that the next replan tries them again.
  if ('plan' in relaxed) return { plan: { ...relaxed.plan, trip } };
  const course = createCourse(atlas, atlas.onRoads ?? atlas.onStraightLines, trip, vehicle);
  return { gap: { ...result.gap, nearest: findNearestStation(course) } };
}
