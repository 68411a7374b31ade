import { DAY, HOUR, istDate, istMidnight, MINUTE } from '@urjapath/domain/time';
import { reviewBookings } from '@urjapath/functions/bookings/trouble';
import { Work } from '@urjapath/functions/core/work';
import { describe, expect, onTestFinished, test } from 'vitest';
import { bookingWorld, refusalOf } from '../../support/bookings';
import { officeHours } from '../../support/locations';

const { world, charger, pump, reach } = bookingWorld({ networks: ['2.2.1', '2.3.0'] });
const refundedInFull = { status: 'failed', keptPaise: 0, refundedPaise: 200_00 };

function withFault({ network }: ReturnType<typeof charger>, fault: string) {
  network.setFaults({ [fault]: true });
  onTestFinished(() => network.setFaults({ [fault]: false }));
}

test('a booking leads into its session with no second payment', async () => {
  const site = charger();
  await site.change({ parking: { feePaise: 30_00, capacity: 5 } });
  const { purchaseId, driver, ...booked } = await site.book({ parking: true, slotMinutes: 15 });
  await reach(site.slotStart - 10 * MINUTE - 1);
  expect((await booked.booking()).networkHold).toBe('later');
  await reach(site.slotStart - 10 * MINUTE);
  expect((await booked.booking()).networkHold).toBe('held');
  expect(await refusalOf(site.walkUp(world().guest()))).toBe('charger_reserved');
  const { offers } = await driver.call('charge.lookUp', { code: site.code });
  expect(offers).toMatchObject([{ bookingId: purchaseId }]);

  await reach(site.slotStart + 15 * MINUTE - 1);
  await booked.start();
  await reach(site.slotStart + 16 * MINUTE);
  expect(await world().read(`sessions/${purchaseId}`)).toMatchObject({
    status: 'active',
    prepaidPaise: 200_00,
  });
  expect(await refusalOf(booked.refund())).toBe('booking_in_service');
  await site.network.deliver(site.atNetwork().id, 5);
  await driver.call('charge.stop', { purchaseId });
  await world().settle();
  expect(await booked.purchase()).toMatchObject({
    status: 'completed',
    paidPaise: 230_00,
    keptPaise: 148_00,
    refundedPaise: 82_00,
  });
  expect((await booked.booking()).state).toBe('completed');
  expect(await refusalOf(site.walkUp(world().guest()))).toBe('won');
});

test('a driver who checked in is not asked for money after the slot has ended', async () => {
  const site = charger();
  const booked = await site.book();
  await reach(site.slotStart);
  await booked.checkIn();
  await reach(site.slotStart + HOUR);
  const { offers } = await booked.driver.call('charge.lookUp', { code: site.code });
  expect(offers).toMatchObject([{ bookingId: booked.purchaseId }]);
  await booked.start();
  expect((await booked.purchase()).status).toBe('charging');
  await site.network.end(site.atNetwork().id);
});

test("an early driver cannot start in the previous driver's slot", async () => {
  const site = charger();
  const first = await site.book();
  const next = await site.book({ slotStart: site.slotStart + 30 * MINUTE });
  await reach(site.slotStart);
  await first.checkIn();
  await reach(site.slotStart + 20 * MINUTE);
  expect(await refusalOf(next.start())).toBe('charger_not_free_yet');
  expect(await next.booking()).toMatchObject({ excused: false, networkHold: 'later' });
  await first.cancel(100_00);
  await reach(site.slotStart + 30 * MINUTE);
  expect((await next.booking()).networkHold).toBe('held');
});

describe("the network's hold", () => {
  test('is made at payment where the network takes bookings, and follows a move', async () => {
    const site = charger('2.3.0');
    const booked = await site.book();
    expect((await booked.booking()).networkHold).toBe('held');
    await booked.move(site.slotStart + HOUR);
    await world().settle();
    expect((await booked.booking()).networkHold).toBe('held');
    expect((await (await site.book()).booking()).networkHold).toBe('held');

    await site.network.cancelHolds(site.locationId, site.evseUid);
    expect(await booked.booking()).toMatchObject({ networkHold: 'later', excused: true });
    expect(await booked.alerts('reliability')).toEqual(['booking_hold_lost']);
  });

  test('is not claimed when refused, and our own walk-ups are still turned away', async () => {
    const site = charger();
    withFault(site, 'rejectHolds');
    const booked = await site.book();
    await reach(site.slotStart - 10 * MINUTE);
    expect(await booked.booking()).toMatchObject({ networkHold: 'none', excused: false });
    expect(await refusalOf(site.walkUp(world().guest()))).toBe('charger_reserved');
  });

  test.each(['cancel', 'move'] as const)('is given back on a %s', async (change) => {
    const site = charger();
    const booked = await site.book();
    await reach(site.slotStart - 5 * MINUTE);
    await booked[change](change === 'cancel' ? 100_00 : site.slotStart + 2 * HOUR);
    await world().settle();
    expect(await refusalOf(site.walkUp(world().guest()))).toBe('won');
  });
});

