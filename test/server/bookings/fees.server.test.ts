import { DAY, HOUR, MINUTE } from '@urjapath/domain/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import { bookingWorld } from '../../support/bookings';

const { world, charger, pump, reach } = bookingWorld({ networks: ['2.2.1'] });
const fillNow = { slotStart: 'now', slotMinutes: 15 } as const;

describe('a driver who pays for another bay at the site', () => {
  /** Books one bay, and starts a walk-up charge at another `delay` after the slot's start. */
  async function chargeSeparately(delay: number) {
    const [site, other] = [charger(), charger()];
    const booked = await site.book();
    await reach(site.slotStart + delay);
    const charge = await other.start(booked.driver);
    await charge.deliver(0.1);
    return { booked, charge };
  }

  test('pays no no-show fee while that charge runs', async () => {
    const { booked, charge } = await chargeSeparately(14 * MINUTE);
    onTestFinished(charge.stop);
    await world().advance(2 * MINUTE);
    expect(await booked.purchase()).toMatchObject({ status: 'cancelled', refundedPaise: 200_00 });
  });

  test('cancels free afterwards', async () => {
    const { booked, charge } = await chargeSeparately(-30 * MINUTE);
    await charge.stop();
    expect(await booked.refund()).toBe(200_00);
  });

  test('gets back a fee that was already kept', async () => {
    const { booked, charge } = await chargeSeparately(90 * MINUTE);
    await charge.stop();
    expect(await booked.purchase()).toMatchObject({ keptPaise: 0, refundedPaise: 200_00 });
  });

  test('still pays the fee if that charge began over an hour after the slot', async () => {
    const { booked, charge } = await chargeSeparately(90 * MINUTE + 1);
    await charge.stop();
    expect((await booked.purchase()).keptPaise).toBe(40_00);
  });
});

describe('a start that fails 115 minutes after check-in', () => {
  async function failLateStart() {
    const site = charger();
    const booked = await site.book();
    await reach(site.slotStart);
    await booked.checkIn();
    await reach(site.slotStart + 115 * MINUTE);
    site.network.setFaults({ neverStart: true });
    await booked.start();
    await world().advance(MINUTE);
    site.network.setFaults({ neverStart: false });
    return { site, booked };
  }

  test('ends on no-show terms', async () => {
    const { site, booked } = await failLateStart();
    await reach(site.slotStart + 2 * HOUR);
    expect(await booked.purchase()).toMatchObject({ status: 'no_show', keptPaise: 40_00 });
  });

  test('can be tried again', async () => {
    const { site, booked } = await failLateStart();
    await booked.start();
    expect((await booked.purchase()).status).toBe('charging');
    await site.network.end(site.atNetwork().id);
  });
});

describe('a start that is never plugged in leaves the booking checked in and unexcused', () => {
  const expected = { state: 'checked_in', servedFrom: null, excused: false };

  async function startUnplugged() {
    const site = charger();
    const booked = await site.book();
    await reach(site.slotStart);
    site.network.setFaults({ neverPlugIn: true });
    onTestFinished(() => site.network.setFaults({ neverPlugIn: false }));
    await booked.start();
    return booked;
  }

  test('when it lapses', async () => {
    const booked = await startUnplugged();
    await world().advance(3 * MINUTE);
    expect(await booked.booking()).toMatchObject(expected);
  });

  test('when the driver cancels it', async () => {
    const { driver, purchaseId, booking } = await startUnplugged();
    await driver.call('charge.stop', { purchaseId });
    await world().settle();
    expect(await booking()).toMatchObject(expected);
  });
});

describe('running out of fuel', () => {
  async function bookAndRunOut(delay: number) {
    const site = await pump();
    const booked = await site.book({ slotStart: site.slotStart + delay });
    const input = { stationId: site.stationId, fuel: 'petrol', available: false } as const;
    await (await site.attendant()).call('staff.fuel.setAvailable', input);
    return { site, booked };
  }

  test('does not excuse a booking five days away', async () => {
    const { booked } = await bookAndRunOut(5 * DAY);
    expect(await booked.booking()).toMatchObject({ trouble: null, excused: false });
  });

  test('excuses a booking once it is 2 hours away', async () => {
    const { site, booked } = await bookAndRunOut(0);
    await reach(site.slotStart - 2 * HOUR - 1);
    expect((await booked.booking()).excused).toBe(false);
    await reach(site.slotStart - 2 * HOUR);
    expect(await booked.booking()).toMatchObject({ trouble: 'out_of_fuel', excused: true });
  });
});

describe('Fill now', () => {
  test('shows the counter a plate that was corrected after paying', async () => {
    const site = await pump();
    const { driver, code } = await site.book(fillNow);
    await world()
      .db.doc(`users/${driver.userId}/vehicles/vehicle-1`)
      .update({ plate: 'DL1RT5566' });
    const attendant = await site.attendant();
    const shown = await attendant.call('staff.booking.lookUp', { stationId: site.stationId, code });
    expect(shown.plate).toBe('DL1RT5566');
  });

  test('for ₹500 tells a driver who fills ₹720 to pay ₹220 at the pump', async () => {
    const site = await pump();
    const { driver, code, purchaseId } = await site.book(fillNow);
    const attendant = await site.attendant();
    await attendant.call('staff.booking.redeem', { stationId: site.stationId, code });
    await attendant.call('staff.booking.recordFill', { purchaseId, finalPaise: 720_00 });
    expect(await world().list(`users/${driver.userId}/alerts`)).toContainEqual(
      expect.objectContaining({
        code: 'booking_pay_at_pump',
        values: expect.objectContaining({ pumpPaise: 720_00, duePaise: 220_00 }),
      }),
    );
  });
});
