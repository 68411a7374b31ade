import type { RoadTree } from '../roads';
import { candidatesOf, type Candidate } from './candidates';
import type { Course, Section } from './course';
import { explore, getCurrentStop, type Strategy } from './explore';
import {
  costIfLeftWith,
  covers,
  leastToLeave,
  mostRange,
  ROADSIDE_BREAK_COST,
  type Label,
} from './labels';
import { leastMinutesPerKm } from './offers';

/** How far the search may stray from the optimum, to bound its time and memory. */
interface Tolerance {
  /** Each label already tried at a place widens by this much what counts there as no better. */
  slack: { minutes: number; shareOfRange: number; minutesSinceBreak: number };
  maxLabels: number;
}

const FASTEST_TOLERANCE: Tolerance = {
  slack: { minutes: 0.1, shareOfRange: 0.001, minutesSinceBreak: 0.5 },
  maxLabels: 150_000,
};
/** The other goals have weaker bounds, and would take several times as long. */
const ALTERNATIVE_TOLERANCE: Tolerance = {
  slack: { minutes: 0.5, shareOfRange: 0.002, minutesSinceBreak: 2 },
  maxLabels: 50_000,
};
/**
 * At a closed gate, time and penalties cannot be traded for each other. So until a place has this
 * many labels, a rival must be as good in each.
 */
const ROOMY = 8;
const ROUNDING = 1e-7;
/** A search that runs out of labels starts again, leaning this much harder towards the end. */
const HASTE = [0, 0.15, 0.5, 2];

const leastCost = (label: Label) => costIfLeftWith(label, leastToLeave(label));

/** The least cost from a label to the destination, given a tree from each section's waypoint. */
function createCostBound({ sections }: Course, getTree: (section: Section) => RoadTree) {
  const bounds = new Map<Section | null, { tree: RoadTree; fromStart: number; fromEnd: number }>();
  for (const section of [...sections].reverse()) {
    const tree = getTree(section);
    const fromEnd = bounds.get(section.next)?.fromStart ?? 0;
    // No label is ranked at the origin, and finding its cost would grow the tree for nothing.
    const doors = section.index > 0 ? section.from.accesses : [];
    const fromStart = fromEnd + Math.min(...doors.map((door) => tree.arrival(door).cost));
    bounds.set(section, { tree, fromStart, fromEnd });
  }

  const atStops = new Map<Candidate, number>();
  return (label: Label): number => {
    const bound = bounds.get(label.section);
    if (!bound) return Infinity;
    if (label.node >= 0) return bound.tree.costTo(label.node) + bound.fromEnd;
    const stop = getCurrentStop(label);
    if (!stop) return bound.fromStart;
    const cost = atStops.get(stop) ?? bound.tree.arrival(stop.access).cost + bound.fromEnd;
    atStops.set(stop, cost);
    return cost;
  };
}

/** Cares only for range, so it soon finds some way through, or every stop that can be reached. */
function anyWay(course: Course): Strategy {
  const driving = createCostBound(course, ({ homeward }) => homeward);
  const slowest = Math.max(...course.pace);
  return {
    rank: (label) => driving(label) - mostRange(label) * slowest,
    rankArrived: () => -Infinity,
    isNeedless: (label, tried) => mostRange(tried.at(-1) ?? label) >= mostRange(label),
    mostLabels: Infinity,
  };
}

/**
 * A* on time, penalties and price. What is left of a trip costs at least its driving. It also costs
 * at least its driving with all the missing range bought at the best rate of any station.
 */
function quickest(course: Course, { slack, maxLabels }: Tolerance): (haste: number) => Strategy {
  const { map, pace, battery, maxDrivingMinutes } = course;
  const rate = course.representativeOffers.reduce(
    (least, offer) => Math.min(least, leastMinutesPerKm(offer)),
    Infinity,
  );
  const perKm = Number.isFinite(rate) ? rate : 0;
  const paceWithCharging = pace.map((minutes) => minutes + perKm);
  const driving = createCostBound(course, ({ homeward }) => homeward);
  const withCharging = createCostBound(course, ({ index, spot, from }) =>
    map.getTree(`bound ${index}`).plant(spot, paceWithCharging, from),
  );
  const slackKm = battery.rangeAt(100) * slack.shareOfRange;

  const lessRange = (label: Label, leftWithKm: number) =>
    costIfLeftWith(label, leftWithKm) -
    (leftWithKm - label.km - label.visit.reserves.end.minKm) * perKm;

  function leastLessRange(label: Label): number {
    const { costCurve, mostKm } = label.visit;
    const leastKm = leastToLeave(label);
    let least = Math.min(lessRange(label, leastKm), lessRange(label, mostKm));
    for (const { kneeKm } of costCurve) {
      if (kneeKm > leastKm && kneeKm < mostKm) least = Math.min(least, lessRange(label, kneeKm));
    }
    return least;
  }

  /** A rival whose break is due sooner may need one more at the roadside. */
  function getBreakRisk(rival: Label, label: Label, slackMinutes: number): number {
    if (maxDrivingMinutes === Infinity) return 0;
    const lead = (rival.minutes % maxDrivingMinutes) - (label.minutes % maxDrivingMinutes);
    return lead > slackMinutes ? ROADSIDE_BREAK_COST : 0;
  }

  return (haste) => ({
    rank(label) {
      const ahead = withCharging(label);
      const bound = Math.max(leastCost(label) + driving(label), leastLessRange(label) + ahead);
      return haste > 0 ? bound + haste * ahead : bound;
    },
    rankArrived: (cost) => cost,
    isNeedless(label, tried) {
      const crowd = tried.length - 1;
      for (const rival of tried) {
        const spared = crowd < ROOMY ? label.visit.penalties - rival.visit.penalties : 0;
        if (spared < 0) continue;
        const risk = getBreakRisk(rival, label, crowd * slack.minutesSinceBreak + ROUNDING);
        const slackMinutes = crowd * slack.minutes + ROUNDING - spared - risk;
        if (covers(rival, label, slackMinutes, crowd * slackKm + ROUNDING)) return true;
      }
      return false;
    },
    mostLabels: maxLabels,
  });
}

/** The label that arrives at the least cost. Where none can, `reached` has every stop within reach. */
export function search(
  course: Course,
  tolerance = course.options.goal === 'fastest' ? FASTEST_TOLERANCE : ALTERNATIVE_TOLERANCE,
): ReturnType<typeof explore> {
  const candidates = candidatesOf(course);
  const possible = explore(course, candidates, anyWay(course));
  if (!possible.arrived) return possible;
  const strategy = quickest(course, tolerance);
  for (const haste of HASTE) {
    const found = explore(course, candidates, strategy(haste));
    if (found.arrived) return found;
  }
  return possible;
}
