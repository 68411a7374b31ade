import type { Page } from '@playwright/test';
import { showcase } from '@urjapath/dev-server/sample/index';
import Papa from 'papaparse';
import type { TestUser } from '../support/callers';
import { MAHARASHTRA_BUSINESS } from '../support/invoices';
import { checkpoint, expect, payAtCheckout, test, type Backend } from '../support/journeys';
import {
  button,
  enterCode,
  factRow,
  group,
  openCodeField,
  shown,
} from '../support/journeys/charging';
import { downloadText } from '../support/journeys/downloads';
import { openMenuEntry, textbox } from '../support/journeys/shop';

/** Prepays ₹200, delivers `energyKwh` at ₹20 plus GST, and returns the purchase id. */
async function completeCharge(
  backend: Backend,
  driver: TestUser,
  energyKwh: number,
  vehicleId = 'vehicle-1',
) {
  const { stationId, connectorId } = showcase['2.2.1'].spares[0]!;
  const network = backend.networks['2.2.1'];
  const { id: purchaseId, payment } = await driver.call('charge.buy', {
    stationId,
    connectorId,
    vehicleId,
    amount: { paise: 200_00 },
    pay: { providerId: 'koyal' },
  });
  await backend.upi.pay(payment!.id);
  await backend.settle();
  const session = (await network.sessions()).at(-1)!;
  await network.deliver(session.id, energyKwh);
  await driver.call('charge.stop', { purchaseId });
  await backend.settle();
  return purchaseId;
}

async function openLatestReceipt(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Orders' }).click();
  await button(page, /Richmond Town Depot/).click();
}

test(
  'billing details are saved only with a valid GSTIN',
  { tag: '@invoice' },
  async ({ openApp, backend }) => {
    const driver = await backend.driver();
    const page = await openApp({ as: driver });
    await openMenuEntry(page, 'Billing details');
    await textbox(page, 'GSTIN (optional)').fill('27ZZZCG0004Z1Z0');
    await textbox(page, 'Name or business name').fill(MAHARASHTRA_BUSINESS.name);
    await textbox(page, 'Billing address').fill(MAHARASHTRA_BUSINESS.address);
    await button(page, 'Save details').click();
    await expect(shown(page, /This GSTIN isn't valid/)).toBeVisible();
    await checkpoint(page, 'billing details invalid');

    await textbox(page, 'GSTIN (optional)').fill(` ${MAHARASHTRA_BUSINESS.gstin.toLowerCase()}`);
    await expect(button(page, 'Maharashtra')).toBeVisible();
    await button(page, 'Save details').click();

    await expect(button(page, 'Remove details')).toBeVisible();
    await checkpoint(page, 'billing details saved');
    expect(await driver.call('billing.get', {})).toEqual({ details: MAHARASHTRA_BUSINESS });
  },
);

test(
  'a tax invoice is shared with the vehicle label as text',
  { tag: '@invoice' },
  async ({ openApp, backend }) => {
    const driver = await backend.driver({ vehicles: [{ label: '<b>x' }] });
    await driver.call('billing.save', { details: MAHARASHTRA_BUSINESS });
    await completeCharge(backend, driver, 5);
    const page = await openApp({ as: driver });
    await openLatestReceipt(page);
    await button(page, /^Tax invoice/).click();
    await expect(factRow(page, 'SGST 9%')).toContainText('₹9.00');
    await expect(factRow(page, 'Place of supply')).toContainText('Karnataka');
    await expect(group(page, 'Total')).toContainText('₹118.00');
    await checkpoint(page, 'tax invoice');

    const html = await downloadText(button(page, 'Share PDF'));

    const invoicePage = await page.context().newPage();
    await invoicePage.setViewportSize({ width: 794, height: 1123 });
    await invoicePage.setContent(html);
    await expect(invoicePage.getByRole('row', { name: /^Vehicle/ })).toContainText('<b>x');
    await expect(invoicePage.getByText(MAHARASHTRA_BUSINESS.gstin)).toBeVisible();
    await checkpoint(invoicePage, 'printed invoice');
  },
);

test(
  'a later refund adds a credit note to the open receipt',
  { tag: '@invoice' },
  async ({ openApp, backend }) => {
    const driver = await backend.driver({ vehicles: [{}] });
    const admin = await backend.staff('admin');
    const purchaseId = await completeCharge(backend, driver, 5);
    const page = await openApp({ as: driver });
    await openLatestReceipt(page);
    await expect(button(page, /^Tax invoice/)).toBeVisible();

    await admin.call('staff.order.refund', {
      purchaseId,
      amountPaise: 59_00,
      reason: 'Slow charger',
    });

    await button(page, /^Credit note/).scrollIntoViewIfNeeded();
    await checkpoint(page, 'receipt with invoices');
    await button(page, /^Credit note/).click();
    await expect(factRow(page, 'Issued against')).toContainText(/UT\/\d{4}\/000001/);
    await expect(factRow(page, 'CGST 9%')).toContainText('₹4.50');
    await expect(factRow(page, 'SGST 9%')).toContainText('₹4.50');
    await checkpoint(page, 'credit note');
  },
);

test(
  'a fleet owner sees and exports a month by vehicle',
  { tag: '@invoice' },
  async ({ openApp, backend }) => {
    // Starting at 10:00 keeps both charges in one month.
    await backend.advanceTo('10:00', { jobs: true });
    const driver = await backend.driver({
      vehicles: [{ label: '=1+1' }, { label: 'Airport taxi' }],
    });
    await completeCharge(backend, driver, 5);
    await completeCharge(backend, driver, 7.5, 'vehicle-2');
    const page = await openApp({ as: driver });

    await openMenuEntry(page, 'Spending');
    await expect(factRow(page, 'Airport taxi')).toContainText(/7\.5\d* kWh.*₹177/);
    await expect(factRow(page, '=1+1')).toContainText('₹118');
    await expect(page.getByRole('radio', { name: /: ₹295$/ })).toBeChecked();
    await checkpoint(page, 'spending');
    const csv = await downloadText(button(page, /^Export .* as CSV$/));

    expect(Papa.parse(csv, { header: true }).data).toMatchObject([
      { Vehicle: "'=1+1", 'Energy (kWh)': '5', 'Total (₹)': '118' },
      { Vehicle: 'Airport taxi', 'Energy (kWh)': '7.5', 'Total (₹)': '177' },
    ]);
  },
);

test(
  'a month with no orders offers no export',
  { tag: '@invoice' },
  async ({ openApp, backend }) => {
    const page = await openApp({ as: await backend.driver() });

    await openMenuEntry(page, 'Spending');

    await expect(shown(page, /^Nothing spent in/)).toBeVisible();
    await expect(button(page, /^Export/)).toBeHidden();
    await checkpoint(page, 'spending empty');
  },
);

test(
  'Scan and Pay records the vehicle that the driver selects',
  { tag: '@invoice' },
  async ({ openApp, backend }) => {
    const driver = await backend.driver({
      vehicles: [{ label: 'Airport taxi' }, { label: 'City taxi' }],
    });
    const page = await openApp({ as: driver });
    await openCodeField(page);
    await enterCode(page, showcase['2.2.1'].code);
    await expect(button(page, /Airport taxi/)).toBeVisible();
    await checkpoint(page, 'amount with vehicle');

    await button(page, /Airport taxi/).click();
    await page.getByRole('radio', { name: /City taxi/ }).click();
    await button(page, 'Pay ₹200').click();
    await payAtCheckout(page);

    expect(await backend.list('purchases')).toMatchObject([{ vehicle: { label: 'City taxi' } }]);
  },
);
