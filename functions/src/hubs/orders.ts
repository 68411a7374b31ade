import { hubPolicy } from '@urjapath/domain/policy';
import type { Purchase } from '@urjapath/domain/purchases';
import type { Instant } from '@urjapath/domain/time';
import { readManagedRecord } from '../access/scope';
import type { Call } from '../core/call';
import { readAll, type Collection, type Stored } from '../core/collection';
import type { Work } from '../core/work';
import { stations } from '../stations/records';

// What jobs and rides, the two things that a hub sells, have in common.

interface HubOrder extends Stored {
  createdAt: Instant;
}

/** A hub's orders in some statuses, oldest first, for those who manage it. */
export async function ordersAt<Order extends HubOrder>(
  call: Call,
  hubId: string,
  orders: Collection<Order>,
  statuses: readonly string[],
): Promise<Order[]> {
  await readManagedRecord(call, stations, hubId);
  const atHub = orders.in(call.server.db).where('hubId', '==', hubId);
  return readAll(
    atHub.where('status', 'in', statuses).orderBy('createdAt').limit(hubPolicy.staffListSize),
  );
}

/** A driver's orders that are unpaid, or in some statuses. */
export function ordersOf<Order extends HubOrder>(
  work: Work,
  userId: string,
  orders: Collection<Order>,
  statuses: readonly string[],
): Promise<Order[]> {
  return work.find(orders, (all) =>
    all.where('userId', '==', userId).where('status', 'in', ['pending_payment', ...statuses]),
  );
}

/** The last status of the job or ride whose purchase has closed. */
export function endingOf({ status }: Purchase) {
  return status === 'completed' || status === 'cancelled' || status === 'expired'
    ? status
    : 'failed';
}
