import { privacyPolicy } from '@urjapath/domain/policy';
import type { ExportPart } from '@urjapath/domain/privacy';
import type { ExportCursor, ResultOf } from '@urjapath/domain/requests';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import { users } from '../accounts/records';
import { access } from '../core/caller';
import { firstResults } from '../core/call';
import type { Server } from '../core/server';
import { photos } from '../photos/store';
import { tickets } from '../support/tickets';
import { filedUnder, underProfile } from './traces';

const SECTIONS_PER_PAGE = 5;
/** Keeps a reply with the largest photos and tickets below a function's limit of 32 MB. */
const LARGE_RECORD_LIMIT = 20;
const LARGE_RECORD_SECTIONS = [photos.path, tickets.path];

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

async function findSections({ db }: Server, userId: string): Promise<Map<string, Query>> {
  const traces = await Promise.all([underProfile(db, userId), filedUnder(db, userId)]);
  const sections = new Map(traces.flat().map(({ name, records }) => [name, records]));
  // Those are copies of replies, and a staff member's are about other people.
  sections.delete(firstResults.path);
  return sections;
}

/** Reads the first unfinished sections concurrently. They share the page's record limit. */
export async function exportPage(
  server: Server,
  userId: string,
  after?: ExportCursor,
): Promise<ResultOf<'privacy.export'>> {
  const [sections, profile] = await Promise.all([
    findSections(server, userId),
    after ? null : profilePart(server, userId),
  ]);
  const pending: ExportCursor =
    after ?? [...sections.keys()].sort().map((section) => ({ section }));
  const current = pending.slice(0, SECTIONS_PER_PAGE);
  const sharedLimit = Math.floor(privacyPolicy.exportPageRecords / current.length);

  async function readSection({ section, lastId }: ExportCursor[number]) {
    const limit = LARGE_RECORD_SECTIONS.includes(section) ? LARGE_RECORD_LIMIT : sharedLimit;
    const query = sections.get(section)?.orderBy(FieldPath.documentId()).limit(limit);
    const docs = query ? (await (lastId ? query.startAfter(lastId) : query).get()).docs : [];
    return { section, records: docs.map((doc) => doc.data()), lastId: docs[limit - 1]?.id };
  }

  const results = await Promise.all(current.map(readSection));
  const parts = results.flatMap(({ section, records }) =>
    records.length > 0 ? { section, records } : [],
  );
  const unfinished = results.flatMap(({ section, lastId }) => (lastId ? { section, lastId } : []));
  const next = [...unfinished, ...pending.slice(SECTIONS_PER_PAGE)];
  return { items: profile ? [profile, ...parts] : parts, next: next.length > 0 ? next : null };
}
