import { DAY, HOUR, istDate, istMidnight, MINUTE } from '@urjapath/domain/time';
import { expect, test } from 'vitest';
import { bookingWorld, refusalOf } from '../../support/bookings';

const { world, pump, reach } = bookingWorld();

async function redeemed(order = {}) {
  const site = await pump();
  const [booked, attendant] = [await site.book(order), await site.attendant()];
  const typed = { stationId: site.stationId, code: booked.code };
  await reach(site.slotStart);
  const view = await attendant.call('staff.booking.redeem', typed);
  const fill = (finalPaise: number) =>
    attendant.call('staff.booking.recordFill', { purchaseId: booked.purchaseId, finalPaise });
  return { ...booked, site, attendant, typed, view, fill };
}

test('a code is found however it is typed, and redeemed only within its window', async () => {
  const { stationId, slotStart, ...site } = await pump();
  const [{ code, purchaseId }, attendant] = [await site.book(), await site.attendant()];
  const sloppy = { stationId, code: ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase() };
  expect(await attendant.call('staff.booking.lookUp', sloppy)).toMatchObject({
    id: purchaseId,
    plate: 'KA01AB1234',
    fill: { fuel: 'petrol', limitPaise: 500_00 },
    redeemed: false,
  });
  for (const unknown of ['000000', 'a/b']) {
    const lookUp = attendant.call('staff.booking.lookUp', { stationId, code: unknown });
    expect(await refusalOf(lookUp)).toBe('booking_code_unknown');
  }
  const fill = attendant.call('staff.booking.recordFill', { purchaseId, finalPaise: 500_00 });
  expect(await refusalOf(fill)).toBe('booking_not_redeemed');
  expect(await refusalOf(attendant.call('staff.booking.redeem', sloppy))).toBe('check_in_not_open');
  await reach(slotStart + 15 * MINUTE + 1);
  expect(await refusalOf(attendant.call('staff.booking.redeem', sloppy))).toBe('booking_over');
});

test('less than the booked amount is refunded, with parking on its own line', async () => {
  const booked = await redeemed({ parking: true });
  expect(booked.view).toMatchObject({
    redeemed: true,
    parking: true,
    fill: { limitPaise: 500_00 },
  });
  const again = booked.attendant.call('staff.booking.redeem', booked.typed);
  expect(await refusalOf(again)).toBe('booking_in_service');
  expect(await booked.fill(420_00)).toEqual({ refundPaise: 80_00, duePaise: 0 });
  expect((await booked.purchase()).bill).toMatchObject({
    totalPaise: 450_00,
    lines: [
      { code: 'fuel', quantity: 4.2, netPaise: 420_00, taxPaise: 0 },
      { code: 'parking', netPaise: 25_42, taxPaise: 4_58 },
    ],
  });
  expect(await refusalOf(booked.fill(500_00))).toBe('booking_over');
});

test('more than the booked quantity is paid at the pump', async () => {
  const booked = await redeemed({ wanted: { type: 'fuel', fuel: 'cng', amount: { quantity: 5 } } });
  expect(await booked.fill(430_00)).toEqual({ refundPaise: 0, duePaise: 30_00 });
  expect((await booked.purchase()).keptPaise).toBe(400_00);
});

test('a redeemed booking never refunds itself, and goes to support after 2 hours', async () => {
  const booked = await redeemed();
  expect(await refusalOf(booked.cancel(250_00))).toBe('booking_in_service');
  await world().advance(2 * HOUR - 1);
  expect(await booked.attention()).toEqual([]);
  await world().advance(1);
  expect(await booked.attention()).toMatchObject([{ kind: 'fuel_unsettled' }]);
  await world().advance(3 * DAY);
  expect(await booked.purchase()).toMatchObject({ state: 'paid', refundedPaise: 0 });
  await booked.fill(500_00);
  expect(await booked.attention()).toEqual([]);
});

test('staff can report that the station failed a booking, even a redeemed one', async () => {
  const { attendant, purchaseId, purchase } = await redeemed({ parking: true });
  await attendant.call('staff.booking.fail', { purchaseId, failure: 'broken' });
  expect((await purchase()).refunds).toMatchObject([
    { amountPaise: 530_00, reason: 'station_failed' },
  ]);
});

test('marking a fuel out stops its sale and excuses only its own bookings', async () => {
  const { stationId, ...site } = await pump();
  const petrol = await site.book();
  const cng = await site.book({ wanted: { type: 'fuel', fuel: 'cng', amount: { paise: 500_00 } } });
  const attendant = await site.attendant();
  const mark = (available: boolean) =>
    attendant.call('staff.fuel.setAvailable', { stationId, fuel: 'petrol', available });
  const later = { slotStart: site.slotStart + HOUR };
  await reach(site.slotStart - 2 * HOUR);
  await mark(false);
  await mark(false);
  expect(await petrol.alerts('reliability')).toEqual(['booking_out_of_fuel']);
  expect(await refusalOf(site.buy(later))).toBe('fuel_unavailable');
  await mark(true);
  expect(await refusalOf(site.buy(later))).toBe('won');
  await reach(site.slotStart + 16 * MINUTE);
  expect((await petrol.purchase()).keptPaise).toBe(0);
  expect((await cng.purchase()).keptPaise).toBe(100_00);
});

