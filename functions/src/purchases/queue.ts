import { groupOfStatus, type OrderStatus, type Purchase } from '@urjapath/domain/purchases';
import type { Cursor, Page } from '@urjapath/domain/requests';
import type { Collection, Stored } from '../core/collection';
import { readPage } from '../core/paging';
import type { Server } from '../core/server';
import { purchases } from './records';

/** A product's records in one state, for staff: oldest first, or newest first once they have ended. */
export async function readQueue<Doc extends Stored>(
  { db }: Server,
  records: Collection<Doc>,
  { state, after }: { state: OrderStatus; after?: Cursor },
): Promise<Page<Doc & { purchase: Purchase }>> {
  const direction = groupOfStatus[state] === 'past' ? 'desc' : 'asc';
  const inState = records.in(db).where('state', '==', state);
  const { items, next } = await readPage(inState, 'createdAt', direction, after);
  const joined = await Promise.all(
    items.map(async (record) => {
      const purchase = await purchases.read(db, record.id);
      return purchase ? [{ ...record, purchase }] : [];
    }),
  );
  return { items: joined.flatMap((row) => row), next };
}
