import type { Locator, Page } from '@playwright/test';
import { showcase, staffedShowcase } from '@urjapath/dev-server/sample/index';
import { cellAt } from '@urjapath/domain/bookings';
import { DAY, MINUTE } from '@urjapath/domain/time';
import Papa from 'papaparse';
import { checkpoint, expect, type Backend } from '../support/journeys';
import { submitDialog, test } from '../support/journeys/back-office';
import { button, factRow } from '../support/journeys/charging';
import { downloadText } from '../support/journeys/downloads';
import { SMALL_PHONE } from '../support/journeys/settings';

const PHONE = { width: 390, height: 844 };

const getButton = (parent: Page | Locator, name: string | RegExp) =>
  parent.getByRole('button', { name, exact: true });

const getFigure = (parent: Page | Locator, name: string) =>
  parent.getByRole('group', { name, exact: true });

const openPage = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('link', { name }).click();

async function downloadRows(trigger: Locator) {
  return Papa.parse(await downloadText(trigger), { header: true }).data;
}

/** Palash Fuels sells ₹1,180 of biodiesel, which is ₹1,000 plus GST. */
async function sellFuel(backend: Backend) {
  const stationId = staffedShowcase.fuel;
  const driver = await backend.driver({ vehicles: [{ kind: 'biodiesel', connectorTypes: [] }] });
  const admin = await backend.staff('admin');
  const {
    id: purchaseId,
    payment,
    reference,
  } = await driver.call('booking.buy', {
    stationId,
    wanted: { type: 'fuel', fuel: 'biodiesel', amount: { paise: 1180_00 } },
    slotStart: cellAt((await backend.now()) + 15 * MINUTE),
    slotMinutes: 15,
    vehicleId: 'vehicle-1',
    pay: { providerId: 'koyal' },
  });
  await backend.upi.pay(payment!.id);
  await backend.advance(10 * MINUTE);
  const { code } = await backend.read(`bookings/${purchaseId}`);
  await admin.call('staff.booking.redeem', { stationId, code });
  await admin.call('staff.booking.recordFill', { purchaseId, finalPaise: 1180_00 });
  return { driver, reference };
}

/** A charge that we bill at ₹118, and for which its network then claims ₹295. */
async function sendInflatedCdr(backend: Backend): Promise<void> {
  const { stationId, connectorId } = showcase['2.2.1'].spares[0]!;
  const network = backend.networks['2.2.1'];
  const guest = backend.guest();
  const order = { stationId, connectorId, amount: { paise: 200_00 }, pay: { providerId: 'koyal' } };
  const { id: purchaseId, payment } = await guest.call('charge.buy', order);
  await backend.upi.pay(payment!.id);
  await backend.settle();
  const session = (await network.sessions()).at(-1)!;
  await network.deliver(session.id, 5);
  await guest.call('charge.stop', { purchaseId });
  await backend.settle();
  await network.creditCdr(session.id);
  await network.sendCdr(session.id, 12.5);
}

