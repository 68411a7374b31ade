import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { buildSpendingCsv } from '@/components/billing/spending-csv';
import { renderInvoiceHtml } from '@/screens/billing/invoice-html';
import {
  buildInvoice,
  KARNATAKA_SELLER,
  MAHARASHTRA_BUSINESS,
} from '../../../../../test/support/invoices';

function buildVehicleInvoice(label: string) {
  return buildInvoice({ purchase: { vehicle: { id: 'vehicle-1', label, plate: 'KA01AB1234' } } });
}

function parseCsv(csv: string) {
  return Papa.parse(csv, { header: true }).data;
}

describe('the CSV export', () => {
  test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '=1+1\nx', '＝1+1'])(
    'prefixes the formula-like label %j with an apostrophe',
    (label) => {
      const csv = buildSpendingCsv([buildVehicleInvoice(label)]);
      expect(parseCsv(csv)).toMatchObject([{ Vehicle: `'${label}` }]);
    },
  );

  test.each(['<b>x', 'Van "A", blue', 'मेरी गाड़ी'])('preserves the label %j', (label) => {
    const csv = buildSpendingCsv([buildVehicleInvoice(label)]);
    expect(parseCsv(csv)).toMatchObject([{ Vehicle: label }]);
  });

  test('writes a credit note as negative numbers', () => {
    const csv = buildSpendingCsv([{ ...buildInvoice(), form: 'credit_note' }]);
    expect(csv).toMatch(/,-5,-100,-9,-9,0,-118$/);
  });

  test('starts with a byte-order mark', () => {
    expect(buildSpendingCsv([]).codePointAt(0)).toBe(0xfeff);
  });
});

describe('the printed invoice', () => {
  test('escapes markup in every text field', () => {
    const markup = '<b>x';
    const invoice = buildInvoice({
      seller: { ...KARNATAKA_SELLER, name: markup, address: markup },
      billing: { ...MAHARASHTRA_BUSINESS, name: markup, address: markup },
      purchase: { title: markup, vehicle: { id: 'vehicle-1', label: markup, plate: markup } },
    });

    const html = renderInvoiceHtml(invoice, invoice);

    expect(html).not.toContain(markup);
    expect(html.match(/&(lt|#60);b&(gt|#62);x/g)).toHaveLength(7);
  });

  test('prints a formula-like label unchanged', () => {
    const invoice = buildVehicleInvoice('=1+1');
    expect(renderInvoiceHtml(invoice, invoice)).toContain('<td>=1+1');
  });

  test('of a seller with no GSTIN shows the GST that was charged', () => {
    const receipt = buildInvoice({ seller: { ...KARNATAKA_SELLER, gstin: null } });

    const html = renderInvoiceHtml(receipt, receipt);

    expect(html).toContain('<th>GST 18%</th><td>₹18.00</td>');
    expect(html).toContain('A tax invoice follows');
  });

  test('of a format-1 receipt, which has no place of supply, stays without tax rows', () => {
    const { missingGstin, ...fields } = buildInvoice({
      seller: { ...KARNATAKA_SELLER, gstin: null },
    });
    const receipt = { ...fields, placeOfSupply: null };

    expect(renderInvoiceHtml(receipt, receipt)).toContain('<td>5 kWh</td><td>₹118.00</td>');
  });
});
