import { distanceKm } from '../geo';
import { roadPolicy, tripPolicy } from '../policy';
import { measureWay, straightWay } from '../roads';
import type { Trip, TripAnswer, TripVehicle } from '../trips';
import type { Atlas } from './atlas';
import { courseOf, type Course } from './course';
import { gapAfter, noRoad } from './gap';
import { choicesOf, itineraryOf } from './itinerary';
import { leastBy } from './nearby';
import type { Penalties } from './offers';
import { search } from './search';

/** How far each end is from its nearest road, in a straight line. */
function offRoadKm({ origin, destination }: Course): [number, number] {
  const [first, last] = [origin, destination].map(({ accesses }) => accesses[0]?.streetKm);
  const { winding } = roadPolicy;
  return [(first ?? Infinity) / winding, (last ?? Infinity) / winding];
}

function answer(course: Course): TripAnswer {
  const { graph, pace, origin, destination } = course;
  const [firstKm, lastKm] = offRoadKm(course);
  const streetsReachKm = Math.min(
    Math.max(tripPolicy.joinEndsKm, firstKm + lastKm),
    roadPolicy.longestEstimateKm,
  );
  const ways = [
    course.outward.wayTo(destination),
    distanceKm(origin, destination) <= streetsReachKm ? straightWay(origin, destination) : null,
  ].flatMap((way) => (way ? { way, ...measureWay(graph, way, pace) } : []));
  const fastest = leastBy(ways, ({ minutes }) => minutes);
  if (!fastest) return { gap: noRoad(course) };
  if (fastest.km <= course.startKm) {
    return { plan: itineraryOf(course, { first: fastest.way, stops: [] }) };
  }
  const { arrived, reached } = search(course);
  if (!arrived) return { gap: gapAfter(course, reached) };
  return { plan: itineraryOf(course, choicesOf(course, arrived)) };
}

/** The quickest plan that keeps the minimum charge, or the gap that rules out every plan. */
export function planTrip(
  atlas: Atlas,
  trip: Trip,
  vehicle: TripVehicle,
  penalties: Penalties = tripPolicy.penaltyMinutes,
): TripAnswer {
  const estimate = () => answer(courseOf(atlas, atlas.onStraightLines, trip, vehicle, penalties));
  if (!atlas.onRoads) return estimate();

  const course = courseOf(atlas, atlas.onRoads, trip, vehicle, penalties);
  const [firstKm, lastKm] = offRoadKm(course);
  // Where the roads are known they have the last word: a straight line may cross a mountain.
  if (Math.max(firstKm, lastKm) <= tripPolicy.coveredKm) return answer(course);
  if (firstKm + lastKm > distanceKm(trip.origin, trip.destination) / 2) return estimate();

  const onRoads = answer(course);
  if ('plan' in onRoads) return onRoads;
  // Only stations that the roads leave out can be a reason to trust straight lines instead.
  const leftOut = [
    ...course.offersNear(trip.origin, firstKm, Infinity),
    ...course.offersNear(trip.destination, lastKm, Infinity),
  ].some(({ pin }) => course.map.stationSpot(pin).accesses.length === 0);
  return leftOut ? estimate() : onRoads;
}
