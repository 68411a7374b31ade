import type { DocumentParty, LabelledValue } from '@urjapath/domain/documents';
import type { LegalDetails } from '@urjapath/domain/flags';
import { gstStates } from '@urjapath/domain/input';
import { isGstDocument, isNote, taxesOf, type Invoice } from '@urjapath/domain/invoices';
import { formatAmount, getTaxableValue, sumTaxByRate, type BillLine } from '@urjapath/domain/money';
import type { ParseKeys } from 'i18next';
import { formatFullDate, formatStateName, joinFacts } from '@/i18n';
import { formatQuantity } from '@/i18n/bill-lines';

type Translate = (key: ParseKeys) => string;

interface LineItem {
  description: string;
  /** The HSN or SAC code. */
  code?: string;
  quantity?: string;
  rate?: string;
  amount: string;
}

/** The text of an invoice or note, shared by the screen and the PDF. */
export interface InvoiceContent {
  title: string;
  parties: DocumentParty[];
  metadata: LabelledValue[];
  lineItems: LineItem[];
  taxes: LabelledValue[];
  total: LabelledValue;
  prepayment: LabelledValue[];
  remarks: string[];
}

function formatPlaceOfSupply(stateCode: string): string {
  const stateName = gstStates[stateCode];
  return stateName ? `${formatStateName(stateName)} (${stateCode})` : stateCode;
}

/** Translates each label, and omits the entries that have no value. */
function buildRows(
  translate: Translate,
  entries: [label: ParseKeys, value: string | false | null][],
): LabelledValue[] {
  return entries.flatMap(([key, value]) => (value ? [{ label: translate(key), value }] : []));
}

function buildParty(translate: Translate, roleKey: ParseKeys, party: LegalDetails): DocumentParty {
  const details: string[] = [];
  if (party.address) details.push(party.address);
  if (party.gstin) details.push(`${translate('invoice.gstin')} ${party.gstin}`);
  return { role: translate(roleKey), name: party.name, details };
}

function buildMetadata(translate: Translate, invoice: Invoice, original: Invoice) {
  const { vehicle, placeOfSupply } = invoice;
  const originalReference = joinFacts([original.number, formatFullDate(original.issuedAt)]);
  return buildRows(translate, [
    ['invoice.number', invoice.number],
    ['invoice.date', formatFullDate(invoice.issuedAt)],
    ['invoice.against', isNote(invoice) && originalReference],
    ['invoice.replaces', !isNote(invoice) && invoice.id !== original.id && originalReference],
    ['invoice.order', joinFacts([translate(`purchase.kinds.${invoice.kind}`), invoice.title])],
    ['invoice.reference', invoice.reference],
    ['invoice.vehicle', vehicle && joinFacts([vehicle.label, vehicle.plate])],
    ['invoice.placeOfSupply', placeOfSupply && formatPlaceOfSupply(placeOfSupply)],
    ['invoice.reverseCharge', isGstDocument(invoice) && translate('invoice.no')],
  ]);
}

function buildLineItem(translate: Translate, invoice: Invoice, line: BillLine): LineItem {
  const description =
    line.label?.en ??
    translate(
      isNote(invoice) && line.code === 'waived'
        ? 'invoice.credited'
        : `components.bill.lines.${line.code}`,
    );
  if (invoice.placeOfSupply) {
    return {
      description,
      code: line.hsn,
      quantity: formatQuantity(line),
      rate: line.gstPercent > 0 ? `${line.gstPercent}%` : undefined,
      amount: formatAmount(line.netPaise),
    };
  }
  // With no tax rows the amounts include any tax, so a pre-tax unit price is omitted.
  const unitPrice = line.taxIncluded || line.taxPaise === 0 ? line.unitPrice : undefined;
  return {
    description,
    quantity: formatQuantity({ ...line, unitPrice, gstPercent: 0 }),
    amount: formatAmount(line.netPaise + line.taxPaise),
  };
}

function buildTaxRows(translate: Translate, invoice: Invoice): LabelledValue[] {
  if (!invoice.placeOfSupply) return [];
  const taxablePaise = getTaxableValue(invoice.bill);
  const untaxedPaise = invoice.bill.netPaise - taxablePaise;
  const subtotals = buildRows(translate, [
    ['invoice.outsideGst', untaxedPaise !== 0 && formatAmount(untaxedPaise)],
    ['invoice.taxable', formatAmount(taxablePaise)],
  ]);
  // Without the seller's GSTIN, the tax that was charged cannot be split into its components.
  const components = isGstDocument(invoice)
    ? taxesOf(invoice)
    : sumTaxByRate(invoice.bill).map(([percent, amountPaise]) => ({
        name: 'GST',
        percent,
        amountPaise,
      }));
  const taxes = components.map(({ name, percent, amountPaise }) => ({
    label: `${name} ${percent}%`,
    value: formatAmount(amountPaise),
  }));
  return [...subtotals, ...taxes];
}

/** `original` is the purchase's first invoice, which a credit or refund note must cite. */
export function buildInvoiceContent(
  translate: Translate,
  invoice: Invoice,
  original: Invoice,
): InvoiceContent {
  const { bill, prepaidPaise, seller, buyer, missingGstin } = invoice;
  const refundedPaise = prepaidPaise - bill.totalPaise;
  const parties = [buildParty(translate, 'invoice.seller', seller)];
  if (buyer) parties.push(buildParty(translate, 'invoice.buyer', buyer));
  const remarks = [translate('invoice.electronic')];
  if (missingGstin) remarks.unshift(translate('invoice.follows'));
  if (!isGstDocument(invoice)) remarks.unshift(translate('invoice.notForCredit'));
  return {
    title: translate(`invoice.forms.${invoice.form}`),
    parties,
    metadata: buildMetadata(translate, invoice, original),
    lineItems: bill.lines.map((line) => buildLineItem(translate, invoice, line)),
    taxes: buildTaxRows(translate, invoice),
    total: { label: translate('invoice.total'), value: formatAmount(bill.totalPaise) },
    prepayment: buildRows(translate, [
      ['invoice.prepaid', prepaidPaise > 0 && formatAmount(prepaidPaise)],
      ['invoice.refunded', refundedPaise > 0 && formatAmount(refundedPaise)],
    ]),
    remarks,
  };
}
