import { randomUUID } from 'node:crypto';
import { cellAt } from '@urjapath/domain/bookings';
import { newOperator } from '@urjapath/domain/flags';
import { DAY, HOUR, istDate, istMidnight, MINUTE } from '@urjapath/domain/time';
import { expect, test } from 'vitest';
import { bookingWorld, refusalOf } from '../../support/bookings';

const { world, charger, pump, reach, skipTo } = bookingWorld({ networks: ['2.2.1'] });

test('a slot must be on the grid, ahead of us, and at most 7 days away', async () => {
  const site = await pump();
  const now = cellAt(world().now()) + HOUR;
  skipTo(now - 1);
  expect(await refusalOf(site.buy({ slotStart: now + 7 * DAY }))).toBe('slot_too_far');
  skipTo(now);
  expect(await refusalOf(site.buy({ slotStart: now + 7 * DAY }))).toBe('won');
  expect(await refusalOf(site.buy({ slotStart: now }))).toBe('won');
  skipTo(now + 1);
  expect(await refusalOf(site.buy({ slotStart: now }))).toBe('slot_past');
  const odd = [
    { slotStart: now + MINUTE },
    { slotStart: 'now', wanted: { type: 'parking' } } as const,
    { slotMinutes: 20 },
  ];
  for (const order of odd) expect(await refusalOf(site.buy(order))).toBe('invalid_input');
});

test('pumps and parking have a capacity, and what is public names nobody', async () => {
  const site = await pump();
  const midnight = istMidnight(istDate(world().now() + 2 * DAY));
  const late = { slotStart: midnight - 15 * MINUTE };
  await site.book({ ...late, parking: true });
  expect(await refusalOf(site.buy({ ...late, parking: true }))).toBe('parking_full');
  expect(await refusalOf(site.buy({ ...late, wanted: { type: 'parking' } }))).toBe('parking_full');
  await site.buy(late);
  expect(await refusalOf(site.buy({ slotStart: midnight }))).toBe('slot_taken');
  expect(await world().read(`stations/${site.stationId}/slots/${istDate(midnight)}`)).toEqual({
    id: istDate(midnight),
    taken: { fuel: { [midnight]: 2 }, parking: { [midnight]: 1 } },
    deleteAt: expect.anything(),
  });
});

test('an unpaid booking expires at 10 minutes, and a later payment is refunded', async () => {
  const site = charger();
  const unpaid = await site.buy();
  await reach(unpaid.createdAt + 10 * MINUTE - 1);
  expect(await refusalOf(site.buy())).toBe('slot_taken');
  await reach(unpaid.createdAt + 10 * MINUTE);
  const winner = await site.book();

  expect(await world().pay(unpaid)).toMatchObject({
    status: 'expired',
    refunds: [{ amountPaise: 200_00, reason: 'late_payment' }],
  });
  expect((await world().read(`bookings/${unpaid.id}`)).state).toBe('expired');
  expect((await winner.booking()).state).toBe('confirmed');
  expect(await refusalOf(site.buy())).toBe('slot_taken');
});

test('a payment in the last moment confirms the booking', async () => {
  const unpaid = await charger().buy();
  skipTo(unpaid.createdAt + 10 * MINUTE - 1);
  expect(await world().pay(unpaid)).toMatchObject({ status: 'confirmed', group: 'upcoming' });
});

test('a repeated request holds one slot, and unpaid holds are capped', async () => {
  const site = charger();
  const driver = await site.newDriver();
  const hoursOn = (hours: number) => site.buy({ slotStart: site.slotStart + hours * HOUR }, driver);
  const requestId = randomUUID();
  const { id } = await site.buy({}, driver, requestId);
  expect((await site.buy({}, driver, requestId)).id).toBe(id);
  await hoursOn(1);
  await hoursOn(2);
  expect(await refusalOf(hoursOn(3))).toBe('too_many_unpaid');
  await driver.call('purchase.abandon', { purchaseId: id });
  expect(await refusalOf(hoursOn(0))).toBe('won');
});

test('a refused order holds nothing', async () => {
  const site = await pump({ operatorId: 'strict' });
  const dearer = { shown: { totalPaise: 500_00, unitPaise: 99_99 } };
  expect(await refusalOf(site.buy(dearer))).toBe('booking_price_changed');
  expect(await refusalOf(site.buy({ vehicleId: 'another' }))).toBe('vehicle_unknown');
  expect(await refusalOf(site.buy({ pay: { providerId: 'none' } }))).toBe('provider_unknown');
  const hydrogen = await site.newDriver({ kind: 'h2' });
  expect(await refusalOf(site.buy({}, hydrogen))).toBe('vehicle_incompatible');
  expect(await refusalOf(site.buy({}, world().guest() as never))).toBe('sign_in_required');
  const operator = { ...newOperator('strict', 'Strict'), servicesOff: ['booking'] };
  await world().db.doc('operators/strict').set(operator);
  expect(await refusalOf(site.buy())).toBe('feature_off');
  expect(await world().list(`stations/${site.stationId}/slots`)).toEqual([]);
});
