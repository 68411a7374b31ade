import { splitIntoChunks } from '@urjapath/domain/groups';
import { fundingSources } from '@urjapath/domain/purchases';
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
import { clearRecords } from './clear-records';
import { keptRecords } from './kept';
import { filedUnder } from './traces';

/** The most values that Firestore takes in an `in` filter. */
const IDS_PER_QUERY = 30;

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
  const ownPurchases = purchases.in(db).where('userId', '==', userId);
  // A battery care order is titled with the id of the driver's own pack.
  await clearRecords(ownPurchases.where('product', '==', 'care'), { title: '', userId: null });
  // A fleet's order keeps its vehicle, which is the fleet's and keys the fleet's reports.
  await clearRecords(ownPurchases.where('funding.source', 'in', fundingSources), { userId: null });
  for (const { name, records } of await filedUnder(db, userId)) {
    const blanks = keptRecords[name];
    await clearRecords(records, blanks && { ...blanks, userId: null });
  }
  await db.recursiveDelete(users.in(db).doc(userId));
}
