import type { LegalDetails } from '../flags';
import type { Bill, Paise } from '../money';
import type { OrderKind, Purchase } from '../purchases';
import type { Instant } from '../time';

/** Whom a driver's invoices are made out to. */
export interface BillingDetails extends LegalDetails {
  stateCode: string;
}

/** A credit note lowers a tax invoice, and a refund note lowers a receipt. */
export type InvoiceForm = 'tax_invoice' | 'receipt' | 'credit_note' | 'refund_note';

/**
 * `invoices/{id}`, under the purchase's id or, for a note, the refund's. What it says is fixed
 * when the money is kept or given back. Only its number and its owner are written later.
 */
export interface StoredInvoice {
  id: string;
  form: InvoiceForm;
  /** The run of numbers that it belongs to. */
  series: string;
  number: string | null;
  /** Set until it has its number. */
  dueAt: Instant | null;
  issuedAt: Instant;
  /** Null for a guest, and once the account is deleted. */
  userId: string | null;
  purchaseId: string;
  reference: string;
  operatorId: string;
  kind: OrderKind;
  title: string;
  vehicle: Purchase['vehicle'];
  /** The vehicle that its driver named afterwards. Spending follows it, and it is not printed. */
  assignedVehicle?: Purchase['vehicle'];
  seller: LegalDetails;
  buyer: BillingDetails | null;
  /** A GST state code. Null where no GST is shown. */
  placeOfSupply: string | null;
  /** On a note these two are what was taken off, as positive amounts. */
  bill: Bill;
  energyWh: number;
  /** What was prepaid. The part above the bill was refunded. Zero on a note. */
  prepaidPaise: Paise;
}

export interface Invoice extends StoredInvoice {
  number: string;
}
