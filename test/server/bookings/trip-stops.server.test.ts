import { HOUR, MINUTE } from '@urjapath/domain/time';
import { describe, expect, test } from 'vitest';
import { bookingWorld, refusalOf } from '../../support/bookings';

const { charger, pump, reach } = bookingWorld({ networks: ['2.2.1'] });
const tripId = 'trip';

/** Three stops, 3 hours apart. */
async function bookTrip() {
  const sites = [charger(), charger(), charger()];
  const driver = await sites[0]!.newDriver();
  const stops = [];
  for (const [index, site] of sites.entries()) {
    const slotStart = site.slotStart + index * 3 * HOUR;
    stops.push({ site, slotStart, ...(await site.book({ tripId, slotStart }, driver)) });
  }
  return { driver, first: stops[0]!, second: stops[1]!, third: stops[2]! };
}

type Stop = Awaited<ReturnType<typeof bookTrip>>['first'];

function runLate(stops: Stop[], delay: number) {
  const moves = stops.map(({ purchaseId, slotStart }) => ({
    purchaseId,
    arriveAt: slotStart + delay,
  }));
  return stops[0]!.driver.call('booking.moveTrip', { tripId, moves });
}

test('a stop has three free moves', async () => {
  const site = await pump();
  const stop = await site.book({ tripId });
  for (const hours of [1, 2, 3]) await stop.move(site.slotStart + hours * HOUR);
  expect(await refusalOf(stop.move(site.slotStart))).toBe('already_moved');
});

test('a second move does not undo the 50% tier of a late one', async () => {
  const site = await pump();
  const stop = await site.book({ tripId });
  await reach(site.slotStart);
  for (const hours of [5, 6]) await stop.move(site.slotStart + hours * HOUR);
  expect(await stop.refund()).toBe(250_00);
});

test('a stop is not sold twice', async () => {
  const site = await pump();
  const { driver } = await site.book({ tripId });
  const again = site.buy({ tripId, slotStart: site.slotStart + HOUR }, driver);
  expect(await refusalOf(again)).toBe('stop_already_booked');
});

describe('the offer of a move', () => {
  const countOffers = async (booked: { alerts(): Promise<string[]> }) =>
    (await booked.alerts()).filter((code) => code === 'booking_move_offer').length;

  test('comes once, 10 minutes before check-in closes', async () => {
    const site = await pump();
    const booked = await site.book();
    await reach(site.slotStart + 5 * MINUTE - 1);
    expect(await countOffers(booked)).toBe(0);
    for (const minutes of [5, 10]) await reach(site.slotStart + minutes * MINUTE);
    expect(await countOffers(booked)).toBe(1);
  });

  test('is not made after check-in', async () => {
    const site = await pump();
    const booked = await site.book();
    await reach(site.slotStart);
    await booked.checkIn();
    await reach(site.slotStart + 5 * MINUTE);
    expect(await countOffers(booked)).toBe(0);
  });
});

test('a broken stop excuses the later stops, and not the earlier', async () => {
  const { first, second, third } = await bookTrip();
  await second.site.report('OUTOFORDER');
  expect((await first.booking()).excused).toBe(false);
  expect(await third.booking()).toMatchObject({ excused: true, excuseReason: 'earlier_stop' });
});

test('a stop after an excused one moves more than three times', async () => {
  const { first, third } = await bookTrip();
  await first.site.report('OUTOFORDER');
  for (const hours of [1, 2, 3, 4]) await third.move(third.slotStart + hours * HOUR);
  expect((await third.booking()).slotStart).toBe(third.slotStart + 4 * HOUR);
});

describe('running late', () => {
  test('moves every stop, to another bay where its own is taken', async () => {
    const { first, second } = await bookTrip();
    await second.site.book({ slotStart: second.slotStart + 30 * MINUTE });
    expect(await runLate([first, second], 26 * MINUTE)).toMatchObject({
      moved: [
        { slotStart: first.slotStart + 30 * MINUTE, connector: { id: first.site.connectorId } },
        {
          slotStart: second.slotStart + 30 * MINUTE,
          connector: expect.not.objectContaining({ id: second.site.connectorId }),
        },
      ],
      unmoved: [],
    });
  });

  test('leaves a stop alone whose slot still fits', async () => {
    const { first } = await bookTrip();
    expect(await runLate([first], 4 * MINUTE)).toEqual({ moved: [], unmoved: [] });
  });

  test('names the stop that could not move, and moves the other', async () => {
    const [full, open] = [await pump({ slotCapacity: 1 }), await pump()];
    const stuck = await full.book({ tripId });
    const movable = await open.book({ tripId }, stuck.driver);
    for (const minutes of [30, 60])
      await full.book({ slotStart: full.slotStart + minutes * MINUTE });
    const arriveAt = full.slotStart + 26 * MINUTE;
    const moves = [stuck, movable].map(({ purchaseId }) => ({ purchaseId, arriveAt }));
    expect(await stuck.driver.call('booking.moveTrip', { tripId, moves })).toMatchObject({
      moved: [{ id: movable.purchaseId }],
      unmoved: [{ purchaseId: stuck.purchaseId, code: 'slot_taken' }],
    });
  });
});
