import type { Page } from '@playwright/test';
import { MINUTE } from '@urjapath/domain/time';
import type { TripPlan } from '@urjapath/domain/trips';
import { vehiclePresets } from '@urjapath/domain/vehicles';
import { checkpoint, expect, goOffline, payAtCheckout, relaunch, test } from '../support/journeys';
import { button, shown } from '../support/journeys/charging';

const scooter = vehiclePresets.find(({ label }) => label === '48 V swap scooter')!;

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const openTrips = (page: Page) => page.getByRole('tab', { name: 'Trips' }).click();
const bookFirstStop = (page: Page) =>
  group(page, 'Stop 1').getByRole('button', { name: 'Book this stop' });

async function pickTown(page: Page, end: 'From' | 'To', town: string) {
  await field(page, end).fill(town);
  await group(page, 'Places').getByRole('button').first().click();
}

async function planTrip(page: Page): Promise<TripPlan> {
  const reply = page.waitForResponse(
    (response) => response.url().endsWith('/trip.plan') && response.request().method() === 'POST',
  );
  await button(page, 'Plan trip').click();
  return (await (await reply).json()).result.plan;
}

test(
  'a 300 km trip on 40 kWh, from 80% and keeping 20%, has a stop that can be booked and seen offline',
  { tag: ['@trip', '@check-10'] },
  async ({ openApp, backend }) => {
    test.slow();
    const driver = await backend.driver({ vehicles: [{ batteryKwh: 40, kwhPerKm: null }] });
    const page = await openApp({ as: driver });
    await openTrips(page);
    await expect(button(page, 'Plan trip')).toBeDisabled();
    await pickTown(page, 'From', 'Hosur');
    await pickTown(page, 'To', 'Chennai');
    await expect(group(page, 'Starting charge')).toContainText('80%');
    await expect(group(page, 'Minimum charge')).toContainText('20%');
    await checkpoint(page, 'trip form');
    await button(page, /^Departure/).click();
    await page.getByRole('checkbox', { name: 'Tomorrow' }).click();
    await checkpoint(page, 'trip departure');
    await page.getByRole('checkbox', { name: '7:00 am' }).click();
    const { stops, end } = await planTrip(page);
    const stop = stops[0]!;

    expect(Math.abs(end.atKm - 300)).toBeLessThan(10);
    await expect(
      page.getByRole('img', { name: /starts at 80%, is never under 20%/ }),
    ).toBeVisible();
    await expect(shown(page, 'Leave with 80% · Tomorrow, 7:00 am')).toBeVisible();
    await expect(shown(page, 'Roads: Urjapath sample data')).toBeVisible();
    await checkpoint(page, 'trip plan');
    await expect(group(page, 'Stop 1')).toContainText(stop.station.name);
    await expect(group(page, 'Stop 1')).toContainText(/\d+ min.*₹\d+.*Backup: /);
    await group(page, 'Stop 1').scrollIntoViewIfNeeded();
    await checkpoint(page, 'trip stop');

    await test.step('stations along the route open', async () => {
      await button(page, /Stations along the route/).click();
      await expect(button(page, /After \d+ km.*Stop 1/)).toBeVisible();
      await checkpoint(page, 'route stations');
      await button(page, /After \d+ km.*Stop 1/).click();
      await expect(button(page, 'Book slot')).toBeVisible();
      await button(page, 'Back').click();
      await button(page, 'Back').click();
    });

    await test.step('the stop books with nothing to fill in', async () => {
      await button(page, 'Save this trip').click();
      await expect(button(page, /^Remove Hosur to Chennai/)).toBeVisible();
      await bookFirstStop(page).click();
      await button(page, 'Continue').click();
      await button(page, /^Pay ₹/).click();
      await payAtCheckout(page);
      await expect(shown(page, "You're booked")).toBeVisible();
      const booking = (await backend.list('bookings')).find(
        ({ userId }) => userId === driver.userId,
      );
      expect(booking.stationId).toBe(stop.station.id);
      expect(Math.abs(booking.slotStart - stop.arriveAt)).toBeLessThan(15 * MINUTE);
      expect(booking.slotMinutes).toBeGreaterThanOrEqual(stop.minutes);
      const purchase = await backend.read(`purchases/${booking.id}`);
      expect(purchase.paidPaise).toBeGreaterThan(stop.costPaise!);
    });

    await test.step('the plan opens offline, after a restart', async () => {
      await goOffline(page);
      await relaunch(page);
      await openTrips(page);
      await expect(shown(page, 'Needs connection')).toBeVisible();
      await button(page, 'Saved trips').click();
      await checkpoint(page, 'saved trips');
      await button(page, /Start at 80%/).click();
      await expect(field(page, 'To')).toHaveValue('Chennai');
      await button(page, /Last plan/).click();
      await expect(group(page, 'Stop 1')).toContainText(stop.station.name);
      await expect(bookFirstStop(page)).toBeDisabled();
      await shown(page, 'Your minimum, 20%').scrollIntoViewIfNeeded();
      await checkpoint(page, 'trip plan offline');
    });
  },
);

test(
  'a scooter gets swap stops, and is told why other trips are impossible',
  { tag: '@trip' },
  async ({ openApp, backend }) => {
    test.slow();
    // Some swap stations close overnight.
    await backend.advanceTo('09:00');
    const page = await openApp({ as: await backend.driver({ vehicles: [scooter] }), webGl: true });
    await openTrips(page);
    await button(page, 'Start from here').click();

    await pickTown(page, 'To', 'Port Blair');
    await button(page, 'Plan trip').click();
    await expect(shown(page, /no road between .* and (Port Blair|Sri Vijaya Puram)/)).toBeVisible();
    await checkpoint(page, 'trip with no road');
    await button(page, 'Change the trip').click();

    await pickTown(page, 'To', 'Vellore');
    await button(page, 'Plan trip').click();
    await expect(
      shown(page, /No working station fits your vehicle between Jugnu .* and Vellore/),
    ).toBeVisible();
    await expect(group(page, 'Your range')).toContainText('45 km');
    await checkpoint(page, 'trip beyond range');
    await button(page, 'Change the trip').click();

    await pickTown(page, 'To', 'Mysore');
    const { stops } = await planTrip(page);
    expect(stops.length).toBeGreaterThanOrEqual(3);
    await expect(shown(page, /^Stop \d · Battery swap$/)).toHaveCount(stops.length);
    await checkpoint(page, 'trip with swaps');
    await bookFirstStop(page).click();
    await button(page, 'Continue').click();
    await expect(button(page, 'Pay ₹90')).toBeEnabled();
  },
);
