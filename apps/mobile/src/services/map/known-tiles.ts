import { contains } from '@urjapath/domain/geo';
import type { Pin } from '@urjapath/domain/pins';
import type { Mode } from '@urjapath/domain/stations';
import {
  decodeOutline,
  decodeTile,
  outlineId,
  tileBounds,
  tileId,
  type Outline,
  type Tile,
  type TileKey,
} from '@urjapath/domain/tiles';
import type { SavedTile, TileCache } from './tile-cache';

function decodedOnce<Value>(decode: (content: string) => Value): (saved: SavedTile) => Value {
  const values = new WeakMap<SavedTile, Value>();
  return (saved) => {
    const value = values.get(saved) ?? decode(saved.content);
    values.set(saved, value);
    return value;
  };
}

const tileIn = decodedOnce(decodeTile);
const outlineIn = decodedOnce(decodeOutline);

export function knownOutline(cache: TileCache, layer: Mode): Outline {
  const saved = cache.get(outlineId(layer));
  return saved ? outlineIn(saved) : new Map();
}

/** Tiles of different ages can both hold a station that has moved. The later tile wins. */
export function pinsOf(tiles: Tile[]): Pin[] {
  return [...new Map(tiles.flatMap(({ pins }) => pins.map((pin) => [pin.id, pin]))).values()];
}

export function knownPins(cache: TileCache, layer: Mode): Pin[] {
  const saved = cache.all().filter(({ id }) => id.startsWith(tileId(layer, '')));
  return pinsOf(saved.sort((a, b) => a.savedAt - b.savedAt).map(tileIn));
}

/** Until a tile arrives, and offline, its part of its parent or the tiles beneath it stand in. */
export function bestKnown(cache: TileCache, layer: Mode, key: TileKey): Tile[] {
  const id = tileId(layer, key);
  const own = cache.get(id);
  if (own) return [tileIn(own)];
  const parent = cache.get(tileId(layer, key.slice(0, -1)));
  if (parent) {
    const { pins, cells } = tileIn(parent);
    const square = tileBounds(key);
    return [
      {
        pins: pins.filter((pin) => contains(square, pin)),
        cells: cells.filter((cell) => cell.key.startsWith(key)),
      },
    ];
  }
  const beneath = cache.all().filter((tile) => tile.id.startsWith(id));
  return beneath
    .filter((tile) => !beneath.some((other) => other !== tile && tile.id.startsWith(other.id)))
    .map(tileIn);
}
