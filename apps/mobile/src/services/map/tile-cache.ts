import { mapPolicy } from '@urjapath/domain/policy';
import type { TileDocument } from '@urjapath/domain/tiles';
import type { Instant } from '@urjapath/domain/time';

export interface SavedTile extends TileDocument {
  savedAt: Instant;
}

/** Where tiles outlast a restart. */
export interface TileShelf {
  load(): Promise<SavedTile[]>;
  put(tile: SavedTile): void;
  remove(id: string): void;
}

/** The tiles used last, in memory and on the shelf, within the size cap. */
export function createTileCache(shelf: TileShelf | undefined) {
  /** In order of use, oldest first. */
  let tiles = new Map<string, SavedTile>();

  function touch(id: string): void {
    const tile = tiles.get(id);
    if (tile && tiles.delete(id)) tiles.set(id, tile);
  }

  return {
    get: (id: string) => tiles.get(id),
    all: () => [...tiles.values()],
    touch,

    /** What the network has sent in the meantime wins. */
    async restore(): Promise<void> {
      const saved = ((await shelf?.load()) ?? []).sort((a, b) => a.savedAt - b.savedAt);
      const older = saved.filter(({ id }) => !tiles.has(id));
      tiles = new Map([...older.map((tile) => [tile.id, tile] as const), ...tiles]);
    },

    /** Returns the ids that had to make room. Those that `inUse` names never do. */
    put(tile: SavedTile, inUse: (id: string) => boolean): string[] {
      tiles.set(tile.id, tile);
      shelf?.put(tile);
      let size = [...tiles.values()].reduce((sum, { content }) => sum + content.length, 0);
      const evicted: string[] = [];
      for (const { id, content } of tiles.values()) {
        if (size <= mapPolicy.savedTileChars) break;
        if (inUse(id)) continue;
        size -= content.length;
        tiles.delete(id);
        shelf?.remove(id);
        evicted.push(id);
      }
      return evicted;
    },
  };
}

export type TileCache = ReturnType<typeof createTileCache>;
