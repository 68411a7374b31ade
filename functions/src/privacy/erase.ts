import { splitIntoChunks } from '@urjapath/domain/groups';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { findUser } from '../accounts/logins';
import { users } from '../accounts/records';
import { firstResults } from '../core/call';
import { outbox } from '../core/outbox';
import type { Server } from '../core/server';
import { eraseFleetMember } from '../fleets/removal';
import { mobilityRequests } from '../mobility/records';
import { audit } from '../office/audit';
import { purchases } from '../purchases/records';
import { tickets } from '../support/tickets';
import { keptRecords } from './kept';
import { filedUnder } from './traces';

const PAGE_SIZE = 200;
/** The most values that Firestore takes in an `in` filter. */
const IDS_PER_QUERY = 30;

/** Deletes what a query finds, or overwrites it with `blanks`, which must make it stop matching. */
async function clearRecords(records: Query, blanks?: object): Promise<void> {
  const { docs } = await records.select().limit(PAGE_SIZE).get();
  if (docs.length === 0) return;
  // Not one batch: deleted documents count towards its limit of 10 MiB, which 26 photos exceed.
  const writer = records.firestore.bulkWriter();
  const writes = docs.map(({ ref }) => (blanks ? writer.update(ref, blanks) : writer.delete(ref)));
  await Promise.all([...writes, writer.close()]);
  if (docs.length === PAGE_SIZE) await clearRecords(records, blanks);
}

async function listOwnedIds(records: Query, userId: string): Promise<string[]> {
  return (await records.where('userId', '==', userId).select().get()).docs.map(({ id }) => id);
}

/** Staff can type personal data into an entry. Its actor, request name and time are retained. */
async function redactAuditEntries(db: Firestore, subjectIds: string[]): Promise<void> {
  const { docs } = await audit.in(db).where('subjectId', 'in', subjectIds).select().get();
  await Promise.all(docs.map(({ ref }) => ref.update({ reason: null, details: '{}' })));
}

/** Clears records that only refer to the user. Must run while the user's records have `userId`. */
async function clearReferences({ db }: Server, userId: string): Promise<void> {
  const subjectIds = [
    userId,
    ...(await listOwnedIds(tickets.in(db), userId)),
    ...(await listOwnedIds(purchases.in(db), userId)),
  ];
  for (const chunk of splitIntoChunks(IDS_PER_QUERY, subjectIds)) {
    await redactAuditEntries(db, chunk);
    await clearRecords(firstResults.in(db).where('subjectId', 'in', chunk));
  }
  await clearRecords(audit.in(db).where('subjectId', '==', userId), { subjectId: null });
  await clearRecords(mobilityRequests.in(db).where('crewId', '==', userId), { crewId: null });
  for (const field of ['payload.userId', 'payload.alert.userId']) {
    await clearRecords(outbox.in(db).where(field, '==', userId));
  }
}

/** Each step finds only what is still there, so a run that is cut short is simply run again. */
export async function erase(server: Server, userId: string): Promise<void> {
  const { auth, db } = server;
  if (await findUser(auth, { uid: userId })) await auth.deleteUser(userId);
  await eraseFleetMember(server, userId);
  await clearReferences(server, userId);
  // A battery care order is titled with the id of the driver's own pack.
  const care = purchases.in(db).where('userId', '==', userId).where('product', '==', 'care');
  await clearRecords(care, { title: '', userId: null });
  for (const { name, records } of await filedUnder(db, userId)) {
    const blanks = keptRecords[name];
    await clearRecords(records, blanks && { ...blanks, userId: null });
  }
  await db.recursiveDelete(users.in(db).doc(userId));
}
