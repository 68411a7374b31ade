import { Firestore, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';

/**
 * Counts the document reads and writes that this process makes during `work`, as Firestore bills
 * them: a query that finds nothing is still one read.
 */
export async function metered<Result>(
  work: () => Promise<Result>,
  onWrite?: (path: string) => void,
) {
  const bill = { reads: 0, writes: 0 };
  const restores: (() => void)[] = [];

  function watch(prototype: any, methods: string[], count: (outcome: any, target: any) => unknown) {
    for (const method of methods) {
      const original = prototype[method];
      prototype[method] = function (...args: unknown[]) {
        return count(original.apply(this, args), args[0]);
      };
      restores.push(() => (prototype[method] = original));
    }
  }

  async function countReads(reading: Promise<any>) {
    const found = await reading;
    bill.reads += found.length || found.size || 1;
    return found;
  }

  // A document's own `get` goes through `getAll`, and every kind of write through a batch.
  watch(Firestore.prototype, ['getAll'], countReads);
  watch(Query.prototype, ['get'], countReads);
  watch(Query.prototype, ['aggregate'], (aggregation) => {
    bill.reads += 1;
    return aggregation;
  });
  watch(Transaction.prototype, ['get', 'getAll'], countReads);
  watch(WriteBatch.prototype, ['create', 'set', 'update', 'delete'], (batch, reference) => {
    bill.writes += 1;
    onWrite?.(reference.path);
    return batch;
  });
  try {
    const result = await work();
    return { ...bill, result };
  } finally {
    for (const restore of restores) restore();
  }
}

/** Separate from `metered`, where the paths would add to a benchmark's memory figure. */
export async function recordWrites<Result>(work: () => Promise<Result>) {
  const writtenPaths = new Set<string>();
  const { result } = await metered(work, (path) => writtenPaths.add(path));
  return { result, writtenPaths };
}
