import { HOUR, MINUTE } from '@urjapath/domain/time';
import { describe, expect, test } from 'vitest';
import { bookingWorld, refusalOf } from '../../support/bookings';

const { world, pump, reach, skipTo } = bookingWorld();

test('check-in is open from 10 minutes before to 15 after, both ends included', async () => {
  const site = await pump({ slotCapacity: 3 });
  const [early, late, absent] = [await site.book(), await site.book(), await site.book()];
  skipTo(site.slotStart - 10 * MINUTE - 1);
  expect(await refusalOf(early.checkIn())).toBe('check_in_not_open');
  skipTo(site.slotStart - 10 * MINUTE);
  const { checkedInAt } = await early.checkIn();
  expect(await early.purchase()).toMatchObject({ status: 'checked_in', group: 'on_delivery' });

  await reach(site.slotStart + 15 * MINUTE);
  expect((await early.checkIn()).checkedInAt).toBe(checkedInAt);
  expect((await late.checkIn()).state).toBe('checked_in');
  skipTo(site.slotStart + 15 * MINUTE + 1);
  expect(await refusalOf(absent.checkIn())).toBe('booking_over');
  await world().advance(0);
  expect(await absent.purchase()).toMatchObject({
    status: 'no_show',
    bill: { lines: [{ code: 'no_show_fee' }], totalPaise: 100_00 },
    refunds: [{ amountPaise: 400_00, reason: 'no_show' }],
  });
  expect((await absent.alerts()).sort()).toEqual(
    expect.arrayContaining(['booking_confirmed', 'booking_no_show']),
  );
});

test('a check-in with no service is a no-show after 2 hours, which support can waive', async () => {
  const site = await pump();
  const { purchaseId, ...booked } = await site.book({ parking: true });
  await reach(site.slotStart);
  await booked.checkIn();
  await reach(site.slotStart + 2 * HOUR - 1);
  expect((await booked.booking()).state).toBe('checked_in');
  await reach(site.slotStart + 2 * HOUR);
  expect(await booked.purchase()).toMatchObject({ status: 'no_show', keptPaise: 106_00 });

  const waive = async (who: ReturnType<typeof site.attendant>) =>
    refusalOf(
      (await who).call('staff.booking.waiveNoShow', { purchaseId, reason: 'A long queue' }),
    );
  expect(await waive(site.attendant())).toBe('forbidden');
  expect(await waive(world().staff('operator', { operatorId: 'rival' }))).toBe('forbidden');
  expect(await waive(world().staff('admin'))).toBe('won');
  expect(await waive(world().staff('admin'))).toBe('wrong_state');
  expect(await booked.purchase()).toMatchObject({ keptPaise: 0, refundedPaise: 530_00 });
});

test('exactly 60 minutes ahead is late, and a refund that has changed is asked about again', async () => {
  const site = await pump();
  const [timely, late] = [await site.book(), await site.book({ parking: true })];
  skipTo(site.slotStart - HOUR - 1);
  expect((await timely.cancel(500_00)).state).toBe('cancelled');
  expect(await timely.purchase()).toMatchObject({ keptPaise: 0, refundedPaise: 500_00 });
  expect(await refusalOf(timely.cancel(500_00))).toBe('booking_over');
  expect(await refusalOf(site.buy())).toBe('won');

  const shown = await late.refund();
  expect(shown).toBe(530_00);
  skipTo(site.slotStart - HOUR);
  await expect(late.cancel(shown)).rejects.toMatchObject({
    code: 'refund_changed',
    values: { refundPaise: 265_00 },
  });
  await late.cancel(265_00);
  expect(await late.purchase()).toMatchObject({ keptPaise: 265_00, refundedPaise: 265_00 });
});

describe('moving', () => {
  test('is free, happens once, may overlap the old slot and frees the rest of it', async () => {
    const site = await pump({ slotCapacity: 1 });
    const booked = await site.book();
    const next = site.slotStart + 15 * MINUTE;
    await site.book({ slotStart: site.slotStart + HOUR });
    expect(await refusalOf(booked.move(site.slotStart + HOUR))).toBe('slot_taken');
    expect(await refusalOf(booked.move(site.slotStart))).toBe('same_slot');
    await booked.move(next);
    expect(await booked.purchase()).toMatchObject({ serviceAt: next, refundedPaise: 0 });
    expect(await refusalOf(booked.move(next + 2 * HOUR))).toBe('already_moved');
    expect(await refusalOf(site.buy())).toBe('slot_taken');
    expect(await refusalOf(site.buy({ slotMinutes: 15 }))).toBe('won');
    await reach(next + 15 * MINUTE);
    expect((await booked.checkIn()).state).toBe('checked_in');
  });

  test('within the last 60 minutes keeps the 50% tier', async () => {
    const site = await pump();
    const [timely, late] = [await site.book(), await site.book()];
    skipTo(site.slotStart - HOUR - 1);
    await timely.move(site.slotStart + 5 * HOUR);
    skipTo(site.slotStart - HOUR);
    await late.move(site.slotStart + 5 * HOUR);
    expect([await timely.refund(), await late.refund()]).toEqual([500_00, 250_00]);
  });
});

test('parking alone is served by checking in, and completes when its slot ends', async () => {
  const site = await pump();
  const booked = await site.book({ wanted: { type: 'parking' }, slotMinutes: 180 });
  await reach(site.slotStart);
  await booked.checkIn();
  await reach(site.slotStart + 3 * HOUR - 1);
  expect(await refusalOf(booked.refund())).toBe('booking_in_service');
  await reach(site.slotStart + 3 * HOUR);
  expect(await booked.purchase()).toMatchObject({
    kind: 'parking',
    status: 'completed',
    bill: { lines: [{ code: 'parking' }], totalPaise: 30_00 },
  });
});

test("another driver's booking does not exist", async () => {
  const site = await pump();
  const { purchaseId } = await site.book();
  const other = await site.newDriver();
  const input = { purchaseId, refundPaise: 500_00, slotStart: site.slotStart + HOUR };
  for (const action of ['checkIn', 'startCharge', 'cancelTerms', 'cancel', 'move'] as const) {
    expect(await refusalOf(other.call(`booking.${action}`, input))).toBe('not_found');
  }
});
