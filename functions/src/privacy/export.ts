import { privacyPolicy } from '@urjapath/domain/policy';
import type { ExportPart } from '@urjapath/domain/privacy';
import type { ExportCursor, ResultOf } from '@urjapath/domain/requests';
import { FieldPath } from 'firebase-admin/firestore';
import { users } from '../accounts/records';
import { access } from '../core/caller';
import { firstResults } from '../core/call';
import type { Server } from '../core/server';
import { filedUnder, underProfile } from './traces';

/** Few enough that even photos keep a reply far below a function's 32 MB. */
const READ_AT_ONCE = 20;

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

export async function exportPage(
  server: Server,
  userId: string,
  after?: ExportCursor,
): Promise<ResultOf<'privacy.export'>> {
  const [fromSection = '', fromId] = after ?? [];
  const traces = [
    ...(await underProfile(server.db, userId)),
    ...(await filedUnder(server.db, userId)),
  ]
    // Those are copies of replies, and a staff member's are about other people.
    .filter(({ name }) => name !== firstResults.path && name >= fromSection)
    .sort((a, b) => (a.name < b.name ? -1 : 1));
  const items = after ? [] : [await profilePart(server, userId)];
  let bytes = 0;

  for (const { name: section, records: all } of traces) {
    const ordered = all.orderBy(FieldPath.documentId()).limit(READ_AT_ONCE);
    let lastId = section === fromSection ? fromId : undefined;
    do {
      const { docs } = await (lastId ? ordered.startAfter(lastId) : ordered).get();
      const last = docs.at(-1);
      if (!last) break;
      const records = docs.map((doc) => doc.data());
      items.push({ section, records });
      bytes += JSON.stringify(records).length;
      if (bytes >= privacyPolicy.exportPageBytes) return { items, next: [section, last.id] };
      lastId = docs[READ_AT_ONCE - 1]?.id;
    } while (lastId);
  }
  return { items, next: null };
}
