import { splitIntoChunks } from '@urjapath/domain/groups';
import { MINUTE, type Instant } from '@urjapath/domain/time';
import type { Query } from 'firebase-admin/firestore';
import { collection, readAll } from '../core/collection';
import type { Server } from '../core/server';

/** With the longest ids, a part is about half of the 1 MiB that a document may hold. */
const ENTRIES_PER_PART = 2500;
/** A push is stamped when its transaction begins, and can be found only once it has ended. */
const LONGEST_PUSH = 2 * MINUTE;

interface Entry {
  digest: string;
  /** The full pull that is under way has not listed it yet. */
  awaited?: true;
}

const partsOf = (syncId: string) =>
  collection<{ id: string; entries: string }>(`syncs/${syncId}/inventory`);

export type Inventory = Awaited<ReturnType<typeof openInventory>>;

/**
 * The digests of a network's records, packed into a few documents, so that a pull can tell what is
 * unchanged without reading each record. Only pulls write it: it catches up with the pushes made
 * since `savedAt`, and is rebuilt from the records when that is null.
 */
export async function openInventory(
  { db }: Server,
  syncId: string,
  records: Query,
  savedAt: Instant | null,
) {
  const parts = partsOf(syncId).in(db);
  const stored = await readAll(parts.orderBy('id'));
  const trusted = savedAt === null ? [] : stored;
  const entries = new Map(trusted.flatMap((part) => JSON.parse(part.entries) as [string, Entry][]));

  const missed =
    savedAt === null ? records : records.where('pushedAt', '>=', savedAt - LONGEST_PUSH);
  for (const doc of (await missed.select('digest').get()).docs) {
    entries.set(doc.id, { ...entries.get(doc.id), digest: doc.get('digest') as string });
  }

  async function save(): Promise<void> {
    const groups = splitIntoChunks(ENTRIES_PER_PART, [...entries]);
    for (const [at, group] of groups.entries()) {
      const part = { id: String(at).padStart(4, '0'), entries: JSON.stringify(group) };
      if (part.entries !== stored[at]?.entries) await parts.doc(part.id).set(part);
    }
    for (const { id } of stored.slice(groups.length)) await parts.doc(id).delete();
  }

  return { entries, save };
}
