import type { Query } from 'firebase-admin/firestore';
import { findUser } from '../accounts/logins';
import { users } from '../accounts/records';
import { firstResults } from '../core/call';
import { outbox } from '../core/outbox';
import type { Server } from '../core/server';
import { mobilityRequests } from '../mobility/records';
import { purchases } from '../purchases/records';
import { tickets } from '../support/tickets';
import { keptRecords } from './kept';
import { filedUnder } from './traces';

const PAGE_SIZE = 200;
/** The most values that Firestore takes in an `in` filter. */
const IDS_PER_QUERY = 30;

/** Deletes what a query finds, or overwrites it with `blanks`, which must make it stop matching. */
async function clear(records: Query, blanks?: object): Promise<void> {
  const { docs } = await records.select().limit(PAGE_SIZE).get();
  if (docs.length === 0) return;
  const batch = records.firestore.batch();
  for (const { ref } of docs) {
    if (blanks) batch.update(ref, blanks);
    else batch.delete(ref);
  }
  await batch.commit();
  if (docs.length === PAGE_SIZE) await clear(records, blanks);
}

async function idsOf(records: Query, userId: string): Promise<string[]> {
  return (await records.where('userId', '==', userId).select().get()).docs.map(({ id }) => id);
}

/** What staff's work left about the user. It is found through their records, so it goes first. */
async function clearMentions({ db }: Server, userId: string): Promise<void> {
  const personal = [userId, ...(await idsOf(tickets.in(db), userId))];
  for (const id of personal) {
    const entries = db.collection('audit').where('subjectId', '==', id);
    await clear(entries, { subjectId: null, reason: null, details: '{}' });
  }
  const subjects = [...personal, ...(await idsOf(purchases.in(db), userId))];
  while (subjects.length > 0) {
    await clear(firstResults.in(db).where('subjectId', 'in', subjects.splice(0, IDS_PER_QUERY)));
  }
  await clear(mobilityRequests.in(db).where('crewId', '==', userId), { crewId: null });
  for (const field of ['payload.userId', 'payload.alert.userId']) {
    await clear(outbox.in(db).where(field, '==', userId));
  }
}

/** Each step finds only what is still there, so a run that is cut short is simply run again. */
export async function erase(server: Server, userId: string): Promise<void> {
  const { auth, db } = server;
  if (await findUser(auth, { uid: userId })) await auth.deleteUser(userId);
  await clearMentions(server, userId);
  // A battery care order is titled with the id of the driver's own pack.
  const care = purchases.in(db).where('userId', '==', userId).where('product', '==', 'care');
  await clear(care, { title: '', userId: null });
  for (const { name, records } of await filedUnder(db, userId)) {
    const blanks = keptRecords[name];
    await clear(records, blanks && { ...blanks, userId: null });
  }
  await db.recursiveDelete(users.in(db).doc(userId));
}
