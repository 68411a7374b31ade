import type { Page } from '@playwright/test';
import { showcase } from '@urjapath/dev-server/sample/index';
import { staffedShowcase } from '@urjapath/dev-server/sample/staffed';
import { vehiclePresets } from '@urjapath/domain/vehicles';
import Papa from 'papaparse';
import { createFleet, electricCab, FLEET_BILLING } from '../support/fleets';
import { checkpoint, expect, payAtCheckout, showToCamera } from '../support/journeys';
import { openTab, selectOption } from '../support/journeys/account';
import { submitDialog, test } from '../support/journeys/back-office';
import { stationCard } from '../support/journeys/booking';
import {
  button,
  deliver,
  enterCode,
  factRow,
  group,
  heading,
  openCodeField,
  shown,
} from '../support/journeys/charging';
import { downloadText } from '../support/journeys/downloads';
import { completeFleetCharge, recordFill } from '../support/journeys/fleets';
import { SMALL_PHONE } from '../support/journeys/settings';
import { openMenuEntry, textbox } from '../support/journeys/shop';

const tags = { tag: '@fleet' };
const FIRM = FLEET_BILLING.name;
const DRIVER_PHONE = '+919876500042';
const SHEET = `Kaveri Cabs: vehicles
Vehicle No.;Model;Fuel;Tank (kg);Driver
KA 01 EV 0001;Tigor EV;Electric;;98765 00042
KA-01-CN-0002;Dzire;Petrol/CNG;9,5;All
KA01DL0003;Innova;Diesel;;`;

const goBack = (page: Page) => button(page, 'Back').click();

