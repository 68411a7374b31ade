import type { Position } from '../geo';
import { roadPolicy } from '../policy';

/**
 * Stored graphs hold positions in this list. The last two are straight lines: an `estimate` spans
 * a hole in the data, and a `street` leads from a road to a door.
 */
export const roadKinds = [
  'expressway',
  'national',
  'state',
  'district',
  'estimate',
  'street',
] as const;
export type RoadKind = (typeof roadKinds)[number];

export const STREET = roadKinds.indexOf('street');

export const isEstimated = (kind: RoadKind) => kind === 'estimate' || kind === 'street';

export interface RoadLine {
  kind: RoadKind;
  points: Position[];
}

/** A road between two junctions. It can be driven both ways. */
export interface RoadEdge extends RoadLine {
  from: number;
  to: number;
}

/** Where a place joins a road: how far along the edge, and the drive from there to its door. */
export interface Access {
  edge: number;
  atKm: number;
  streetKm: number;
}

/** A position with its ways on to the roads, nearest first. */
export interface Spot extends Position {
  accesses: Access[];
}

/** Part of an edge. It is driven backwards where `toKm` is the smaller. */
interface Piece {
  edge: number;
  fromKm: number;
  toKm: number;
}

/** From door to door: a street, the roads, and a street again. */
export interface Way {
  firstStreetKm: number;
  pieces: Piece[];
  lastStreetKm: number;
}

/** What a kilometre costs on each of `roadKinds`. */
export type Pace = Float64Array;

export function minutesPerKm(topSpeedKmh: number): Pace {
  return Float64Array.from(
    roadKinds,
    (kind) => 60 / Math.min(roadPolicy.speedKmh[kind], topSpeedKmh),
  );
}
