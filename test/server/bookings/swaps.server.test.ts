import { sampleCabinets } from '@urjapath/dev-server/stand-ins/cabinets';
import { cellAt } from '@urjapath/domain/bookings';
import { newOperator } from '@urjapath/domain/flags';
import { DAY, HOUR, MINUTE, SECOND } from '@urjapath/domain/time';
import { cabinetStockJob } from '@urjapath/functions/bookings/cabinet-stock';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { bookingWorld, refusalOf } from '../../support/bookings';

const { world, swapSite, reach, skipTo } = bookingWorld();
const unused = [...sampleCabinets];
const now = { slotStart: 'now', slotMinutes: 15 } as const;

/** A paid "Swap now", at a station with three packs and a cabinet that has this fault. */
async function atCabinet(fault?: keyof ReturnType<typeof world>['cabinets']['faults']) {
  const cabinet = unused.pop()!;
  const site = await swapSite(3, { id: cabinet.stationId });
  const booked = await site.book(now);
  const { purchaseId, driver } = booked;
  if (fault) {
    world().cabinets.faults[fault] = true;
    onTestFinished(() => void (world().cabinets.faults[fault] = false));
  }
  return {
    ...booked,
    site,
    cabinetCode: cabinet.code,
    scan: (code = cabinet.code) => driver.call('swap.start', { purchaseId, code }),
    record: () => world().read(`swaps/${purchaseId}`),
    stock: async () => (await site.station()).packs[0],
  };
}

test('a scan swaps once, with the charge levels that the cabinet reports', async () => {
  const swap = await atCabinet();
  expect(await swap.stock()).toMatchObject({ ready: 3, held: 1 });
  expect(await refusalOf(swap.scan('upi://pay?pa=shop@bank'))).toBe('cabinet_unknown');
  expect(await refusalOf(swap.scan(sampleCabinets[0]!.code))).toBe('cabinet_elsewhere');
  const record = await swap.scan();
  expect(record).toMatchObject({
    status: 'completed',
    oldPacks: [{ chargePercent: 18 }],
    newPacks: [{ chargePercent: 97 }],
    costPaise: 90_00,
  });
  expect(await swap.scan()).toEqual(record);
  expect(await swap.stock()).toMatchObject({ ready: 2, held: 0 });
  expect(await swap.purchase()).toMatchObject({ status: 'completed', keptPaise: 90_00 });
});

test('the last pack returns when its hold expires', async () => {
  const site = await swapSite(1);
  await site.buy(now);
  await world().advance(10 * MINUTE);
  const twoPacks = await site.newDriver({ swapPackCount: 2 });
  expect(await refusalOf(site.buy(now, twoPacks))).toBe('packs_unavailable');
  expect(await refusalOf(site.buy(now))).toBe('won');
});

describe('a later swap', () => {
  test("leaves today's last pack on sale", async () => {
    const site = await swapSite(1);
    await site.book({ slotStart: site.slotStart + 6 * DAY });
    expect(await refusalOf(site.buy(now))).toBe('won');
  });

  test('holds its pack from 60 minutes before its slot', async () => {
    const site = await swapSite(1);
    await site.book();
    await reach(site.slotStart - HOUR - 1);
    expect((await site.station()).packs).toMatchObject([{ held: 0 }]);
    await reach(site.slotStart - HOUR);
    expect(await refusalOf(site.buy(now))).toBe('packs_unavailable');
  });

  test('releases its pack when it moves more than 60 minutes away', async () => {
    const site = await swapSite(1);
    const booked = await site.book(now);
    await booked.move(site.slotStart);
    expect((await site.station()).packs).toMatchObject([{ held: 0 }]);
  });

  test('is excused when no pack is free to hold, and takes the next one that is', async () => {
    const site = await swapSite(1);
    const later = await site.book();
    await reach(site.slotStart - 65 * MINUTE);
    const immediate = await site.book(now);
    await reach(site.slotStart - HOUR);
    expect(await later.booking()).toMatchObject({ trouble: 'out_of_packs', excused: true });
    await immediate.cancel(45_00);
    expect(await later.booking()).toMatchObject({ trouble: null, packHold: 'held' });
  });
});

describe("a cabinet's code", () => {
  test('leads to its station without a booking', async () => {
    const { code, stationId } = sampleCabinets[0]!;
    const found = await world().guest().call('swap.findCabinet', { code });
    expect(found).toEqual({ stationId, bookingId: null });
  });

  test('leads to the record after the swap', async () => {
    const swap = await atCabinet();
    await swap.scan();
    const found = await swap.driver.call('swap.findCabinet', { code: swap.cabinetCode });
    expect(found.bookingId).toBe(swap.purchaseId);
  });
});

test('"Swap now" late in a slot still gives 15 minutes to arrive', async () => {
  const slotStart = cellAt(world().now()) + 15 * MINUTE;
  skipTo(slotStart + 14 * MINUTE);
  const swap = await atCabinet();
  await reach(slotStart + 29 * MINUTE);
  expect(await swap.booking()).toMatchObject({ slotStart, state: 'confirmed' });
  await world().advance(1);
  expect(await refusalOf(swap.scan())).toBe('booking_over');
  expect(await swap.stock()).toMatchObject({ ready: 3, held: 0 });
});

