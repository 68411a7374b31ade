import { sumBy } from '@urjapath/domain/groups';
import type { Paise } from '@urjapath/domain/money';

export type DiscrepancyKind =
  /** A purchase's totals, ledger entries, payments and refunds disagree. */
  | 'ledger_mismatch'
  /** The provider's records differ from ours, and nothing is scheduled that would resolve it. */
  | 'provider_mismatch'
  /** The provider has a result that a scheduled poll has yet to fetch. */
  | 'awaiting_poll'
  /** The provider is not configured or did not respond. */
  | 'provider_unavailable'
  | 'double_sold'
  /** A slot, pack, charger or vehicle is held by no open order. */
  | 'leaked_hold'
  | 'invoice_mismatch'
  | 'points_mismatch'
  /** Neither a deadline nor an attention item will move a record on. */
  | 'stuck'
  /** A deadline has passed and the sweep has not processed it. */
  | 'overdue';

export interface Discrepancy {
  kind: DiscrepancyKind;
  /** The Firestore path of the affected document. */
  path: string;
  detail: string;
  purchaseId?: string;
  /** The absolute difference, when it is an amount of money. */
  amountPaise?: Paise;
}

export function sumAmounts(items: { amountPaise?: Paise }[]): Paise {
  return sumBy(items, ({ amountPaise = 0 }) => amountPaise);
}

export function formatDiscrepancy({ kind, path, detail }: Discrepancy): string {
  return `${kind} at ${path}: ${detail}`;
}

export function summarizeDiscrepancies(discrepancies: Discrepancy[]) {
  const countKinds = (...kinds: DiscrepancyKind[]) =>
    discrepancies.filter(({ kind }) => kinds.includes(kind)).length;
  return {
    lostPaise: sumAmounts(discrepancies),
    doubleSold: countKinds('double_sold'),
    stuck: countKinds('stuck', 'overdue', 'leaked_hold'),
    wrongInvoices: countKinds('invoice_mismatch'),
    wrongPoints: countKinds('points_mismatch'),
    unverifiedPayments: countKinds('provider_unavailable'),
  };
}
