import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { outcomesOf } from '../../support/bookings';
import { freshCharger } from '../../support/charges';
import { reason } from '../../support/examples/staff-example';
import { startWorld } from '../../support/world';
import { createRivals } from './rivals';

const world = await startWorld({ networks: ['2.2.1'] });
afterAll(() => world.expectBooksToBalance().finally(world.close));

/** Returns the id of a purchase of which ₹118 was kept. */
async function completeCharge(): Promise<string> {
  const charge = await freshCharger(world).start();
  await charge.deliver(5);
  await charge.stop();
  await world.settle();
  return charge.id;
}

test('of four guests at one walk-up charger, one wins', async () => {
  const charger = freshCharger(world);
  const guests = await createRivals(world, 4, world.guest);
  const requests = guests.map((guest) => charger.buy(guest));
  expect(await outcomesOf(requests)).toEqual([...Array(3).fill('charger_busy'), 'won']);
});

test('a purchase request that reaches two instances opens one purchase', async () => {
  const [charger, guest, requestId] = [freshCharger(world), world.guest(), randomUUID()];
  const clients = await world.spreadAcrossInstances([guest, guest]);
  const [first, second] = await Promise.all(
    clients.map((client) => charger.buy(client, {}, requestId)),
  );
  expect(second).toMatchObject({ id: first!.id, paymentIds: [first!.payment!.id] });
});

test('a refund request that reaches two instances is applied and logged once', async () => {
  const purchaseId = await completeCharge();
  const admin = await world.staff('admin');
  const clients = await world.spreadAcrossInstances([admin, admin]);
  const [refund, id] = [{ purchaseId, amountPaise: 18_00, reason }, randomUUID()];
  await Promise.all(clients.map((client) => client.call('staff.order.refund', refund, { id })));
  expect(await world.read(`purchases/${purchaseId}`)).toMatchObject({ keptPaise: 100_00 });
  expect((await admin.call('staff.audit.list', { subjectId: purchaseId })).items).toHaveLength(1);
});

test('two admins cannot together refund more than was kept', async () => {
  const refund = { purchaseId: await completeCharge(), amountPaise: 100_00, reason };
  const admins = await createRivals(world, 2, () => world.staff('admin'));
  const requests = admins.map((admin) => admin.call('staff.order.refund', refund));
  expect(await outcomesOf(requests)).toEqual(['refund_out_of_range', 'won']);
});
