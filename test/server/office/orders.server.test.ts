import { randomUUID } from 'node:crypto';
import { bookingPolicy } from '@urjapath/domain/policy';
import { afterAll, expect, test } from 'vitest';
import { bookFuel, completeCharge, startCharge } from '../../support/examples/fixtures';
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

test('a search that is neither a reference nor a phone number is refused', async () => {
  await expect(admin.call('staff.order.list', { search: 'Asha' })).rejects.toThrow(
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
