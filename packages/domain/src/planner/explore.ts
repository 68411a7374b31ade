import FlatQueue from 'flatqueue';
import { measureWay, straightWay, type Access } from '../roads';
import type { Candidate, Candidates } from './candidates';
import type { Course } from './course';
import { labelAt, mostRange, visitsTo, type Label } from './labels';

export interface Strategy {
  /** The lowest is tried first. */
  rank(label: Label): number;
  rankArrived(label: Label): number;
  /** Whether the labels already tried at its place make this one needless. */
  isNeedless(label: Label, tried: Label[]): boolean;
  /** It gives up on making more than this many. */
  mostLabels: number;
}

/** Spreads labels over roads and stops, never beyond their range, until one is at the destination. */
export function explore(course: Course, candidates: Candidates, strategy: Strategy) {
  const { graph, pace, origin, startKm } = course;
  const lastDoors = new Map(course.destination.accesses.map((door) => [door.edge, door]));
  const tried = new Map<number | Candidate | undefined, Label[]>();
  const placeOf = ({ node, visit }: Label) => (node >= 0 ? node : visit.stop?.candidate);
  const queue = new FlatQueue<Label>();
  const best: { label: Label | null; rank: number } = { label: null, rank: Infinity };
  let made = 0;

  function enqueue(label: Label): void {
    const rivals = tried.get(placeOf(label));
    if (rivals && strategy.isNeedless(label, rivals)) return;
    const rank = strategy.rank(label);
    if (rank >= best.rank) return;
    made++;
    queue.push(label, rank);
  }

  function stopAt(candidate: Candidate, label: Label): void {
    for (const visit of visitsTo(candidate, label)) enqueue(labelAt(visit));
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
    const { visit } = previous;
    const km = previous.km + roadKm + streetKm;
    if (km > visit.mostKm) return null;
    const minutes = previous.minutes + graph.cost(pace, edge, roadKm, streetKm);
    return { visit, km, minutes, node, edge, leave, enter, previous };
  }

  function tryDoors(label: Label, edge: number, leave: Access | null): void {
    for (const candidate of candidates.on(edge)) {
      const there = step(label, edge, leave, candidate.access);
      if (there) stopAt(candidate, there);
    }
    const door = lastDoors.get(edge);
    const arrived = door && step(label, edge, leave, door);
    const rank = arrived ? strategy.rankArrived(arrived) : Infinity;
    if (rank < best.rank) Object.assign(best, { label: arrived, rank });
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

  const start = labelAt({
    stop: null,
    curve: [],
    leastKm: startKm,
    mostKm: startKm,
    base: 0,
    penalties: 0,
  });
  for (const door of origin.accesses) leaveBy(start, door);
  for (const candidate of candidates.nearOrigin) {
    const { km, minutes } = measureWay(graph, straightWay(origin, candidate.offer.pin), pace);
    if (km <= mostRange(start)) stopAt(candidate, { ...start, km, minutes });
  }

  while (made <= strategy.mostLabels && (queue.peekValue() ?? Infinity) < best.rank) {
    const label = queue.pop() ?? start;
    const place = placeOf(label);
    const rivals = tried.get(place);
    if (rivals && strategy.isNeedless(label, rivals)) continue;
    if (rivals) rivals.push(label);
    else tried.set(place, [label]);
    if (typeof place === 'object') leaveBy(label, place.access);
    else driveOn(label);
  }

  return {
    arrived: best.label,
    reached: [...tried.keys()].filter((place) => typeof place === 'object'),
  };
}
