import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { inRepository } from '@urjapath/dev-server/launch/paths';
import { MINUTE } from '@urjapath/domain/time';
import { vehiclePresets } from '@urjapath/domain/vehicles';
import { checkpoint, expect, goOffline, payAtCheckout, relaunch, test } from '../support/journeys';
import { button, group, shown } from '../support/journeys/charging';
import {
  capturePlan,
  getField,
  getStopButton,
  openTrips,
  pickPlace,
  planTrip,
} from '../support/journeys/trips';

const scooter = vehiclePresets.find(({ label }) => label === '48 V swap scooter')!;

const bookFirstStop = (page: Page) => getStopButton(page, 1, 'Book this stop');

test(
  'a 300 km trip on 40 kWh, from 80% and keeping 20%, has a stop that can be booked and seen offline',
  { tag: ['@trip', '@check-10'] },
  async ({ openApp, backend }) => {
    test.slow();
    const driver = await backend.driver({ vehicles: [{ batteryKwh: 40, kwhPerKm: null }] });
    const page = await openApp({ as: driver });
    await openTrips(page);
    await expect(button(page, 'Plan trip')).toBeDisabled();
    await pickPlace(page, 'From', 'Hosur');
    await pickPlace(page, 'To', 'Chennai');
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
      await expect(getField(page, 'To')).toHaveValue('Chennai');
      await button(page, /Last plan/).click();
      await expect(group(page, 'Stop 1')).toContainText(stop.station.name);
      await expect(getStopButton(page, 1, /^Booked, /)).toBeVisible();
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

    await button(page, 'To: choose on the map').click();
    await expect(async () => {
      await page
        .getByRole('dialog')
        .locator('canvas')
        .click({ position: { x: 80, y: 120 } });
      await expect(button(page, 'Use this point')).toBeEnabled({ timeout: 1000 });
    }).toPass();
    await checkpoint(page, 'trip map point');
    await button(page, 'Use this point').click();
    await expect(getField(page, 'To')).toHaveValue(/^Map point 1[23]\.\d\d, 77\.\d\d$/);

    await pickPlace(page, 'To', 'Port Blair');
    await button(page, 'Plan trip').click();
    await expect(shown(page, /no road between .* and (Port Blair|Sri Vijaya Puram)/)).toBeVisible();
    await checkpoint(page, 'trip with no road');
    await button(page, 'Change the trip').click();

    await pickPlace(page, 'To', 'Vellore');
    await button(page, 'Plan trip').click();
    await expect(
      shown(page, /No working station fits your vehicle between Jugnu .* and Vellore/),
    ).toBeVisible();
    await expect(group(page, 'Your range')).toContainText('45 km');
    await checkpoint(page, 'trip beyond range');
    await button(page, 'Change the trip').click();

    await pickPlace(page, 'To', 'Mysore');
    const { stops } = await planTrip(page);
    expect(stops.length).toBeGreaterThanOrEqual(3);
    await expect(shown(page, /^Stop \d · Battery swap$/)).toHaveCount(stops.length);
    await checkpoint(page, 'trip with swaps');
    await bookFirstStop(page).click();
    await button(page, 'Continue').click();
    await expect(button(page, 'Pay ₹90')).toBeEnabled();
  },
);

test(
  'a plan and a saved trip from release 1.0.0 open, and stops can be changed',
  { tag: '@trip' },
  async ({ openApp, backend }) => {
    test.slow();
    const driver = await backend.driver({
      vehicles: [scooter, { label: 'Nexon', batteryKwh: 45 }],
    });
    // In the format of release 1.0.0, without any options.
    await backend.db.doc(`users/${driver.userId}/trips/old`).set({
      id: 'old',
      origin: { name: 'Bengaluru', lat: 12.97, lng: 77.59 },
      destination: { name: 'Hyderabad', lat: 17.39, lng: 78.48 },
      vehicleId: 'sold',
      startPercent: 90,
      minPercent: 15,
      marginPercent: 10,
      savedAt: 1,
    });
    const page = await openApp({ as: driver });

    await test.step('the released plan opens', async () => {
      const lastPlan = readFileSync(inRepository('test/support/trips/released-plan.json'), 'utf8');
      const slice = JSON.stringify({ lastPlan, _persist: '{"version":1,"rehydrated":true}' });
      await openTrips(page);
      await expect(button(page, 'Saved trips')).toBeVisible();
      await page.evaluate((value) => localStorage.setItem('persist:trips', value), slice);
      await relaunch(page);
      await openTrips(page);
      await button(page, /Last plan/).click();
      await expect(group(page, 'Stop 1')).toContainText(
        /Half Way.*Backup: Spare.*before this stop/,
      );
      await button(page, 'Back').click();
    });

    await button(page, 'Saved trips').click();
    await button(page, /Start at 90%/).click();
    await expect(button(page, 'Plan trip')).toBeDisabled();
    await checkpoint(page, 'trip vehicle gone');
    await page.getByRole('radio', { name: /Nexon/ }).click();
    await group(page, 'Longest drive')
      .getByRole('button')
      .last()
      .click({ clickCount: 3, delay: 30 });
    await button(page, /^Departure/).click();
    const choices = page.getByRole('dialog').getByRole('checkbox');
    await choices
      .filter({ hasNotText: /\d:\d\d/ })
      .last()
      .click();
    await choices.last().click();
    const { stops, end } = await planTrip(page);
    await expect(group(page, 'Stop 2')).toContainText('Booking opens on');
    expect(Math.max(...[...stops, end].map(({ leg }) => leg.minutes))).toBeLessThanOrEqual(180);

    await test.step('the cheapest plan is beside the fastest', async () => {
      await page.getByRole('radio', { name: /^Cheapest/ }).check();
      await checkpoint(page, 'trip choices');
      await page.getByRole('radio', { name: /^Fastest/ }).check();
    });

    await test.step('an avoided stop leaves the plan', async () => {
      const next = await capturePlan(page, () => getStopButton(page, 1, 'Avoid this stop').click());
      expect(next.stops.map(({ station }) => station.id)).not.toContain(stops[0]!.station.id);
      await expect(group(page, 'Stop 1')).toContainText(next.stops[0]!.station.name);
    });

    await test.step('a station along the route takes the place of a stop', async () => {
      await button(page, /Stations along the route/).click();
      await expect(button(page, /After \d+ km/).first()).toBeVisible();
      const next = await capturePlan(page, () =>
        button(page, 'Charge here instead').first().click(),
      );
      expect(next.stops.map(({ station }) => station.id)).toContain(
        next.trip.requiredStops[0]!.stationId,
      );
      await expect(button(page, 'Start trip')).toBeVisible();
    });
  },
);
