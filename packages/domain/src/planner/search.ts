import type { RoadTree } from '../roads';
import { candidatesOf, type Candidate } from './candidates';
import type { Course } from './course';
import { explore, type Strategy } from './explore';
import { costIfLeftWith, covers, leastToLeave, mostRange, type Label } from './labels';
import { leastMinutesPerKm } from './offers';

/** Each label already tried at a place widens what counts there as no better. */
const SLACK = { minutes: 0.1, shareOfRange: 0.001 };
/**
 * At a closed gate, time and penalties cannot be traded for each other. So until a place has this
 * many labels, a rival must be as good in each.
 */
const ROOMY = 8;
const ROUNDING = 1e-6;
/** This bounds a plan's time and memory. */
const MOST_LABELS = 150_000;
/** A search that runs out of labels starts again, leaning this much harder towards the end. */
const HASTE = [0, 0.15, 0.5, 2];

const leastCost = (label: Label) => costIfLeftWith(label, leastToLeave(label));

/** A tree's cost from wherever a label is. */
function costAhead(tree: RoadTree): (label: Label) => number {
  const atStops = new Map<Candidate, number>();
  return ({ node, visit: { stop } }) => {
    if (node >= 0 || !stop) return tree.costTo(node);
    let cost = atStops.get(stop.candidate);
    if (cost === undefined) {
      cost = tree.arrival(stop.candidate.access).cost;
      atStops.set(stop.candidate, cost);
    }
    return cost;
  };
}

/** Cares only for range, so it soon finds some way through, or every stop that can be reached. */
function anyWay({ homeward, pace }: Course): Strategy {
  const driving = costAhead(homeward);
  const slowest = Math.max(...pace);
  return {
    rank: (label) => driving(label) - mostRange(label) * slowest,
    rankArrived: () => -Infinity,
    isNeedless: (label, tried) => mostRange(tried.at(-1) ?? label) >= mostRange(label),
    mostLabels: Infinity,
  };
}

/**
 * A* on time and penalties. What is left of a trip costs at least its driving. It also costs at
 * least its driving with all the missing range bought at the best rate of any station.
 */
function quickest(course: Course): (haste: number) => Strategy {
  const { atlas, map, pace, origin, destination, battery } = course;
  const rate = atlas.sorts
    .flatMap(course.offersAt)
    .reduce((least, offer) => Math.min(least, leastMinutesPerKm(offer)), Infinity);
  const perKm = Number.isFinite(rate) ? rate : 0;
  const driving = costAhead(course.homeward);
  const withCharging = costAhead(
    map.trees.bound.plant(
      destination,
      pace.map((minutes) => minutes + perKm),
      origin,
    ),
  );
  const slackKm = battery.rangeAt(100) * SLACK.shareOfRange;

  const lessRange = (label: Label, leftWithKm: number) =>
    costIfLeftWith(label, leftWithKm) - (leftWithKm - label.km) * perKm;

  function leastLessRange(label: Label): number {
    const { curve, mostKm } = label.visit;
    const leastKm = leastToLeave(label);
    let least = Math.min(lessRange(label, leastKm), lessRange(label, mostKm));
    for (const { kneeKm } of curve) {
      if (kneeKm > leastKm && kneeKm < mostKm) least = Math.min(least, lessRange(label, kneeKm));
    }
    return least;
  }

  return (haste) => ({
    rank(label) {
      const ahead = withCharging(label);
      const bound = Math.max(leastCost(label) + driving(label), leastLessRange(label) + ahead);
      return haste > 0 ? bound + haste * ahead : bound;
    },
    rankArrived: leastCost,
    isNeedless(label, tried) {
      const crowd = tried.length - 1 + ROUNDING;
      for (const rival of tried) {
        const spared = crowd < ROOMY ? label.visit.penalties - rival.visit.penalties : 0;
        if (spared < 0) continue;
        if (covers(rival, label, crowd * SLACK.minutes - spared, crowd * slackKm)) return true;
      }
      return false;
    },
    mostLabels: MOST_LABELS,
  });
}

/** The label that arrives soonest. Where none can, `reached` has every stop within reach. */
export function search(course: Course): ReturnType<typeof explore> {
  const candidates = candidatesOf(course);
  const possible = explore(course, candidates, anyWay(course));
  if (!possible.arrived) return possible;
  const strategy = quickest(course);
  for (const haste of HASTE) {
    const found = explore(course, candidates, strategy(haste));
    if (found.arrived) return found;
  }
  return possible;
}
