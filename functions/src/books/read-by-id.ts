import type { Firestore } from 'firebase-admin/firestore';
import type { Collection, Stored } from '../core/collection';

/** Reads the distinct `ids` in one round trip, without locks. Missing documents are omitted. */
export async function readById<Doc extends Stored>(
  db: Firestore,
  from: Collection<Doc>,
  ids: string[],
): Promise<Map<string, Doc>> {
  const references = [...new Set(ids)].map((id) => from.in(db).doc(id));
  const snapshots = references.length > 0 ? await db.getAll(...references) : [];
  return new Map(
    snapshots.flatMap((snapshot) =>
      snapshot.exists ? [[snapshot.id, snapshot.data() as Doc]] : [],
    ),
  );
}
