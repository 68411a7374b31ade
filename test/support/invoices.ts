import { draftInvoice, invoiceNumber, type Invoice, type Sale } from '@urjapath/domain/invoices';
import { makeBill } from '@urjapath/domain/money';

/** A fictional buyer whose GSTIN passes the checksum. The sample sellers are mostly in Karnataka. */
export const MAHARASHTRA_BUSINESS = {
  name: 'Sahyadri Cabs Private Limited',
  address: '18 Sample Marg, Pune 411001',
  gstin: '27ZZZCS0007Z1Z1',
  stateCode: '27',
};

export const KARNATAKA_SELLER = {
  name: 'Sample Charging Private Limited',
  address: '21 Sample Road, Bengaluru 560025',
  gstin: '29ZZZCN0003Z1Z6',
};

type SaleOverrides = Partial<Omit<Sale, 'purchase'>> & { purchase?: Partial<Sale['purchase']> };

/** By default, a seller's first invoice: 5 kWh at ₹20 plus 18% GST, from ₹200 prepaid. */
export function buildInvoice(overrides: SaleOverrides = {}): Invoice {
  const purchase = {
    id: 'purchase-1',
    userId: 'driver-1',
    reference: 'ABCD1234',
    operatorId: 'operator-1',
    kind: 'charge',
    title: 'Sample Plaza',
    vehicle: null,
    quote: { totalPaise: 200_00 },
    bill: makeBill([
      { code: 'energy', quantity: 5, unit: 'kWh', unitPrice: '20', rupees: 100, gstPercent: 18 },
    ]),
    ...overrides.purchase,
  } as Sale['purchase'];
  const sale = {
    seller: KARNATAKA_SELLER,
    billing: null,
    delivery: null,
    stationStateCode: '29',
    ...overrides,
    purchase,
  };
  const draft = draftInvoice(sale, Date.parse('2030-01-07T10:00:00+05:30'));
  return { ...draft, number: invoiceNumber(draft, 1) };
}