describe('a cabinet', () => {
  test('that keeps the pack refunds in full, and the pack is recorded', async () => {
    const swap = await atCabinet('keepPack');
    const { status, oldPacks, newPacks } = await swap.scan();
    expect({ status, newPacks }).toEqual({ status: 'failed', newPacks: [] });
    expect(await swap.attention()).toMatchObject([
      { kind: 'pack_kept', detail: expect.stringContaining(oldPacks[0]!.packId) },
    ]);
    expect(await swap.purchase()).toMatchObject({ status: 'failed', refundedPaise: 90_00 });
    expect(await swap.stock()).toMatchObject({ ready: 3, held: 0 });
  });

  test('that cannot be reached costs a punctual rider no fee', async () => {
    const booked = await (await swapSite()).book(now);
    const identify = vi
      .spyOn(world().server.cabinets!, 'identify')
      .mockRejectedValue(new Error('Down'));
    onTestFinished(() => identify.mockRestore());
    const input = { purchaseId: booked.purchaseId, code: 'SWAP-101' };
    expect(await refusalOf(booked.driver.call('swap.lookUp', input))).toBe('cabinet_unreachable');
    expect(await booked.refund()).toBe(90_00);
  });

  test('that waits for the rider is followed with the app closed', async () => {
    const swap = await atCabinet('waitForDriver');
    expect((await swap.scan()).status).toBe('swapping');
    expect(await refusalOf(swap.refund())).toBe('booking_in_service');
    world().cabinets.insertPack(swap.purchaseId);
    await world().advance(5 * SECOND);
    expect((await swap.record()).status).toBe('completed');
  });

  test('whose reply was lost is asked once more before any refund', async () => {
    const swap = await atCabinet('lostReply');
    await swap.scan();
    world().cabinets.faults.lostReply = false;
    await world().advance(10 * MINUTE);
    expect(await swap.purchase()).toMatchObject({ status: 'completed', refundedPaise: 0 });
  });

  test('that never answers is refunded at 5 minutes, and shown to staff', async () => {
    const swap = await atCabinet('noReply');
    await swap.scan();
    await world().advance(5 * MINUTE - 5 * SECOND);
    expect((await swap.record()).status).toBe('swapping');
    await world().advance(5 * SECOND);
    expect(await swap.purchase()).toMatchObject({ status: 'failed', refundedPaise: 90_00 });
    expect(await swap.attention()).toMatchObject([{ kind: 'swap_unsettled' }]);
  });
});

describe('a cabinet stock report', () => {
  async function reportStock(stationId: string, readyCount: number) {
    world().cabinets.reportStock(stationId, readyCount);
    await cabinetStockJob.run(world().server, () => true);
  }

  test('sets the ready count and keeps the held count', async () => {
    const swap = await atCabinet();
    await reportStock(swap.site.stationId, 7);
    expect(await swap.stock()).toMatchObject({ ready: 7, held: 1 });
  });

  test('of zero packs alerts a rider who has booked', async () => {
    const swap = await atCabinet();
    // The suite's final reconciliation fails on an overbooked station.
    onTestFinished(() => reportStock(swap.site.stationId, 3));
    await reportStock(swap.site.stationId, 0);
    expect(await swap.alerts('reliability')).toEqual(['booking_out_of_packs']);
  });

  test('restores an unseen station even if the count is unchanged', async () => {
    const site = await swapSite(3, { unseen: true, updatedAt: world().now() - 25 * HOUR });
    await reportStock(site.stationId, 3);
    expect(await site.station()).toMatchObject({ unseen: false, updatedAt: world().now() });
  });

  test('does not overwrite a later staff update', async () => {
    const site = await swapSite(3, { updatedAt: world().now() + SECOND });
    await reportStock(site.stationId, 7);
    expect((await site.station()).packs[0].ready).toBe(3);
  });
});

test('with no cabinet adapter the app says so, and staff record the swap', async () => {
  const { server } = world();
  const { cabinets } = server;
  onTestFinished(() => void (server.cabinets = cabinets));
  server.cabinets = undefined;
  const { site, purchaseId, code, ...swap } = await atCabinet();
  expect(await refusalOf(swap.scan())).toBe('cabinets_unavailable');

  const attendant = await site.attendant();
  await attendant.call('staff.booking.redeem', { stationId: site.stationId, code });
  const oldPacks = [{ packId: 'OLD-1', chargePercent: 9 }];
  const full = { packId: 'NEW-1', chargePercent: 100 };
  const record = (newPacks: (typeof full)[]) =>
    attendant.call('staff.booking.recordSwap', { purchaseId, oldPacks, newPacks });
  expect(await refusalOf(record([full, full]))).toBe('wrong_pack_count');
  await record([full]);
  expect(await swap.record()).toMatchObject({
    status: 'completed',
    cabinetId: null,
    oldPacks,
    newPacks: [full],
  });
  expect(await swap.stock()).toMatchObject({ ready: 2, held: 0 });
});

test('an operator can switch swaps off, and one already paid for still works', async () => {
  const swap = await atCabinet();
  const operator = { ...newOperator('operator', 'Test'), servicesOff: ['swap'] };
  await world().db.doc('operators/operator').set(operator);
  onTestFinished(async () => void (await world().db.doc('operators/operator').delete()));
  expect(await refusalOf(swap.site.buy())).toBe('feature_off');
  expect((await swap.scan()).status).toBe('completed');
});
