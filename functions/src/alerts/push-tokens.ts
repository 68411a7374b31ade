import type { Language } from '@urjapath/domain/languages';
import { pushPolicy } from '@urjapath/domain/policy';
import { collection, readAll } from '../core/collection';
import type { Work } from '../core/work';

interface PushToken {
  id: string;
  userId: string;
  token: string;
  /** Applies until the user chooses a language. */
  deviceLanguage?: Language;
}

/** Keyed by the token, so a phone that changes hands stops getting its last user's alerts. */
export const pushTokens = collection<PushToken>('pushTokens');

/** Queries once per transaction, and takes no lock. */
export async function readPushTokens(work: Work, userId: string): Promise<PushToken[]> {
  const { db, push } = work.server;
  if (!push) return [];
  const query = pushTokens.in(db).where('userId', '==', userId).limit(pushPolicy.phonesPerUser);
  return work.cacheRead(`pushTokens of ${userId}`, () => readAll(query));
}
