import { showcase, staffedShowcase } from '@urjapath/dev-server/sample/index';
import { bayIds } from '@urjapath/dev-server/sample/locations';
import { cellAt } from '@urjapath/domain/bookings';
import { MINUTE } from '@urjapath/domain/time';
import { bookingFor, connectorFor } from '@urjapath/domain/trips';
import { checkpoint, expect, payAtCheckout, showToCamera, test } from '../support/journeys';
import { stationCard, tapsToCheckout } from '../support/journeys/booking';
import { button, factRow, shown } from '../support/journeys/charging';
import {
  getStopButton,
  openTrips,
  payForStop,
  pickPlace,
  planTrip,
} from '../support/journeys/trips';

const plaza = showcase['2.2.1'];
const thirdBay = bayIds(plaza.sketches[0]!, 2);

test(
  'a booking follows its driver to another bay, and on to a free one when that is taken',
  { tag: '@booking' },
  async ({ openApp, backend }) => {
    await backend.advanceTo('09:50');
    const driver = await backend.driver({ vehicles: [{}] });
    const { id, payment } = await driver.call('booking.buy', {
      stationId: plaza.stationId,
      vehicleId: driver.vehicles[0]!.id,
      wanted: { type: 'charge', connectorId: plaza.connectorId, amountPaise: 200_00 },
      slotStart: cellAt(await backend.now()) + 15 * MINUTE,
      slotMinutes: 60,
      pay: { providerId: 'koyal' },
    });
    await backend.upi.pay(payment!.id);
    await backend.settle();
    await backend.advanceTo('10:06');
    const page = await openApp({ as: driver });

    await test.step('a second booking for the same time is warned about', async () => {
      await stationCard(page, plaza.spares[0]!.stationName).click();
      await button(page, 'Book slot').click();
      await button(page, 'Continue').click();
      await expect(shown(page, 'This vehicle is already booked at that time')).toBeVisible();
      await checkpoint(page, 'overlapping booking');
      await button(page, 'Back').click();
      await page.getByRole('radio', { name: 'Tomorrow' }).click();
      await expect(page.getByRole('radio', { name: /^10:15 am/ })).toBeChecked();
      await button(page, 'Back').click();
      await button(page, 'Back').click();
    });

    await page.getByRole('tab', { name: 'Orders' }).click();
    const vehiclePath = `users/${driver.userId}/vehicles/${driver.vehicles[0]!.id}`;
    await backend.db.doc(vehiclePath).update({ plate: 'DL1RT5566' });
    await button(page, new RegExp(`${plaza.stationName}.*DL1RT5566`)).click();
    await expect(shown(page, /^Running late\? Change/)).toBeVisible();
    await checkpoint(page, 'booking, running late');
    showToCamera(thirdBay.code);
    await button(page, 'Scan charger').click();
    await expect(button(page, 'Use this charger')).toBeEnabled();
    await checkpoint(page, 'bay change');
    await button(page, 'Use this charger').click();
    await expect(shown(page, 'Start charging within')).toBeVisible();

    await backend.networks['2.2.1'].setEvse(thirdBay.locationId, thirdBay.evseUid, 'CHARGING');
    await expect(shown(page, /^A vehicle is on your charger$/)).toBeVisible();
    await button(page, 'Start charging').click();
    await expect(shown(page, /reports a vehicle on Bay 3/)).toBeVisible();
    await checkpoint(page, 'booking, plug confirmation');
    await button(page, 'No, find me a charger').click();
    await expect(shown(page, /Your new charger is Bay/)).toBeVisible();
    await checkpoint(page, 'booking, new bay');
    await button(page, 'Start charging').click();
    await expect(button(page, 'Stop charging')).toBeVisible();
    expect(await backend.read(`purchases/${id}`)).toMatchObject({ paidPaise: 200_00 });
  },
);

test(
  "a driver scans a pump's label, fills more than they prepaid, and fills again in 2 taps",
  { tag: '@fill-now' },
  async ({ openApp, backend }) => {
    await backend.advanceTo('09:50');
    const stationId = staffedShowcase.fuel;
    const admin = await backend.staff('admin');
    const { stationName, labels } = await admin.call('staff.station.labels', { stationId });
    const driver = await backend.driver({ vehicles: [{ kind: 'petrol', connectorTypes: [] }] });
    const page = await openApp({ as: driver, preferences: { mode: 'fuel' } });
    showToCamera(labels[0]!.content);
    await page.getByRole('tab', { name: 'Scan' }).click();
    await page.getByRole('textbox', { name: 'Amount to prepay' }).fill('600');
    await expect(button(page, 'Pay ₹600')).toBeEnabled();
    await checkpoint(page, 'fill now');
    await button(page, 'Pay ₹600').click();
    await payAtCheckout(page);

    const code = await page.getByTestId('booking-code').innerText();
    const { id } = await admin.call('staff.booking.redeem', { stationId, code });
    await admin.call('staff.booking.recordFill', { purchaseId: id, finalPaise: 720_00 });
    await expect(factRow(page, 'Filled')).toContainText('7.2 litres · ₹720');
    await expect(factRow(page, 'Payable at the pump')).toContainText('₹120');
    await checkpoint(page, 'fill above the prepayment');

    await button(page, 'Back').click();
    const taps = await tapsToCheckout(page, async () => {
      await stationCard(page, stationName).click();
      await expect(button(page, 'Fill now for ₹600')).toBeEnabled();
      await checkpoint(page, 'fuel station for a repeat');
      await button(page, 'Fill now for ₹600').click();
    });
    expect(taps).toBe(2);
  },
);

test(
  'a planned stop whose bay is taken gets another at the same time, and the planned cost',
  { tag: ['@booking', '@trip'] },
  async ({ openApp, backend }) => {
    await backend.advanceTo('09:00');
    const vehicles = [{ batteryKwh: 40, kwhPerKm: null }];
    const [driver, rival] = [
      await backend.driver({ vehicles }),
      await backend.driver({ vehicles }),
    ];
    const page = await openApp({ as: driver });
    await openTrips(page);
    await pickPlace(page, 'From', 'Hosur');
    await pickPlace(page, 'To', 'Chennai');
    const stop = (await planTrip(page)).stops[0]!;

    const { stationId, startAt: slotStart } = bookingFor(stop);
    const connectorsPath = `stations/${stationId}/connectors`;
    const taken = connectorFor(stop.station, await backend.list(connectorsPath))!;
    const spare = { ...taken, id: 'spare', evseKey: 'spare', label: 'Spare bay' };
    await backend.db.doc(`${connectorsPath}/${spare.id}`).set(spare);
    await rival.call('booking.buy', {
      stationId,
      vehicleId: rival.vehicles[0]!.id,
      wanted: { type: 'charge', connectorId: taken.id },
      slotStart,
      slotMinutes: 30,
      pay: { providerId: 'koyal' },
    });

    await getStopButton(page, 1, 'Book this stop').click();
    await expect(shown(page, /^Planned arrival: /)).toBeVisible();
    await checkpoint(page, 'planned stop picker');
    const cost = factRow(page, 'Cost in your plan');
    await expect(cost).toContainText(`₹${Math.round(stop.costPaise! / 100)}`);
    await cost.scrollIntoViewIfNeeded();
    await checkpoint(page, 'planned stop cost');
    await payForStop(page);
    await expect(getStopButton(page, 1, /^Booked, /)).toBeVisible();
    const booking = (await backend.list('bookings')).find(({ userId }) => userId === driver.userId);
    expect(booking.slotStart).toBe(slotStart);
  },
);
