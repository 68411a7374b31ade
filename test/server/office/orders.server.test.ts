import { randomUUID } from 'node:crypto';
import { getRecentDays, ORDER_CSV_HEADER } from '@urjapath/domain/office';
import { bookingPolicy } from '@urjapath/domain/policy';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { bookFuel, bookSwap, completeCharge, startCharge } from '../../support/examples/fixtures';
import { reason } from '../../support/examples/staff-example';
import { reportFault, stallCharge } from '../../support/examples/staff-orders';
import { startExampleWorld } from '../../support/examples/world';

const world = await startExampleWorld();
afterAll(async () => {
  await world.expectBooksToBalance();
  await world.close();
});
const admin = await world.staff('admin');

const readOrder = async (purchaseId: string) =>
  (await admin.call('staff.order.get', { purchaseId })).order;
const listAttentionIds = async () =>
  (await admin.call('staff.attention.list', {})).items.map(({ id }) => id);

test('an order is found by a reference or a phone number, however it is typed', async () => {
  const { purchaseId, driver } = await completeCharge(world);
  const { reference } = await readOrder(purchaseId);
  const searches = [
    `#${reference.toLowerCase()}`,
    reference.replace(/.{5}/, '$& '),
    driver.phone!.replace('+91', '0'),
  ];
  for (const search of searches) {
    expect((await admin.call('staff.order.list', { search })).items, search).toMatchObject([
      { id: purchaseId },
    ]);
  }
});

test('a search that can match no field is refused', async () => {
  await expect(admin.call('staff.order.list', { search: 'asha@example.com' })).rejects.toThrow(
    'search_invalid',
  );
});

test('an order’s ledger is listed in the order that money moved', async () => {
  const { purchaseId } = await completeCharge(world);
  const { ledger } = await admin.call('staff.order.get', { purchaseId });
  expect(ledger.map(({ kind, amountPaise }) => `${kind} ${amountPaise}`)).toEqual([
    'paid 20000',
    'kept 11800',
    'refunded 8200',
    'returned 8200',
  ]);
});

test('a refund is limited to what is left', async () => {
  const { purchaseId } = await completeCharge(world);
  await admin.call('staff.order.refund', { purchaseId, amountPaise: 100_00, reason });
  await expect(
    admin.call('staff.order.refund', { purchaseId, amountPaise: 18_01, reason }),
  ).rejects.toMatchObject({ code: 'refund_out_of_range', values: { maxPaise: 18_00 } });
});

test('of two refunds from dialogs that were open together, the second is refused', async () => {
  const { purchaseId } = await completeCharge(world);
  const input = {
    purchaseId,
    amountPaise: 40_00,
    shown: { refundedPaise: 82_00, lossPaise: 0 },
    reason,
  };
  await admin.call('staff.order.refund', input);
  await expect(
    (await world.staff('admin')).call('staff.order.refund', input),
  ).rejects.toMatchObject({
    code: 'order_changed',
    values: { refundedPaise: 122_00 },
  });
});

test('a swap that takes and gives the same pack is refused', async () => {
  const { purchaseId, stationId, code } = await bookSwap(world);
  await admin.call('staff.booking.redeem', { stationId, code });
  const oldPacks = [{ packId: 'LFP-100', chargePercent: 10 }];
  const newPacks = [{ packId: 'lfp 100', chargePercent: 100 }];
  await expect(
    admin.call('staff.booking.recordSwap', { purchaseId, oldPacks, newPacks }),
  ).rejects.toThrow('pack_repeated');
});

