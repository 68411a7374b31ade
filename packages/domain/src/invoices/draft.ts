import type { LegalDetails } from '../flags';
import { gstinStateCode } from '../input';
import type { Bill } from '../money';
import { invoicePolicy } from '../policy';
import type { OrderKind, Purchase } from '../purchases';
import type { DeliveryAddress } from '../shop';
import type { Instant } from '../time';
import type { BillingDetails, StoredInvoice } from './model';
import { seriesOf } from './numbers';

export interface Sale {
  purchase: Purchase & { bill: Bill };
  seller: LegalDetails;
  billing: BillingDetails | null;
  /** Where goods went. Null for a service. */
  delivery: DeliveryAddress | null;
}

export function energyOf({ lines }: Bill): number {
  const kwh = lines.reduce(
    (sum, line) => sum + (line.unit === 'kWh' ? (line.quantity ?? 0) : 0),
    0,
  );
  return Math.round(kwh * 1000);
}

export function isNote({ form }: Pick<StoredInvoice, 'form'>): boolean {
  return form === 'credit_note' || form === 'refund_note';
}

/** Fees and delivery follow the main supply, so they take its code. */
function withCodes(bill: Bill, kind: OrderKind): Bill {
  const lines = bill.lines.map((line) => {
    if (line.hsn || line.gstPercent === 0) return line;
    const goods = bill.lines.find((other) => other.hsn && other.gstPercent === line.gstPercent);
    const service = invoicePolicy.serviceCodes[line.code === 'parking' ? 'parking' : kind];
    return { ...line, hsn: goods?.hsn ?? service };
  });
  return { ...bill, lines };
}

function buyerOf({ purchase, billing, delivery }: Sale): BillingDetails | null {
  if (billing || !delivery || purchase.bill.netPaise < invoicePolicy.nameBuyerFromPaise) {
    return billing;
  }
  const { name, street, city, pinCode, stateCode } = delivery;
  return { name, address: `${street}, ${city} ${pinCode}`, gstin: null, stateCode };
}

function awaitingNumber(facts: Omit<StoredInvoice, 'series' | 'number' | 'dueAt'>): StoredInvoice {
  return { ...facts, series: seriesOf(facts), number: null, dueAt: facts.issuedAt };
}

/** A tax invoice, or a receipt where the seller has no GSTIN or nothing sold bears GST. */
export function draftInvoice(sale: Sale, now: Instant): StoredInvoice {
  const { purchase, seller, billing, delivery } = sale;
  const { id, userId, reference, operatorId, kind, title, vehicle, bill } = purchase;
  const placeOfSupply =
    seller.gstin && bill.taxPaise > 0
      ? ((delivery ?? billing)?.stateCode ?? gstinStateCode(seller.gstin))
      : null;
  return awaitingNumber({
    id,
    form: placeOfSupply ? 'tax_invoice' : 'receipt',
    issuedAt: now,
    userId,
    purchaseId: id,
    reference,
    operatorId,
    kind,
    title,
    vehicle,
    seller,
    buyer: buyerOf(sale),
    placeOfSupply,
    bill: withCodes(bill, kind),
    energyWh: energyOf(bill),
    prepaidPaise: purchase.quote.totalPaise,
  });
}

/** A note repeats the parties of the invoice that it lowers, whatever has changed since. */
export function draftNote(
  invoice: StoredInvoice,
  credit: Pick<StoredInvoice, 'id' | 'bill' | 'energyWh'>,
  now: Instant,
): StoredInvoice {
  const lines = credit.bill.lines.map((line) => ({
    ...line,
    hsn: invoice.bill.lines.find(({ gstPercent }) => gstPercent === line.gstPercent)?.hsn,
  }));
  return awaitingNumber({
    ...invoice,
    ...credit,
    bill: { ...credit.bill, lines },
    form: invoice.form === 'tax_invoice' ? 'credit_note' : 'refund_note',
    issuedAt: now,
    prepaidPaise: 0,
  });
}
