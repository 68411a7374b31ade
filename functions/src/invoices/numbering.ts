import {
  invoiceForms,
  invoiceNumber,
  type Invoice,
  type StoredInvoice,
} from '@urjapath/domain/invoices';
import { invoicePolicy } from '@urjapath/domain/policy';
import { readAll } from '../core/collection';
import type { Deadline, Server } from '../core/server';
import { Work } from '../core/work';
import { invoices, invoiceSeries } from './records';

const hasNumber = (invoice: StoredInvoice | null): invoice is Invoice => Boolean(invoice?.number);

async function numberOldest(work: Work, series: string): Promise<number> {
  const last = (await work.get(invoiceSeries, series))?.last ?? 0;
  // Only a transaction that holds the counter gives numbers. So this query can stay outside it,
  // where it blocks no settlement that is adding to the series.
  const waiting = await readAll(
    invoices
      .in(work.server.db)
      .where('series', '==', series)
      .where('dueAt', '>=', 0)
      .orderBy('dueAt')
      .limit(invoicePolicy.numberedAtOnce),
  );
  for (const [index, invoice] of waiting.entries()) {
    const number = invoiceNumber(invoice, last + index + 1);
    work.merge(invoices, invoice.id, { number, dueAt: null });
  }
  if (waiting.length > 0) work.put(invoiceSeries, { id: series, last: last + waiting.length });
  return waiting.length;
}

async function numberSeries(server: Server, series: string): Promise<void> {
  let numbered: number;
  do numbered = await Work.run(server, (work) => numberOldest(work, series), series);
  while (numbered === invoicePolicy.numberedAtOnce);
}

export const invoiceNumbering: Deadline = {
  path: invoices.path,
  async advance(server, id) {
    const invoice = await invoices.read(server.db, id);
    if (invoice?.number === null) await numberSeries(server, invoice.series);
  },
};

/** Numbers those that the sweep has not reached, so that nobody who asks has to wait for it. */
export async function withNumbers(server: Server, found: StoredInvoice[]): Promise<Invoice[]> {
  const behind = new Set(found.filter(({ number }) => !number).map(({ series }) => series));
  await Promise.all([...behind].map((series) => numberSeries(server, series)));
  const latest = found.map((one) => (one.number ? one : invoices.read(server.db, one.id)));
  return (await Promise.all(latest)).filter(hasNumber);
}

/** A purchase's documents, in the order of their issue. */
export async function invoicesOf(server: Server, purchaseId: string): Promise<Invoice[]> {
  const found = await readAll(invoices.in(server.db).where('purchaseId', '==', purchaseId));
  const getRank = ({ form }: StoredInvoice) => invoiceForms.indexOf(form);
  found.sort((a, b) => getRank(a) - getRank(b) || a.issuedAt - b.issuedAt);
  return withNumbers(server, found);
}
