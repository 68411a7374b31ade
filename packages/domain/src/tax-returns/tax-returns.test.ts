import { describe, expect, test } from 'vitest';
import { buildGstr1Rows, getGstr8Amounts } from '.';
import {
  buildInvoice,
  KARNATAKA_SELLER,
  MAHARASHTRA_BUSINESS,
} from '../../../../test/support/invoices';
import { createWithholding, sumLineAmounts } from '../books';
import type { Invoice } from '../invoices';
import { flatBill } from '../money';

const getTable = (name: string, documents: Invoice[]) =>
  buildGstr1Rows(documents).filter(({ table }) => table === name);

const toCreditNote = (invoice: Invoice): Invoice => ({
  ...invoice,
  form: 'credit_note',
  number: 'UC/2930/000001',
  bill: flatBill('waived', 59_00, 18),
});

describe('GSTR-1', () => {
  test('adds up sales to unregistered buyers, net of credit notes', () => {
    const documents = [buildInvoice(), buildInvoice(), toCreditNote(buildInvoice())];
    expect(getTable('b2cs', documents)).toMatchObject([
      {
        placeOfSupply: '29',
        gstPercent: 18,
        amounts: { taxable: 150_00, cgst: 13_50, sgst: 13_50 },
      },
    ]);
  });

  test('lists a registered buyer’s invoice and credit note by number', () => {
    const invoice = buildInvoice({ billing: MAHARASHTRA_BUSINESS });
    const documents = [invoice, toCreditNote(invoice)];
    const buyerGstin = MAHARASHTRA_BUSINESS.gstin;

    expect(getTable('b2b', documents)).toMatchObject([{ buyerGstin, number: 'UT/2930/000001' }]);
    expect(getTable('cdnr', documents)).toMatchObject([{ buyerGstin, number: 'UC/2930/000001' }]);
  });

  test('lists a large inter-state sale by number', () => {
    const invoice = buildInvoice({ purchase: { bill: flatBill('goods', 1_18_000_00, 18) } });
    expect(getTable('b2cl', [{ ...invoice, placeOfSupply: '33' }])).toMatchObject([
      { number: invoice.number, amounts: { igst: 18_000_00 } },
    ]);
  });

  test('reports petrol as a non-GST supply only', () => {
    const receipt = buildInvoice({ purchase: { bill: flatBill('fuel', 500_00, 0) } });
    expect(buildGstr1Rows([receipt])).toMatchObject([
      { table: 'nil', amounts: { nonGst: 500_00 } },
    ]);
  });

  test('leaves out a receipt that waits for the seller’s GSTIN', () => {
    const receipt = buildInvoice({ seller: { ...KARNATAKA_SELLER, gstin: null } });
    expect(buildGstr1Rows([receipt])).toEqual([]);
  });

  test('gives the range of each series of numbers', () => {
    const numbers = ['UT/2930/1000000', 'UT/2930/999999'];
    const documents = numbers.map((number) => ({ ...buildInvoice(), number }));
    expect(getTable('invoices', documents)).toMatchObject([
      { number: 'UT/2930/999999', lastNumber: 'UT/2930/1000000', documentCount: 2 },
    ]);
  });
});

test.each([
  { placeOfSupply: '29', expected: { net: 100_00, igst: 0, cgst: 26, sgst: 25 } },
  { placeOfSupply: '27', expected: { net: 100_00, igst: 51, cgst: 0, sgst: 0 } },
])('GSTR-8 splits the tax on a supply to state $placeOfSupply', ({ placeOfSupply, expected }) => {
  const row = createWithholding({ ...buildInvoice(), placeOfSupply }, sumLineAmounts({ tcs: -51 }));
  expect(getGstr8Amounts(row)).toMatchObject(expected);
});
