import { distanceKm, type Position } from '../geo';
import { groupBy } from '../groups';
import type { Pin } from '../pins';
import { tripPolicy } from '../policy';
import type { Arrival, TripPlan, TripStop } from '../trips';
import type { Course } from './course';
import { leastMinutesPerKm, toTripStation, type Offer } from './offers';

const LOOK_EVERY_KM = 4;
const STATIONS_PER_LOOK = 4;
const MAX_END_TOWN_SHARE = 0.1;

export interface Passed {
  offer: Offer;
  atKm: number;
}

export function leastBy<Item>(items: Item[], score: (item: Item) => number): Item | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(scores.reduce((a, b) => Math.min(a, b), Infinity))];
}

/** Stations for the vehicle beside a line that is `km` long by road, in order. */
export function stationsBeside(course: Course, line: Position[], km: number): Passed[] {
  const lengths = line.map((point, at) => distanceKm(point, line[at + 1] ?? point));
  const drawnKm = lengths.reduce((sum, length) => sum + length, 0);
  const nearest = new Map<Pin, Passed & { awayKm: number }>();
  let behind = 0;
  let next = 0;
  line.forEach((from, at) => {
    const to = line[at + 1] ?? from;
    const length = lengths[at] ?? 0;
    for (; next < behind + length; next += LOOK_EVERY_KM) {
      const share = (next - behind) / length;
      const here = {
        lat: from.lat + (to.lat - from.lat) * share,
        lng: from.lng + (to.lng - from.lng) * share,
      };
      for (const offer of course.offersNear(here, tripPolicy.nearRouteKm, STATIONS_PER_LOOK)) {
        const awayKm = distanceKm(here, offer.pin);
        if (awayKm >= (nearest.get(offer.pin)?.awayKm ?? Infinity)) continue;
        nearest.set(offer.pin, { offer, atKm: (next / drawnKm) * km, awayKm });
      }
    }
    behind += length;
  });
  return [...nearest.values()].sort((a, b) => a.atKm - b.atKm);
}

/** The plan's stops, and the best station of every other stretch outside the towns at its ends. */
export function selectAlongRoute(
  { trip }: Course,
  passed: Passed[],
  stops: TripStop[],
  end: Arrival,
): TripPlan['alongRoute'] {
  const { maxCount, minSpacingKm, endTownKm } = tripPolicy.alongRoute;
  const townKm = Math.min(endTownKm, end.atKm * MAX_END_TOWN_SHARE);
  const stretchKm = Math.max(minSpacingKm, end.atKm / maxCount);
  const stopIds = new Set(stops.map(({ station }) => station.id));
  const others = [...new Map(passed.map((item) => [item.offer.pin, item])).values()].filter(
    ({ offer, atKm }) => !stopIds.has(offer.pin.id) && atKm > townKm && atKm < end.atKm - townKm,
  );
  const getPassingTime = (atKm: number) =>
    Math.round(trip.departAt + (atKm / end.atKm) * (end.arriveAt - trip.departAt));
  return [...groupBy(others, ({ atKm }) => Math.floor(atKm / stretchKm)).values()]
    .flatMap((stretch) => leastBy(stretch, ({ offer }) => leastMinutesPerKm(offer)) ?? [])
    .map(({ offer, atKm }) => ({ station: toTripStation(offer, getPassingTime(atKm)), atKm }))
    .concat(stops.map(({ station, atKm }) => ({ station, atKm })))
    .sort((a, b) => a.atKm - b.atKm);
}
