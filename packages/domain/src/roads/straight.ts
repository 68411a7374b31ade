import type { Position } from '../geo';
import { roadPolicy } from '../policy';
import type { RoadEdge } from './model';
import { PointIndex } from './point-index';

/** About 11 km. Places in one square share a junction. */
const SQUARE_DEGREES = 0.1;
const DIRECTIONS = 8;

/** Stands in for missing roads: a straight line from each place to its nearest in each direction. */
export function straightRoads(places: Position[]): RoadEdge[] {
  const squareOf = ({ lat, lng }: Position) =>
    [lat, lng].map((degrees) => Math.floor(degrees / SQUARE_DEGREES)).join();
  const squares = new Map(places.map((place) => [squareOf(place), place]));
  const junctions = [...squares.values()].map(({ lat, lng }, node) => ({ lat, lng, node }));
  const index = new PointIndex(junctions);
  const edges = new Map<string, RoadEdge>();
  for (const from of junctions) {
    const nearest = new Map<number, typeof from>();
    for (const to of index.near(from, roadPolicy.longestEstimateKm)) {
      const turns = Math.atan2(to.lat - from.lat, to.lng - from.lng) / (2 * Math.PI);
      const direction = Math.floor(turns * DIRECTIONS);
      if (to !== from && !nearest.has(direction)) nearest.set(direction, to);
    }
    // A place on its own still needs an edge, for a trip's ends to join.
    for (const to of nearest.size > 0 ? nearest.values() : [from]) {
      const edge: RoadEdge = { kind: 'estimate', from: from.node, to: to.node, points: [from, to] };
      edges.set([from.node, to.node].sort().join(), edge);
    }
  }
  return [...edges.values()];
}
