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

/** By path. A document that does not exist is left out. */
type Versions = Map<string, Version>;
type Steps<Result> = (work: Work) => Promise<Result>;

class TransactionRequired extends Error {}

const caches = new WeakMap<Server, Versions>();

function getCache(server: Server): Versions {
  const cache = caches.get(server) ?? new Map<string, Version>();
  if (cache.size >= MAX_CACHED_DOCUMENTS) cache.clear();
  caches.set(server, cache);
  return cache;
}

export async function readVersions({ db }: Server, paths: string[]): Promise<Versions> {
  const versions: Versions = new Map();
  for (const snapshot of await db.getAll(...paths.map((path) => db.doc(path)))) {
    const { ref, updateTime } = snapshot;
    const data = snapshot.data();
    if (data && updateTime) versions.set(ref.path, { data, updateTime });
  }
  return versions;
}

/** Serves and records only `versions`. Any other operation throws `TransactionRequired`. */
function createRecordingTransaction(versions: Versions) {
  const written = new Map<string, DocumentData>();
  function requireTransaction(): never {
    throw new TransactionRequired();
  }
  const operations = {
    get: requireTransaction,
    create: requireTransaction,
    delete: requireTransaction,
    getAll: async (...references: DocumentReference[]) =>
      references.map(({ path }) => {
        const { data } = versions.get(path) ?? requireTransaction();
        return { data: () => data };
      }),
    set: ({ path }: DocumentReference, data: DocumentData, options?: unknown) =>
      versions.has(path) && !options ? written.set(path, data) : requireTransaction(),
  };
  return { transaction: operations as unknown as Transaction, written };
}

/** Null if nothing was committed. */
async function tryCommit<Result>(server: Server, versions: Versions, steps: Steps<Result>) {
  try {
    const { transaction, written } = createRecordingTransaction(versions);
    const outcome = await Work.attempt(server, transaction, steps);
    const batch = server.db.batch();
    for (const [path, { updateTime }] of versions) {
      const data = written.get(path);
      // Only a write's precondition proves that its version was current.
      if (!data) return null;
      batch.update(server.db.doc(path), data, { lastUpdateTime: updateTime });
    }
    const [writeResult] = await batch.commit();
    return writeResult ? { ...outcome, written, updateTime: writeResult.writeTime } : null;
  } catch (error) {
    const isStale = (error as { code?: unknown }).code === GrpcStatus.FAILED_PRECONDITION;
    if (isStale || error instanceof TransactionRequired) return null;
    throw error;
  }
}

async function commitOrTransact<Result>(
  server: Server,
  commit: () => ReturnType<typeof tryCommit<Result>>,
  steps: Steps<Result>,
  lockKey: string,
): Promise<Result> {
  const outcome = await inTurn(server.db, lockKey, commit);
  if (!outcome) return Work.run(server, steps, lockKey);
  await Promise.all(outcome.followUps.map((followUp) => followUp()));
  return outcome.result;
}

/**
 * Like `Work.run`, for steps that usually rewrite exactly the documents in `versions` and remove
 * none of their fields. That takes one round trip. If a version is stale or the steps touch
 * anything else, they run again in a transaction.
 */
export function runOnVersions<Result>(
  server: Server,
  versions: Versions,
  steps: Steps<Result>,
  lockKey: string,
): Promise<Result> {
  return commitOrTransact(server, () => tryCommit(server, versions, steps), steps, lockKey);
}

/** Like `runOnVersions`, on the version of `path` that this instance last wrote, which costs no read. */
export function runOptimistically<Result>(
  server: Server,
  path: string,
  steps: Steps<Result>,
  lockKey: string,
): Promise<Result> {
  async function commitOnCachedVersion() {
    const cache = getCache(server);
    const cached = cache.get(path);
    cache.delete(path);
    const versions = cached ? new Map([[path, cached]]) : await readVersions(server, [path]);
    const outcome = await tryCommit(server, versions, steps);
    const data = outcome?.written.get(path);
    if (outcome && data) cache.set(path, { data, updateTime: outcome.updateTime });
    return outcome;
  }
  return commitOrTransact(server, commitOnCachedVersion, steps, lockKey);
}
