import type { Attention } from '@urjapath/domain/attention';
import type { StoredInvoice } from '@urjapath/domain/invoices';
import type { LedgerEntry, Payment, Purchase, Refund } from '@urjapath/domain/purchases';
import { attention } from '../core/attention';
import type { Collection, Stored } from '../core/collection';
import { invoices } from '../invoices/records';
import { ledger, payments, refunds } from '../purchases/records';
import type { Snapshot } from './snapshot';

/** A purchase, and the documents that refer to it. */
export interface PurchaseRecords {
  purchase: Purchase;
  ledgerEntries: LedgerEntry[];
  payments: Payment[];
  refunds: Refund[];
  invoices: StoredInvoice[];
  attentionItems: Attention[];
}

/** `page` must fit in one `in` filter. */
export async function loadPurchaseRecords(
  snapshot: Snapshot,
  page: Purchase[],
): Promise<PurchaseRecords[]> {
  if (page.length === 0) return [];
  const ids = page.map(({ id }) => id);
  const loadRelated = <Doc extends Stored>(from: Collection<Doc>) =>
    snapshot.runQuery<Doc>(from.in(snapshot.db).where('purchaseId', 'in', ids));
  const [pageEntries, pagePayments, pageRefunds, pageInvoices, pageAttention] = await Promise.all([
    loadRelated(ledger),
    loadRelated(payments),
    loadRelated(refunds),
    loadRelated(invoices),
    loadRelated(attention),
  ]);
  return page.map((purchase) => {
    const isRelated = ({ purchaseId }: { purchaseId: string | null }) => purchaseId === purchase.id;
    return {
      purchase,
      ledgerEntries: pageEntries.filter(isRelated),
      payments: pagePayments.filter(isRelated),
      refunds: pageRefunds.filter(isRelated),
      invoices: pageInvoices.filter(isRelated),
      attentionItems: pageAttention.filter(isRelated),
    };
  });
}
