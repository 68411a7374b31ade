import { newSyncReport, type SyncReport } from '@urjapath/domain/locations';
import { ingestPolicy, networkPolicy } from '@urjapath/domain/policy';
import { SECOND } from '@urjapath/domain/time';
import { describeError, type Server } from '../core/server';
import { openClient, type Client } from '../networks/client';
import { noteHealth, recordSuccess } from '../networks/health';
import { firstPage } from '../networks/paging';
import type { Catalogue } from './catalogue';
import { openInventory, type Inventory } from './inventory';
import type { Sync } from './lease';
import { advancePull } from './pull';
import type { SourceRecord } from './records';

/** Short, so that a slow network's turn is over before the others are due again. */
const TURN = 45 * SECOND;

function conclude(sync: Sync, report: SyncReport): void {
  const { full, startedAt, error } = report;
  sync.pull = null;
  sync.dueAt = startedAt + ingestPolicy.deltaEvery;
  sync[full ? 'lastFull' : 'lastDelta'] = report;
  if (full) {
    sync.fullDueAt =
      startedAt + (error === null ? ingestPolicy.fullEvery : ingestPolicy.retryFullAfter);
  }
  if (error !== null) return;
  sync.coveredAt = startedAt;
  if (full) sync.needsFull = false;
}

/** Starts or resumes a pull, and notes in `sync` how far it came. A failure is in the report. */
export async function takeTurn<Content extends object, Doc extends SourceRecord>(
  server: Server,
  catalogue: Catalogue<Content, Doc>,
  networkId: string,
  sync: Sync,
  { full, hasTime }: { full: boolean; hasTime(): boolean },
): Promise<SyncReport> {
  const now = server.clock.now();
  const stopAt = performance.now() + TURN;
  const wantsFull = full || sync.needsFull || sync.fullDueAt <= now;
  if (wantsFull && !sync.pull?.report.full) sync.pull = null;
  const report = sync.pull?.report ?? newSyncReport(wantsFull, now);

  // Opened only once a page has arrived, so that a network that is down costs no reads.
  let opened: Inventory | undefined;
  const records = server.db.collection(catalogue.sources.path).where('networkId', '==', networkId);
  const turn = {
    inventory: async () =>
      (opened ??= await openInventory(server, sync.id, records, sync.inventoryAt)),
    hasTime: () => performance.now() < stopAt && hasTime(),
  };

  let client: Client | undefined;
  try {
    client = await openClient(server, networkId);
    const window = report.full ? {} : { from: (sync.coveredAt ?? 0) - networkPolicy.windowOverlap };
    sync.pull ??= { report, cursor: firstPage(client, catalogue.module, window), complete: false };
    const ended = await advancePull(server, catalogue, client, sync.pull, turn);
    report.outcome = ended ? 'done' : 'paused';
  } catch (error) {
    report.outcome = 'failed';
    report.error = describeError(error);
  }
  if (opened) {
    await opened.save();
    sync.inventoryAt = now;
  }
  if (report.outcome !== 'paused') {
    conclude(sync, report);
    if (client && report.error === null)
      await recordSuccess(server, client.network, catalogue.module);
    else await noteHealth(server, networkId, catalogue.module, report.error);
  } else {
    sync.dueAt = Math.min(sync.dueAt, now);
  }
  return report;
}
