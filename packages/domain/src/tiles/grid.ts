import type { Bounds, Position } from '../geo';
import type { Mode } from '../stations';

/**
 * A square of a quadtree over plain degrees. The root spans 360° each way, and each digit picks a
 * quarter: 1 is added for the east and 2 for the north.
 */
export type TileKey = string;

export const ROOT: TileKey = '';

/** Squares this deep are about two metres wide, and never split. */
export const DEEPEST = 24;

/** `tiles/{id}`, readable by everyone. */
export interface TileDocument {
  id: string;
  /** One string, exempt from indexing. */
  content: string;
}

export const outlineId = (layer: Mode) => `${layer}-outline`;
export const tileId = (layer: Mode, key: TileKey) => `${layer}-t${key}`;

export const quartersOf = (key: TileKey): TileKey[] => [0, 1, 2, 3].map((digit) => key + digit);

/** The deepest square around a position. Every tile that covers it is a prefix of this. */
export function pathOf({ lat, lng }: Position): TileKey {
  const cells = 2 ** DEEPEST;
  const step = (degrees: number) =>
    Math.min(Math.floor(((degrees + 180) / 360) * cells), cells - 1);
  const [x, y] = [step(lng), step(lat)];
  const digits = [];
  for (let bit = DEEPEST - 1; bit >= 0; bit--) digits.push(((x >> bit) & 1) + 2 * ((y >> bit) & 1));
  return digits.join('');
}

export function tileBounds(key: TileKey): Bounds {
  let [south, west, side] = [-180, -180, 360];
  for (const digit of key) {
    side /= 2;
    if (Number(digit) & 1) west += side;
    if (Number(digit) & 2) south += side;
  }
  return { south, west, north: south + side, east: west + side };
}
