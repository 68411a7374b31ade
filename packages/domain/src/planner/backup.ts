import { distanceKm } from '../geo';
import { isOpenThroughout } from '../hours';
import { tripPolicy } from '../policy';
import { measureWay, straightWay } from '../roads';
import { MINUTE } from '../time';
import type { Backup, TripStop } from '../trips';
import type { Course, Section } from './course';
import { leastBy, type Passed } from './nearby';
import { leastMinutesPerKm, toTripStation, type Offer } from './offers';

const MOST_TRIED = 12;
/** A station this close may be the same one listed twice, and shares its power cuts. */
const SAME_SITE_KM = 0.1;
/** This close, the drive need not go by a main road. */
const NEXT_DOOR_KM = 2;

/**
 * Where to go if a stop fails: an open station within reach of the charge and `petrolKm` left on
 * arrival. Failing that, the last one `passed` on the way there.
 */
export function backupFor(
  course: Course,
  { offer: { pin }, onwardSection }: { offer: Offer; onwardSection: Section },
  stop: Omit<TripStop, 'backup'>,
  passed: Passed[],
  petrolKm: number,
): Backup | null {
  const { map, graph, pace, battery } = course;
  const rangeKm = battery.rangeAt(stop.arrivePercent);
  const reachKm = Math.max(0, rangeKm + petrolKm - battery.rangeAt(tripPolicy.backupPercent));
  const neededKm = battery.rangeAt(stop.leavePercent) - rangeKm;
  const byDistance = map.getTree('local').plant(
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
  function getOnwardMinutes(offer: Offer): number {
    const doors = map.stationSpot(offer.pin).accesses;
    return Math.min(...doors.map((door) => onwardSection.homeward.arrival(door).cost));
  }
  const best = leastBy(
    inReach,
    ({ offer, minutes }) => minutes + getOnwardMinutes(offer) + neededKm * leastMinutesPerKm(offer),
  );
  if (best) {
    const { offer, km } = best;
    const arrivePercent = Math.max(0, battery.percentAt(rangeKm - km));
    return { station: toTripStation(offer, stop.arriveAt), km, arrivePercent };
  }

  const { leg } = stop;
  const last = passed
    .filter(({ offer, atKm }) => serves(offer, ((atKm - stop.atKm) / leg.km) * leg.minutes))
    .at(-1);
  // One at the very start of the leg would add nothing to the charge.
  if (!last || last.atKm < stop.atKm - leg.km + tripPolicy.joinEndsKm) return null;
  const station = toTripStation(last.offer, stop.arriveAt);
  return { station, km: stop.atKm - last.atKm, arrivePercent: null };
}
