import type { Page } from '@playwright/test';
import { showcase, staffedShowcase } from '@urjapath/dev-server/sample/index';
import { cellAt } from '@urjapath/domain/bookings';
import { MINUTE } from '@urjapath/domain/time';
import {
  checkpoint,
  expect,
  goOffline,
  goOnline,
  payAtCheckout,
  relaunch,
  showToCamera,
  test,
} from '../support/journeys';
import { verifyPhone } from '../support/journeys/account';
import { stationCard, tapsToCheckout } from '../support/journeys/booking';
import { button, deliver, factRow, group, shown } from '../support/journeys/charging';

const plaza = showcase['2.2.1'];

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const time = (page: Page, start: string) =>
  page.getByRole('radio', { name: new RegExp(`^${start}`) });
const visible = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

async function openFromOrders(page: Page, station: string) {
  await page.getByRole('tab', { name: 'Orders' }).click();
  await button(page, new RegExp(station)).click();
}

test(
  'a guest signs in to book a charger, checks in by scanning and charges on that one payment',
  { tag: ['@booking', '@check-03'] },
  async ({ openApp, backend }) => {
    test.slow();
    await backend.advanceTo('08:02');
    const me = await backend.driver({ vehicles: [{}] });
    const page = await openApp({ timezoneId: 'America/Los_Angeles' });
    await stationCard(page, plaza.stationName).click();
    await expect(button(page, 'Book slot')).toBeEnabled();
    await checkpoint(page, 'bookable station');
    await page.getByRole('radio', { name: /Bay 2/ }).click();
    await button(page, 'Book slot').click();
    await verifyPhone(page, backend, me.phone!);
    await button(page, /Bay 2.*Change/).click();
    await page.getByRole('radio', { name: /Bay 1/ }).click();

    await test.step('the picker has every default, in India time', async () => {
      await expect(time(page, '8:15 am')).toBeChecked();
      await expect(field(page, 'Amount to prepay')).toHaveValue('590');
      const rival = await backend.driver({ vehicles: [{}] });
      await rival.call('booking.buy', {
        stationId: plaza.stationId,
        vehicleId: rival.vehicles[0]!.id,
        wanted: { type: 'charge', connectorId: plaza.connectorId },
        slotStart: cellAt(await backend.now()) + 75 * MINUTE,
        slotMinutes: 15,
        pay: { providerId: 'koyal' },
      });
      await expect(time(page, '9:15 am · Booked')).toBeDisabled();
      await checkpoint(page, 'slot picker');

      await time(page, '10:00 am').click();
      await field(page, 'Amount to prepay').fill('20');
      await expect(button(page, 'Continue')).toBeDisabled();
      await field(page, 'Amount to prepay').fill('Rs. 200');
      await expect(shown(page, '₹20 + GST = ₹23.60/kWh')).toBeVisible();
      await checkpoint(page, 'charging estimate');
      await button(page, 'Continue').click();
      await expect(button(page, 'Pay ₹200')).toBeEnabled();
      await checkpoint(page, 'confirm booking');
      await button(page, 'Pay ₹200').click();
      await payAtCheckout(page);
      await expect(shown(page, "You're booked")).toBeVisible();
      await checkpoint(page, 'booked');
    });

    await test.step('the code shows offline', async () => {
      const code = await visible(page, 'booking-code').innerText();
      await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(code);
      await relaunch(page);
      await page.getByRole('tab', { name: 'Orders' }).click();
      await expect(button(page, new RegExp(plaza.stationName))).toBeVisible();
      await goOffline(page);
      await button(page, new RegExp(plaza.stationName)).click();
      await expect(visible(page, 'booking-code')).toHaveText(code);
      await expect(button(page, 'Check in')).toBeDisabled();
      await checkpoint(page, 'booking offline');
      await goOnline(page);
    });

    await test.step('a scan checks in, and charging needs no more money', async () => {
      await relaunch(page, () => backend.advanceTo('09:55'));
      await openFromOrders(page, plaza.stationName);
      await expect(shown(page, 'The network is holding this charger')).toBeVisible();
      await expect(button(page, 'Check in')).toBeEnabled();
      await checkpoint(page, 'booking');
      showToCamera(plaza.code);
      await button(page, 'Scan charger').click();
      await button(page, /^Open.*booking$/).click();
      await button(page, 'Start charging').click();
      await deliver(page, backend.networks['2.2.1'], 5);
      await button(page, 'Stop charging').click();
      await expect(visible(page, 'bill-total')).toContainText('₹118');
      await expect(factRow(page, 'Slot')).toContainText('10:00 am – 10:30 am');
      await checkpoint(page, 'booking receipt');
    });

    const mine = (await backend.list('purchases')).filter(({ userId }) => userId === me.userId);
    expect(mine).toMatchObject([{ paidPaise: 200_00, refundedPaise: 82_00 }]);
    await backend.expectBooksToBalance();
  },
);

