import { isNote, type StoredInvoice } from '../invoices';
import { getTaxableValue, type Paise } from '../money';
import { istDate } from '../time';
import { sumFields } from './amounts';
import type { LineAmounts } from './model';

const withholdingFields = [
  // Taxable values, as positive amounts, by whether the buyer has a GSTIN.
  'registeredSalesPaise',
  'registeredReturnsPaise',
  'unregisteredSalesPaise',
  'unregisteredReturnsPaise',
  // Net of returns.
  'tcsPaise',
  'grossPaise',
  'tdsPaise',
] as const;

/** `withholdings/{id}`: a month's supplies and tax withheld, for one seller and place of supply. */
export interface Withholding extends Record<(typeof withholdingFields)[number], Paise> {
  id: string;
  month: string;
  operatorId: string;
  sellerName: string;
  gstin: string | null;
  placeOfSupply: string | null;
}

/** What one invoice or note adds to its month. */
export function createWithholding(invoice: StoredInvoice, amounts: LineAmounts): Withholding {
  const { operatorId, seller, placeOfSupply } = invoice;
  const month = istDate(invoice.issuedAt).slice(0, 7);
  const buyerType = invoice.buyer?.gstin ? 'registered' : 'unregistered';
  const supplyField = `${buyerType}${isNote(invoice) ? 'Returns' : 'Sales'}Paise` as const;
  const values = {
    [supplyField]: getTaxableValue(invoice.bill),
    tcsPaise: -amounts.tcs,
    grossPaise: amounts.sales + amounts.fees + amounts.refunds,
    tdsPaise: -amounts.tds,
  };
  return {
    id: [month, operatorId, seller.gstin, placeOfSupply].join('~'),
    month,
    operatorId,
    sellerName: seller.name,
    gstin: seller.gstin,
    placeOfSupply,
    ...sumFields(withholdingFields, [values]),
  };
}

export function addWithholding(total: Withholding | null, added: Withholding): Withholding {
  return { ...added, ...sumFields(withholdingFields, [total ?? {}, added]) };
}
