import { groupOfStatus, type OrderStatus, type Purchase } from '@urjapath/domain/purchases';
import type { Work } from '../core/work';
import { purchases } from './records';

/** Tells Orders what a product's record has come to. `settle` sets the last status itself. */
export async function setOrderStatus(
  work: Work,
  purchaseId: string,
  status: OrderStatus,
): Promise<Purchase> {
  const purchase = await work.need(purchases, purchaseId);
  if (purchase.status === status) return purchase;
  const timeline = [...purchase.timeline, { status, at: work.now }];
  return work.put(purchases, { ...purchase, status, group: groupOfStatus[status], timeline });
}