test(
  'an owner sets up a fleet, and a driver who signs up later joins it',
  tags,
  async ({ openApp, backend }) => {
    const page = await openApp({ as: await backend.driver({ name: 'Meera Rao' }) });
    await openMenuEntry(page, 'Fleets');
    await expect(heading(page, "You aren't in a fleet yet")).toBeVisible();
    await checkpoint(page, 'fleet list empty');
    await button(page, 'Start a fleet').click();
    await textbox(page, 'GSTIN (optional)').fill(FLEET_BILLING.gstin);
    await textbox(page, 'Name or business name').fill(FIRM);
    await textbox(page, 'Billing address').fill(FLEET_BILLING.address);
    await button(page, 'Save').click();
    await button(page, 'Manage the fleet').click();
    await expect(button(page, 'Ask for credit')).toBeVisible();
    await checkpoint(page, 'fleet without credit');

    await button(page, /Drivers and managers/).click();
    await button(page, 'Invite someone').click();
    await textbox(page, 'Their name').fill('Ravi Kumar');
    await textbox(page, 'Mobile number').fill('098765 00042');
    await button(page, 'Send the invitation').click();
    await group(page, 'Ravi Kumar').getByRole('button', { name: 'Limits' }).click();
    await textbox(page, 'Per day').fill('Rs. 1,500');
    await page.getByRole('checkbox', { name: 'CNG' }).click();
    await checkpoint(page, 'fleet limits');
    await button(page, 'Save').click();
    await expect(shown(page, 'Per day ₹1,500 · CNG')).toBeVisible();
    await checkpoint(page, 'fleet members');
    await goBack(page);

    await button(page, /Vehicles/).click();
    await button(page, 'Add from a sheet').click();
    const fileChooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a CSV file').click();
    await (
      await fileChooser
    ).setFiles({ name: 'cabs.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) });
    await expect(shown(page, 'Row 5 · Diesel')).toBeVisible();
    await checkpoint(page, 'fleet import preview');
    await button(page, 'Add 2 vehicles').click();
    await button(page, 'Add a vehicle').click();
    await textbox(page, 'Vehicle name').fill('Spare WagonR');
    await page.getByRole('checkbox', { name: 'CNG' }).click();
    await textbox(page, 'Tank size (kg)').fill('9');
    await button(page, 'Save vehicle').click();
    await expect(button(page, /Spare WagonR.*All drivers/)).toBeVisible();
    await expect(button(page, /KA01EV0001.*Ravi Kumar/)).toBeVisible();
    await checkpoint(page, 'fleet vehicles');

    const driverPage = await openApp({ as: await backend.driver({ phone: DRIVER_PHONE }) });
    await openMenuEntry(driverPage, FIRM);
    await expect(button(driverPage, 'Join')).toBeVisible();
    await checkpoint(driverPage, 'fleet invitation');
    await button(driverPage, 'Join').click();
    await expect(shown(driverPage, 'Tigor EV · KA01EV0001')).toBeVisible();
  },
);

test(
  'an e-cab charges on credit in two taps, and past its limit a manager pays',
  tags,
  async ({ openApp, backend }) => {
    const { code } = showcase['2.2.1'];
    const network = backend.networks['2.2.1'];
    const fleet = await createFleet(backend);
    const driver = await fleet.addMember();
    await fleet.setLimits(driver.memberId, { dayPaise: 300_00 });
    const ownerPage = await openApp({ as: fleet.owner });
    await openMenuEntry(ownerPage, FIRM);

    const page = await openApp({ as: driver });
    showToCamera(code);
    await openTab(page, 'Scan');
    await button(page, 'Choose amount').click();
    await expect(shown(page, `Paid by ${FIRM} · KA01EV0001 · ₹300 left today`)).toBeVisible();
    await checkpoint(page, 'fleet charge amount');
    await button(page, 'Confirm ₹200').click();
    await deliver(page, network, 5);
    await expect(button(ownerPage, /Ravi Kumar.*Charging/)).toBeVisible();
    await checkpoint(ownerPage, 'fleet live');
    await button(page, 'Stop charging').click();
    await expect(heading(page, 'Receipt')).toBeVisible();
    await expect(group(ownerPage, 'Spent today')).toContainText('₹118');
    await expect(group(page, 'Refund')).toHaveCount(0);
    await checkpoint(page, 'fleet receipt');
    await button(page, 'Done').click();

    await openCodeField(page);
    await enterCode(page, code);
    await expect(shown(page, "₹182 is left of the day's limit.").first()).toBeVisible();
    await button(page, 'Ask a manager to pay').click();
    await expect(heading(page, 'Waiting for a manager')).toBeVisible();
    await checkpoint(page, 'fleet waiting for a manager');
    await button(ownerPage, /Ravi Kumar.*KA01EV0001/).click();
    await expect(button(ownerPage, 'Pay ₹200')).toBeEnabled();
    await checkpoint(ownerPage, 'fleet request');
    await button(ownerPage, 'Pay ₹200').click();
    await payAtCheckout(ownerPage);
    await button(page, 'Start charging').click();
    await deliver(page, network, 5);

    await fleet.owner.call('fleet.removeMember', {
      fleetId: fleet.fleetId,
      memberId: driver.memberId,
    });
    await button(page, 'Stop charging').click();
    await expect(group(ownerPage, 'Refund')).toContainText('₹82');
    await backend.expectBooksToBalance();
  },
);

test(
  'a CNG cab fills on credit, and the owner compares, checks and pays',
  tags,
  async ({ openApp, backend }) => {
    await backend.advanceTo('09:50');
    const stationId = staffedShowcase.fuel;
    const fleet = await createFleet(backend, { asksOdometer: true });
    const driver = await fleet.addMember();
    await completeFleetCharge(backend, fleet, driver, 5000);
    await completeFleetCharge(backend, fleet, driver, 5050);
    const admin = await backend.staff('admin');
    const { stationName, labels } = await admin.call('staff.station.labels', { stationId });

    const page = await openApp({ as: driver, preferences: { mode: 'fuel' } });
    async function finishFill(odometer: string, buttonName: RegExp) {
      await textbox(page, 'Odometer').fill(odometer);
      await button(page, buttonName).click();
      await recordFill(backend, await page.getByTestId('booking-code').innerText(), 500_00);
      await expect(heading(page, 'Booking completed')).toBeVisible();
      await goBack(page);
    }
    showToCamera(labels[0]!.content);
    await openTab(page, 'Scan');
    await textbox(page, 'Amount to prepay').fill('500');
    await button(page, 'Confirm ₹500').click();
    await expect(shown(page, 'Enter the odometer reading in kilometres.')).toBeVisible();
    await checkpoint(page, 'fleet fill without odometer');
    await finishFill('80,000', /^Confirm/);
    for (const odometer of ['80125', '80100']) {
      await stationCard(page, stationName).click();
      await finishFill(odometer, /^Fill now.*₹500/);
    }

    const ownerPage = await openApp({ as: fleet.owner });
    await openMenuEntry(ownerPage, FIRM);
    await button(ownerPage, /Running costs/).click();
    await expect(group(ownerPage, 'Tata Tigor EV · KA01EV0001')).toContainText('Cost per km₹2.36');
    await expect(group(ownerPage, 'Dzire CNG · KA01CN0002')).toContainText('Cost per km₹4');
    await checkpoint(ownerPage, 'fleet running costs');
    await selectOption(ownerPage, 'By driver');
    await expect(group(ownerPage, 'Ravi Kumar')).toContainText('₹1,736');
    await goBack(ownerPage);

    await button(ownerPage, /Flagged/).click();
    await button(ownerPage, /The odometer went back/).click();
    await expect(button(ownerPage, 'Mark as checked')).toBeVisible();
    await checkpoint(ownerPage, 'fleet flagged order');
    await button(ownerPage, 'Mark as checked').click();
    await button(ownerPage, /Invoice/).click();
    await expect(shown(ownerPage, FLEET_BILLING.address)).toBeVisible();
    for (let count = 0; count < 3; count += 1) await goBack(ownerPage);
    await expect(button(ownerPage, /Flagged/)).toHaveCount(0);

    await button(ownerPage, /Statement/).click();
    await expect(factRow(ownerPage, 'Closing balance')).toContainText('₹1,736');
    await checkpoint(ownerPage, 'fleet statement');
    const csv = await downloadText(button(ownerPage, 'Share CSV'));
    const rows = Papa.parse<Record<string, string>>(csv, { header: true }).data;
    expect(rows.map((row) => row['Buyer GSTIN'])).toEqual(Array(5).fill(FLEET_BILLING.gstin));
    const html = await downloadText(button(ownerPage, 'Share PDF'));
    expect(html.match(/<caption>/g)).toHaveLength(2);
    expect(html).toContain('₹1,736.00');

    await button(ownerPage, 'Pay what is owed').click();
    await button(ownerPage, 'Pay ₹1,736').click();
    await payAtCheckout(ownerPage);
    await expect(heading(ownerPage, 'Receipt')).toBeVisible();
    await checkpoint(ownerPage, 'fleet repayment receipt');
    expect((await fleet.readFleet()).owedPaise).toBe(0);
    await backend.expectBooksToBalance();
  },
);

test(
  'on a small phone, Confirm scrolls to a missing odometer reading',
  tags,
  async ({ openApp, backend }) => {
    const fleet = await createFleet(backend, { asksOdometer: true });
    const page = await openApp({ as: await fleet.addMember(), viewport: SMALL_PHONE });
    await openCodeField(page);
    await enterCode(page, showcase['2.2.1'].code);
    await expect(button(page, 'Confirm ₹200')).toBeEnabled();
    await expect(textbox(page, 'Odometer')).not.toBeInViewport();

    await button(page, 'Confirm ₹200').click();
    await expect(textbox(page, 'Odometer')).toBeInViewport();
    await textbox(page, 'Odometer').fill('12,000');
    await button(page, 'Confirm ₹200').click();
    await expect(button(page, 'Stop charging')).toBeVisible();
  },
);

test('a fleet scooter swaps on credit', tags, async ({ openApp, backend }) => {
  await backend.advanceTo('09:50');
  const fleet = await createFleet(backend);
  const scooter = vehiclePresets.find(({ label }) => label === '48 V swap scooter')!;
  await fleet.addVehicles({ ...electricCab, ...scooter, plate: 'KA01SW0003' });
  const { name } = await backend.read(`stations/${staffedShowcase.swap}`);

  const page = await openApp({ as: await fleet.addMember() });
  await page.getByRole('checkbox', { name: `Fits ${scooter.label}` }).click();
  await stationCard(page, name).click();
  await button(page, /^Swap now.*₹/).click();
  await expect(page.getByTestId('booking-code')).toBeVisible();
  expect((await fleet.readFleet()).reservedPaise).toBeGreaterThan(0);
});

test(
  'an admin grants credit, records a transfer and suspends a fleet',
  tags,
  async ({ openConsole, backend }) => {
    const fleet = await createFleet(backend);
    await completeFleetCharge(backend, fleet, await fleet.addMember(), 5000);
    const page = await openConsole({ as: 'admin', path: '/fleets' });
    await page.getByText(FIRM).click();
    await button(page, 'Set credit limit').click();
    await submitDialog(page, { 'Credit limit (₹)': '25,000' });
    await button(page, 'Record a transfer').click();
    await submitDialog(page, { 'Amount (₹)': '100', 'Bank reference (UTR)': 'UTR0001' });
    await button(page, 'Suspend').click();
    await submitDialog(page);
    await expect(button(page, 'Resume')).toBeVisible();
    await checkpoint(page, 'fleet in the back office');
    expect(await fleet.readFleet()).toMatchObject({
      creditLimitPaise: 25_000_00,
      owedPaise: 18_00,
      isSuspended: true,
    });
  },
);