test(
  'a driver adds a vehicle first, books petrol with parking and gets back what was not filled',
  { tag: ['@booking', '@check-02'] },
  async ({ openApp, backend }) => {
    await backend.advanceTo('09:50');
    const stationId = staffedShowcase.fuel;
    const page = await openApp({ preferences: { mode: 'fuel' } });
    await page.getByRole('tab', { name: 'Account' }).click();
    await button(page, 'Sign in').click();
    await verifyPhone(page, backend, (await backend.driver()).phone!);
    await page.getByRole('tab', { name: 'Map' }).click();
    await stationCard(page, 'Palash Fuels Residency Road').click();
    await button(page, 'Book slot').click();

    await expect(shown(page, 'Add a vehicle first')).toBeVisible();
    await button(page, 'Add a vehicle').click();
    await field(page, 'Vehicle name').fill('City car');
    await page.getByRole('checkbox', { name: 'CNG' }).or(time(page, 'CNG')).click();
    await field(page, 'Number plate').fill('ka 05 mn 4321');
    await button(page, 'Save vehicle').click();

    await page.getByRole('radio', { name: /Petrol.*₹100/ }).click();
    await time(page, '10:00 am').click();
    await checkpoint(page, 'slot picker, fuel');
    await page.getByRole('switch', { name: /Add parking/ }).click();
    await page.getByRole('radio', { name: 'Litres' }).click();
    await expect(visible(page, 'bill-total')).toContainText('₹530');
    await checkpoint(page, 'fuel estimate');
    await button(page, 'Continue').click();
    await button(page, 'Pay ₹530').click();
    await payAtCheckout(page);
    await button(page, 'View booking').click();
    await button(page, 'Check in').click();
    await expect(
      shown(page, 'Show your code to the attendant when it is your turn.'),
    ).toBeVisible();
    await checkpoint(page, 'checked in for fuel');

    const attendant = await backend.staff('attendant', { stationIds: [stationId] });
    const code = await visible(page, 'booking-code').innerText();
    const { id, ...seen } = await attendant.call('staff.booking.redeem', { stationId, code });
    expect(seen).toMatchObject({ plate: 'KA05MN4321', fill: { limitPaise: 500_00 } });
    await attendant.call('staff.booking.recordFill', { purchaseId: id, finalPaise: 420_00 });
    await expect(shown(page, 'Booking completed')).toBeVisible();
    await checkpoint(page, 'completed booking');
    await button(page, 'View receipt').click();
    await expect(factRow(page, 'Booking code')).toContainText(code);
    await expect(visible(page, 'bill-total')).toContainText('₹450');
    await expect(shown(page, /₹80/).first()).toBeVisible();

    await button(page, 'Done').click();
    const taps = await tapsToCheckout(page, async () => {
      await button(page, 'Book again').click();
      await expect(factRow(page, 'Time')).toContainText('10:00 am');
      await checkpoint(page, 'book again');
      await button(page, 'Pay ₹530').click();
    });
    expect(taps).toBe(2);
    await backend.expectBooksToBalance();
  },
);

test(
  'a returning driver reaches checkout in 4 taps, and the slot is free again after 10 unpaid minutes',
  { tag: ['@booking', '@check-04'] },
  async ({ openApp, backend }) => {
    await backend.advanceTo('08:00');
    const page = await openApp({ as: await backend.driver({ vehicles: [{}] }) });
    const taps = await tapsToCheckout(page, async () => {
      await stationCard(page, plaza.stationName).click();
      await button(page, 'Book slot').click();
      await button(page, 'Continue').click();
      await button(page, 'Pay ₹590').click();
    });
    expect(taps).toBe(4);

    const other = await openApp({ as: await backend.driver({ vehicles: [{}] }) });
    await stationCard(other, plaza.stationName).click();
    await button(other, 'Book slot').click();
    await expect(time(other, '8:30 am · Booked')).toBeDisabled();
    await backend.advance(10 * MINUTE);
    await expect(time(other, '8:30 am')).toBeEnabled();
    await expect(button(page, 'Start again')).toBeVisible();
    await other.close();

    await button(page, 'Start again').click();
    for (let screens = 3; screens > 0; screens -= 1) await button(page, 'Back').click();
    await page.getByRole('tab', { name: 'Orders' }).click();
    await page.getByRole('radio', { name: /Past/ }).click();
    await button(page, /Expired/).click();
    await expect(shown(page, 'Booking expired')).toBeVisible();
    await checkpoint(page, 'expired booking');
  },
);

