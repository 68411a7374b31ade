import { privacyPolicy } from '@urjapath/domain/policy';
import type { ExportPart } from '@urjapath/domain/privacy';
import type { ExportCursor, ResultOf } from '@urjapath/domain/requests';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import { users } from '../accounts/records';
import { bookings } from '../bookings/records';
import { access } from '../core/caller';
import { firstResults } from '../core/call';
import type { Server } from '../core/server';
import { billingDetails } from '../invoices/records';
import { photos } from '../photos/store';
import { rideDebts, rides } from '../rides/records';
import { memberships } from '../roster/records';
import { tickets } from '../support/tickets';

const SECTIONS_PER_PAGE = 5;
/** Fixed, so that the first page does not wait for the list of collections before it reads. */
const FIRST_SECTIONS = [billingDetails, bookings, memberships, rideDebts, rides].map(
  ({ path }) => path,
);
/** Keeps a reply with the largest photos and tickets below a function's limit of 32 MB. */
const LARGE_RECORD_LIMIT = 20;
const LARGE_RECORD_SECTIONS = [photos.path, tickets.path];
/** Stands for the profile's subcollections until the cursor reaches it. */
const PROFILE_WILDCARD = 'profile.*';

async function profilePart({ auth, db }: Server, userId: string): Promise<ExportPart> {
  const [login, profile, granted] = await Promise.all([
    auth.getUser(userId),
    users.read(db, userId),
    access.read(db, userId),
  ]);
  const { phoneNumber: phone = null, email = null, metadata } = login;
  const createdAt = Date.parse(metadata.creationTime);
  const record = { ...profile, id: userId, phone, email, roles: granted?.roles ?? [], createdAt };
  return { section: 'profile', records: [record] };
}

async function listLaterSections({ db }: Server): Promise<ExportCursor> {
  const names = (await db.listCollections()).map(({ id }) => id).sort();
  const laterNames = names.filter((name) => !FIRST_SECTIONS.includes(name));
  return [...laterNames, PROFILE_WILDCARD].map((section) => ({ section }));
}

async function listProfileSections({ db }: Server, userId: string): Promise<ExportCursor> {
  const collections = await users.in(db).doc(userId).listCollections();
  return collections.map(({ id }) => ({ section: `profile.${id}` }));
}

/** `section` comes from the client, so every query is restricted to `userId`. */
function getSectionQuery({ db }: Server, userId: string, section: string): Query | null {
  const [, profilePrefix, name] = /^(profile\.)?([a-z][\w-]*)$/i.exec(section) ?? [];
  // `firstResults` holds copies of replies, and a staff member's are about other people.
  if (!name || name === firstResults.path) return null;
  return profilePrefix
    ? users.in(db).doc(userId).collection(name)
    : db.collection(name).where('userId', '==', userId);
}

/** Reads the first unfinished sections concurrently. They share the page's record limit. */
async function readSections(server: Server, userId: string, pending: ExportCursor) {
  const current = pending.slice(0, SECTIONS_PER_PAGE);
  const sharedLimit = Math.floor(privacyPolicy.exportPageRecords / current.length);

  async function readSection({ section, lastId }: ExportCursor[number]) {
    const limit = LARGE_RECORD_SECTIONS.includes(section) ? LARGE_RECORD_LIMIT : sharedLimit;
    const query = getSectionQuery(server, userId, section)
      ?.orderBy(FieldPath.documentId())
      .limit(limit);
    const docs = query ? (await (lastId ? query.startAfter(lastId) : query).get()).docs : [];
    return { section, records: docs.map((doc) => doc.data()), lastId: docs[limit - 1]?.id };
  }

  const hasWildcard = current.some(({ section }) => section === PROFILE_WILDCARD);
  const [results, profileSections] = await Promise.all([
    Promise.all(current.map(readSection)),
    hasWildcard ? listProfileSections(server, userId) : [],
  ]);
  const parts = results.flatMap(({ section, records }) =>
    records.length > 0 ? { section, records } : [],
  );
  const unfinished = results.flatMap(({ section, lastId }) => (lastId ? { section, lastId } : []));
  return { parts, next: [...unfinished, ...pending.slice(SECTIONS_PER_PAGE), ...profileSections] };
}

async function readFirstPage(server: Server, userId: string) {
  const firstSections = FIRST_SECTIONS.map((section) => ({ section }));
  const [profile, { parts, next }, laterSections] = await Promise.all([
    profilePart(server, userId),
    readSections(server, userId, firstSections),
    listLaterSections(server),
  ]);
  return { parts: [profile, ...parts], next: [...next, ...laterSections] };
}

export async function exportPage(
  server: Server,
  userId: string,
  after?: ExportCursor,
): Promise<ResultOf<'privacy.export'>> {
  const { parts, next } = await (after
    ? readSections(server, userId, after)
    : readFirstPage(server, userId));
  return { items: parts, next: next.length > 0 ? next : null };
}
