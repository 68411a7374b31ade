import { getRecentDays } from '@urjapath/domain/office';
import type { Purchase } from '@urjapath/domain/purchases';
import { decodeOutline } from '@urjapath/domain/tiles';
import { Work } from '@urjapath/functions/core/work';
import { aggregateTotals } from '@urjapath/functions/office/totals';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { findDiscrepancies } from '../../support/books';
import { runOpsCommand } from '../../support/ops';
import { manifest, readReleasedDocuments } from '../../support/released-data';
import { finishOpenOrders } from './finish-orders';
import { startReleasedWorld } from './released-world';

const { users, orders } = manifest;

const world = await startReleasedWorld();
afterAll(world.close);

const driver = await world.signInAs(users.driver);
const readPurchase = (purchaseId?: string) => world.read<Purchase>(`purchases/${purchaseId}`);

/** Runs every step again, and returns the collections that the steps wrote to. */
async function findRescanWrites(): Promise<string[]> {
  const spies = (['put', 'merge', 'remove'] as const).map((name) => vi.spyOn(Work.prototype, name));
  try {
    await runOpsCommand(world.server, 'migrate', '--rescan');
    const paths = spies.flatMap((spy) => spy.mock.calls.map(([collection]) => collection.path));
    return [...new Set(paths)].filter((path) => path !== 'migrations');
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
}

describe('after migrating the data of release 1.0.0', () => {
  test('the books reconcile', async () => {
    expect(await findDiscrepancies(world.server)).toEqual([]);
  });

  test("the outline marks the leaves that hold a partner's station", async () => {
    const { content } = await world.read('tiles/electric-outline');
    expect([...decodeOutline(content).values()]).toContain('partnerLeaf');
  });

  test('no step writes to a document that it has already migrated', async () => {
    expect(await findRescanWrites()).toEqual([]);
  });

  test('a driver keeps their reward points', async () => {
    const { items } = await driver.call('rewards.ledger', {});
    expect(items.reduce((sum, { points }) => sum + points, 0)).toBe(4018);
    expect(await world.read(`users/${users.driver}`)).toMatchObject({ rewardPoints: 4018 });
  });

  test.each(['vehicles', 'trips', 'favourites', 'alerts'])(
    'a driver keeps their %s',
    async (name) => {
      const path = `users/${users.driver}/${name}`;
      const expected = readReleasedDocuments(path);
      expect(expected).not.toEqual([]);
      expect(await world.list(path)).toMatchObject(expected);
    },
  );

  test('a ticket keeps its conversation', async () => {
    const [{ id: ticketId }] = readReleasedDocuments('tickets');
    expect(await driver.call('ticket.get', { ticketId })).toMatchObject({
      messages: [{ text: 'The charger was slow.' }, { text: 'We have refunded half.' }],
    });
  });

  test('a saved trip is planned on the stored roads', async () => {
    const trip = await world.read(`users/${users.driver}/trips/mysuru`);
    expect(await driver.call('trip.plan', trip)).toMatchObject({
      plan: { credit: 'Urjapath sample data' },
    });
  });

  test('the stored index answers a search', async () => {
    const near = { lat: 12.97, lng: 77.59 };
    expect(
      await driver.call('search.stations', { text: 'mg road', mode: 'electric', near }),
    ).toContainEqual(expect.objectContaining({ name: 'MG Road Charging Court' }));
  });

  test('a pending account deletion can still be undone', async () => {
    const user = await world.signInAs(users.pendingDeletion);
    await user.call('privacy.undoDeletion', {});
    expect(await world.list('deletions')).toEqual([]);
  });

  test('an operator sees their daily totals', async () => {
    const operator = await world.signInAs(users.operator);
    await aggregateTotals.run(world.server, () => true);
    const { days } = await operator.call('staff.totals', {
      operatorId: 'palash',
      range: getRecentDays(30, world.now()),
    });
    expect(days).toContainEqual(
      expect.objectContaining({ revenuePaise: 530_00, refundedPaise: 1000_00 }),
    );
  });

  test('an admin sees every audit entry', async () => {
    const admin = await world.signInAs(users.admin);
    const { items } = await admin.call('staff.audit.list', {});
    const expectedIds = readReleasedDocuments('audit').map(({ id }) => id);
    expect(items.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
  });
});

describe('after finishing its open orders', () => {
  beforeAll(() => finishOpenOrders(world));

  const expectedKeptPaise: Record<string, number> = {
    charge: 118_00,
    guestCharge: 118_00,
    chargeBooking: 118_00,
    chargeReservation: 118_00,
    swap: 90_00,
    fuel: 400_00,
    parking: 30_00,
    roadside: 390_00,
    ride: 2_00,
    rideDebt: 20_00,
    goods: 38_999_00,
    care: 0,
  };

  describe.each(['paid', 'unpaid'] as const)('an order that was %s', (state) => {
    test.each(Object.keys(orders[state]))('is completed at the right price: %s', async (name) => {
      expect(await readPurchase(orders[state][name])).toMatchObject({
        status: 'completed',
        keptPaise: expectedKeptPaise[name],
      });
    });
  });

  test('the refund that was in flight has arrived, once', async () => {
    const { refunds } = await readPurchase(orders.closed.refundInFlight);
    expect(refunds).toMatchObject([{ amountPaise: 500_00, status: 'succeeded' }]);
  });

  test('the books reconcile', () => world.expectBooksToBalance());

  const releasedPurchases = readReleasedDocuments<Purchase>('purchases');

  test.each(Object.keys(orders.closed))('an old receipt is unchanged: %s', async (name) => {
    const purchaseId = orders.closed[name]!;
    const { payment, refunds, ...receipt } = releasedPurchases.find(({ id }) => id === purchaseId)!;
    const buyer = await world.getBuyer(receipt);
    expect(await buyer.call('purchase.get', { purchaseId })).toMatchObject({
      ...receipt,
      payment: payment && { id: payment.id, providerName: payment.providerName },
      refunds: refunds.map((refund) =>
        refund.status === 'succeeded' ? refund : { id: refund.id, amountPaise: refund.amountPaise },
      ),
    });
  });

  test.each(readReleasedDocuments('invoices').filter(({ number }) => number))(
    'an old invoice is unchanged: $kind $number',
    async (invoice) => {
      const buyer = await world.getBuyer(invoice);
      const invoices = await buyer.call('invoice.ofPurchase', { purchaseId: invoice.purchaseId });
      expect(invoices.find(({ id }) => id === invoice.id)).toMatchObject(invoice);
    },
  );

  test('an invoice that was waiting for its number gets the next one', async () => {
    const invoice = await world.read(`invoices/${orders.closed.refundInFlight}`);
    expect(invoice.number).toBe('UR/7980/000004');
  });

  test('new invoices continue the seller’s series', async () => {
    const numbers = (await world.list('invoices'))
      .filter(({ kind }) => kind === 'swap')
      .map(({ number }) => number);
    expect(numbers.sort()).toEqual(['UT/7980/000001', 'UT/7980/000002', 'UT/7980/000003']);
  });

  test('no step writes to a document that today’s code has stored', async () => {
    expect(await findRescanWrites()).toEqual([]);
  });
});
