import type { LegalDetails } from '../flags';
import type { Bill, Paise, TaxedBill } from '../money';
import type { OrderKind, Purchase } from '../purchases';
import type { Instant } from '../time';

/** Whom a driver's invoices are made out to. */
export interface BillingDetails extends LegalDetails {
  stateCode: string;
}

/**
 * In the order in which one purchase can get them. A refund note lowers a receipt, a cancellation
 * note withdraws a receipt that a tax invoice replaces, and a credit note lowers a tax invoice.
 */
export const invoiceForms = [
  'receipt',
  'refund_note',
  'cancellation_note',
  'tax_invoice',
  'credit_note',
] as const;
export type InvoiceForm = (typeof invoiceForms)[number];

/**
 * `invoices/{id}`, under the purchase's id or, for a note, the refund's. What it says is fixed
 * when the money is kept or given back. While the law requires it, nothing printed on it changes.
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
  /** Null for a guest or a fleet, and once the account is deleted. */
  userId: string | null;
  /** Set at its owner's erasure, until the retention period ends and `buyer` and `vehicle` go. */
  awaitsRedaction?: boolean;
  /** The fleet that paid. */
  fleetId?: string;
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
  /**
   * Only on a receipt that charged GST without the seller's GSTIN. Null once that has been entered.
   * `key` joins the operator's id and `stateCode`, which is null for the main registration.
   */
  missingGstin?: { key: string; stateCode: string | null } | null;
  /** On a note these two are what was taken off, as positive amounts. */
  bill: Bill;
  energyWh: number;
  /** What was prepaid. The part above the bill was refunded. Zero on a note. */
  prepaidPaise: Paise;
}

export interface Invoice extends StoredInvoice {
  number: string;
}

/** An invoice as its seller sees it. */
export type SellerInvoice = Omit<Invoice, 'userId' | 'fleetId' | 'vehicle' | 'assignedVehicle'>;

/** What registers and GST returns need from an invoice or note, a commission invoice included. */
export interface TaxDocument extends Pick<
  Invoice,
  'form' | 'number' | 'issuedAt' | 'reference' | 'seller' | 'placeOfSupply'
> {
  buyer: LegalDetails | null;
  bill: TaxedBill;
}
