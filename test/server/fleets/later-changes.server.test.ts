import { DAY, HOUR, istClock } from '@urjapath/domain/time';
import { erasure } from '@urjapath/functions/privacy/deletion';
import { describe, expect, test } from 'vitest';
import { refusalOf } from '../../support/bookings';
import { createFleetWorld } from './world';

const { world, setUpFleet, pump } = createFleetWorld();
const getUpiChoice = () => ({ providerId: world().upi.id });

describe('a booking on credit', () => {
  async function setUpBookings() {
    const { driver, cngCabId, onCredit, setLimits } = await setUpFleet();
    await setLimits(driver.memberId, { dayPaise: 500_00 });
    const site = await pump();
    const order = { vehicleId: cngCabId, pay: onCredit, tripId: 'trip-1' };
    const book = async (delay: number) =>
      (await site.buy({ ...order, slotStart: site.slotStart + delay }, driver)).id;
    const move = (purchaseId: string, delay: number) =>
      driver.call('booking.move', { purchaseId, slotStart: site.slotStart + delay });
    return { driver, site, setLimits, book, move };
  }

  test('cannot move to a day whose limit is used', async () => {
    const { book, move } = await setUpBookings();
    await book(0);
    expect(await refusalOf(move(await book(DAY), 0))).toBe('fleet_day_limit');
  });

  test('counts only towards the day that it has moved to', async () => {
    const { book, move } = await setUpBookings();
    await move(await book(DAY), 0);
    const outcomes = [await refusalOf(book(3 * HOUR)), await refusalOf(book(DAY))];
    expect(outcomes).toEqual(['fleet_day_limit', 'won']);
  });

  test('cannot move outside the allowed hours', async () => {
    const { driver, site, setLimits, book, move } = await setUpBookings();
    const from = istClock(site.slotStart).hour();
    await setLimits(driver.memberId, { hours: { from, to: from + 1 } });
    expect(await refusalOf(move(await book(0), HOUR))).toBe('fleet_hours_limit');
  });

  test("stays where it is if an earlier stop of its trip has taken the day's limit", async () => {
    const { driver, site, book } = await setUpBookings();
    const purchaseIds = [await book(DAY), await book(2 * DAY)];
    const moves = purchaseIds.map((purchaseId) => ({ purchaseId, arriveAt: site.slotStart }));
    const { unmoved } = await driver.call('booking.moveTrip', { tripId: 'trip-1', moves });
    expect(unmoved).toMatchObject([{ purchaseId: purchaseIds[1], code: 'fleet_day_limit' }]);
  });

  test('that the station fails tells its driver of no refund', async () => {
    const { driver, site, book } = await setUpBookings();
    const input = { purchaseId: await book(0), failure: 'broken' } as const;
    await (await site.attendant()).call('staff.booking.fail', input);
    const alerts = await world().list(`users/${driver.userId}/alerts`);
    expect(alerts.find(({ code }) => code === 'booking_failed').values.refundPaise).toBe(0);
  });
});

describe("a manager's payment", () => {
  async function requestPayment() {
    const fleet = await setUpFleet({ creditLimitPaise: 0 });
    const { id: purchaseId } = await fleet.buyCharge({ pay: fleet.askManager });
    const input = { purchaseId, pay: getUpiChoice() };
    return {
      ...fleet,
      purchaseId,
      openCheckout: () => fleet.owner.call('fleet.payOrder', input),
      payAsDriver: async () => world().pay(await fleet.driver.call('purchase.pay', input)),
    };
  }

  test("that lands after the driver's own is not shown as the driver's refund", async () => {
    const { openCheckout, payAsDriver } = await requestPayment();
    const checkout = await openCheckout();
    await payAsDriver();
    expect((await world().pay(checkout)).refunds).toMatchObject([{ isForFleet: true }]);
  });

  test('is refused once another driver has the charger', async () => {
    const { buyCharge, openCheckout } = await requestPayment();
    const order = { vehicleId: undefined, pay: getUpiChoice() };
    await world().pay(await buyCharge(order, await world().driver()));
    expect(await refusalOf(openCheckout())).toBe('charger_busy');
  });

  test('shows staff which fleet paid', async () => {
    const { purchaseId, openCheckout } = await requestPayment();
    await world().pay(await openCheckout());
    const detail = await (await world().staff('admin')).call('staff.order.get', { purchaseId });
    expect(detail.fleetPayer).toEqual({ name: 'Kaveri Cabs', source: 'manager' });
  });

  test("starts nothing once the driver's deletion has refunded it", async () => {
    const { driver, purchaseId, openCheckout } = await requestPayment();
    await world().pay(await openCheckout());
    await driver.call('privacy.requestDeletion', {});
    await world().db.doc(`deletions/${driver.userId}`).update({ dueAt: world().now() });
    await erasure.advance(world().server, driver.userId);
    expect((await driver.call('charge.confirmStart', { purchaseId })).status).toBe('failed');
  });
});
