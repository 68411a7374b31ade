import { splitIntoChunks } from '@urjapath/domain/groups';
import { keepNewer, type Sender } from '@urjapath/domain/locations';
import { readDateTime } from '@urjapath/domain/ocpi';
import { ingestPolicy } from '@urjapath/domain/policy';
import type { Instant } from '@urjapath/domain/time';
import { describeError, type Server } from '../core/server';
import { Work } from '../core/work';
import { readItem, sourceOf, type Catalogue, type Change, type Item } from './catalogue';
import type { Inventory } from './inventory';
import type { SourceRecord } from './records';

export const ITEMS_PER_COMMIT = 100;
const CHARACTERS_PER_COMMIT = 800_000;
const MOST_FAILURES = 5;

/** Stores what a pull that began at `startedAt` found, and keeps the inventory in step. */
export function pulledStore<Content extends object, Doc extends SourceRecord>(
  server: Server,
  catalogue: Catalogue<Content, Doc>,
  sender: Sender,
  { entries }: Inventory,
  startedAt: Instant,
) {
  /** What stands of a pulled item once later pushes have had their say. Null when nothing does. */
  function afterPushes(item: Item<Content>, before: Doc | null, now: Instant) {
    const pushedAt = before?.pushedAt ?? -Infinity;
    if (pushedAt < startedAt - ingestPolicy.pagesLagBy) return item;
    const held = sourceOf(before);
    const pulled = sourceOf(item);
    if (!pulled) return pushedAt < startedAt ? item : null;
    if (!held) return (readDateTime(pulled.last_updated) ?? 0) > pushedAt ? item : null;
    // Where the timestamps cannot decide, a push made during this pull wins.
    const merged =
      pushedAt > startedAt ? keepNewer(pulled, held, now) : keepNewer(held, pulled, now);
    return readItem(catalogue, merged, sender, now);
  }

  async function commit(items: Item<Content>[], isNew: (id: string) => boolean): Promise<number> {
    const { digests, changed } = await Work.run(server, async (work) => {
      const held = await Promise.all(
        items.map(({ id }) => (isNew(id) ? null : work.get(catalogue.sources, id))),
      );
      const changes = items.flatMap((pulled, at): Change<Content, Doc>[] => {
        const before = held[at] ?? null;
        const item = afterPushes(pulled, before, work.now);
        if (!item || item.digest === before?.digest) return [];
        const { id, json, digest, content } = item;
        const pushedAt = before?.pushedAt ?? null;
        const record = { id, networkId: sender.id, json, digest, storedAt: work.now, pushedAt };
        // New objects are not read first. Should a push have brought one, this fails the commit.
        if (isNew(id)) work.create<SourceRecord>(catalogue.sources, record);
        return [{ before, record, content }];
      });
      await catalogue.apply(work, changes);
      const records = [
        ...held.filter((doc) => doc !== null),
        ...changes.map(({ record }) => record),
      ];
      return { digests: records, changed: changes.length };
    });
    for (const { id, digest } of digests) entries.set(id, { digest });
    return changed;
  }

  /** A batch that fails is tried one by one, so that a bad object costs only itself. */
  return async function store(items: Item<Content>[]) {
    const outcome = { changed: 0, failed: [] as Item<Content>[] };
    const batches = splitIntoChunks(
      CHARACTERS_PER_COMMIT,
      items.filter(({ id, digest }) => entries.get(id)?.digest !== digest),
      ({ size }) => Math.max(size, CHARACTERS_PER_COMMIT / ITEMS_PER_COMMIT),
    );
    for (const batch of batches) {
      try {
        outcome.changed += await commit(batch, (id) => !entries.has(id));
      } catch {
        for (const item of batch) {
          try {
            outcome.changed += await commit([item], () => false);
          } catch (error) {
            server.log.error('An object was not stored', {
              id: item.id,
              detail: describeError(error),
            });
            // So many failures are the database's fault, and the pull must not pass for a success.
            if (outcome.failed.push(item) >= MOST_FAILURES) throw error;
          }
        }
      }
    }
    return outcome;
  };
}
