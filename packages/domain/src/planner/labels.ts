import { tripPolicy } from '../policy';
import type { Access } from '../roads';
import { minutesTo, rangeAfter, type Curve, type RangeReserves } from './battery';
import { ALWAYS_OPEN, type Candidate } from './candidates';
import type { Course, Section } from './course';

/** The start, or a stop at which how much to charge is still open. */
export interface Visit {
  stop: Stop | null;
  timeCurve: Curve;
  costCurve: Curve;
  /** The range with which the vehicle can leave. */
  leastKm: number;
  mostKm: number;
  /** For the leg that begins here. */
  reserves: RangeReserves;
  /** The vehicle leaves this long after departure, plus `timeCurve`'s minutes to its range. */
  baseMinutes: number;
  /** Leaving with some range costs this, plus `costCurve`'s minutes to that range. */
  baseCost: number;
  /** The part of the cost that is neither time nor money. */
  penalties: number;
}

/** A finished drive, and the range with which it began. */
interface Drive {
  label: Label;
  leftWithKm: number;
}

interface Stop extends Drive {
  candidate: Candidate;
  waitMinutes: number;
}

/** One way of getting somewhere: the last visit, and the driving since. */
export interface Label {
  visit: Visit;
  /** It ends at the next waypoint. */
  section: Section;
  km: number;
  minutes: number;
  /** Roadside breaks since the visit. */
  breakCount: number;
  /** The junction reached, or -1 at a door. */
  node: number;
  /** -1 at a visit or a via point, where a new way begins. */
  edge: number;
  /** The door that this step began at, and the one that it ended at. */
  leave: Access | null;
  enter: Access | null;
  previous: Label | null;
}

export const ROADSIDE_BREAK_COST =
  tripPolicy.breakMinutes + tripPolicy.penaltyMinutes.roadsideBreak;

export function createLabel(visit: Visit, section: Section, previous: Label | null = null): Label {
  const { km = 0, minutes = 0, breakCount = 0 } = previous ?? {};
  return {
    visit,
    section,
    km,
    minutes,
    breakCount,
    node: -1,
    edge: -1,
    leave: null,
    enter: null,
    previous,
  };
}

export const mostRange = ({ visit, km }: Label) => visit.mostKm - km;

/** The least range with which the last visit can be left, to get this far with `reserveKm`. */
export const leastToLeave = ({ visit, km }: Label, reserveKm = visit.reserves.minKm) =>
  Math.max(visit.leastKm, km + reserveKm);

export function costIfLeftWith({ visit, minutes, breakCount }: Label, rangeKm: number): number {
  const charging = minutesTo(visit.costCurve, Math.max(rangeKm, visit.leastKm));
  return visit.baseCost + charging + minutes + breakCount * ROADSIDE_BREAK_COST;
}

/** The cost of a whole trip that ends with `label`, or Infinity if it would break the reserve. */
export function getFinalCost(label: Label): number {
  const { reserves, mostKm } = label.visit;
  const leftWithKm = leastToLeave(label, reserves.end.minKm);
  if (leftWithKm > mostKm) return Infinity;
  return costIfLeftWith(label, leftWithKm) + reserves.end.getPenalty(leftWithKm - label.km);
}

/**
 * Whether `a` can be here with any range that `b` can, at no more cost, give or take the slack.
 * Both costs curve upwards, so it is enough to compare them where the cost of `b` bends.
 */
export function covers(a: Label, b: Label, slackMinutes: number, slackKm: number): boolean {
  if (mostRange(a) + slackKm < mostRange(b)) return false;
  const minDepartureKm = leastToLeave(b);
  if (excess(a, b, minDepartureKm) > slackMinutes || excess(a, b, b.visit.mostKm) > slackMinutes)
    return false;
  for (const { kneeKm } of b.visit.costCurve) {
    if (kneeKm > minDepartureKm && kneeKm < b.visit.mostKm && excess(a, b, kneeKm) > slackMinutes)
      return false;
  }
  return true;
}

function excess(a: Label, b: Label, bLeftWithKm: number): number {
  const aLeftWithKm = Math.min(bLeftWithKm - b.km + a.km, a.visit.mostKm);
  return costIfLeftWith(a, aLeftWithKm) - costIfLeftWith(b, bLeftWithKm);
}

