import type { Firestore, Query } from 'firebase-admin/firestore';
import { users } from '../accounts/records';

// The export and the erasure ask the database which collections it has, so neither can miss a
// new one. Personal data carries `userId`, or lives under its owner's profile.

export interface Trace {
  name: string;
  records: Query;
}

export async function filedUnder(db: Firestore, userId: string): Promise<Trace[]> {
  const found = await db.listCollections();
  return found.map((all) => ({ name: all.id, records: all.where('userId', '==', userId) }));
}

export async function underProfile(db: Firestore, userId: string): Promise<Trace[]> {
  const found = await users.in(db).doc(userId).listCollections();
  return found.map((records) => ({ name: `profile.${records.id}`, records }));
}
