import { groupBy, splitIntoChunks } from '@urjapath/domain/groups';
import { searchPolicy } from '@urjapath/domain/policy';
import { applyChanges, buildShard, type EntryChange } from '@urjapath/domain/search';
import type { Mode } from '@urjapath/domain/stations';
import { FieldValue } from 'firebase-admin/firestore';
import { readAll } from '../core/collection';
import { deleteInOrder } from '../core/delete-in-order';
import { newId, shardOf } from '../core/ids';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { packShard, searchChanges, searchIndexes, searchShards, unpackShard } from './records';

const CHANGES_PER_ENTRY = 500;
const ENTRIES_PER_ROUND = 200;
const SHARDS_PER_STEP = 8;

export function queueSearchChanges(work: Work, mode: Mode, changes: EntryChange[]): void {
  for (const some of splitIntoChunks(CHANGES_PER_ENTRY, changes)) {
    const queuedAt = FieldValue.serverTimestamp();
    work.create(searchChanges, { id: newId(), mode, queuedAt, changes: JSON.stringify(some) });
  }
}

async function rebuild(work: Work, mode: Mode, shards: [id: string, EntryChange[]][]) {
  const versions = await Promise.all(
    shards.map(async ([id, changes]) => {
      const stored = await work.get(searchShards, id);
      const entries = applyChanges(stored ? unpackShard(stored.content).entries : [], changes);
      work.put(searchShards, { id, content: packShard(buildShard(entries)) });
      return [id, newId()] as const;
    }),
  );
  work.merge(searchIndexes, mode, { versions: Object.fromEntries(versions) });
}

/** The only writer of the index. A run that is cut short leaves its changes queued for the next. */
export async function writeSearchIndex(
  server: Server,
  hasTime = () => true,
): Promise<'done' | 'later'> {
  const oldest = searchChanges.in(server.db).orderBy('queuedAt').limit(ENTRIES_PER_ROUND);
  while (hasTime()) {
    const queued = await readAll(oldest);
    if (queued.length === 0) return 'done';
    for (const [mode, own] of groupBy(queued, (entry) => entry.mode)) {
      const changes = own.flatMap((entry) => JSON.parse(entry.changes) as EntryChange[]);
      const shards = groupBy(
        changes,
        ({ entry }) => `${mode}-${shardOf(entry.id, searchPolicy.shards)}`,
      );
      for (const step of splitIntoChunks(SHARDS_PER_STEP, [...shards])) {
        await Work.run(server, (work) => rebuild(work, mode, step));
      }
    }
    await deleteInOrder(server.db, searchChanges, queued);
  }
  return 'later';
}
