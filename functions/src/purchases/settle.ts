import { Refusal } from '@urjapath/domain/errors';
import { sumBy } from '@urjapath/domain/groups';
import { capBill, shareOfBill, type Bill, type Paise } from '@urjapath/domain/money';
import {
  amountToKeep,
  purchaseTransitions,
  type Purchase,
  type RefundReason,
} from '@urjapath/domain/purchases';
import { move } from '@urjapath/domain/states';
import type { Work } from '../core/work';
import { post, setLoss } from './ledger';
import { productOf } from './product';
import { findProvider } from './providers';
import { purchaseCredited, purchases, purchaseSettled } from './records';
import { returnFunds } from './refunds';
import { setOrderStatus } from './status';

export interface Settlement {
  /** What was delivered, or the fee. `emptyBill` refunds everything. */
  bill: Bill;
  status: 'completed' | 'failed' | 'cancelled' | 'no_show';
  /** Why the rest goes back. */
  reason: RefundReason;
}

export function minRefund(work: Work, { payment }: Purchase): Paise {
  return findProvider(work.server, payment?.providerId)?.minRefundPaise ?? 1;
}

/** Ends a paid purchase: keeps the bill, up to what was paid, and refunds the rest. */
export async function settle(
  work: Work,
  purchaseId: string,
  { bill, status, reason }: Settlement,
): Promise<Purchase> {
  const before = await work.need(purchases, purchaseId);
  const state = move(purchaseTransitions, before.state, 'settled');
  const held = before.paidPaise - before.refundedPaise;
  const kept = amountToKeep(held, bill.totalPaise, minRefund(work, before));
  const keptBill = capBill(bill, kept);

  work.put(purchases, { ...before, state, bill: keptBill, closedAt: work.now });
  await post(work, purchaseId, 'kept', kept);
  // Otherwise the loss of a booking's abandoned start stands.
  if (bill.totalPaise > kept) await setLoss(work, purchaseId, bill.totalPaise - kept);
  if (held > kept) await returnFunds(work, before, held - kept, reason);
  const purchase = await setOrderStatus(work, purchaseId, status);
  await productOf(work.server, purchase).onSettled(work, purchase);
  await work.emit(purchaseSettled, { ...purchase, bill: keptBill });
  return work.need(purchases, purchaseId);
}

/** Gives back part of what a settled purchase kept. `corrected` replaces the lines of its bill. */
export async function refundMore(
  work: Work,
  purchaseId: string,
  amountPaise: Paise,
  reason: RefundReason,
  corrected?: Bill,
): Promise<Purchase> {
  const before = await work.need(purchases, purchaseId);
  const { bill, keptPaise: maxPaise } = before;
  if (!bill || before.paidPaise === 0) throw new Refusal('wrong_state', { state: before.state });
  const minPaise = minRefund(work, before);
  if (amountPaise < minPaise || amountPaise > maxPaise) {
    throw new Refusal('refund_out_of_range', { minPaise, maxPaise });
  }
  await post(work, purchaseId, 'kept', -amountPaise);
  const refund = await returnFunds(work, before, amountPaise, reason);
  const purchase = await work.patch(purchases, purchaseId, {
    bill: capBill(corrected ?? bill, maxPaise - amountPaise),
  });
  const credit = shareOfBill(bill, 'waived', amountPaise);
  await work.emit(purchaseCredited, { purchase, refund, credit, before: bill });
  return work.need(purchases, purchaseId);
}

/** What the driver was charged before any goodwill refund, which is the seller's gift and no loss. */
export function getBilledAmount({ keptPaise, refunds }: Purchase): Paise {
  const goodwillRefunds = refunds.filter(({ reason }) => reason === 'support');
  return keptPaise + sumBy(goodwillRefunds, ({ amountPaise }) => amountPaise);
}

/** Applies a truer bill to a settled purchase. It can refund more, and never charges more. */
export async function correctBill(work: Work, purchaseId: string, bill: Bill): Promise<Purchase> {
  const before = await work.need(purchases, purchaseId);
  const smallest = minRefund(work, before);
  const kept = amountToKeep(before.keptPaise, bill.totalPaise, smallest);
  if (before.keptPaise - kept >= smallest) {
    await refundMore(work, purchaseId, before.keptPaise - kept, 'meter_correction', bill);
  }
  const billedPaise = getBilledAmount(await work.need(purchases, purchaseId));
  await setLoss(work, purchaseId, bill.totalPaise - billedPaise);
  return work.need(purchases, purchaseId);
}
