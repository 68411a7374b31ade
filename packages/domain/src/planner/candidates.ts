import { distanceKm } from '../geo';
import { openSpans } from '../hours';
import type { Pin } from '../pins';
import { tripPolicy } from '../policy';
import type { Access } from '../roads';
import { DAY, MINUTE } from '../time';
import type { Course, Section } from './course';
import type { Offer } from './offers';

/** Long enough for a scooter to cross the country. */
const HOURS_KNOWN_FOR = 30 * DAY;
const NEAR_ORIGIN = 10;

/** When a station is open, in minutes after departure. */
type Windows = { opens: number; closes: number }[];

export const ALWAYS_OPEN: Windows = [{ opens: 0, closes: Infinity }];

/** A stop that the search may make: an offer, reached from one road and left the same way. */
export interface Candidate {
  offer: Offer;
  access: Access;
  penalty: number;
  windows: Windows;
  minGainKm: number;
  /** The section that the vehicle leaves in: after a required stop, the next one. */
  onwardSection: Section;
}

/** Whether `a` is as good as `b` in every way, from whichever side the vehicle comes. */
function outdoes(a: Candidate, b: Candidate): boolean {
  return (
    a.access.streetKm + Math.abs(a.access.atKm - b.access.atKm) <= b.access.streetKm &&
    a.onwardSection === b.onwardSection &&
    a.offer.supply.type === b.offer.supply.type &&
    a.offer.priceMinutesPerKm <= b.offer.priceMinutesPerKm &&
    a.offer.kw >= b.offer.kw &&
    a.penalty <= b.penalty &&
    (a.windows === ALWAYS_OPEN || a.windows === b.windows)
  );
}

/** Finds the stops worth trying, only on the edges that the search comes to. */
export function candidatesOf(course: Course) {
  const { graph, map, trip } = course;
  const byEdge = new Map<number, Candidate[]>();
  const byHours = new Map<string, Windows>();

  function windowsOf({ hours, timeZone }: Pin): Windows {
    if (!hours || (!hours.weekly && hours.closings.length === 0)) return ALWAYS_OPEN;
    const key = JSON.stringify([hours, timeZone]);
    const ahead = { from: trip.departAt, until: trip.departAt + HOURS_KNOWN_FOR };
    const windows =
      byHours.get(key) ??
      openSpans(hours, ahead, timeZone).map(({ from, until }) => ({
        opens: (from - trip.departAt) / MINUTE,
        closes: (until - trip.departAt) / MINUTE,
      }));
    byHours.set(key, windows);
    return windows;
  }

  /** The route is not chosen yet, so this asks whether the fastest trip by a door doubles back. */
  function isOffRoute({ outward, homeward }: Section, door: Access): boolean {
    let km = door.streetKm;
    let { node } = outward.arrival(door);
    if (node >= 0 && node === homeward.arrival(door).node) {
      km += Math.abs(graph.kmAt(door.edge, node) - door.atKm);
      while (km <= tripPolicy.nearRouteKm) {
        const edge = outward.edgeInto(node);
        if (edge < 0 || edge !== homeward.edgeInto(node)) break;
        km += graph.km[edge] ?? 0;
        node = graph.otherEnd(edge, node);
      }
    }
    return km > tripPolicy.nearRouteKm;
  }

  function createCandidate(section: Section, offer: Offer, access: Access): Candidate {
    const { required, next } = section;
    const windows = windowsOf(offer.pin);
    if (next && required?.offers[0]?.pin === offer.pin) {
      const { minGainKm } = required;
      return { offer, access, penalty: offer.penalty, windows, minGainKm, onwardSection: next };
    }
    const offRoute = isOffRoute(section, access) ? course.options.penalties.offRoute : 0;
    const penalty = offer.penalty + offRoute;
    return { offer, access, penalty, windows, minGainKm: 0, onwardSection: section };
  }

  function listOnEdge(section: Section, edge: number): Candidate[] {
    const key = section.index * graph.km.length + edge;
    const cached = byEdge.get(key);
    if (cached) return cached;
    const candidates: Candidate[] = [];
    for (const { pin, access } of map.doors.get(edge) ?? []) {
      for (const offer of course.offersAt(pin)) {
        const next = createCandidate(section, offer, access);
        if (!candidates.some((other) => outdoes(other, next))) candidates.push(next);
      }
    }
    byEdge.set(key, candidates);
    return candidates;
  }

  const [first] = course.sections;
  const isFirstStopNear = distanceKm(trip.origin, first.place) <= tripPolicy.nearRouteKm;
  return {
    listOnEdge,
    /** A nearly empty vehicle may reach these by streets, though it could not reach a main road. */
    nearOrigin: course
      .offersNear(trip.origin, tripPolicy.nearRouteKm, NEAR_ORIGIN)
      .concat((isFirstStopNear && first.required?.offers) || [])
      .flatMap((offer) =>
        map.stationSpot(offer.pin).accesses.map((door) => createCandidate(first, offer, door)),
      ),
  };
}

export type Candidates = ReturnType<typeof candidatesOf>;
