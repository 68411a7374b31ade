import { roundPosition, type Position } from '../geo';
import { measureWay, retracedKm, shapeOfWay, simplify, wayThrough, type Way } from '../roads';
import { MINUTE } from '../time';
import type { Arrival, TripPlan, TripStop } from '../trips';
import { backupFor } from './backup';
import { minutesTo } from './battery';
import type { Course } from './course';
import { leastToLeave, type Label } from './labels';
import { stationsBeside, worthBrowsing, type Passed } from './nearby';
import { costOf, stationOf, warningsOf, type Offer } from './offers';

/** The drawn route strays by at most this share of its length, which keeps any plan small. */
const ROUTE_TOLERANCE = 1 / 10_000;

/** What the search chose: the way out, then each stop with the way onward. */
export interface Choices {
  first: Way;
  stops: { offer: Offer; waitMinutes: number; leaveWithKm: number; onward: Way }[];
}

function wayOf({ graph }: Course, last: Label): Way {
  const labels: Label[] = [];
  for (let label = last; label.previous; label = label.previous) labels.push(label);
  const leave = labels.reverse()[0]?.leave;
  if (!leave || !last.enter) return { firstStreetKm: last.km, pieces: [], lastStreetKm: 0 };
  return wayThrough(graph, leave, labels.slice(0, -1), last.enter);
}

export function choicesOf(course: Course, arrived: Label): Choices {
  const stops: Choices['stops'] = [];
  let label = arrived;
  let leaveWithKm = leastToLeave(arrived);
  for (let { stop } = label.visit; stop; { stop } = label.visit) {
    const { candidate, waitMinutes } = stop;
    stops.unshift({
      offer: candidate.offer,
      waitMinutes,
      leaveWithKm,
      onward: wayOf(course, label),
    });
    label = stop.label;
    leaveWithKm = stop.leftWithKm;
  }
  return { first: wayOf(course, label), stops };
}

/** Drives the choices from start to end, and notes all that the driver is shown. */
export function itineraryOf(course: Course, choices: Choices): TripPlan {
  const { atlas, graph, trip, battery, pace } = course;
  const lines: Position[][] = [];
  const passed: Passed[] = [];
  const now = {
    place: trip.origin as Position,
    way: choices.first,
    km: 0,
    minutes: 0,
    rangeKm: course.startKm,
  };
  const clock = () => Math.round(trip.departAt + now.minutes * MINUTE);

  function driveTo(place: Position): { arrival: Arrival; beside: Passed[] } {
    const leg = measureWay(graph, now.way, pace);
    const line = shapeOfWay(graph, now.place, now.way, place);
    const beside = stationsBeside(course, line, leg.km);
    lines.push(line);
    passed.push(...beside.map(({ offer, atKm }) => ({ offer, atKm: now.km + atKm })));
    now.place = place;
    now.km += leg.km;
    now.minutes += leg.minutes;
    // The search added the same distances in another order, which can differ in the last digit.
    now.rangeKm = Math.round((now.rangeKm - leg.km) * 1e6) / 1e6;
    const arrivePercent = battery.percentAt(now.rangeKm);
    return { arrival: { leg, atKm: now.km, arriveAt: clock(), arrivePercent }, beside };
  }

  const stops = choices.stops.map(({ offer, waitMinutes, leaveWithKm, onward }): TripStop => {
    const { arrival, beside } = driveTo(offer.pin);
    const detourKm = retracedKm(now.way, onward);
    const kwh = (leaveWithKm - now.rangeKm) * battery.meteredKwhPerKm;
    now.minutes += waitMinutes;
    const stop = {
      ...arrival,
      station: stationOf(offer),
      waitMinutes,
      minutes:
        offer.minutes + minutesTo(offer.curve, leaveWithKm) - minutesTo(offer.curve, now.rangeKm),
      leavePercent: Math.min(battery.percentAt(leaveWithKm), 100),
      costPaise: costOf(offer, course.vehicle, kwh, clock()),
      detourKm,
      warnings: warningsOf(offer, detourKm),
    };
    now.minutes += stop.minutes;
    now.rangeKm = leaveWithKm;
    now.way = onward;
    return { ...stop, backup: backupFor(course, offer.pin, stop, beside) };
  });
  const end = driveTo(trip.destination).arrival;

  return {
    trip,
    stops,
    end,
    route: lines.flatMap((line) => simplify(line, end.atKm * ROUTE_TOLERANCE)).map(roundPosition),
    alongRoute: worthBrowsing(passed, end.atKm),
    credit: graph === atlas.roads?.graph ? atlas.roads.credit : null,
  };
}
