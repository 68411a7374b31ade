import type { Paise } from '@urjapath/domain/money';
import { chargingPolicy } from '@urjapath/domain/policy';
import type { LedgerEntry, Purchase } from '@urjapath/domain/purchases';
import { raiseAttention } from '../core/attention';
import { newId } from '../core/ids';
import type { Work } from '../core/work';
import { ledger, purchases } from './records';

const totalOfKind = {
  paid: 'paidPaise',
  kept: 'keptPaise',
  refunded: 'refundedPaise',
  loss: 'lossPaise',
  returned: null,
  difference: null,
} as const satisfies Record<LedgerEntry['kind'], keyof Purchase | null>;

/** The only way that a purchase's totals change, so they always equal the sums of its entries. */
export async function post(
  work: Work,
  purchaseId: string,
  kind: LedgerEntry['kind'],
  amountPaise: Paise,
  paymentId: string | null = null,
): Promise<void> {
  if (amountPaise === 0) return;
  if (!Number.isSafeInteger(amountPaise)) throw new Error(`${amountPaise} is not whole paise`);
  const purchase = await work.need(purchases, purchaseId);
  const { operatorId } = purchase;
  const id = newId();
  work.create(ledger, { id, purchaseId, operatorId, kind, amountPaise, paymentId, at: work.now });
  const total = totalOfKind[kind];
  if (total) work.put(purchases, { ...purchase, [total]: purchase[total] + amountPaise });
}

/** Sets what a purchase's latest delivery has cost us. A later meter record can move it either way. */
export async function setLoss(work: Work, purchaseId: string, loss: Paise): Promise<void> {
  const {
    lossPaise,
    earlierLossPaise = 0,
    operatorId,
    title,
  } = await work.need(purchases, purchaseId);
  const totalPaise = earlierLossPaise + Math.max(0, loss);
  if (totalPaise > Math.max(lossPaise, chargingPolicy.reportedLossPaise)) {
    raiseAttention(work, 'large_loss', purchaseId, { purchaseId, operatorId, detail: title });
  }
  await post(work, purchaseId, 'loss', totalPaise - lossPaise);
}
