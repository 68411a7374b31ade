import { purchaseTransitions, type Purchase } from '@urjapath/domain/purchases';
import { move } from '@urjapath/domain/states';
import { deadline } from '../core/deadlines';
import type { Work } from '../core/work';
import { recordHoldEnd } from './hold-history';
import { productOf } from './product';
import { purchases } from './records';
import { setOrderStatus } from './status';

/** Ends a purchase that was never paid. Its payments are still polled, and refunded if they land. */
export async function voidPurchase(
  work: Work,
  purchaseId: string,
  status: 'expired' | 'cancelled',
  voidReason?: Purchase['voidReason'],
): Promise<void> {
  const { state } = await work.need(purchases, purchaseId);
  await work.patch(purchases, purchaseId, {
    state: move(purchaseTransitions, state, 'void'),
    voidReason,
    fingerprint: undefined,
    closedAt: work.now,
    dueAt: null,
  });
  const purchase = await setOrderStatus(work, purchaseId, status);
  await recordHoldEnd(work, purchase);
  await productOf(work.server, purchase).release(work, purchase);
}

export const unpaidExpiry = deadline<Purchase>(purchases, (work, { id }) =>
  voidPurchase(work, id, 'expired'),
);
