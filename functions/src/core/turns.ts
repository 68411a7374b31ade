const lastInLine = new Map<string, Promise<unknown>>();

/** Runs jobs with the same key one after another, within this instance. */
export async function inTurn<Result>(key: string, job: () => Promise<Result>): Promise<Result> {
  const mine = (lastInLine.get(key) ?? Promise.resolve()).then(job, job);
  lastInLine.set(key, mine);
  try {
    return await mine;
  } finally {
    if (lastInLine.get(key) === mine) lastInLine.delete(key);
  }
}
