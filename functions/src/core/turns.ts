import type { Firestore } from 'firebase-admin/firestore';

const queuesByClient = new WeakMap<Firestore, Map<string, Promise<unknown>>>();

/** Runs jobs with the same key one after another, within the server instance that owns `db`. */
export async function inTurn<Result>(
  db: Firestore,
  key: string,
  job: () => Promise<Result>,
): Promise<Result> {
  const queueTails = queuesByClient.get(db) ?? new Map<string, Promise<unknown>>();
  queuesByClient.set(db, queueTails);
  const result = (queueTails.get(key) ?? Promise.resolve()).then(job, job);
  queueTails.set(key, result);
  try {
    return await result;
  } finally {
    if (queueTails.get(key) === result) queueTails.delete(key);
  }
}
