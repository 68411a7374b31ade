import { requestPolicy } from '@urjapath/domain/policy';
import { z } from 'zod';

const STORAGE_KEY = 'pending-request-ids';
const MAX_ENTRY_COUNT = 200;

// A function, so that creating a client does not evaluate zod at launch.
const createEntriesSchema = () =>
  z.array(z.object({ digest: z.string(), id: z.string(), usedAt: z.number() }));
type Entries = z.infer<ReturnType<typeof createEntriesSchema>>;

/** Both `localStorage` and AsyncStorage fit. */
export interface KeyValueStorage {
  getItem(key: string): string | null | Promise<string | null>;
  setItem(key: string, value: string): void | Promise<void>;
}

/** Stores the ids of the requests whose outcome is unknown, by request digest, oldest first. */
export function createPendingIds(storage: KeyValueStorage) {
  let entries: Entries = [];
  let hasUnsavedEntries = false;
  let queue: Promise<unknown> = Promise.resolve();

  async function loadEntries(): Promise<Entries> {
    if (hasUnsavedEntries) return entries;
    try {
      // Read every time, because browser tabs share the storage.
      return createEntriesSchema().parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]'));
    } catch {
      return entries;
    }
  }

  async function saveEntries(updated: Entries): Promise<void> {
    entries = updated;
    try {
      await storage.setItem(STORAGE_KEY, JSON.stringify(entries));
      hasUnsavedEntries = false;
    } catch {
      // Full storage must not block a request such as `charge.stop`.
      hasUnsavedEntries = true;
    }
  }

  /** Runs one read-modify-write at a time, on the entries that the server may still replay. */
  function enqueueUpdate<Result>(update: (current: Entries) => Promise<Result>): Promise<Result> {
    const result = queue.then(async () => {
      const minUsedAt = Date.now() - requestPolicy.replayWindow;
      return update((await loadEntries()).filter(({ usedAt }) => usedAt > minUsedAt));
    });
    queue = result;
    return result;
  }

  /** Resolves to the pending id for `digest`, or else `newId`, once that is stored. */
  function reserveId(digest: string, newId: string): Promise<string> {
    return enqueueUpdate(async (current) => {
      const id = current.find((entry) => entry.digest === digest)?.id ?? newId;
      const others = current.filter((entry) => entry.digest !== digest);
      await saveEntries([...others, { digest, id, usedAt: Date.now() }].slice(-MAX_ENTRY_COUNT));
      return id;
    });
  }

  function releaseId(id: string): Promise<void> {
    return enqueueUpdate((current) => saveEntries(current.filter((entry) => entry.id !== id)));
  }

  return { reserveId, releaseId };
}
