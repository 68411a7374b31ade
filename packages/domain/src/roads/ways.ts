import { distanceKm, type Position } from '../geo';
import { roadPolicy } from '../policy';
import type { RoadGraph } from './graph';
import { isEstimated, roadKinds, STREET, type Access, type Pace, type Way } from './model';

/** A junction, and the edge by which it was reached. */
export interface Step {
  node: number;
  edge: number;
}

export function wayThrough(graph: RoadGraph, leave: Access, steps: Step[], enter: Access): Way {
  const startOn = (edge: number, after: Step | undefined) =>
    after ? graph.kmAt(edge, after.node) : leave.atKm;
  const pieces = steps.map(({ edge, node }, at) => ({
    edge,
    fromKm: startOn(edge, steps[at - 1]),
    toKm: graph.kmAt(edge, node),
  }));
  pieces.push({ edge: enter.edge, fromKm: startOn(enter.edge, steps.at(-1)), toKm: enter.atKm });
  return { firstStreetKm: leave.streetKm, pieces, lastStreetKm: enter.streetKm };
}

/** A way by streets alone. */
export function straightWay(from: Position, to: Position): Way {
  const firstStreetKm = distanceKm(from, to) * roadPolicy.winding;
  return { firstStreetKm, pieces: [], lastStreetKm: 0 };
}

export function measureWay(graph: RoadGraph, way: Way, pace: Pace) {
  const streetKm = way.firstStreetKm + way.lastStreetKm;
  const sum = { km: streetKm, estimatedKm: streetKm, minutes: streetKm * (pace[STREET] ?? 0) };
  for (const { edge, fromKm, toKm } of way.pieces) {
    const km = Math.abs(toKm - fromKm);
    sum.km += km;
    sum.minutes += graph.cost(pace, edge, km, 0);
    if (isEstimated(roadKinds[graph.kind[edge] ?? 0] ?? 'estimate')) sum.estimatedKm += km;
  }
  return sum;
}

export function shapeOfWay(graph: RoadGraph, from: Position, way: Way, to: Position): Position[] {
  const roads = way.pieces.map(({ edge, fromKm, toKm }) => graph.shapes.slice(edge, fromKm, toKm));
  return [{ lat: from.lat, lng: from.lng }].concat(...roads, { lat: to.lat, lng: to.lng });
}

/** How much of the way to a place is driven back again on leaving it. */
export function retracedKm(there: Way, onward: Way): number {
  let km = Math.min(there.lastStreetKm, onward.firstStreetKm);
  for (const [at, out] of onward.pieces.entries()) {
    const back = there.pieces.at(-1 - at);
    if (back?.edge !== out.edge) break;
    const [came, went] = [back.toKm - back.fromKm, out.toKm - out.fromKm];
    if (came * went > 0) break;
    km += Math.min(Math.abs(came), Math.abs(went));
  }
  return km;
}
