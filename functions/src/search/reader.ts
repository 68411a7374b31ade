import { searchPolicy } from '@urjapath/domain/policy';
import { StationIndex, type StationEntry } from '@urjapath/domain/search';
import type { Mode } from '@urjapath/domain/stations';
import type { Instant } from '@urjapath/domain/time';
import type { Firestore } from 'firebase-admin/firestore';
import type { Server } from '../core/server';
import { inTurn } from '../core/turns';
import { readShards, shardVersions } from './records';

interface Held {
  index: StationIndex;
  versions: Record<string, string>;
  checkedAt: Instant;
}

const inMemory = new WeakMap<Firestore, Partial<Record<Mode, Held>>>();

/**
 * An instance keeps the index in memory. Most requests read nothing, one every few seconds reads
 * the list of versions, and only a shard that has changed is read again.
 */
export function currentIndex({ db, clock }: Server, mode: Mode): Promise<StationIndex> {
  return inTurn(db, `search-${mode}`, async () => {
    const held = inMemory.get(db)?.[mode];
    const checkedAt = clock.now();
    if (held && Math.abs(checkedAt - held.checkedAt) < searchPolicy.recheckMs) return held.index;

    const versions = await shardVersions(db, mode);
    // Shards vanish only when the database has been restored or emptied.
    const base = held && Object.keys(held.versions).every((id) => id in versions) ? held : null;
    const index = base?.index ?? new StationIndex();
    const changed = Object.keys(versions).filter((id) => versions[id] !== base?.versions[id]);
    for await (const [id, shard] of readShards(db, changed)) index.load(id, shard);
    inMemory.set(db, { ...inMemory.get(db), [mode]: { index, versions, checkedAt } });
    return index;
  });
}

/** Every station on one mode's map, for a fixed number of reads. */
export async function allEntries(db: Firestore, mode: Mode): Promise<StationEntry[]> {
  const ids = Object.keys(await shardVersions(db, mode));
  const entries: StationEntry[][] = [];
  for await (const [, shard] of readShards(db, ids)) entries.push(shard.entries);
  return entries.flat();
}
