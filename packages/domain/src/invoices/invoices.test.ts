import { financialYear, invoiceNumber, taxesOf, typedBilling } from '@urjapath/domain/invoices';
import { flatBill, joinBills } from '@urjapath/domain/money';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildInvoice,
  KARNATAKA_SELLER,
  MAHARASHTRA_BUSINESS,
} from '../../../../test/support/invoices';

const CHENNAI_ADDRESS = {
  name: 'Asha Rao',
  phone: '+919876543210',
  street: '12 Sample Road',
  landmark: '',
  city: 'Chennai',
  stateCode: '33',
  pinCode: '600001',
};

describe('GST', () => {
  test('is split into CGST and SGST within the seller’s state', () => {
    expect(taxesOf(buildInvoice())).toEqual([
      { name: 'CGST', percent: 9, amountPaise: 9_00 },
      { name: 'SGST', percent: 9, amountPaise: 9_00 },
    ]);
  });

  test('at a station follows its state, not the buyer’s', () => {
    expect(buildInvoice({ billing: MAHARASHTRA_BUSINESS }).placeOfSupply).toBe('29');
  });

  test('is IGST on goods sent to another state', () => {
    const invoice = buildInvoice({ delivery: CHENNAI_ADDRESS, stationStateCode: null });
    expect(taxesOf(invoice)).toEqual([{ name: 'IGST', percent: 18, amountPaise: 18_00 }]);
  });

  test('is split into CGST and UTGST within Chandigarh', () => {
    const invoice = buildInvoice({
      seller: { ...KARNATAKA_SELLER, gstin: '04ZZZCN0003Z1ZI' },
      stationStateCode: '04',
    });
    expect(taxesOf(invoice).map(({ name }) => name)).toEqual(['CGST', 'UTGST']);
  });

  test('on goods follows the delivery address, not the billing address', () => {
    const invoice = buildInvoice({ billing: MAHARASHTRA_BUSINESS, delivery: CHENNAI_ADDRESS });
    expect(invoice.placeOfSupply).toBe('33');
  });

  test('components sum to the tax charged, for any mix of rates', () => {
    const line = fc.tuple(fc.integer({ min: 1, max: 50_000_00 }), fc.constantFrom(0, 5, 18, 28));
    const address = fc.constantFrom(null, CHENNAI_ADDRESS);
    fc.assert(
      fc.property(fc.array(line, { minLength: 1 }), address, (lines, delivery) => {
        const bill = joinBills(
          ...lines.map(([paise, percent]) => flatBill('goods', paise, percent)),
        );
        const taxes = taxesOf(buildInvoice({ purchase: { bill }, delivery }));
        expect(taxes.reduce((sum, tax) => sum + tax.amountPaise, 0)).toBe(bill.taxPaise);
      }),
      { seed: 1 },
    );
  });
});

describe('an invoice', () => {
  test('is a receipt when the seller has no GSTIN', () => {
    expect(buildInvoice({ seller: { ...KARNATAKA_SELLER, gstin: null } }).form).toBe('receipt');
  });

  test('is a receipt for fuel that is outside GST', () => {
    const invoice = buildInvoice({ purchase: { kind: 'fuel', bill: flatBill('fuel', 500_00, 0) } });
    expect(invoice.form).toBe('receipt');
  });

  test('gives a service line its SAC', () => {
    expect(buildInvoice().bill.lines).toMatchObject([{ hsn: '998714' }]);
  });

  test.each([
    { totalPaise: 58_999_00, expectedName: undefined },
    { totalPaise: 59_000_00, expectedName: 'Asha Rao' },
  ])(
    'names an unregistered buyer from ₹50,000 before GST: $totalPaise',
    ({ totalPaise, expectedName }) => {
      const purchase = { bill: flatBill('goods', totalPaise, 18) };
      expect(buildInvoice({ purchase, delivery: CHENNAI_ADDRESS }).buyer?.name).toBe(expectedName);
    },
  );
});

describe('numbering', () => {
  test('starts a financial year at midnight IST on 1 April', () => {
    const yearStart = Date.parse('2030-04-01T00:00:00+05:30');
    expect([financialYear(yearStart - 1), financialYear(yearStart)]).toEqual(['2930', '3031']);
  });

  test('stays within the 16 characters that the law allows', () => {
    expect(invoiceNumber(buildInvoice(), 99_999_999)).toMatch(/^[A-Z\d/-]{16}$/);
  });

  test('uses one series for operators that share a GSTIN', () => {
    const otherInvoice = buildInvoice({ purchase: { operatorId: 'operator-2' } });
    expect(otherInvoice.series).toBe(buildInvoice().series);
  });
});

describe('billing details', () => {
  test('normalise a GSTIN typed in lower case with spaces', () => {
    const gstin = ` ${MAHARASHTRA_BUSINESS.gstin.toLowerCase()} `;
    expect(typedBilling.parse({ ...MAHARASHTRA_BUSINESS, gstin })).toEqual(MAHARASHTRA_BUSINESS);
  });

  test.each([
    ['a government department', '29BLRZ00000Z1Z9'],
    ['a tax deductor', '29BLRZ00000Z1DI'],
    ['a UN body', '0717ZZZ00001UN3'],
    ['an embassy', '0717ZZZ00002ON7'],
    ['a non-resident', '2717ZZZ00003NRW'],
  ])('accept the GSTIN of %s', (_holder, gstin) => {
    const details = { ...MAHARASHTRA_BUSINESS, gstin, stateCode: gstin.slice(0, 2) };
    expect(typedBilling.parse(details)).toEqual(details);
  });

  test('store an empty GSTIN as null', () => {
    expect(typedBilling.parse({ ...MAHARASHTRA_BUSINESS, gstin: ' ' }).gstin).toBeNull();
  });

  test.each([
    { field: 'gstin', value: '27ZZZCG0004Z1Z0' },
    { field: 'stateCode', value: '29' },
  ])('reject $field $value', ({ field, value }) => {
    const { error } = typedBilling.safeParse({ ...MAHARASHTRA_BUSINESS, [field]: value });
    expect(error?.issues).toMatchObject([{ path: [field] }]);
  });
});
