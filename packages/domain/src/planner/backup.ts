import { distanceKm } from '../geo';
import { isOpenThroughout } from '../hours';
import type { Pin } from '../pins';
import { tripPolicy } from '../policy';
import { measureWay, straightWay } from '../roads';
import { MINUTE } from '../time';
import type { Backup, TripStop } from '../trips';
import type { Course } from './course';
import { leastBy, type Passed } from './nearby';
import { leastMinutesPerKm, stationOf, type Offer } from './offers';

const MOST_TRIED = 12;
/** A station this close may be the same one listed twice, and shares its power cuts. */
const SAME_SITE_KM = 0.1;
/** This close, the drive need not go by a main road. */
const NEXT_DOOR_KM = 2;

/**
 * Where to go if a stop fails: an open station within reach of the charge left on arrival. Failing
 * that, the last one `passed` on the way there.
 */
export function backupFor(
  course: Course,
  pin: Pin,
  stop: Omit<TripStop, 'backup'>,
  passed: Passed[],
): Backup | null {
  const { map, graph, pace, battery } = course;
  const rangeKm = battery.rangeAt(stop.arrivePercent);
  const reachKm = rangeKm - battery.rangeAt(tripPolicy.backupPercent);
  const neededKm = battery.rangeAt(stop.leavePercent) - rangeKm;
  const byDistance = map.trees.local.plant(
    map.stationSpot(pin),
    pace.map(() => 1),
  );

  function serves({ pin: other }: Offer, minutesLater: number): boolean {
    const from = Math.round(stop.arriveAt + minutesLater * MINUTE);
    const until = Math.round(from + stop.minutes * MINUTE);
    return (
      distanceKm(pin, other) > SAME_SITE_KM &&
      isOpenThroughout(other.hours, { from, until }, other.timeZone)
    );
  }

  const inReach = course.offersNear(pin, reachKm, MOST_TRIED).flatMap((offer) => {
    const way =
      distanceKm(pin, offer.pin) <= NEXT_DOOR_KM
        ? straightWay(pin, offer.pin)
        : byDistance.wayTo(map.stationSpot(offer.pin), reachKm);
    if (!way) return [];
    const { km, minutes } = measureWay(graph, way, pace);
    return km <= reachKm && serves(offer, stop.waitMinutes + minutes) ? { offer, km, minutes } : [];
  });
  const best = leastBy(
    inReach,
    ({ offer, minutes }) => 2 * minutes + neededKm * leastMinutesPerKm(offer),
  );
  if (best) {
    const { offer, km } = best;
    return { station: stationOf(offer), km, arrivePercent: battery.percentAt(rangeKm - km) };
  }

  const { leg } = stop;
  const last = passed
    .filter(({ offer, atKm }) => serves(offer, (atKm / leg.km - 1) * leg.minutes))
    .at(-1);
  // One at the very start of the leg would add nothing to the charge.
  if (!last || last.atKm < tripPolicy.joinEndsKm) return null;
  return { station: stationOf(last.offer), km: leg.km - last.atKm, arrivePercent: null };
}
