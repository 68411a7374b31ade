import { reconcilePolicy } from '@urjapath/domain/policy';
import { groupOfStatus, type Purchase, type Refund } from '@urjapath/domain/purchases';
import type { Instant } from '@urjapath/domain/time';
import { collection } from '../core/collection';
import type { Due } from '../core/deadlines';
import { outbox } from '../core/outbox';
import { productOf } from '../purchases/product';
import type { Discrepancy } from './discrepancy';
import type { PurchaseRecords } from './purchase-records';
import type { Snapshot } from './snapshot';

/** A session, booking, ride or other record that shares a purchase's id. */
interface ProductRecord extends Due {
  state?: string;
  status?: string;
}

const finalStatuses = Object.entries(groupOfStatus).flatMap(([status, group]) =>
  group === 'past' ? [status] : [],
);

async function loadProductRecords(snapshot: Snapshot, purchase: Purchase) {
  const records = await Promise.all(
    productOf(snapshot.server, purchase).deadlines.map(({ path }) =>
      snapshot.getDocument(collection<ProductRecord>(path), purchase.id),
    ),
  );
  return records.filter((record) => record !== null);
}

/** Checks that one of `timers` will advance the document at `path`, idle since `idleSince`. */
function checkTimers(path: string, timers: Due[], idleSince: Instant, now: Instant): Discrepancy[] {
  const nextDueAt = Math.min(...timers.map(({ dueAt }) => dueAt ?? Infinity));
  if (nextDueAt === Infinity) {
    return [{ kind: 'stuck', path, detail: 'it is open, with no deadline or attention item' }];
  }
  if (now - nextDueAt > reconcilePolicy.maxSweepLag) {
    return [{ kind: 'overdue', path, detail: `due since ${new Date(nextDueAt).toISOString()}` }];
  }
  if (now - idleSince > reconcilePolicy.maxIdleTime) {
    return [{ kind: 'stuck', path, detail: `idle since ${new Date(idleSince).toISOString()}` }];
  }
  return [];
}

async function checkOrder(snapshot: Snapshot, purchase: Purchase): Promise<Discrepancy[]> {
  // Battery care is free and has no deadline. It waits in its own back-office queue.
  if (purchase.product === 'care') return [];
  const path = `purchases/${purchase.id}`;
  const records = await loadProductRecords(snapshot, purchase);
  if (purchase.closedAt === null) {
    const idleSince = purchase.timeline.at(-1)?.at ?? purchase.createdAt;
    return checkTimers(path, [purchase, ...records], idleSince, snapshot.now);
  }
  const openStatus = records
    .map(({ state, status }) => state ?? status)
    .find((status) => status !== undefined && !finalStatuses.includes(status));
  if (!openStatus) return [];
  const detail = `it is closed, and its ${purchase.product} record is still ${openStatus}`;
  return [{ kind: 'leaked_hold', path, detail }];
}

async function checkRefundTask(snapshot: Snapshot, refund: Refund): Promise<Discrepancy[]> {
  const tasks = await snapshot.runQuery(
    outbox.in(snapshot.db).where('payload.key', '==', refund.key),
  );
  return checkTimers(`refunds/${refund.id}`, tasks, refund.createdAt, snapshot.now);
}

/** Everything unfinished must have a working deadline, or an attention item in the back office. */
export async function checkProgress(snapshot: Snapshot, records: PurchaseRecords) {
  const { purchase, payments, refunds, invoices, attentionItems } = records;
  const hasAttention = (id: string) => attentionItems.some(({ subjectId }) => subjectId === id);
  const discrepancies: Discrepancy[] = [];

  if (purchase.closedAt !== null || !hasAttention(purchase.id)) {
    discrepancies.push(...(await checkOrder(snapshot, purchase)));
  }
  for (const payment of payments) {
    if (payment.status !== 'pending' || hasAttention(payment.id)) continue;
    const path = `payments/${payment.id}`;
    discrepancies.push(...checkTimers(path, [payment], payment.createdAt, snapshot.now));
  }
  for (const refund of refunds) {
    if (refund.status === 'succeeded' || hasAttention(refund.id)) continue;
    discrepancies.push(...(await checkRefundTask(snapshot, refund)));
  }
  for (const invoice of invoices) {
    if (invoice.number !== null) continue;
    const path = `invoices/${invoice.id}`;
    discrepancies.push(...checkTimers(path, [invoice], invoice.issuedAt, snapshot.now));
  }
  return discrepancies;
}
