import type { Pin } from '../pins';
import { mapPolicy } from '../policy';
import { cellOf, gatherCells, type Cell } from './cells';
import { decodeTile, encodeTile } from './content';
import { DEEPEST, pathOf, quartersOf, ROOT, type TileKey } from './grid';
import type { Outline } from './outline';
import { pinRow } from './rows';

/** A feed that puts all its stations on one spot must not grow a tile past Firestore's limit. */
const MOST_ON_ONE_SPOT = 200;

/** Puts a station's pin at a path or, with no pin, takes the station away from that path. */
export interface PinEdit {
  id: string;
  path: TileKey;
  pin: Pin | null;
}

interface Placed {
  pin: Pin;
  path: TileKey;
  bytes: number;
}

function place(pin: Pin): Placed {
  const bytes = new TextEncoder().encode(JSON.stringify(pinRow(pin))).length + 1;
  return { pin, path: pathOf(pin), bytes };
}

function edited(pins: Pin[], edits: PinEdit[]): Pin[] {
  const byId = new Map(pins.map((pin) => [pin.id, pin]));
  for (const { id, path, pin } of edits) {
    const present = byId.get(id);
    if (pin) byId.set(id, pin);
    else if (present && pathOf(present) === path) byId.delete(id);
  }
  return [...byId.values()];
}

const within = <Item extends { path: TileKey }>(key: TileKey, items: Item[]) =>
  items.filter((item) => item.path.startsWith(key));

/**
 * Applies edits to a layer, updating `outline` in place, and returns the new content of each tile
 * that changed (null for one that is gone). Clusters hold no status, so a change of status reads
 * and writes one leaf. Applying the same edits again changes nothing.
 */
export async function patchTiles(
  outline: Outline,
  edits: PinEdit[],
  read: (key: TileKey) => Promise<string>,
): Promise<Map<TileKey, string | null>> {
  const written = new Map<TileKey, string | null>();

  function keep(key: TileKey, pins: Pin[], cells: Cell[]): void {
    if (pins.length + cells.length > 0) {
      const leafType = pins.some((pin) => !pin.listed) ? 'partnerLeaf' : 'leaf';
      outline.set(key, pins.length > 0 ? leafType : 'branch');
      written.set(key, encodeTile({ pins, cells }));
    } else if (outline.delete(key)) {
      written.set(key, null);
    }
  }

  function fill(key: TileKey, placed: Placed[]): Cell[] {
    const bytes = placed.reduce((sum, entry) => sum + entry.bytes, 0);
    if (bytes <= mapPolicy.tileBytes || key.length === DEEPEST) {
      const pins = placed.slice(0, MOST_ON_ONE_SPOT).map((entry) => entry.pin);
      keep(key, pins, []);
      return gatherCells(key, pins.map(cellOf));
    }
    const below = quartersOf(key).flatMap((quarter) => fill(quarter, within(quarter, placed)));
    const cells = gatherCells(key, below);
    keep(key, [], cells);
    return cells;
  }

  async function patchLeaf(key: TileKey, own: PinEdit[]): Promise<Cell[] | null> {
    const content = outline.has(key) ? await read(key) : null;
    const before = content ? decodeTile(content).pins : [];
    const pins = edited(before, own);
    if (content && content === encodeTile({ pins, cells: [] })) return null;
    const cells = fill(key, pins.map(place));
    const cellsBefore = gatherCells(key, before.map(cellOf));
    return JSON.stringify(cells) === JSON.stringify(cellsBefore) ? null : cells;
  }

  /** Returns the tile's cells, or null when they are as they were. */
  async function patch(key: TileKey, own: PinEdit[]): Promise<Cell[] | null> {
    if (own.length === 0) return null;
    if (outline.get(key) !== 'branch') return patchLeaf(key, own);
    const quarters = quartersOf(key);
    const fresh = await Promise.all(
      quarters.map((quarter) => patch(quarter, within(quarter, own))),
    );
    if (fresh.every((cells) => cells === null)) return null;
    const stored = decodeTile(await read(key)).cells;
    const below = quarters.flatMap(
      (quarter, index) => fresh[index] ?? stored.filter((cell) => cell.key.startsWith(quarter)),
    );
    const cells = gatherCells(key, below);
    keep(key, [], cells);
    return cells;
  }

  await patch(ROOT, edits);
  return written;
}
