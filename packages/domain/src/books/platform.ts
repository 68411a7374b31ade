import type { Paise } from '../money';
import { isSale, type LedgerEntry, type Purchase } from '../purchases';
import { sumFields, type Supply } from './amounts';
import type { LineAmounts, LossRow } from './model';

const platformFields = [
  /** Drivers' payments and fleets' reserved credit. */
  'paidPaise',
  /** Refunds decided, and credit released. */
  'refundedPaise',
  /** Decided, and not yet confirmed by a provider. */
  'pendingRefundsPaise',
  /** The prepayments of orders that have not settled. */
  'heldPaise',
  /** The credit that fleets have used or reserved, whether or not they have repaid it. */
  'creditPaise',
  /** What fleets have repaid through providers. */
  'repaidPaise',
  'commissionPaise',
  'commissionGstPaise',
  'ownSalesPaise',
  'ownSalesGstPaise',
  'tcsPaise',
  'tdsPaise',
  /** The CDR differences that were accepted into statements. */
  'paidLossPaise',
  /** Delivered and never billed. No money moves unless a difference is accepted. */
  'writtenOffPaise',
] as const;

/** The sums of the whole ledger, as the platform sees them. */
export type PlatformTotals = Record<(typeof platformFields)[number], Paise>;

export interface PlatformPosition extends PlatformTotals {
  owedToOperatorsPaise: Paise;
  paidOutPaise: Paise;
}

export function sumPlatformTotals(...parts: Partial<PlatformTotals>[]): PlatformTotals {
  return sumFields(platformFields, parts);
}

/** What a ledger entry moves, before the money that was kept is divided up. */
export function getLedgerMovement(entry: LedgerEntry): Partial<PlatformTotals> {
  const { amountPaise } = entry;
  const creditPaise = entry.paymentId === null ? amountPaise : 0;
  switch (entry.kind) {
    case 'paid':
      return { paidPaise: amountPaise, heldPaise: amountPaise, creditPaise };
    case 'refunded':
      return {
        refundedPaise: amountPaise,
        heldPaise: -amountPaise,
        creditPaise: -creditPaise,
        pendingRefundsPaise: amountPaise - creditPaise,
      };
    case 'returned':
      return { pendingRefundsPaise: -amountPaise };
    case 'kept':
      // A fleet's repayment was already counted as paid, when the credit was reserved.
      return isSale(entry)
        ? { heldPaise: -amountPaise }
        : { heldPaise: -amountPaise, paidPaise: -amountPaise, repaidPaise: amountPaise };
    case 'loss':
      return { writtenOffPaise: amountPaise };
    case 'difference':
      return { paidLossPaise: amountPaise };
  }
}

/** The platform's side of the deductions from an operator's sale. */
export function getDeductionTotals(amounts: LineAmounts): Partial<PlatformTotals> {
  return {
    commissionPaise: -amounts.commission,
    commissionGstPaise: -amounts.commissionGst,
    tcsPaise: -amounts.tcs,
    tdsPaise: -amounts.tds,
  };
}

export function getOwnSaleTotals({ bill, sign }: Supply): Partial<PlatformTotals> {
  return { ownSalesPaise: sign * bill.netPaise, ownSalesGstPaise: sign * bill.taxPaise };
}

/** paid − refunded − paid out = held + owed to operators + tax + earned − losses that we paid for. */
export function calculateIdentity(position: PlatformPosition) {
  const taxPaise =
    position.commissionGstPaise + position.ownSalesGstPaise + position.tcsPaise + position.tdsPaise;
  const earnedPaise = position.commissionPaise + position.ownSalesPaise;
  const fundsPaise = position.paidPaise - position.refundedPaise - position.paidOutPaise;
  const explainedPaise =
    position.heldPaise +
    position.owedToOperatorsPaise +
    taxPaise +
    earnedPaise -
    position.paidLossPaise;
  const unexplainedPaise = fundsPaise - explainedPaise;
  return { taxPaise, earnedPaise, fundsPaise, explainedPaise, unexplainedPaise };
}

export function getLossCause(entry: LedgerEntry, purchase: Purchase): LossRow['cause'] {
  if (entry.kind === 'difference') return 'difference';
  if (entry.amountPaise < 0) return 'correction';
  if (purchase.product === 'ride') return 'ride_debt';
  return purchase.hasSession && purchase.status !== 'completed' ? 'late_start' : 'over_prepayment';
}

export function summarizeOrder({ id, operatorId, reference, kind, title }: Purchase) {
  return { purchaseId: id, operatorId, reference, kind, title };
}
