import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Server } from './server';
import { inTurn } from './turns';
import { Work } from './work';

const MAX_CACHED_DOCUMENTS = 2000;

interface Version {
  data: DocumentData;
  updateTime: Timestamp;
}

class TransactionRequired extends Error {}

const caches = new WeakMap<Server, Map<string, Version>>();

function getCache(server: Server): Map<string, Version> {
  const cache = caches.get(server) ?? new Map<string, Version>();
  if (cache.size >= MAX_CACHED_DOCUMENTS) cache.clear();
  caches.set(server, cache);
  return cache;
}

async function readVersion({ db }: Server, path: string): Promise<Version | undefined> {
  const snapshot = await db.doc(path).get();
  const data = snapshot.data();
  return data && snapshot.updateTime && { data, updateTime: snapshot.updateTime };
}

/** Serves and records one document. Any other operation throws `TransactionRequired`. */
function createSingleDocumentTransaction(path: string, version: Version) {
  const written: DocumentData[] = [];
  function requireTransaction(): never {
    throw new TransactionRequired();
  }
  const operations = {
    get: requireTransaction,
    create: requireTransaction,
    delete: requireTransaction,
    getAll: async (...references: DocumentReference[]) =>
      references.map((reference) =>
        reference.path === path ? { data: () => version.data } : requireTransaction(),
      ),
    set: (reference: DocumentReference, data: DocumentData, options?: unknown) =>
      reference.path === path && !options ? written.push(data) : requireTransaction(),
  };
  return { transaction: operations as unknown as Transaction, written };
}

/** Null if nothing was committed. */
async function tryCommit<Result>(
  server: Server,
  path: string,
  steps: (work: Work) => Promise<Result>,
) {
  const cache = getCache(server);
  const version = cache.get(path) ?? (await readVersion(server, path));
  cache.delete(path);
  if (!version) return null;
  try {
    const { transaction, written } = createSingleDocumentTransaction(path, version);
    const outcome = await Work.attempt(server, transaction, steps);
    const [data] = written;
    // Only the write's precondition proves that the cached version was current.
    if (!data) return null;
    const { writeTime } = await server.db
      .doc(path)
      .update(data, { lastUpdateTime: version.updateTime });
    cache.set(path, { data, updateTime: writeTime });
    return outcome;
  } catch (error) {
    const isStale = (error as { code?: unknown }).code === GrpcStatus.FAILED_PRECONDITION;
    if (isStale || error instanceof TransactionRequired) return null;
    throw error;
  }
}

/**
 * Like `Work.run`, for steps that usually rewrite only the document at `path` and remove none of
 * its fields. They first run on the version that this instance last wrote, which costs no read.
 * If that version is stale or they touch anything else, they run again in a transaction.
 */
export async function runOptimistically<Result>(
  server: Server,
  path: string,
  steps: (work: Work) => Promise<Result>,
  lockKey: string,
): Promise<Result> {
  const outcome = await inTurn(server.db, lockKey, () => tryCommit(server, path, steps));
  if (!outcome) return Work.run(server, steps, lockKey);
  await Promise.all(outcome.followUps.map((followUp) => followUp()));
  return outcome.result;
}
