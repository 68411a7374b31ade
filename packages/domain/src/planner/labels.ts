import type { Access } from '../roads';
import { minutesTo, rangeAfter, type Curve } from './battery';
import { ALWAYS_OPEN, type Candidate } from './candidates';

/** The start, or a stop at which how much to charge is still open. */
export interface Visit {
  stop: Stop | null;
  curve: Curve;
  /** The range with which the vehicle can leave. */
  leastKm: number;
  mostKm: number;
  /** Leaving with some range costs this, plus the curve's minutes to that range. */
  base: number;
  /** The part of the cost that is not time. */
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
  km: number;
  minutes: number;
  /** The junction reached, or -1 at a door. */
  node: number;
  edge: number;
  /** The door that this step began at, and the one that it ended at. */
  leave: Access | null;
  enter: Access | null;
  previous: Label | null;
}

export function labelAt(visit: Visit): Label {
  return { visit, km: 0, minutes: 0, node: -1, edge: -1, leave: null, enter: null, previous: null };
}

export const mostRange = ({ visit, km }: Label) => visit.mostKm - km;

/** The least range with which the last visit can be left, to get this far. */
export const leastToLeave = ({ visit, km }: Label) => Math.max(visit.leastKm, km);

export function costIfLeftWith({ visit, minutes }: Label, rangeKm: number): number {
  return visit.base + minutesTo(visit.curve, Math.max(rangeKm, visit.leastKm)) + minutes;
}

/**
 * Whether `a` can be here with any range that `b` can, at no more cost, give or take the slack.
 * Both costs curve upwards, so it is enough to compare them where the cost of `b` bends.
 */
export function covers(a: Label, b: Label, slackMinutes: number, slackKm: number): boolean {
  if (mostRange(a) + slackKm < mostRange(b)) return false;
  const least = leastToLeave(b);
  if (excess(a, b, least) > slackMinutes || excess(a, b, b.visit.mostKm) > slackMinutes)
    return false;
  for (const { kneeKm } of b.visit.curve) {
    if (kneeKm > least && kneeKm < b.visit.mostKm && excess(a, b, kneeKm) > slackMinutes)
      return false;
  }
  return true;
}

function excess(a: Label, b: Label, bLeftWithKm: number): number {
  const aLeftWithKm = Math.min(bLeftWithKm - b.km + a.km, a.visit.mostKm);
  return costIfLeftWith(a, aLeftWithKm) - costIfLeftWith(b, bLeftWithKm);
}

/**
 * The amounts worth having charged at the last visit: just enough, up to where charging slows,
 * all that it could, or for as long as the next station would keep the vehicle waiting.
 */
function amountsToTry(label: Label, { windows }: Candidate): number[] {
  const { curve, mostKm, base, penalties } = label.visit;
  const least = leastToLeave(label);
  if (least >= mostKm) return [least];
  const amounts = [least];
  for (const { kneeKm } of curve) if (kneeKm > least && kneeKm < mostKm) amounts.push(kneeKm);
  amounts.push(mostKm);
  if (windows === ALWAYS_OPEN) return amounts;
  for (const { opens } of windows) {
    const km = rangeAfter(curve, opens + penalties - base - label.minutes);
    if (km >= mostKm) break;
    if (km > least) amounts.push(km);
  }
  return amounts;
}

/** Stopping settles how much was charged at the visit before. Each good answer is a new visit. */
export function visitsTo(candidate: Candidate, label: Label): Visit[] {
  const { offer, windows, penalty } = candidate;
  const { curve, fullKm } = offer;
  const penalties = label.visit.penalties + penalty;
  const visits: Visit[] = [];
  let leastBase = Infinity;
  for (const leftWithKm of amountsToTry(label, candidate)) {
    const arrival = costIfLeftWith(label, leftWithKm) - label.visit.penalties;
    const leastKm = offer.gun ? leftWithKm - label.km : fullKm;
    for (const { opens, closes } of windows) {
      const waitMinutes = Math.max(0, opens - arrival);
      const ready = arrival + waitMinutes + offer.minutes;
      if (ready > closes) continue;
      const base = ready + penalties - minutesTo(curve, leastKm);
      // Bringing more charge pays only if it came quicker there than it would here.
      if (windows === ALWAYS_OPEN && base >= leastBase) break;
      leastBase = base;
      const mostKm =
        closes === Infinity
          ? fullKm
          : Math.min(fullKm, rangeAfter(curve, closes + penalties - base));
      const stop = { label, leftWithKm, candidate, waitMinutes };
      visits.push({ stop, curve, leastKm, mostKm, base, penalties });
      if (mostKm === fullKm || waitMinutes > 0) break;
    }
  }
  return visits;
}
