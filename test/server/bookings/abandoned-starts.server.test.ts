import { HOUR, MINUTE } from '@urjapath/domain/time';
import { afterEach, describe, expect, test } from 'vitest';
import { bookingWorld, refusalOf } from '../../support/bookings';

const { world, charger, reach } = bookingWorld({ networks: ['2.2.1'] });

afterEach(async () => {
  const network = world().networks['2.2.1'];
  network.setFaults({});
  const running = network.sessions().filter(({ status }) => status === 'ACTIVE');
  for (const { id } of running) await network.end(id);
});

describe('an abandoned start that begins late, and delivers 1 kWh,', () => {
  async function startLate() {
    const site = charger();
    const booked = await site.book();
    await reach(site.slotStart);
    await booked.checkIn();
    await reach(site.slotStart + 40 * MINUTE);
    site.network.setFaults({ startLate: true, ignoreStop: true });
    await booked.start();
    await world().advance(MINUTE);
    await world().advance(MINUTE);
    await site.network.deliver(site.atNetwork().id, 1);
    site.network.setFaults({ ignoreStop: true });
    return { site, booked, endSession: () => site.network.end(site.atNetwork().id) };
  }

  test('allows no second start while it runs', async () => {
    const { booked } = await startLate();
    expect(await refusalOf(booked.start({ pluggedIn: true }))).toBe('charger_busy');
  });

  test('is still a loss after a no-show', async () => {
    const { site, booked, endSession } = await startLate();
    await endSession();
    await reach(site.slotStart + 2 * HOUR);
    expect(await booked.purchase()).toMatchObject({ status: 'no_show', lossPaise: 23_60 });
  });

  test('has a CDR that is set against no part of the no-show fee', async () => {
    const { site, booked, endSession } = await startLate();
    site.network.setFaults({ holdCdrs: true });
    await endSession();
    await reach(site.slotStart + 2 * HOUR);
    await site.network.sendCdr(site.atNetwork().id);
    expect((await booked.purchase()).keptPaise).toBe(40_00);
    expect((await world().read(`cdrClaims/${booked.purchaseId}`)).billedPaise).toBe(0);
  });

  test('is still a loss after a second start has been billed', async () => {
    const { site, booked, endSession } = await startLate();
    await endSession();
    await booked.start();
    await site.network.deliver(site.atNetwork().id, 2);
    await endSession();
    expect(await booked.purchase()).toMatchObject({ keptPaise: 47_20, lossPaise: 23_60 });
  });
});

describe('a gun that is reported busy during the slot', () => {
  async function blockGun() {
    const site = charger();
    // The simulator reports a plugged-in vehicle only at a charger that is not reserved.
    site.network.setFaults({ busyWhenPlugged: true, rejectHolds: true });
    const booked = await site.book({ tripId: 'trip-1' });
    const laterOrder = { tripId: 'trip-1', slotStart: site.slotStart + 3 * HOUR };
    const laterStop = await site.book(laterOrder, booked.driver);
    await reach(site.slotStart);
    await booked.checkIn();
    await site.network.plugIn(site.locationId, site.evseUid);
    const readExcused = () =>
      Promise.all([booked, laterStop].map(async (stop) => (await stop.booking()).excused));
    return { site, booked, readExcused };
  }

  test('excuses the booking and the later stop', async () => {
    const { readExcused } = await blockGun();
    expect(await readExcused()).toEqual([true, true]);
  });

  test('excuses neither once the driver says that the vehicle is theirs', async () => {
    const { booked, readExcused } = await blockGun();
    await booked.start({ pluggedIn: true });
    expect(await readExcused()).toEqual([false, false]);
  });

  test('excuses both for good if it was reported free before the driver plugged in', async () => {
    const { site, booked, readExcused } = await blockGun();
    await site.report('AVAILABLE');
    await site.network.plugIn(site.locationId, site.evseUid);
    await booked.start({ pluggedIn: true });
    expect(await readExcused()).toEqual([true, true]);
  });

  test('for 115 minutes, and is then started unplugged, ends on no-show terms', async () => {
    const { site, booked } = await blockGun();
    await reach(site.slotStart + 115 * MINUTE);
    await site.report('AVAILABLE');
    site.network.setFaults({ neverPlugIn: true });
    await booked.start();
    await world().advance(3 * MINUTE);
    await reach(site.slotStart + 2 * HOUR);
    expect(await booked.purchase()).toMatchObject({ status: 'no_show', keptPaise: 40_00 });
  });
});
