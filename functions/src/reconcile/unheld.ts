import { purchases } from '../purchases/records';
import type { Snapshot } from './snapshot';

type Order = { id: string } & ({ state: string } | { status: string });

/** Leaves out the unpaid orders that were given no courtesy hold. */
export async function omitUnheld<Doc extends Order>(snapshot: Snapshot, orders: Doc[]) {
  async function isUnheld(order: Order) {
    const status = 'state' in order ? order.state : order.status;
    if (status !== 'pending_payment') return false;
    return (await snapshot.getDocument(purchases, order.id))?.isUnheld;
  }

  const unheldFlags = await Promise.all(orders.map(isUnheld));
  return orders.filter((_, index) => !unheldFlags[index]);
}
