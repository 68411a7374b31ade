import FlatQueue from 'flatqueue';
import { measureWay, straightWay, type Access } from '../roads';
import type { Candidate, Candidates } from './candidates';
import type { Course, Section } from './course';
import { createLabel, getFinalCost, visitsTo, type Label } from './labels';

export interface Strategy {
  /** The lowest is tried first. */
  rank(label: Label): number;
  rankArrived(cost: number): number;
  /** Whether the labels already tried at its place make this one needless. */
  isNeedless(label: Label, tried: Label[]): boolean;
  /** It gives up on making more than this many. */
  mostLabels: number;
}

/** The stop that `label` is about to leave, if it is at one. */
export const getCurrentStop = ({ previous, visit }: Label) =>
  previous ? undefined : visit.stop?.candidate;

/** Spreads labels over roads and stops, never beyond their range, until one is at the destination. */
export function explore(course: Course, candidates: Candidates, strategy: Strategy) {
  const { graph, pace, origin, startKm, sections, maxDrivingMinutes } = course;
  const { reserves } = course.battery;
  const waypointDoors = sections.map(
    ({ spot }) => new Map(spot.accesses.map((door) => [door.edge, door])),
  );
  const tried = new Map<number | Candidate, Label[]>();
  const queue = new FlatQueue<Label>();
  const best: { label: Label | null; rank: number } = { label: null, rank: Infinity };
  let made = 0;

  /** Labels compete only at one place, in one section and under the same reserves. */
  function getDominanceKey(label: Label): number | Candidate {
    const layer = 2 * label.section.index + (label.visit.reserves === reserves.later ? 0 : 1);
    return getCurrentStop(label) ?? layer * (graph.nodeCount + 1) + label.node;
  }

  function enqueue(label: Label): void {
    const rivals = tried.get(getDominanceKey(label));
    if (rivals && strategy.isNeedless(label, rivals)) return;
    const rank = strategy.rank(label);
    if (rank >= best.rank) return;
    made++;
    queue.push(label, rank);
  }

  function stopAt(candidate: Candidate, label: Label): void {
    for (const visit of visitsTo(course, candidate, label)) {
      enqueue(createLabel(visit, candidate.onwardSection));
    }
  }

  /** Along one edge, to a door on it or to the junction `node`. Null if that is out of range. */
  function step(
    previous: Label,
    edge: number,
    leave: Access | null,
    enter: Access | null,
    node = -1,
  ): Label | null {
    const fromKm = leave?.atKm ?? graph.kmAt(edge, previous.node);
    const roadKm = Math.abs((enter?.atKm ?? graph.kmAt(edge, node)) - fromKm);
    const streetKm = (leave?.streetKm ?? 0) + (enter?.streetKm ?? 0);
    const { visit, section } = previous;
    const km = previous.km + roadKm + streetKm;
    if (km + visit.reserves.minKm > visit.mostKm) return null;
    const minutes = previous.minutes + graph.cost(pace, edge, roadKm, streetKm);
    const breakCount = Math.floor(minutes / maxDrivingMinutes);
    return { visit, section, km, minutes, breakCount, node, edge, leave, enter, previous };
  }

  function reachWaypoint(label: Label, next: Section | null): void {
    if (next) return enqueue(createLabel(label.visit, next, label));
    const cost = getFinalCost(label);
    const rank = cost < Infinity ? strategy.rankArrived(cost) : Infinity;
    if (rank < best.rank) Object.assign(best, { label, rank });
  }

  function tryDoors(label: Label, edge: number, leave: Access | null): void {
    const { section } = label;
    for (const candidate of candidates.listOnEdge(section, edge)) {
      const there = step(label, edge, leave, candidate.access);
      if (there) stopAt(candidate, there);
    }
    // A required stop is among the candidates.
    const door = section.required ? undefined : waypointDoors[section.index]?.get(edge);
    const arrived = door && step(label, edge, leave, door);
    if (arrived) reachWaypoint(arrived, section.next);
  }

  function tryJunction(label: Label, edge: number, leave: Access | null, node: number): void {
    const there = step(label, edge, leave, null, node);
    if (there) enqueue(there);
  }

  function leaveBy(label: Label, door: Access): void {
    tryDoors(label, door.edge, door);
    for (const node of graph.endsOf(door.edge)) tryJunction(label, door.edge, door, node);
  }

  function driveOn(label: Label): void {
    const end = graph.firstLink[label.node + 1] ?? 0;
    for (let link = graph.firstLink[label.node] ?? 0; link < end; link++) {
      const edge = graph.links[link] ?? 0;
      if (edge === label.edge) continue;
      tryDoors(label, edge, null);
      tryJunction(label, edge, null, graph.otherEnd(edge, label.node));
    }
  }

  function expandLabel(label: Label): void {
    if (label.node >= 0) return driveOn(label);
    const stop = getCurrentStop(label);
    for (const door of stop ? [stop.access] : label.section.from.accesses) leaveBy(label, door);
  }

  const start = createLabel(
    {
      stop: null,
      timeCurve: [],
      costCurve: [],
      leastKm: startKm,
      mostKm: startKm,
      reserves: reserves.first,
      baseMinutes: 0,
      baseCost: 0,
      penalties: 0,
    },
    sections[0],
  );
  expandLabel(start);
  for (const candidate of candidates.nearOrigin) {
    const { km, minutes } = measureWay(graph, straightWay(origin, candidate.offer.pin), pace);
    stopAt(candidate, { ...start, km, minutes });
  }

  while (made <= strategy.mostLabels && (queue.peekValue() ?? Infinity) < best.rank) {
    const label = queue.pop() ?? start;
    const key = getDominanceKey(label);
    const rivals = tried.get(key);
    if (rivals && strategy.isNeedless(label, rivals)) continue;
    if (rivals) rivals.push(label);
    else tried.set(key, [label]);
    expandLabel(label);
  }

  return {
    arrived: best.label,
    reached: [...tried.keys()].filter((key) => typeof key === 'object'),
  };
}
