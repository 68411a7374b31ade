import { HOUR, MINUTE } from '@urjapath/domain/time';
import { expect, test } from 'vitest';
import { bookingWorld, outcomesOf, refusalOf } from '../../support/bookings';
import { createRivals } from './rivals';

const { world, charger, pump, swapSite } = bookingWorld({ networks: ['2.2.1'] });

test('of 200 simultaneous requests for one slot, one wins', async () => {
  const site = charger();
  const drivers = await createRivals(world(), 20, site.newDriver);
  const requests = Array.from({ length: 200 }, (_, index) => site.buy({}, drivers[index % 20]));
  // The winner's nine other requests resume their order.
  const expected = [...Array(190).fill('slot_taken'), ...Array(10).fill('won')];
  expect(await outcomesOf(requests)).toEqual(expected);
  expect(await world().list('bookings')).toHaveLength(1);
});

test('overlapping slots on two connectors of one EVSE have one winner', async () => {
  const site = charger();
  const connectors = `stations/${site.stationId}/connectors`;
  const first = await world().read(`${connectors}/${site.connectorId}`);
  await world()
    .db.doc(`${connectors}/twin`)
    .set({ ...first, id: 'twin' });
  const slots = [{}, { slotStart: site.slotStart + 15 * MINUTE, slotMinutes: 15 }];
  const drivers = await createRivals(world(), 4, site.newDriver);
  const requests = drivers.map((driver, index) => {
    const connectorId = index < 2 ? first.id : 'twin';
    return site.buy({ ...slots[index % 2], wanted: { type: 'charge', connectorId } }, driver);
  });
  expect(await outcomesOf(requests)).toEqual([...Array(3).fill('slot_taken'), 'won']);
  expect(await refusalOf(site.buy({ slotStart: site.slotStart + 30 * MINUTE }))).toBe('won');
});

test('a move and a purchase of the same slot have one winner', async () => {
  const site = await pump({ slotCapacity: 1 });
  const [mover, buyer] = await createRivals(world(), 2, site.newDriver);
  const booking = await site.book({}, mover);
  const slotStart = site.slotStart + HOUR;
  const requests = [booking.move(slotStart), site.buy({ slotStart }, buyer)];
  expect(await outcomesOf(requests)).toEqual(['slot_taken', 'won']);
});

test('a pump slot with a capacity of two has two winners', async () => {
  const site = await pump({ slotCapacity: 2 });
  const drivers = await createRivals(world(), 3, site.newDriver);
  const requests = drivers.map((driver) => site.buy({}, driver));
  expect(await outcomesOf(requests)).toEqual(['slot_taken', 'won', 'won']);
});

test('the last pack has one winner', async () => {
  const site = await swapSite(1);
  const riders = await createRivals(world(), 3, site.newDriver);
  const requests = riders.map((rider) => site.buy({ slotStart: 'now' }, rider));
  expect(await outcomesOf(requests)).toEqual(['packs_unavailable', 'packs_unavailable', 'won']);
  expect((await site.station()).packs).toMatchObject([{ ready: 1, held: 1 }]);
});
