import type { StoredInvoice } from '@urjapath/domain/invoices';
import { isSale, type LedgerEntry, type Purchase } from '@urjapath/domain/purchases';
import type { Firestore } from 'firebase-admin/firestore';
import { invoices } from '../invoices/records';
import { purchases } from '../purchases/records';
import { readById } from './read-by-id';

/** A ledger entry that changes what a seller is owed. */
export interface PostingSource {
  entry: LedgerEntry;
  purchase: Purchase;
  /** The invoice or note that was issued with the entry. Null for a CDR difference. */
  invoice: StoredInvoice | null;
}

/** A note has the id of its refund, which shares the entry's time and amount. */
function listInvoiceIdCandidates(entry: LedgerEntry, purchase: Purchase): string[] {
  if (entry.kind !== 'kept') return [];
  if (entry.amountPaise > 0) return [purchase.id];
  return purchase.refunds
    .filter((refund) => refund.createdAt === entry.at && refund.amountPaise === -entry.amountPaise)
    .map(({ id }) => id);
}

/** Reads outside any transaction: what it uses is immutable, and no purchase waits for it. */
export async function loadPostingSources(
  db: Firestore,
  batch: LedgerEntry[],
): Promise<PostingSource[]> {
  const entries = batch.filter(
    (entry) => isSale(entry) && (entry.kind === 'kept' || entry.kind === 'difference'),
  );
  const purchaseIds = entries.map(({ purchaseId }) => purchaseId);
  const purchasesById = await readById(db, purchases, purchaseIds);
  const sources = entries.map((entry) => {
    const purchase = purchasesById.get(entry.purchaseId);
    if (!purchase) throw new Error(`Ledger entry ${entry.id} has no purchase ${entry.purchaseId}`);
    return { entry, purchase, invoiceIds: listInvoiceIdCandidates(entry, purchase) };
  });

  const allInvoiceIds = sources.flatMap(({ invoiceIds }) => invoiceIds);
  const invoicesById = await readById(db, invoices, allInvoiceIds);
  return sources.map(({ entry, purchase, invoiceIds }) => {
    const invoice = invoiceIds.map((id) => invoicesById.get(id)).find(Boolean) ?? null;
    if (entry.kind === 'kept' && !invoice) {
      throw new Error(`Ledger entry ${entry.id} of purchase ${purchase.id} has no invoice or note`);
    }
    return { entry, purchase, invoice };
  });
}
