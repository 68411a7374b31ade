import { sumBy } from '@urjapath/domain/groups';
import { isNote } from '@urjapath/domain/invoices';
import { isSale } from '@urjapath/domain/purchases';
import { invoices as invoiceCollection } from '../invoices/records';
import { type Discrepancy } from './discrepancy';
import type { PurchaseRecords } from './purchase-records';
import type { Snapshot } from './snapshot';

/** A sale that kept money has one uncancelled invoice. Its total minus its notes equals `keptPaise`. */
export function checkInvoices(records: PurchaseRecords): Discrepancy[] {
  const { purchase, invoices, ledgerEntries } = records;
  if (!isSale(purchase)) return [];
  const wasBilled = purchase.keptPaise > 0 || ledgerEntries.some(({ kind }) => kind === 'kept');
  const expectedCount = wasBilled ? 1 : 0;
  // Format 1 also numbered receipts for ₹0, and they stay as issued.
  const count =
    invoices.filter((invoice) => !isNote(invoice) && invoice.bill.totalPaise > 0).length -
    invoices.filter(({ form }) => form === 'cancellation_note').length;
  const netPaise = sumBy(
    invoices,
    (invoice) => invoice.bill.totalPaise * (isNote(invoice) ? -1 : 1),
  );
  if (count === expectedCount && netPaise === purchase.keptPaise) return [];
  const detail = `${count} invoices for ${netPaise} paise, expected ${expectedCount} for ${purchase.keptPaise}`;
  return [{ kind: 'invoice_mismatch', path: `purchases/${purchase.id}`, detail }];
}

/** A repeated or skipped number makes the counter differ from the count of numbered invoices. */
export async function checkInvoiceSeries(
  snapshot: Snapshot,
  series: { id: string; last: number },
): Promise<Discrepancy[]> {
  const count = await snapshot.countDocuments(
    invoiceCollection.in(snapshot.db).where('series', '==', series.id).where('dueAt', '==', null),
  );
  if (count === series.last) return [];
  const detail = `${count} invoices are numbered, and the last number is ${series.last}`;
  return [{ kind: 'invoice_mismatch', path: `invoiceSeries/${series.id}`, detail }];
}
