import { distanceKm } from '../geo';
import { measureWay, shapeOfWay, type Spot } from '../roads';
import { placeOf, type TripGap, type TripPlace } from '../trips';
import type { Candidate } from './candidates';
import type { Course } from './course';
import { leastBy, stationsBeside } from './nearby';

export function noRoad({ trip: { origin, destination }, startKm }: Course): TripGap {
  const km = distanceKm(origin, destination);
  return { cause: 'no_road', from: origin, to: destination, km, rangeKm: startKm };
}

/** From the reachable stop that is nearest the destination, to the next station on the way. */
export function gapAfter(course: Course, reached: Candidate[]): TripGap {
  const { map, graph, trip, pace, homeward, destination } = course;
  const last = leastBy(reached, ({ access }) => homeward.arrival(access).cost)?.offer;
  const from = last ? map.stationSpot(last.pin) : course.origin;
  const rangeKm = last?.fullKm ?? course.startKm;

  function driveTo(to: Spot) {
    const way = map.trees.local.plant(from, pace, to).wayTo(to);
    return way && { way, km: measureWay(graph, way, pace).km };
  }
  const gapTo = (to: TripPlace, km: number): TripGap => ({
    cause: last ? 'range' : 'first_stop',
    from: placeOf(last?.pin ?? trip.origin),
    to: placeOf(to),
    km,
    rangeKm,
  });

  const rest = driveTo(destination);
  if (!rest) return noRoad(course);
  const line = shapeOfWay(graph, from, rest.way, destination);
  for (const { offer } of stationsBeside(course, line, rest.km)) {
    const km = driveTo(map.stationSpot(offer.pin))?.km ?? 0;
    if (km > rangeKm && km < rest.km) return gapTo(offer.pin, km);
  }
  return gapTo(trip.destination, rest.km);
}
