import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';

/** Every stored document carries its own id. */
export interface Stored {
  id: string;
}

/** A collection's path, with the type of its documents. */
export interface Collection<Doc extends Stored> {
  path: string;
  in(db: Firestore): CollectionReference<Doc, Doc>;
  /** Reads outside a transaction. */
  read(db: Firestore, id: string): Promise<Doc | null>;
}

export function collection<Doc extends Stored>(path: string): Collection<Doc> {
  const within = (db: Firestore) => db.collection(path) as CollectionReference<Doc, Doc>;
  return {
    path,
    in: within,
    read: async (db, id) => (await within(db).doc(id).get()).data() ?? null,
  };
}

export async function readAll<Doc>(query: Query<Doc>): Promise<Doc[]> {
  return (await query.get()).docs.map((doc) => doc.data());
}
