import { MINUTE } from '@urjapath/domain/time';
import {
  bookingFor,
  connectorFor,
  findReplacementStop,
  getRoutePoint,
} from '@urjapath/domain/trips';
import { checkpoint, expect, goOffline, goOnline, relaunch, test } from '../support/journeys';
import { button, deliver, factRow, group, heading, shown } from '../support/journeys/charging';
import {
  bookStop,
  breakStation,
  capturePlan,
  getField,
  getNetwork,
  getStopButton,
  movePhone,
  openTrips,
  payForStop,
  pickPlace,
  planTrip,
} from '../support/journeys/trips';

test(
  'a trip from Bengaluru to Hyderabad survives a delay and a broken booked stop, with no fee',
  { tag: '@live-trip' },
  async ({ openApp, backend }) => {
    test.slow();
    await backend.advanceTo('06:00');
    const driver = await backend.driver({ vehicles: [{ batteryKwh: 60, kwhPerKm: null }] });
    const page = await openApp({ as: driver });
    const listBookings = async () =>
      (await backend.list('bookings'))
        .filter(({ userId }) => userId === driver.userId)
        .sort((a, b) => a.createdAt - b.createdAt);
    await openTrips(page);
    await button(page, 'Start from here').click();
    await pickPlace(page, 'To', 'Hyderabad');
    const plan = await planTrip(page);
    const failed = plan.stops[0]!;

    await test.step('a stop whose bay is taken books another, at the planned time and cost', async () => {
      const { stationId, startAt } = bookingFor(failed);
      const bay = connectorFor(
        failed.station,
        await backend.list(`stations/${stationId}/connectors`),
      )!;
      const rival = await backend.driver({ vehicles: [{}] });
      await rival.call('booking.buy', {
        stationId,
        vehicleId: rival.vehicles[0]!.id,
        wanted: { type: 'charge', connectorId: bay.id },
        slotStart: startAt,
        slotMinutes: 30,
        pay: { providerId: 'koyal' },
      });
      await getStopButton(page, 1, 'Book this stop').click();
      await expect(shown(page, /^Planned arrival/)).toBeVisible();
      await expect(factRow(page, 'Cost in your plan')).toContainText(
        `₹${Math.round(failed.costPaise! / 100)}`,
      );
      await payForStop(page);
      const [booking] = await listBookings();
      expect(booking.slotStart).toBe(startAt);
      expect(booking.connector.evseKey).not.toBe(bay.evseKey);
    });

    await test.step('a booked stop says so, and cannot be bought twice', async () => {
      await bookStop(page, 2);
      await expect(getStopButton(page, 1, 'Book this stop')).toBeHidden();
      await expect(getStopButton(page, 1, /^Booked, \d+:\d+ [ap]m.*network/)).toBeVisible();
      await getStopButton(page, 1, /^Booked, /).scrollIntoViewIfNeeded();
      await checkpoint(page, 'trip stop booked');
    });

    await test.step('arrivals follow the position', async () => {
      await button(page, 'Start trip').click();
      await movePhone(page, getRoutePoint(plan, failed.atKm - 150));
      await expect(group(page, 'On your trip')).toContainText('150 km');
      await checkpoint(page, 'trip running');
    });

    await test.step('after a restart, running late moves both bookings', async () => {
      const before = await listBookings();
      await backend.advance((getRoutePoint(plan, failed.atKm - 150).minutes + 50) * MINUTE);
      await relaunch(page);
      await expect(button(page, /^Running late/)).toBeVisible();
      await checkpoint(page, 'trip bar');
      await button(page, /^Running late/).click();
      await button(page, 'Running late').click();
      await button(page, 'Move bookings').click();
      await expect(shown(page, /^Moved to /)).toHaveCount(2);
      await checkpoint(page, 'trip bookings moved');
      await button(page, 'Done').click();
      for (const [index, { slotStart }] of (await listBookings()).entries()) {
        expect(slotStart - before[index].slotStart).toBeGreaterThanOrEqual(45 * MINUTE);
      }
    });

    const offered = await capturePlan(page, async () => {
      await goOffline(page);
      await breakStation(backend, failed.station.id);
      await backend.advance(MINUTE, { jobs: true });
      await goOnline(page);
    });
    const replacement = findReplacementStop(plan, offered, failed)!;

    await test.step('a broken stop has a replacement, and offline its backup', async () => {
      await expect(group(page, 'Go here instead')).toContainText(replacement.station.name);
      await checkpoint(page, 'trip stop failed');
      await goOffline(page);
      await relaunch(page);
      await button(page, /^Stop 1 can't serve you/).click();
      await expect(group(page, 'Go here instead')).toContainText(
        `Backup: ${failed.backup!.station.name}`,
      );
      await checkpoint(page, 'trip stop failed offline');
      await goOnline(page);
    });

    await test.step('its booking cancels free and opens the new one in one action', async () => {
      await getStopButton(page, 1, /^Booked, /).click();
      await button(page, 'Cancel free and book this').scrollIntoViewIfNeeded();
      await checkpoint(page, 'trip booking failed');
      await button(page, 'Cancel free and book this').click();
      await expect(button(page, 'Continue')).toBeEnabled();
      await checkpoint(page, 'trip replacement picker');
      await payForStop(page);
      expect(await listBookings()).toMatchObject([
        { state: 'cancelled' },
        { state: 'confirmed', excused: true },
        { state: 'confirmed', stationId: replacement.station.id },
      ]);
    });

    await test.step('a charge finishes its stop, and its level updates the plan', async () => {
      const booking = (await listBookings()).at(-1);
      await backend.advance(booking.slotStart - (await backend.now()));
      await movePhone(page, replacement.station);
      await relaunch(page);
      await button(
        page,
        new RegExp(`^(On your trip|Running late).*${replacement.station.name}`),
      ).click();
      await expect(button(page, 'Open booking')).toBeVisible();
      await driver.call('booking.startCharge', { purchaseId: booking.id });
      await button(page, 'Back').click();
      await button(page, /^Charging now/).click();
      await deliver(page, getNetwork(backend, booking.connector.ocpi.networkId), 2);
      await expect
        .poll(async () => (await backend.read(`sessions/${booking.id}`)).batteryPercent)
        .not.toBeNull();
      await button(page, 'Stop charging').click();
      await expect(heading(page, 'Receipt')).toBeVisible();
      await button(page, 'Done').click();
      await button(page, /^(On your trip|Running late)/).click();
      const { batteryPercent } = await backend.read(`sessions/${booking.id}`);
      await expect(factRow(page, 'Battery now')).toContainText(`${Math.round(batteryPercent)}%`);
      await expect(shown(page, 'Behind you').first()).toBeVisible();
      await expect(shown(page, /well under your reserve/)).toBeVisible();
      await checkpoint(page, 'trip running low');
    });

    await test.step('replanning asks only for the level', async () => {
      await button(page, 'Replan from here').click();
      await getField(page, 'Battery now').fill('95');
      await checkpoint(page, 'trip replan');
      const { trip } = await capturePlan(page, () => button(page, 'Replan').click());
      expect(trip).toMatchObject({ startPercent: 95, origin: { lat: replacement.station.lat } });
      await expect(factRow(page, 'Battery now')).toContainText('95%');
    });

    await test.step('arriving ends it', async () => {
      await movePhone(page, plan.trip.destination);
      await button(page, 'Finish trip').click();
      await expect.poll(() => backend.list('tripWatches')).toEqual([]);
      const [{ id }] = await listBookings();
      const { paidPaise, refunds } = await backend.read(`purchases/${id}`);
      expect(refunds).toMatchObject([{ amountPaise: paidPaise }]);
    });
  },
);

test(
  'a CNG car is planned by its tank, and is alerted when an unbooked pump runs dry',
  { tag: '@fuel-trip' },
  async ({ openApp, backend }) => {
    test.slow();
    await backend.advanceTo('07:00');
    const driver = await backend.driver({
      vehicles: [{ kind: 'cng', label: 'Ertiga', batteryKwh: null }],
    });
    await backend.db.doc(`users/${driver.userId}`).set({ mode: 'fuel' }, { merge: true });
    const page = await openApp({ as: driver, preferences: { mode: 'fuel' } });
    await expect(page.getByRole('tab')).toHaveText([/Map/, /Trips/, /Scan/, /Orders/, /Account/]);
    await openTrips(page);
    await button(page, 'Start from here').click();
    await button(page, 'Add a via point').click();
    await pickPlace(page, 'Via 1', 'Kurnool');
    await pickPlace(page, 'To', 'Hyderabad');
    await group(page, 'Petrol reserve')
      .getByRole('button')
      .last()
      .click({ clickCount: 8, delay: 30 });
    await checkpoint(page, 'fuel trip form');
    const plan = await planTrip(page);
    const { station } = plan.stops[0]!;

    await test.step('every stop sells CNG', async () => {
      expect(new Set(plan.stops.map((stop) => stop.station.fuel))).toEqual(new Set(['cng']));
      await expect(shown(page, 'Fuel along the way')).toBeVisible();
      await expect(shown(page, 'Via Kurnool')).toBeVisible();
      await checkpoint(page, 'fuel trip plan');
    });

    await test.step('a fill books with nothing to enter', async () => {
      const index = plan.stops.findLastIndex((stop) => stop.station.bookable);
      await bookStop(page, index + 1);
      await getStopButton(page, index + 1, /^Booked, /).scrollIntoViewIfNeeded();
      await checkpoint(page, 'fuel trip stop');
      expect(await backend.list('bookings')).toContainEqual(
        expect.objectContaining({ userId: driver.userId, fuel: 'cng', tripId: expect.any(String) }),
      );
    });

    await test.step('the alert leads to a plan without the dry pump', async () => {
      await button(page, 'Start trip').click();
      await button(page, 'Back').click();
      await expect.poll(() => backend.list('tripWatches')).toHaveLength(1);
      const attendant = await backend.staff('attendant', { stationIds: [station.id] });
      await attendant.call('staff.fuel.setAvailable', {
        stationId: station.id,
        fuel: 'cng',
        available: false,
      });
      await shown(page, `${station.name} can't serve you now`).click();
      await button(page, 'Use this plan').click();
      await expect(group(page, 'Go here instead')).toBeHidden();
      await expect(group(page, 'Stop 1')).not.toContainText(station.name);
    });
  },
);