test('removing parking excuses a booking with the parking add-on', async () => {
  const { stationId, ...site } = await pump();
  const booked = await site.book({ parking: true });
  const admin = await world().staff('admin');
  const changes = { parking: null };
  await admin.call('staff.station.update', { stationId, changes, reason: 'Car park closed' });
  expect(await booked.alerts('reliability')).toEqual(['booking_removed']);
  await reach(site.slotStart + 16 * MINUTE);
  expect(await booked.purchase()).toMatchObject({ status: 'failed', keptPaise: 0 });
});

test("today's list has the paid bookings in order, without their codes", async () => {
  await reach(istMidnight(istDate(world().now() + DAY)) + 8 * HOUR);
  const { stationId, slotStart, ...site } = await pump();
  const second = await site.book({ slotStart: slotStart + HOUR });
  const first = await site.book();
  await site.book({ slotStart: slotStart + DAY });
  await site.buy();
  const attendant = await site.attendant();
  const today = await attendant.call('staff.booking.today', { stationId });
  expect(today.bookings.map(({ id }) => id)).toEqual([first.purchaseId, second.purchaseId]);
  expect(JSON.stringify(today)).not.toContain(first.code);
  expect(
    await attendant.call('staff.booking.today', { stationId, after: first.purchaseId }),
  ).toMatchObject({ bookings: [{ id: second.purchaseId }], more: false });
});

test('staff act only at their own stations', async () => {
  const { purchaseId, typed } = await redeemed();
  const elsewhere = await pump();
  const packs = [{ packId: 'P1', chargePercent: 50 }];
  const input = {
    ...typed,
    purchaseId,
    finalPaise: 1_00,
    failure: 'other',
    fuel: 'petrol',
    available: false,
    oldPacks: packs,
    newPacks: packs,
  } as const;
  const neighbour = await elsewhere.attendant();
  const outsiders = [
    neighbour,
    await world().staff('operator', { operatorId: 'rival' }),
    await world().staff('crew', { operatorId: 'operator' }),
    await world().driver(),
  ];
  const actions = ['lookUp', 'today', 'redeem', 'recordFill', 'recordSwap', 'fail'] as const;
  const names = actions.map((action) => `staff.booking.${action}` as const);
  for (const outsider of outsiders) {
    for (const name of [...names, 'staff.fuel.setAvailable' as const]) {
      expect(await refusalOf(outsider.call(name, input)), name).toBe('forbidden');
    }
  }
  const atHome = neighbour.call('staff.booking.lookUp', {
    ...typed,
    stationId: elsewhere.stationId,
  });
  expect(await refusalOf(atHome)).toBe('booking_code_unknown');
  const owner = await world().staff('operator', { operatorId: 'operator' });
  expect((await owner.call('staff.booking.lookUp', typed)).id).toBe(purchaseId);
});

test.each([4_86, 5000_00])(
  'an unconfirmed fill of %i paise on a ₹500 booking is refused',
  async (finalPaise) => {
    const booked = await redeemed();
    expect(await refusalOf(booked.fill(finalPaise))).toBe('fill_unconfirmed');
    expect(await booked.purchase()).toMatchObject({ state: 'paid', refundedPaise: 0 });
  },
);

test('a confirmed unusual fill is settled', async () => {
  const { attendant, purchaseId } = await redeemed();
  const input = { purchaseId, finalPaise: 4_86, isConfirmed: true };
  expect(await attendant.call('staff.booking.recordFill', input)).toMatchObject({
    refundPaise: 495_14,
  });
});

test('a fill entered as a quantity is charged at the booked price', async () => {
  const { attendant, purchaseId } = await redeemed();
  expect(await attendant.call('staff.booking.recordFill', { purchaseId, quantity: 4.86 })).toEqual({
    refundPaise: 14_00,
    duePaise: 0,
  });
});

test('shift totals sum each attendant’s fills, with what was due at the pump', async () => {
  const { stationId, slotStart, ...site } = await pump({ slotCapacity: 3 });
  const [first, second] = [await site.attendant(), await site.attendant()];
  const fills = [
    { attendant: first, finalPaise: 420_00, booked: await site.book() },
    { attendant: first, finalPaise: 550_00, booked: await site.book() },
    { attendant: second, finalPaise: 500_00, booked: await site.book() },
  ];
  await reach(slotStart);
  for (const { attendant, finalPaise, booked } of fills) {
    await attendant.call('staff.booking.redeem', { stationId, code: booked.code });
    await attendant.call('staff.booking.recordFill', { purchaseId: booked.purchaseId, finalPaise });
  }
  const readShift = (startAt: number) =>
    second.call('staff.shift.totals', { stationId, startAt, endAt: startAt + HOUR });

  expect((await readShift(slotStart)).toSorted((a, b) => b.saleCount - a.saleCount)).toMatchObject([
    {
      logins: [first.phone],
      product: 'petrol',
      quantity: 9.7,
      totalPaise: 970_00,
      duePaise: 50_00,
      refundPaise: 80_00,
    },
    { logins: [second.phone], quantity: 5, totalPaise: 500_00, duePaise: 0 },
  ]);
  expect(await readShift(slotStart + HOUR)).toEqual([]);
});
