import type { ProductName, Purchase, Resource } from '@urjapath/domain/purchases';
import { DAY } from '@urjapath/domain/time';
import { callerKey } from '../core/caller';
import { collection } from '../core/collection';
import { digest } from '../core/ids';
import type { Server } from '../core/server';
import type { Work } from '../core/work';
import type { Owner } from './owner';
import { purchases } from './records';
import { unpaidExpiry } from './unpaid';

/**
 * A buyer's purchases of one product that were unpaid when they last ordered. Unlike a query, it
 * makes only that buyer's simultaneous orders contend.
 */
interface UnpaidIndex {
  id: string;
  purchaseIds: string[];
  /** For Firestore's time-to-live policy. */
  deleteAt: Date;
}

const unpaidIndexes = collection<UnpaidIndex>('unpaidIndexes');

const getIndexId = (owner: Owner, product: ProductName) => digest(callerKey(owner), product);

/** Expires those whose time to pay has run out, and returns the rest. */
export async function findUnpaid(work: Work, owner: Owner, product: ProductName) {
  const index = await work.get(unpaidIndexes, getIndexId(owner, product));
  const purchaseIds = index?.purchaseIds ?? [];
  // One round trip for all. Expiring is sequential, since two purchases can share a counter.
  await Promise.all(purchaseIds.map((id) => work.get(purchases, id)));
  const unpaid: Purchase[] = [];
  for (const id of purchaseIds) {
    const purchase = await unpaidExpiry.current(work, id);
    if (purchase.state === 'unpaid') unpaid.push(purchase);
  }
  return unpaid;
}

export async function indexUnpaid(work: Work, purchase: Purchase): Promise<void> {
  const others = await findUnpaid(work, purchase, purchase.product);
  work.put(unpaidIndexes, {
    id: getIndexId(purchase, purchase.product),
    purchaseIds: [...others, purchase].map(({ id }) => id),
    deleteAt: new Date(work.now + DAY),
  });
}

/** What the owner's unpaid purchases of `product` hold. It reads outside any transaction. */
export async function readOwnHolds(
  { db }: Server,
  owner: Owner,
  product: ProductName,
): Promise<Resource[]> {
  const index = await unpaidIndexes.read(db, getIndexId(owner, product));
  const indexed = await Promise.all(index?.purchaseIds.map((id) => purchases.read(db, id)) ?? []);
  return indexed.flatMap((each) => (each?.state === 'unpaid' && each.hold?.resources) || []);
}
