import { collection } from '../core/collection';
import type { Server } from '../core/server';

const MAX_CACHE_SIZE = 20_000;

/** `networkSessions/{objectKey}`. It is never deleted, and its `purchaseId` never changes. */
interface StoredSession {
  id: string;
  purchaseId: string;
  /** It is the session that its purchase pays for. */
  paid: boolean;
  json: string;
}

export const networkSessions = collection<StoredSession>('networkSessions');

const purchaseIdCaches = new WeakMap<Server, Map<string, string>>();

function getPurchaseIdCache(server: Server): Map<string, string> {
  const cache = purchaseIdCaches.get(server) ?? new Map<string, string>();
  purchaseIdCaches.set(server, cache);
  return cache;
}

/** Saves this instance a read for each later meter reading. `session` must be committed. */
export function cachePurchaseId(server: Server, session: StoredSession): void {
  const cache = getPurchaseIdCache(server);
  if (cache.size >= MAX_CACHE_SIZE) cache.clear();
  cache.set(session.id, session.purchaseId);
}

/** Returns undefined if no session is stored under `key`. */
export async function findPurchaseId(server: Server, key: string): Promise<string | undefined> {
  const cached = getPurchaseIdCache(server).get(key);
  return cached ?? (await networkSessions.read(server.db, key))?.purchaseId;
}