/** The minutes from departure to `label`, apart from the last visit's `timeCurve`. */
const getFixedMinutes = ({ visit, minutes, breakCount }: Label) =>
  visit.baseMinutes + minutes + breakCount * tripPolicy.breakMinutes;

/**
 * The amounts worth having charged at the last visit: just enough, up to where charging slows,
 * all that it could, or for as long as the next station would keep the vehicle waiting.
 */
function amountsToTry(label: Label, { windows }: Candidate): number[] {
  const { timeCurve, mostKm, reserves } = label.visit;
  const minDepartureKm = leastToLeave(label, reserves.stop.minKm);
  if (minDepartureKm > mostKm) return [];
  const amounts = [minDepartureKm];
  if (minDepartureKm === mostKm) return amounts;
  for (const { kneeKm } of timeCurve)
    if (kneeKm > minDepartureKm && kneeKm < mostKm) amounts.push(kneeKm);
  amounts.push(mostKm);
  if (windows === ALWAYS_OPEN) return amounts;
  for (const { opens } of windows) {
    const km = rangeAfter(timeCurve, opens - getFixedMinutes(label));
    if (km >= mostKm) break;
    if (km > minDepartureKm) amounts.push(km);
  }
  return amounts;
}

/** A swap or a fill is whole. A charge lasts for the driver's break, and adds what was required. */
function getMinLeavingKm({ trip, battery }: Course, candidate: Candidate, arriveKm: number) {
  const { supply, timeCurve, fullKm, minutes } = candidate.offer;
  if (supply.type !== 'charge') return fullKm;
  const taperKm = battery.rangeAt(tripPolicy.taper[1].fromPercent);
  const requiredKm = Math.max(arriveKm, Math.min(arriveKm + candidate.minGainKm, taperKm));
  if (trip.breakHours === null) return requiredKm;
  const breakEnd = minutesTo(timeCurve, arriveKm) + tripPolicy.breakMinutes - minutes;
  return Math.max(requiredKm, Math.min(rangeAfter(timeCurve, breakEnd), fullKm));
}

/** Stopping settles how much was charged at the visit before. Each good answer is a new visit. */
export function visitsTo(course: Course, candidate: Candidate, label: Label): Visit[] {
  const { offer, windows } = candidate;
  const { timeCurve, costCurve, fullKm } = offer;
  const visits: Visit[] = [];
  let minBaseCost = Infinity;
  for (const leftWithKm of amountsToTry(label, candidate)) {
    const arriveKm = leftWithKm - label.km;
    const arrival = getFixedMinutes(label) + minutesTo(label.visit.timeCurve, leftWithKm);
    const penalty = candidate.penalty + label.visit.reserves.stop.getPenalty(arriveKm);
    const arrivalCost = costIfLeftWith(label, leftWithKm) + penalty;
    for (const { opens, closes } of windows) {
      const waitMinutes = Math.max(0, opens - arrival);
      const ready = arrival + waitMinutes + offer.minutes;
      if (ready > closes) continue;
      const baseCost = arrivalCost + waitMinutes + offer.minutes - minutesTo(costCurve, arriveKm);
      // Bringing more charge pays only if it came cheaper there than it would here.
      if (windows === ALWAYS_OPEN && baseCost >= minBaseCost) break;
      minBaseCost = baseCost;
      const baseMinutes = ready - minutesTo(timeCurve, arriveKm);
      const leastKm = getMinLeavingKm(course, candidate, arriveKm);
      const mostKm =
        closes === Infinity
          ? fullKm
          : Math.min(fullKm, rangeAfter(timeCurve, closes - baseMinutes));
      if (mostKm < leastKm) continue;
      visits.push({
        stop: { label, leftWithKm, candidate, waitMinutes },
        timeCurve,
        costCurve,
        leastKm,
        mostKm,
        reserves: course.battery.reserves.later,
        baseMinutes,
        baseCost,
        penalties: label.visit.penalties + penalty,
      });
      if (mostKm === fullKm || waitMinutes > 0) break;
    }
  }
  return visits;
}
