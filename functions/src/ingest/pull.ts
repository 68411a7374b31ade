import { splitIntoChunks } from '@urjapath/domain/groups';
import type { Skip, SyncReport } from '@urjapath/domain/locations';
import { readText } from '@urjapath/domain/ocpi';
import { ingestPolicy } from '@urjapath/domain/policy';
import type { Server } from '../core/server';
import type { Client } from '../networks/client';
import { fetchPage, type PageCursor } from '../networks/paging';
import { GONE, goneItem, readPage, sourceOf, type Catalogue } from './catalogue';
import type { Inventory } from './inventory';
import type { SourceRecord } from './records';
import { ITEMS_PER_COMMIT, pulledStore } from './store';

const MOST_SKIPS_LISTED = 200;

/** A pull that is under way. It is stored between turns. */
export interface Pull {
  report: SyncReport;
  /** Null once the last page has been read. */
  cursor: PageCursor | null;
  /** The pages added up to all that the network said it has. */
  complete: boolean;
}

function noteSkips(report: SyncReport, skips: Skip[]): void {
  report.skippedCount += skips.length;
  report.skipped = [...report.skipped, ...skips].slice(0, MOST_SKIPS_LISTED);
}

function awaitAll({ entries }: Inventory): void {
  for (const [id, { digest }] of entries) {
    entries.set(id, digest === GONE ? { digest } : { digest, awaited: true });
  }
}

/** Moves `pull` on by at least a step, and then while there is time. True when it has ended. */
export async function advancePull<Content extends object, Doc extends SourceRecord>(
  server: Server,
  catalogue: Catalogue<Content, Doc>,
  client: Client,
  pull: Pull,
  turn: { inventory(): Promise<Inventory>; hasTime(): boolean },
): Promise<boolean> {
  const { report } = pull;
  const storeIn = (inventory: Inventory) =>
    pulledStore(server, catalogue, client.network, inventory, report.startedAt);

  while (pull.cursor) {
    const page = await fetchPage(client, pull.cursor);
    // Most deltas are empty, and opening the inventory costs reads.
    if (!report.full && page.items.length === 0 && !page.next) return true;
    const inventory = await turn.inventory();
    if (report.full && report.pages === 0) awaitAll(inventory);
    const { items, skipped } = readPage(catalogue, page.items, client.network, server.clock.now());
    for (const { id } of items) delete inventory.entries.get(id)?.awaited;
    const { changed, failed } = await storeIn(inventory)(items);

    report.pages += 1;
    report.received += page.items.length;
    report.changed += changed;
    noteSkips(report, [
      ...skipped,
      ...failed.map((item) => ({ sourceId: readText(sourceOf(item)?.id), reason: 'not_stored' })),
    ]);
    pull.cursor = page.next;
    pull.complete = page.complete;
    if (pull.cursor && !turn.hasTime()) return false;
  }
  if (!report.full || !pull.complete) return true;

  const inventory = await turn.inventory();
  const held = [...inventory.entries].filter(([, { digest }]) => digest !== GONE);
  const absent = held.filter(([, { awaited }]) => awaited).map(([id]) => goneItem(id));
  if (absent.length === held.length && held.length > ingestPolicy.mostRetiredByEmptyList) {
    throw new Error(`The network listed none of its ${held.length} ${catalogue.module}`);
  }
  for (const [at, batch] of splitIntoChunks(ITEMS_PER_COMMIT, absent).entries()) {
    if (at > 0 && !turn.hasTime()) return false;
    report.retired += (await storeIn(inventory)(batch)).changed;
  }
  return true;
}