describe('the order list', () => {
  let booking: Awaited<ReturnType<typeof bookFuel>>;
  beforeAll(async () => {
    booking = await bookFuel(world);
  });

  async function listIds(filter: object) {
    const { items } = await admin.call('staff.order.list', {
      operatorId: booking.operatorId,
      ...filter,
    });
    return items.map(({ id }) => id);
  }

  test.each([
    ['plate', () => ({ search: 'ka 01 ab-1234' }), { search: 'KA01AB9999' }],
    ['booking code', () => ({ search: booking.code.toLowerCase() }), { search: '000000' }],
    ['station', () => ({ stationId: booking.stationId }), { stationId: 'other' }],
    ['status', () => ({ status: 'confirmed' }), { status: 'completed' }],
    [
      'date',
      () => ({ range: getRecentDays(1, world.now()) }),
      { range: { from: '2030-01-01', to: '2030-01-06' } },
    ],
  ])('filters by %s', async (_name, getMatchingFilter, otherFilter) => {
    expect(await listIds(getMatchingFilter())).toEqual([booking.purchaseId]);
    expect(await listIds(otherFilter)).toEqual([]);
  });

  test('exports a failed refund as owed', async () => {
    world.upi.faults.failRefunds = true;
    const { stationId } = await completeCharge(world);
    world.upi.faults.failRefunds = false;
    const { items } = await admin.call('staff.order.export', { stationId });
    const records = items.map((row) =>
      Object.fromEntries(ORDER_CSV_HEADER.map((name, index) => [name, row[index]])),
    );
    expect(records).toMatchObject([
      { Quantity: 5, 'Kept (INR)': 118, 'Refunded (INR)': 0, 'Owed to driver (INR)': 82 },
    ]);
  });
});

test('a repeated refund request is applied and logged once', async () => {
  const { purchaseId } = await completeCharge(world);
  const id = randomUUID();
  const sendRefund = () =>
    admin.call('staff.order.refund', { purchaseId, amountPaise: 18_00, reason }, { id });
  await Promise.all([sendRefund(), sendRefund()]);
  expect(await readOrder(purchaseId)).toMatchObject({ keptPaise: 100_00 });
  expect((await admin.call('staff.audit.list', { subjectId: purchaseId })).items).toMatchObject([
    { reason, logins: [admin.phone] },
  ]);
});

test.each([
  [0, 0],
  [2500, 59_00],
  [900_000, 200_00],
])('closing a stuck session at %i Wh keeps %i paise', async (energyWh, keptPaise) => {
  const { purchaseId } = await stallCharge(world);
  await admin.call('staff.session.close', { purchaseId, energyWh, reason });
  expect(await readOrder(purchaseId)).toMatchObject({
    keptPaise,
    refundedPaise: 200_00 - keptPaise,
  });
});

test('a session cannot be closed before it has been told to stop', async () => {
  const { purchaseId } = await startCharge(world);
  await expect(
    admin.call('staff.session.close', { purchaseId, energyWh: 0, reason }),
  ).rejects.toThrow('wrong_state');
  await admin.call('staff.session.stop', { purchaseId, reason });
});

test('a failed refund is paid when it is retried', async () => {
  world.upi.faults.failRefunds = true;
  const { purchaseId } = await completeCharge(world);
  world.upi.faults.failRefunds = false;
  const [refund] = (await readOrder(purchaseId)).refunds;

  await admin.call('staff.attention.resolve', {
    attentionId: `refund_failed~${refund!.id}`,
    reason,
  });
  await world.settle();
  expect((await readOrder(purchaseId)).refunds).toMatchObject([
    { amountPaise: 82_00, status: 'succeeded' },
  ]);
});

test('a reported fault can be dismissed', async () => {
  const { attentionId } = await reportFault(world);
  expect(await listAttentionIds()).toContain(attentionId);
  await admin.call('staff.attention.resolve', { attentionId, reason });
  expect(await listAttentionIds()).not.toContain(attentionId);
});

test('unsettled fuel needs attention until its fill is recorded', async () => {
  const { purchaseId, stationId, code } = await bookFuel(world);
  await admin.call('staff.booking.redeem', { stationId, code });
  await world.advance(bookingPolicy.serviceWait);
  const attentionId = `fuel_unsettled~${purchaseId}`;

  await expect(admin.call('staff.attention.resolve', { attentionId, reason })).rejects.toThrow(
    'order_still_open',
  );
  await admin.call('staff.booking.recordFill', { purchaseId, finalPaise: 500_00 });
  expect(await listAttentionIds()).not.toContain(attentionId);
});
