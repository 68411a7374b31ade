import { istClock, type Instant } from '../time';
import type { InvoiceForm, StoredInvoice } from './model';

const APRIL = 3;

/** The U keeps our numbers apart from those that a seller issues by itself. */
const prefixes: Record<InvoiceForm, string> = {
  tax_invoice: 'UT',
  receipt: 'UR',
  credit_note: 'UC',
  refund_note: 'UN',
  cancellation_note: 'UX',
};

/** 2627 for the year from 1 April 2026 to 31 March 2027, in India. */
export function financialYear(at: Instant): string {
  const clock = istClock(at);
  const first = clock.year() - (clock.month() < APRIL ? 1 : 0);
  return [first, first + 1].map((year) => String(year).slice(-2)).join('');
}

/** Operators that share a GSTIN are one seller in law, so they share their numbers too. */
export function seriesOf(
  invoice: Pick<StoredInvoice, 'form' | 'issuedAt' | 'seller' | 'operatorId'>,
): string {
  const { form, issuedAt, seller, operatorId } = invoice;
  return [seller.gstin ?? operatorId, prefixes[form], financialYear(issuedAt)].join('~');
}

/** UT/2627/000123. It stays within the law's 16 characters up to 99,999,999 a year. */
export function formatDocumentNumber(prefix: string, issuedAt: Instant, position: number): string {
  return [prefix, financialYear(issuedAt), String(position).padStart(6, '0')].join('/');
}

export function invoiceNumber(
  { form, issuedAt }: Pick<StoredInvoice, 'form' | 'issuedAt'>,
  position: number,
): string {
  return formatDocumentNumber(prefixes[form], issuedAt, position);
}