describe('a station that fails the driver', () => {
  test('alerts once per breakdown, and makes a late cancellation free', async () => {
    const site = charger();
    const booked = await site.book();
    await site.report('OUTOFORDER');
    expect(await refusalOf(site.buy({ slotStart: site.slotStart + HOUR }))).toBe('charger_broken');
    for (const status of ['UNKNOWN', 'INOPERATIVE'] as const) await site.report(status);
    await reach(site.slotStart - 5 * MINUTE);
    expect(await booked.alerts('reliability')).toEqual(['booking_broken']);
    await site.report('AVAILABLE');
    expect(await booked.booking()).toMatchObject({ trouble: null, excused: true });
    await site.report('OUTOFORDER');
    expect(await booked.alerts('reliability')).toHaveLength(2);
    await booked.cancel(200_00);
    expect((await booked.purchase()).keptPaise).toBe(0);
  });

  test('is not one that is merely closed, until it opens and is still out of order', async () => {
    const site = charger('2.3.0');
    const [location] = site.network.catalogue.spotsAt(site.locationId).map((one) => one.location);
    await site.network.putLocation({ ...location!, opening_times: officeHours });
    const midnight = istMidnight(istDate(world().now() + DAY));
    const booked = await site.book({ slotStart: midnight + 10 * HOUR });
    await reach(midnight);
    for (const status of ['INOPERATIVE', 'OUTOFORDER'] as const) await site.report(status);
    expect(await booked.alerts('reliability')).toEqual([]);
    expect(await refusalOf(site.buy({ slotStart: midnight + 11 * HOUR }))).toBe('won');
    expect(await refusalOf(site.buy({ slotStart: midnight + 7 * HOUR }))).toBe('slot_closed');
    await reach(midnight + 10 * HOUR - 10 * MINUTE);
    expect(await booked.alerts('reliability')).toEqual(['booking_broken']);
  });

  test('by holding the charger for someone else costs no no-show fee', async () => {
    const site = charger();
    const booked = await site.book();
    await site.report('RESERVED');
    await reach(site.slotStart);
    await reach(site.slotStart + 16 * MINUTE);
    expect(await booked.purchase()).toMatchObject(refundedInFull);
  });

  test('by removing the charger costs no no-show fee', async () => {
    const site = charger();
    const booked = await site.book();
    await site.report('REMOVED');
    expect(await booked.alerts('reliability')).toEqual(['booking_removed']);
    await reach(site.slotStart + 16 * MINUTE);
    expect(await booked.purchase()).toMatchObject(refundedInFull);
    expect(await booked.booking()).toMatchObject({ state: 'cancelled', failure: 'removed' });
  });

  test('by an occupied charger lets the driver wait, or leave with everything', async () => {
    const [waits, leaves] = [charger(), charger()];
    const [waiting, leaving] = [await waits.bookOnlyBay(), await leaves.book({ slotMinutes: 15 })];
    await waits.report('CHARGING');
    await reach(waits.slotStart - 1);
    expect(await waiting.refund()).toBe(100_00);
    await reach(waits.slotStart);
    await waiting.start();
    expect(await waiting.booking()).toMatchObject({ trouble: 'occupied', servedFrom: null });
    expect(await waiting.refund()).toBe(200_00);
    await waits.report('AVAILABLE');
    await waiting.start();
    expect((await waiting.purchase()).status).toBe('charging');
    await waits.network.end(waits.atNetwork().id);

    for (const status of ['CHARGING', 'AVAILABLE'] as const) await leaves.report(status);
    await reach(leaves.slotStart + 16 * MINUTE);
    expect(await leaving.purchase()).toMatchObject(refundedInFull);
  });

  test.each(['failStart', 'neverStart'])(
    'by %s refunds in full and frees the slot',
    async (fault) => {
      const site = charger();
      const booked = await site.book();
      withFault(site, fault);
      await reach(site.slotStart - 5 * MINUTE);
      await booked.start();
      await world().advance(MINUTE);
      expect(await booked.purchase()).toMatchObject(refundedInFull);
      expect((await booked.booking()).failure).toBe('start_failed');
      expect(await refusalOf(site.buy())).toBe('won');
    },
  );

  test('by a score that drops below 50 alerts those who booked before, once', async () => {
    const site = await pump();
    async function score(reliabilityScore: number) {
      await site.change({ reliabilityScore });
      await Work.run(world().server, async (work) => reviewBookings(work, site.stationId));
    }
    const before = await site.book();
    await score(50);
    expect((await before.booking()).excused).toBe(false);
    await score(49);
    const after = await site.book();
    await score(30);
    expect(await before.alerts('reliability')).toEqual(['booking_unreliable']);
    expect(await after.alerts('reliability')).toEqual([]);
    await score(60);
    await score(40);
    expect(await before.alerts('reliability')).toHaveLength(2);
    expect((await after.booking()).excused).toBe(true);
  });
});
