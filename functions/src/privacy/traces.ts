import type { Firestore, Query } from 'firebase-admin/firestore';

// The export and the erasure ask the database which collections it has, so neither can miss a
// new one. Personal data carries `userId`, or lives under its owner's profile.

interface Trace {
  name: string;
  records: Query;
}

export async function filedUnder(db: Firestore, userId: string): Promise<Trace[]> {
  const found = await db.listCollections();
  return found.map((all) => ({ name: all.id, records: all.where('userId', '==', userId) }));
}