test(
  'a booking is moved once, then cancelled 2 hours ahead for a full refund',
  { tag: ['@booking', '@check-12'] },
  async ({ openApp, backend }) => {
    await backend.advanceTo('08:00');
    const me = await backend.driver({ vehicles: [{}] });
    const ten = cellAt(await backend.now()) + 120 * MINUTE;
    async function book(slotStart: number) {
      const { id, payment } = await me.call('booking.buy', {
        stationId: plaza.stationId,
        vehicleId: me.vehicles[0]!.id,
        wanted: { type: 'charge', connectorId: plaza.connectorId, amountPaise: 300_00 },
        slotStart,
        slotMinutes: 30,
        pay: { providerId: 'koyal' },
      });
      await backend.upi.pay(payment!.id);
      await backend.settle();
      return id;
    }

    const id = await book(ten + 60 * MINUTE);
    const page = await openApp({ as: me });
    await openFromOrders(page, plaza.stationName);
    await button(page, 'Change time').click();
    await button(page, 'Show more times').click();
    await time(page, '10:00 am').click();
    await checkpoint(page, 'move booking');
    await button(page, 'Move booking').click();
    await expect(button(page, 'Cancel booking')).toBeVisible();
    await expect(shown(page, 'Today · 10:00 am – 10:30 am')).toBeVisible();
    await expect(button(page, 'Change time')).toBeHidden();

    await button(page, 'Cancel booking').click();
    await expect(visible(page, 'cancel-refund')).toContainText('₹300');
    await checkpoint(page, 'cancel sheet');
    await button(page, 'Cancel and refund ₹300').click();
    await expect(shown(page, 'Booking cancelled')).toBeVisible();
    await checkpoint(page, 'cancelled booking');
    expect(await backend.read(`bookings/${id}`)).toMatchObject({ state: 'cancelled' });
    expect(await backend.read(`purchases/${id}`)).toMatchObject({ refundedPaise: 300_00 });

    await test.step('a refund that changes is asked about, and a breakdown restores it', async () => {
      await book(ten);
      await relaunch(page);
      await openFromOrders(page, `Confirmed.*${plaza.stationName}`);
      await button(page, 'Cancel booking').click();
      await expect(visible(page, 'cancel-refund')).toContainText('₹300');
      await backend.advanceTo('09:00');
      await button(page, 'Cancel and refund ₹300').click();
      await expect(button(page, 'Cancel and refund ₹150')).toBeVisible();
      await checkpoint(page, 'changed refund');
      await button(page, 'Keep booking').click();

      await backend.networks['2.2.1'].setEvse(plaza.locationId, plaza.evseUid, 'OUTOFORDER');
      await shown(page, 'Your charger is out of order').scrollIntoViewIfNeeded();
      await checkpoint(page, 'booking, broken charger');
      await button(page, 'Cancel free').click();
      await button(page, 'Cancel and refund ₹300').click();
      await expect(shown(page, 'Booking cancelled')).toBeVisible();
    });
    await backend.expectBooksToBalance();
  },
);

test(
  'a parking booking with no check-in becomes a no-show that keeps 20%',
  { tag: '@booking' },
  async ({ openApp, backend }) => {
    await backend.advanceTo('09:50');
    const driver = await backend.driver({ vehicles: [{}] });
    const page = await openApp({ as: driver });
    await page.getByRole('radio', { name: 'Fuel' }).click();
    await stationCard(page, 'Palash Fuels Residency Road').click();
    await button(page, 'Book parking only').click();
    await time(page, '10:00 am').click();
    await checkpoint(page, 'parking picker');
    await button(page, 'Continue').click();
    await button(page, 'Pay ₹30').click();
    await payAtCheckout(page);
    await button(page, 'View booking').click();

    await backend.advanceTo('10:16');

    await expect(group(page, 'Refund')).toContainText('₹24');
    expect(await backend.list('bookings')).toMatchObject([{ type: 'parking', state: 'no_show' }]);
    await checkpoint(page, 'no-show');
  },
);
