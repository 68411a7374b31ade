import type { Position } from '../geo';
import { KM_PER_DEGREE } from '../plane';
import { roadPolicy } from '../policy';
import { Lines } from './lines';
import { STREET, type Access, type Pace } from './model';
import { linesOf, type EdgeRow } from './rows';

const RADIANS = Math.PI / 180;

/** Kilometres from the earth's centre. No road is shorter than the line between two of these. */
export function inSpace({ lat, lng }: Position): [x: number, y: number, z: number] {
  const radius = KM_PER_DEGREE / RADIANS;
  const ring = radius * Math.cos(lat * RADIANS);
  return [
    ring * Math.cos(lng * RADIANS),
    ring * Math.sin(lng * RADIANS),
    radius * Math.sin(lat * RADIANS),
  ];
}

/** Roads in memory. Junctions (nodes) and the edges between them are positions in flat arrays. */
export class RoadGraph {
  readonly nodeCount: number;
  readonly shapes: Lines;
  /** Edge `e` runs from `ends[2e]` to `ends[2e + 1]`. */
  readonly ends: Int32Array;
  readonly km: Float64Array;
  readonly kind: Uint8Array;
  /** Node `n` has the edges in `links` from `firstLink[n]` up to `firstLink[n + 1]`. */
  readonly firstLink: Int32Array;
  readonly links: Int32Array;
  /** `inSpace` of each node. */
  readonly space: Float64Array;

  constructor(rows: EdgeRow[]) {
    this.shapes = new Lines(linesOf(rows));
    this.ends = new Int32Array(rows.flatMap(([from, to]) => [from, to]));
    this.km = Float64Array.from(rows, (_, edge) => this.shapes.lengthKm(edge));
    this.kind = Uint8Array.from(rows, ([, , kind]) => kind);
    this.nodeCount = this.ends.reduce((most, node) => Math.max(most, node + 1), 0);
    this.firstLink = new Int32Array(this.nodeCount + 1);
    this.space = new Float64Array(this.nodeCount * 3);

    const nodeAt = (end: number) => this.ends[end] ?? 0;
    const byNode = this.ends.map((_, end) => end).sort((a, b) => nodeAt(a) - nodeAt(b));
    this.links = byNode.map((end) => end >> 1);
    byNode.forEach((end, link) => {
      const [edge, node] = [end >> 1, nodeAt(end)];
      this.firstLink[node + 1] = link + 1;
      this.space.set(inSpace(this.shapes.positionAt(edge, this.kmAt(edge, node))), node * 3);
    });
  }

  endsOf(edge: number): [from: number, to: number] {
    return [this.ends[2 * edge] ?? 0, this.ends[2 * edge + 1] ?? 0];
  }

  otherEnd(edge: number, node: number): number {
    return (this.ends[2 * edge] ?? 0) + (this.ends[2 * edge + 1] ?? 0) - node;
  }

  /** How far along an edge one of its two ends is. */
  kmAt(edge: number, node: number): number {
    return this.ends[2 * edge] === node ? 0 : (this.km[edge] ?? 0);
  }

  /** The cost of some distance on an edge and some on streets. */
  cost(pace: Pace, edge: number, roadKm: number, streetKm: number): number {
    return roadKm * (pace[this.kind[edge] ?? 0] ?? 0) + streetKm * (pace[STREET] ?? 0);
  }

  /** The cost between a door and one end of the edge that it joins. */
  costToDoor(pace: Pace, { edge, atKm, streetKm }: Access, node: number): number {
    return this.cost(pace, edge, Math.abs(this.kmAt(edge, node) - atKm), streetKm);
  }

  /** A way on to every road within reach, nearest first. */
  accessesNear(position: Position, withinKm: number): Access[] {
    return this.shapes.near(position, withinKm).map(({ line, atKm, awayKm }) => ({
      edge: line,
      atKm,
      streetKm: awayKm * roadPolicy.winding,
    }));
  }
}
