import { distanceKm, type Position } from '../geo';
import { groupBy } from '../groups';
import type { Pin } from '../pins';
import { tripPolicy } from '../policy';
import type { TripPlan } from '../trips';
import type { Course } from './course';
import { leastMinutesPerKm, stationOf, type Offer } from './offers';

const LOOK_EVERY_KM = 4;
const STATIONS_PER_LOOK = 4;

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

/** All of them if they are few, or else the best of each stretch, so that no city fills the list. */
export function worthBrowsing(passed: Passed[], km: number): TripPlan['alongRoute'] {
  const { mostAlongRoute } = tripPolicy;
  const once = [...new Map(passed.map((one) => [one.offer.pin, one])).values()];
  const stretches = groupBy(once, (one) =>
    once.length > mostAlongRoute ? Math.floor((one.atKm / km) * mostAlongRoute) : one,
  );
  return [...stretches.values()]
    .flatMap((stretch) => leastBy(stretch, ({ offer }) => leastMinutesPerKm(offer)) ?? [])
    .sort((a, b) => a.atKm - b.atKm)
    .map(({ offer, atKm }) => ({ station: stationOf(offer), atKm }));
}
