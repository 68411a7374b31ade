import type { Shard } from '@urjapath/domain/search';
import type { Mode } from '@urjapath/domain/stations';
import type { FieldValue, Firestore, Timestamp } from 'firebase-admin/firestore';
import { gunzipSync, gzipSync } from 'node:zlib';
import { collection } from '../core/collection';

/** `searchIndexes/{mode}`: the version of each shard, by its id. */
export const searchIndexes = collection<{ id: Mode; versions: Record<string, string> }>(
  'searchIndexes',
);

/** `content` is a gzipped `Shard`, exempt from indexing. */
export const searchShards = collection<{ id: string; content: Uint8Array }>('searchShards');

/** `changes` is a list of `EntryChange` as JSON, exempt from indexing. */
export const searchChanges = collection<{
  id: string;
  mode: Mode;
  queuedAt: Timestamp | FieldValue;
  changes: string;
}>('searchChanges');

export const packShard = (shard: Shard) => gzipSync(JSON.stringify(shard));

export const unpackShard = (content: Uint8Array) =>
  JSON.parse(gunzipSync(content).toString()) as Shard;

export async function shardVersions(db: Firestore, mode: Mode): Promise<Record<string, string>> {
  return (await searchIndexes.read(db, mode))?.versions ?? {};
}

/** Unpacks them one at a time, which keeps the peak of memory low. */
export async function* readShards(db: Firestore, ids: string[]): AsyncGenerator<[string, Shard]> {
  if (ids.length === 0) return;
  for (const doc of await db.getAll(...ids.map((id) => searchShards.in(db).doc(id)))) {
    yield [doc.id, unpackShard(doc.get('content') as Uint8Array)];
  }
}
