import type { Bill } from '@urjapath/domain/money';
import type {
  LedgerEntry,
  Payment,
  Purchase,
  Refund,
  RefundProgress,
} from '@urjapath/domain/purchases';
import { collection } from '../core/collection';
import { topic } from '../core/topic';

export const purchases = collection<Purchase>('purchases');
export const payments = collection<Payment>('payments');
export const refunds = collection<Refund>('refunds');
export const ledger = collection<LedgerEntry>('ledger');

/** Heard once per purchase, with its final status and bill. */
export const purchaseSettled = topic<Purchase & { bill: Bill }>('purchase.settled');

/** Money went back after settlement. `credit` is the part of the bill that was given up. */
export const purchaseCredited = topic<{
  purchase: Purchase;
  refund: RefundProgress;
  credit: Bill;
  /** The purchase's bill until now. */
  before: Bill;
}>('purchase.credited');