test.describe('statements', { tag: '@statements' }, () => {
  test('a week’s sale is paid out, and its operator traces it', async ({
    openConsole,
    backend,
  }) => {
    await backend.advanceTo('10:00', { jobs: true });
    const admin = await openConsole({ as: 'admin', path: '/statements' });
    await getButton(admin, /All operators/).click();
    await getButton(admin, 'Palash Fuels').click();
    await getButton(admin, 'Edit terms').click();
    await submitDialog(admin, { 'Commission %': '10' });
    await checkpoint(admin, 'statements empty');
    await getButton(admin, 'Edit bank account').click();
    const bankAccount = { 'Account holder': 'Palash Fuels', IFSC: 'ZZZZ0000001' };
    await submitDialog(admin, { ...bankAccount, 'Account number': '0001 2345 6789' });
    const { reference } = await sellFuel(backend);
    await backend.advance(7 * DAY, { jobs: true });

    await openPage(admin, 'Payouts');
    await getButton(admin, 'Create bank file').click();
    await submitDialog(admin);
    expect(await downloadRows(getButton(admin, 'Download bank file'))).toMatchObject([
      { ...bankAccount, 'Account number': '000123456789', Amount: '1055.82' },
    ]);
    await getButton(admin, 'Close').click();
    await expect(getButton(admin, 'Record as paid')).toBeVisible();
    await checkpoint(admin, 'payouts with the bank');
    await getButton(admin, 'Record as paid').click();
    await submitDialog(admin, { 'Bank reference (UTR)': 'ZZZZN12345678901' });

    const operator = await openConsole({ as: 'operator', path: '/statements', viewport: PHONE });
    await expect(getFigure(operator, 'Paid to date')).toContainText('₹1,055.82');
    await checkpoint(operator, 'statements on a phone');
    await getButton(operator, /^ST-0001/).click();
    const statement = operator.getByRole('dialog');
    await expect(statement.getByText('ZZZZN12345678901')).toBeVisible();
    expect(await downloadRows(getButton(statement, 'Download CSV'))).toMatchObject([
      { Order: reference, Sales: '1180', Commission: '-100', 'GST withheld (TCS)': '-5' },
      { Date: 'Brought forward', 'Net due': '0' },
      { Date: 'Total', 'Net due': '1055.82' },
    ]);
    await getButton(statement, 'Save as PDF').click();
    const printed = await admin.context().newPage();
    await printed.setContent((await operator.locator('iframe[srcdoc]').getAttribute('srcdoc'))!);
    await expect(printed.getByRole('row', { name: /^Net due/ })).toContainText('₹1,055.82');
    await checkpoint(printed, 'printed statement');

    await getButton(statement, /^Commission/).click();
    await expect(statement.getByRole('link', { name: reference })).toBeVisible();
    await checkpoint(operator, 'statement line');
    await statement.getByRole('link', { name: reference }).click();
    await expect(operator.getByRole('dialog', { name: `Order ${reference}` })).toBeVisible();
  });

  test('an accepted difference is owed, and shows as a loss', async ({ openConsole, backend }) => {
    await backend.advanceTo('10:00', { jobs: true });
    await sendInflatedCdr(backend);
    const page = await openConsole({ as: 'admin', path: '/differences' });
    await expect(page.getByRole('row', { name: /₹295.00 ₹118.00 ₹177.00/ })).toBeVisible();
    await checkpoint(page, 'differences');
    const desktopSize = page.viewportSize()!;
    await page.setViewportSize(SMALL_PHONE);
    await expect(getButton(page, 'Reject')).toBeInViewport({ ratio: 1 });
    await checkpoint(page, 'differences on a phone');
    await page.setViewportSize(desktopSize);

    await getButton(page, 'Accept').click();
    await submitDialog(page);
    await backend.advance(10 * MINUTE, { jobs: true });

    await openPage(page, 'Platform books');
    await expect(page.getByText(/^The books balance/)).toBeVisible();
    await expect(getFigure(page, 'Written off')).toContainText('₹177');
    await expect(page.getByRole('row', { name: /Paid to the operator/ })).toContainText('₹177.00');
    await checkpoint(page, 'platform books');
    await openPage(page, 'Statements');
    await getButton(page, /^Neelkanth Charge/).click();
    await expect(getFigure(page, 'Balance')).toContainText('₹294.38');
    await checkpoint(page, 'open statement');
  });

  test('a tax invoice follows a state’s GSTIN', async ({ openConsole, openApp, backend }) => {
    await backend.advanceTo('10:00', { jobs: true });
    const page = await openConsole({ as: 'operator', path: '/tax' });
    await getButton(page, 'Add a station’s state').click();
    await page.getByLabel('Station', { exact: true }).click();
    await page.getByRole('searchbox').fill('Residency Road');
    await getButton(page, 'Search').click();
    await getButton(page, /^Palash Fuels Residency Road/).click();
    await page.getByLabel('State', { exact: true }).selectOption('Goa');
    await submitDialog(page);
    const { driver } = await sellFuel(backend);
    const app = await openApp({ as: driver });
    await app.getByRole('tab', { name: 'Orders' }).click();
    await button(app, /Residency Road/).click();
    await button(app, 'View receipt').click();
    await button(app, /^Receipt.*UR\//).click();
    await expect(factRow(app, 'GST 18%')).toContainText('₹180.00');
    await checkpoint(app, 'receipt without a GSTIN');

    await getButton(page, 'Add a GSTIN').click();
    await submitDialog(page, {
      GSTIN: '30ZZZCP0001Z1ZN',
      'Address in that state': '3 Sample Road, Panaji',
    });
    await backend.advance(10 * MINUTE, { jobs: true });

    await page.reload();
    await expect(page.getByRole('row', { name: /Tax invoice.*30ZZZCP0001Z1ZN/ })).toBeVisible();
    await checkpoint(page, 'invoices and GST');
    const supply = { 'Seller GSTIN': '30ZZZCP0001Z1ZN', 'Place of supply': '30-Goa' };
    expect(await downloadRows(getButton(page, 'GSTR-1 as CSV'))).toContainEqual(
      expect.objectContaining({ ...supply, 'Taxable value': '1000', CGST: '90' }),
    );
    expect(await downloadRows(getButton(page, 'GSTR-8 as CSV'))).toMatchObject([
      { ...supply, 'Net liable for TCS': '1000', CGST: '2.5' },
    ]);
    expect(await downloadRows(getButton(page, 'Invoice register as CSV'))).toHaveLength(3);
  });
});
