import { pushPolicy } from '@urjapath/domain/policy';
import { collection, readAll } from '../core/collection';
import type { Work } from '../core/work';

/** Keyed by the token, so a phone that changes hands stops getting its last user's alerts. */
export const pushTokens = collection<{ id: string; userId: string; token: string }>('pushTokens');

/** Queries once per transaction, and takes no lock. */
export async function readPushTokens(work: Work, userId: string): Promise<string[]> {
  const { db, push } = work.server;
  if (!push) return [];
  const query = pushTokens.in(db).where('userId', '==', userId).limit(pushPolicy.phonesPerUser);
  const records = await work.cacheRead(`pushTokens of ${userId}`, () => readAll(query));
  return records.map(({ token }) => token);
}
