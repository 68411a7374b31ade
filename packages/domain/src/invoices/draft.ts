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
  /** The GST code of the state of the station or hub that delivered it, if one did. */
  stationStateCode: string | null;
}

export function energyOf({ lines }: Bill): number {
  const kwh = lines.reduce(
    (sum, line) => sum + (line.unit === 'kWh' ? (line.quantity ?? 0) : 0),
    0,
  );
  return Math.round(kwh * 1000);
}

export function isNote({ form }: Pick<StoredInvoice, 'form'>): boolean {
  return form !== 'tax_invoice' && form !== 'receipt';
}

/** Whether the buyer can claim, or must give back, GST with it. */
export function isGstDocument({ form }: Pick<StoredInvoice, 'form'>): boolean {
  return form === 'tax_invoice' || form === 'credit_note';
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

function getPlaceOfSupply({ seller, billing, delivery, stationStateCode }: Sale): string | null {
  const sellerStateCode = seller.gstin && gstinStateCode(seller.gstin);
  return delivery?.stateCode ?? stationStateCode ?? billing?.stateCode ?? sellerStateCode;
}

/** A tax invoice, or a receipt where the seller has no GSTIN or nothing sold bears GST. */
export function draftInvoice(sale: Sale, now: Instant): StoredInvoice {
  const { purchase, seller, stationStateCode: stateCode } = sale;
  const { id, userId, funding, reference, operatorId, kind, title, vehicle, bill } = purchase;
  const placeOfSupply = bill.taxPaise > 0 ? getPlaceOfSupply(sale) : null;
  const isGstinMissing = placeOfSupply !== null && !seller.gstin;
  return awaitingNumber({
    id,
    form: placeOfSupply && seller.gstin ? 'tax_invoice' : 'receipt',
    issuedAt: now,
    ...(funding ? { userId: null, fleetId: funding.fleetId } : { userId }),
    ...(isGstinMissing && { missingGstin: { key: [operatorId, stateCode].join('~'), stateCode } }),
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
  { missingGstin, ...invoice }: StoredInvoice,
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

export const getLateInvoiceId = (purchaseId: string) => `${purchaseId}~invoice`;

/**
 * The note that cancels a receipt, and the tax invoice that replaces it. Both are for `bill`, which
 * is what the purchase keeps after any refunds, so sums over its documents stay the same.
 */
export function draftReplacement(
  { missingGstin, ...receipt }: StoredInvoice,
  seller: LegalDetails,
  bill: Bill,
  now: Instant,
): StoredInvoice[] {
  const current = {
    ...receipt,
    issuedAt: now,
    bill: withCodes(bill, receipt.kind),
    energyWh: energyOf(bill),
  };
  const noteId = `${receipt.id}~cancellation`;
  return [
    awaitingNumber({ ...current, id: noteId, form: 'cancellation_note', prepaidPaise: 0 }),
    awaitingNumber({ ...current, id: getLateInvoiceId(receipt.id), form: 'tax_invoice', seller }),
  ];
}

/** Among a purchase's documents: the one that `invoice` lowers or replaces, or else itself. */
export function findOriginal<Document extends Pick<StoredInvoice, 'form'>>(
  documents: Document[],
  invoice: Document,
): Document {
  const originalForm = invoice.form === 'credit_note' ? 'tax_invoice' : 'receipt';
  return documents.find(({ form }) => form === originalForm) ?? invoice;
}
