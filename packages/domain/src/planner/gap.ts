import { distanceKm } from '../geo';
import { roadPolicy, tripPolicy } from '../policy';
import { measureWay, shapeOfWay, straightWay, type Spot } from '../roads';
import { placeOf, type TripGap, type TripPlace } from '../trips';
import type { Candidate } from './candidates';
import type { Course, Section } from './course';
import { leastBy, stationsBeside } from './nearby';
import { toTripStation } from './offers';

const NEAREST_CANDIDATE_COUNT = 20;

export function describeMissingRoad(course: Course, { index, place }: Section): TripGap {
  const from = placeOf(course.sections[index - 1]?.place ?? course.trip.origin);
  const km = distanceKm(from, place);
  return { cause: 'no_road', from, to: placeOf(place), km, rangeKm: course.startKm };
}

/** From the reachable stop that is nearest the destination, to the next station on the way. */
export function gapAfter(course: Course, reached: Candidate[]): TripGap {
  const { map, graph, trip, pace, battery } = course;
  const lastIndex = reached.reduce((max, stop) => Math.max(max, stop.onwardSection.index), 0);
  const last = leastBy(
    reached.filter(({ onwardSection }) => onwardSection.index === lastIndex),
    ({ onwardSection, access }) => onwardSection.homeward.arrival(access).cost,
  )?.offer;
  const startKm = last?.fullKm ?? course.startKm;
  const reserves = battery.reserves[last ? 'later' : 'first'];

  function findDrive(from: Spot, to: Spot) {
    const way = map.getTree('local').plant(from, pace, to).wayTo(to);
    return way && { way, km: measureWay(graph, way, pace).km };
  }
  const describeGap = (to: TripPlace, km: number, reserveKm: number): TripGap => ({
    cause: last ? 'range' : 'first_stop',
    from: placeOf(last?.pin ?? trip.origin),
    to: placeOf(to),
    km,
    rangeKm: Math.max(0, startKm - reserveKm),
  });

  let from = last ? map.stationSpot(last.pin) : course.origin;
  let drivenKm = 0;
  for (const section of course.sections.slice(lastIndex)) {
    const rest = findDrive(from, section.spot);
    if (!rest) return describeMissingRoad(course, section);
    const line = shapeOfWay(graph, from, rest.way, section.spot);
    for (const { offer } of stationsBeside(course, line, rest.km)) {
      const km = findDrive(from, map.stationSpot(offer.pin))?.km ?? 0;
      if (drivenKm + km + reserves.stop.minKm > startKm && km < rest.km) {
        return describeGap(offer.pin, drivenKm + km, reserves.stop.minKm);
      }
    }
    drivenKm += rest.km;
    if (section.required) return describeGap(section.place, drivenKm, reserves.stop.minKm);
    from = section.spot;
  }
  return describeGap(trip.destination, drivenKm, reserves.end.minKm);
}

/** By road, and whatever the range: the estimate of what is left may be too low. */
export function findNearestStation(course: Course): TripGap['nearest'] {
  const { map, graph, pace, origin, trip } = course;
  const byDistance = map.getTree('local').plant(
    origin,
    pace.map(() => 1),
  );
  const drives = course
    .offersNear(origin, roadPolicy.longestEstimateKm, NEAREST_CANDIDATE_COUNT)
    .flatMap((offer) => {
      const way =
        distanceKm(origin, offer.pin) <= tripPolicy.nearRouteKm
          ? straightWay(origin, offer.pin)
          : byDistance.wayTo(map.stationSpot(offer.pin));
      return way ? { offer, km: measureWay(graph, way, pace).km } : [];
    });
  const nearest = leastBy(drives, ({ km }) => km);
  return nearest && { station: toTripStation(nearest.offer, trip.departAt), km: nearest.km };
}
