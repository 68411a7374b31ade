import type { Withholding } from '../books';
import { groupBy, sumBy } from '../groups';
import { gstinStateCode } from '../input';
import { isGstDocument, isNote, taxesOf, type TaxDocument, type TaxName } from '../invoices';
import { getTaxableValue, type Paise, type TaxedBill } from '../money';
import { booksPolicy } from '../policy';

/** Some lines of one document. */
interface Part {
  document: TaxDocument;
  lines: TaxedBill['lines'];
}

export const taxAmountFields = ['taxable', 'nonGst', 'igst', 'cgst', 'sgst', 'total'] as const;

/** Notes count as negative amounts. `sgst` includes UTGST. */
type TaxAmounts = Record<(typeof taxAmountFields)[number], Paise>;

/** The fields that identify a row within a table of GSTR-1. */
interface Gstr1Key {
  table: 'b2b' | 'b2cl' | 'b2cs' | 'nil' | 'cdnr' | 'hsnB2b' | 'hsnB2c' | 'invoices' | 'notes';
  sellerGstin: string | null;
  buyerGstin?: string | null;
  number?: string;
  issuedAt?: number;
  placeOfSupply?: string | null;
  hsn?: string;
  gstPercent?: number;
}

export interface Gstr1Row extends Gstr1Key {
  amounts?: TaxAmounts;
  /** Only in the tables of documents issued, where `number` is the first of a series. */
  lastNumber?: string;
  documentCount?: number;
}

function sumParts(parts: Part[]): TaxAmounts {
  const sumSigned = (getAmount: (part: Part) => Paise) =>
    sumBy(parts, (part) => (isNote(part.document) ? -1 : 1) * getAmount(part));
  const sumTax = (...names: TaxName[]) =>
    sumSigned(({ document, lines }) =>
      sumBy(taxesOf({ ...document, bill: { lines } }), (tax) =>
        names.includes(tax.name) ? tax.amountPaise : 0,
      ),
    );
  const taxable = sumSigned(getTaxableValue);
  return {
    taxable,
    nonGst: sumSigned(({ lines }) => sumBy(lines, (line) => line.netPaise)) - taxable,
    igst: sumTax('IGST'),
    cgst: sumTax('CGST'),
    sgst: sumTax('SGST', 'UTGST'),
    total: sumSigned(({ lines }) => sumBy(lines, (line) => line.netPaise + line.taxPaise)),
  };
}

/** A document's row in the invoice register. */
export function getTaxAmounts(document: TaxDocument): TaxAmounts {
  return sumParts([{ document, lines: document.bill.lines }]);
}

/** The row of tables 4 to 9 that takes a document's lines of one rate. */
function getSupplyKey(document: TaxDocument, gstPercent: number): Gstr1Key {
  const { seller, buyer, number, issuedAt, placeOfSupply, bill } = document;
  const sellerGstin = seller.gstin;
  if (gstPercent === 0) return { table: 'nil', sellerGstin, buyerGstin: buyer?.gstin ?? null };

  const supply = { sellerGstin, placeOfSupply, gstPercent };
  if (buyer?.gstin) {
    const table = isNote(document) ? 'cdnr' : 'b2b';
    return { table, ...supply, buyerGstin: buyer.gstin, number, issuedAt };
  }
  const isInterState = gstinStateCode(sellerGstin ?? '') !== placeOfSupply;
  const isLarge = !isNote(document) && bill.totalPaise > booksPolicy.largeInvoicePaise;
  return isInterState && isLarge
    ? { table: 'b2cl', ...supply, number, issuedAt }
    : { table: 'b2cs', ...supply };
}

/** Adds up the lines of `documents` that share a key. */
function summarizeLines(
  documents: TaxDocument[],
  getKey: (document: TaxDocument, line: TaxedBill['lines'][number]) => Gstr1Key,
): Gstr1Row[] {
  const parts = documents.flatMap((document) => {
    const groups = groupBy(document.bill.lines, (line) => JSON.stringify(getKey(document, line)));
    return [...groups].map(([key, lines]) => ({ key, document, lines }));
  });
  return [...groupBy(parts, ({ key }) => key)]
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([key, group]) => ({ ...(JSON.parse(key) as Gstr1Key), amounts: sumParts(group) }));
}

function summarizeSeries(documents: TaxDocument[]): Gstr1Row[] {
  const getSeries = ({ seller, number }: TaxDocument) => seller.gstin + number.replace(/\d+$/, '');
  return [...groupBy(documents, getSeries).values()].flatMap((series): Gstr1Row[] => {
    const [first] = series.sort((a, b) =>
      a.number.localeCompare(b.number, 'en', { numeric: true }),
    );
    if (!first) return [];
    const table = isNote(first) ? 'notes' : 'invoices';
    const range = { number: first.number, lastNumber: series.at(-1)?.number };
    return [{ table, sellerGstin: first.seller.gstin, ...range, documentCount: series.length }];
  });
}

/**
 * The rows of GSTR-1 for one month's documents. A receipt that lacks the seller's GSTIN is left
 * out, because the tax invoice that replaces it is reported in its own month.
 */
export function buildGstr1Rows(documents: TaxDocument[]): Gstr1Row[] {
  const registered = documents.filter(({ seller }) => seller.gstin);
  const gstDocuments = registered.filter(isGstDocument);
  const hsnRows = summarizeLines(gstDocuments, ({ seller, buyer }, { hsn, gstPercent }) => ({
    table: buyer?.gstin ? 'hsnB2b' : 'hsnB2c',
    sellerGstin: seller.gstin,
    hsn,
    gstPercent,
  }));
  return [
    ...summarizeLines(registered, (document, line) => getSupplyKey(document, line.gstPercent)),
    ...hsnRows.filter(({ gstPercent }) => gstPercent !== 0),
    ...summarizeSeries(gstDocuments),
  ];
}

/** The amounts in table 3 of GSTR-8. As on an invoice, an odd paisa goes to the central half. */
export function getGstr8Amounts(row: Withholding) {
  const { gstin, placeOfSupply, tcsPaise } = row;
  const isInterState = gstin !== null && gstinStateCode(gstin) !== placeOfSupply;
  const igst = isInterState && placeOfSupply ? tcsPaise : 0;
  const sgst = Math.trunc((tcsPaise - igst) / 2);
  return {
    registeredSales: row.registeredSalesPaise,
    registeredReturns: row.registeredReturnsPaise,
    unregisteredSales: row.unregisteredSalesPaise,
    unregisteredReturns: row.unregisteredReturnsPaise,
    net:
      row.registeredSalesPaise -
      row.registeredReturnsPaise +
      row.unregisteredSalesPaise -
      row.unregisteredReturnsPaise,
    igst,
    cgst: tcsPaise - igst - sgst,
    sgst,
  };
}
