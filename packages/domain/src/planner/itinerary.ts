import { roundPosition, type Position } from '../geo';
import { simplify } from '../plane';
import { tripPolicy } from '../policy';
import { measureWay, retracedKm, wayThrough, type Way } from '../roads';
import { MINUTE } from '../time';
import { extendRoute, type Arrival, type RoutePoint, type TripPlan, type TripStop } from '../trips';
import { backupFor } from './backup';
import { minutesTo } from './battery';
import type { Course, Section } from './course';
import { leastToLeave, type Label } from './labels';
import { selectAlongRoute, stationsBeside, type Passed } from './nearby';
import { calculateCost, toTripStation, warningsOf, type Offer } from './offers';

/** The drawn route strays by at most this share of its length, which keeps any plan small. */
const ROUTE_TOLERANCE = 1 / 10_000;

/** What the search chose: the first leg, then each stop with its onward leg. Via points split a leg into ways. */
export interface Choices {
  first: Way[];
  stops: {
    offer: Offer;
    waitMinutes: number;
    leaveWithKm: number;
    onward: Way[];
    onwardSection: Section;
  }[];
}

/** The ways from the visit of `last` to `last` itself. */
function listWays(course: Course, last: Label): Way[] {
  const steps: Label[] = [];
  let start = last;
  for (; start.edge >= 0 && start.previous; start = start.previous) steps.push(start);
  const leave = steps.reverse()[0]?.leave;
  if (!leave || !last.enter) return [{ firstStreetKm: last.km, pieces: [], lastStreetKm: 0 }];
  const way = wayThrough(course.graph, leave, steps.slice(0, -1), last.enter);
  return start.previous ? [...listWays(course, start.previous), way] : [way];
}

export function choicesOf(course: Course, arrived: Label): Choices {
  const stops: Choices['stops'] = [];
  let label = arrived;
  let leaveWithKm = leastToLeave(arrived, arrived.visit.reserves.end.minKm);
  for (let { stop } = label.visit; stop; { stop } = label.visit) {
    const { offer, onwardSection } = stop.candidate;
    const { waitMinutes } = stop;
    stops.unshift({
      offer,
      waitMinutes,
      leaveWithKm,
      onward: listWays(course, label),
      onwardSection,
    });
    label = stop.label;
    leaveWithKm = stop.leftWithKm;
  }
  return { first: listWays(course, label), stops };
}

/** The points of `way` after `from`, each with its distance and driving time. */
function traceWay({ graph, pace }: Course, from: RoutePoint, way: Way, to: Position): RoutePoint[] {
  const route = [from];
  function addPart(points: Position[], firstStreetKm: number, pieces: Way['pieces']) {
    const length = measureWay(graph, { firstStreetKm, pieces, lastStreetKm: 0 }, pace);
    for (const point of extendRoute(route.at(-1) ?? from, points, length)) route.push(point);
  }
  const [first] = way.pieces;
  addPart([first ? graph.shapes.positionAt(first.edge, first.fromKm) : to], way.firstStreetKm, []);
  for (const piece of way.pieces) {
    addPart(graph.shapes.slice(piece.edge, piece.fromKm, piece.toKm), 0, [piece]);
  }
  addPart([to], way.lastStreetKm, []);
  return route.slice(1);
}

const roundPoint = (point: RoutePoint): RoutePoint => ({
  ...roundPosition(point),
  km: Math.round(point.km * 100) / 100,
  minutes: Math.round(point.minutes * 100) / 100,
});

/** Drives the choices from start to end, and notes all that the driver is shown. */
export function itineraryOf(course: Course, choices: Choices): TripPlan {
  const { atlas, graph, trip, battery, pace } = course;
  const emptyKm = battery.rangeAt(0);
  const lines: RoutePoint[][] = [];
  const passed: Passed[] = [];
  const viaKm: number[] = [];
  const now = {
    point: { lat: trip.origin.lat, lng: trip.origin.lng, km: 0, minutes: 0 },
    ways: choices.first,
    minutes: 0,
    rangeKm: course.startKm,
    petrolKm: trip.tank?.petrolKm ?? 0,
  };
  const clock = () => Math.round(trip.departAt + now.minutes * MINUTE);

  function driveTo(place: Position): { arrival: Arrival; beside: Passed[] } {
    const start = now.point;
    const beside: Passed[] = [];
    let estimatedKm = 0;
    now.ways.forEach((way, index) => {
      const via = index < now.ways.length - 1 ? trip.vias[viaKm.length] : undefined;
      const from = now.point;
      const line = [from, ...traceWay(course, from, way, via ?? place)];
      now.point = line.at(-1) ?? from;
      lines.push(line);
      estimatedKm += measureWay(graph, way, pace).estimatedKm;
      for (const { offer, atKm } of stationsBeside(course, line, now.point.km - from.km)) {
        beside.push({ offer, atKm: from.km + atKm });
      }
      if (via) viaKm.push(now.point.km);
    });
    passed.push(...beside);

    const [km, minutes] = [now.point.km - start.km, now.point.minutes - start.minutes];
    const breakCount = Math.floor(minutes / course.maxDrivingMinutes);
    now.minutes += minutes + breakCount * tripPolicy.breakMinutes;
    // The search added the same distances in another order, which can differ in the last digit.
    const rangeKm = Math.round((now.rangeKm - km) * 1e6) / 1e6;
    now.rangeKm = Math.max(rangeKm, emptyKm);
    const leg = { km, minutes, estimatedKm, breakCount, petrolKm: now.rangeKm - rangeKm };
    now.petrolKm -= leg.petrolKm;
    const arrivePercent = battery.percentAt(now.rangeKm);
    return { arrival: { leg, atKm: now.point.km, arriveAt: clock(), arrivePercent }, beside };
  }

  const stops = choices.stops.map((choice): TripStop => {
    const { offer, waitMinutes, leaveWithKm, onward } = choice;
    const { arrival, beside } = driveTo(offer.pin);
    const [wayIn, wayOut] = [now.ways.at(-1), onward[0]];
    const detourKm = wayIn && wayOut ? retracedKm(wayIn, wayOut) : 0;
    const charging =
      minutesTo(offer.timeCurve, leaveWithKm) - minutesTo(offer.timeCurve, now.rangeKm);
    now.minutes += waitMinutes;
    const stop = {
      ...arrival,
      station: toTripStation(offer, clock()),
      waitMinutes,
      minutes: offer.minutes + charging,
      leavePercent: Math.min(battery.percentAt(leaveWithKm), 100),
      costPaise: calculateCost(offer, battery, leaveWithKm - now.rangeKm, clock()),
      detourKm,
      warnings: warningsOf(offer, detourKm),
    };
    now.minutes += stop.minutes;
    now.rangeKm = leaveWithKm;
    now.ways = onward;
    return { ...stop, backup: backupFor(course, choice, stop, beside, now.petrolKm) };
  });
  const end = driveTo(trip.destination).arrival;

  return {
    trip,
    goals: [course.options.goal],
    stops,
    end,
    viaKm,
    kmPerPercent: battery.kmPerPercent,
    route: lines.flatMap((line) => simplify(line, end.atKm * ROUTE_TOLERANCE)).map(roundPoint),
    alongRoute: selectAlongRoute(course, passed, stops, end),
    credit: graph === atlas.roads?.graph ? atlas.roads.credit : null,
  };
}
