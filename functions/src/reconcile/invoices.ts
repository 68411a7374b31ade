import { sumBy } from '@urjapath/domain/groups';
import { isNote } from '@urjapath/domain/invoices';
import { invoices as invoiceCollection } from '../invoices/records';
import { type Discrepancy } from './discrepancy';
import type { PurchaseRecords } from './purchase-records';
import type { Snapshot } from './snapshot';

/** A paid, settled purchase has one invoice. Its total minus its notes equals `keptPaise`. */
export function checkInvoices({ purchase, invoices }: PurchaseRecords): Discrepancy[] {
  const expectedCount = purchase.state === 'settled' && purchase.paidPaise > 0 ? 1 : 0;
  const count = invoices.filter((invoice) => !isNote(invoice)).length;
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
