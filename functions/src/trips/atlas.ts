import { splitIntoChunks } from '@urjapath/domain/groups';
import type { Pin } from '@urjapath/domain/pins';
import { Atlas } from '@urjapath/domain/planner';
import { tripPolicy } from '@urjapath/domain/policy';
import type { Mode } from '@urjapath/domain/stations';
import { decodeOutline, decodeTile, outlineId, tileId } from '@urjapath/domain/tiles';
import { MINUTE, type Instant } from '@urjapath/domain/time';
import type { Firestore } from 'firebase-admin/firestore';
import type { Server } from '../core/server';
import { inTurn } from '../core/turns';
import { currentEdition, loadRoads } from '../roads/store';
import { tiles } from '../tiles/records';

/** A tile is stamped when its transaction starts, and shows only once that has committed. */
const COMMIT_ALLOWANCE = MINUTE;
const TILES_AT_ONCE = 200;

interface Held {
  atlas: Atlas;
  roadsVersion: string | undefined;
  /** The pins of one mode's map, by tile. */
  leaves: Map<string, Pin[]>;
  loadedAt: Instant;
  checkedAt: Instant;
}

const inMemory = new WeakMap<Firestore, Partial<Record<Mode, Held>>>();

/** Reads only the tiles that are new or have changed, all as they stood at one moment. */
function readLeaves(db: Firestore, mode: Mode, held: Held | undefined): Promise<Held['leaves']> {
  return db.runTransaction(
    async (reader) => {
      const outline = await reader.get(tiles.in(db).doc(outlineId(mode)));
      const ids = [...decodeOutline(outline.data()?.content)].flatMap(([key, sort]) =>
        sort === 'branch' ? [] : tileId(mode, key),
      );
      const known = new Map(held?.leaves);
      const learn = (tile?: { id: string; content: string }) => {
        if (tile && ids.includes(tile.id)) known.set(tile.id, decodeTile(tile.content).pins);
      };
      if (held) {
        const changed = tiles.in(db).where('writtenAt', '>', held.checkedAt - COMMIT_ALLOWANCE);
        for (const doc of (await reader.get(changed)).docs) learn(doc.data());
      }
      const unread = ids.filter((id) => !known.has(id)).map((id) => tiles.in(db).doc(id));
      for (const some of splitIntoChunks(TILES_AT_ONCE, unread)) {
        for (const doc of await reader.getAll(...some)) learn(doc.data());
      }
      return new Map(ids.map((id) => [id, known.get(id) ?? []]));
    },
    { readOnly: true },
  );
}

/** An instance keeps the roads and stations in memory, so most plans read neither. */
export function currentAtlas({ db, clock }: Server, mode: Mode): Promise<Atlas> {
  return inTurn(db, 'trip-atlas', async () => {
    const now = clock.now();
    const cached = inMemory.get(db) ?? {};
    const last = cached[mode];
    const held = last && Math.abs(now - last.loadedAt) < tripPolicy.reloadAfter ? last : undefined;
    if (held && Math.abs(now - held.checkedAt) < tripPolicy.recheckAfter) return held.atlas;

    const [edition, leaves] = await Promise.all([currentEdition(db), readLeaves(db, mode, held)]);
    const roadsVersion = edition?.partIds[0];
    // Both modes share one graph.
    const loaded = Object.values(cached).find((entry) => entry.roadsVersion === roadsVersion);
    const roads = loaded ? loaded.atlas.roads : edition && (await loadRoads(db, edition));
    const unchanged =
      held?.atlas.roads === roads &&
      held.leaves.size === leaves.size &&
      [...leaves].every(([id, pins]) => held.leaves.get(id) === pins);
    const atlas = unchanged
      ? held.atlas
      : new Atlas(roads, [...leaves.values()].flat(), last?.atlas);
    const entry = { atlas, roadsVersion, leaves, loadedAt: held?.loadedAt ?? now, checkedAt: now };
    inMemory.set(db, { ...cached, [mode]: entry });
    return atlas;
  });
}
