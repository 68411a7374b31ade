import { reconcilePolicy } from '@urjapath/domain/policy';
import { HOUR } from '@urjapath/domain/time';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { bookingWorld, PACK } from '../../support/bookings';
import { findDiscrepancies } from '../../support/books';
import { freshCharger } from '../../support/charges';
import { setFlags, stockProduct } from '../../support/shop';

const sites = bookingWorld({ networks: ['2.2.1'] });
const getWorld = sites.world;

/** Overwrites `fields` of a document, or deletes it if they are null, until the test finishes. */
async function corruptDocument(path: string, fields: object | null): Promise<void> {
  const reference = getWorld().db.doc(path);
  const original = (await reference.get()).data();
  await (fields ? reference.set({ ...original, ...fields }) : reference.delete());
  onTestFinished(async () => {
    await (original ? reference.set(original) : reference.delete());
  });
}

async function duplicateDocument(path: string): Promise<void> {
  const original = await getWorld().read(path);
  await corruptDocument(`${path}-copy`, { ...original, id: `${original.id}-copy` });
}

async function findPath(collection: string, field: string, value: string): Promise<string> {
  const { docs } = await getWorld().db.collection(collection).where(field, '==', value).get();
  return docs[0]!.ref.path;
}

const reconcile = () => findDiscrepancies(getWorld().server);
const findKinds = async () => [...new Set((await reconcile()).map(({ kind }) => kind))];

describe('a settled charge that kept ₹118 of ₹200', () => {
  let purchaseId: string;
  let userId: string;

  beforeAll(async () => {
    const world = getWorld();
    await setFlags(world.db);
    const driver = await world.driver();
    const charge = await freshCharger(world).start(driver);
    await charge.deliver(5);
    await charge.stop();
    await world.settle();
    await world.advance(0);
    [purchaseId, userId] = [charge.id, driver.userId];
  });

  test('has no discrepancy', async () => {
    expect(await reconcile()).toEqual([]);
  });

  test('is reported if paid differs from kept + refunded', async () => {
    await corruptDocument(`purchases/${purchaseId}`, { refundedPaise: 81_00 });
    expect(await reconcile()).toMatchObject([
      { kind: 'ledger_mismatch', purchaseId, amountPaise: 1_00 },
    ]);
  });

  test('is reported if a ledger entry is missing', async () => {
    await corruptDocument(await findPath('ledger', 'purchaseId', purchaseId), null);
    expect(await findKinds()).toEqual(['ledger_mismatch']);
  });

  test('is reported if the provider has no record of its refund', async () => {
    const { server } = getWorld();
    const paymentProviders = server.paymentProviders.map((provider) => ({
      ...provider,
      listRefunds: async () => [],
    }));
    expect(await findDiscrepancies({ ...server, paymentProviders })).toMatchObject([
      { kind: 'provider_mismatch', amountPaise: 82_00 },
    ]);
  });

  test('is unverified while its provider is down', async () => {
    const { faults } = getWorld().upi;
    faults.down = true;
    onTestFinished(() => void (faults.down = false));
    expect(await findKinds()).toEqual(['provider_unavailable']);
  });

  test('is reported if its invoice is missing', async () => {
    await corruptDocument(`invoices/${purchaseId}`, null);
    expect(await findKinds()).toEqual(['invoice_mismatch']);
  });

  test('is reported if it has two invoices', async () => {
    await duplicateDocument(`invoices/${purchaseId}`);
    expect(await reconcile()).toContainEqual(
      expect.objectContaining({ kind: 'invoice_mismatch', purchaseId }),
    );
  });

  test('is reported if its invoice series skipped a number', async () => {
    const { series } = await getWorld().read(`invoices/${purchaseId}`);
    await corruptDocument(`invoiceSeries/${series}`, { last: 2 });
    expect(await findKinds()).toEqual(['invoice_mismatch']);
  });

  test('is reported if it earned points twice', async () => {
    await duplicateDocument(`users/${userId}/rewards/${purchaseId}`);
    expect(await reconcile()).toMatchObject([{ kind: 'points_mismatch', purchaseId }]);
  });

  test('is reported if its driver’s points differ from their entries', async () => {
    await corruptDocument(`users/${userId}`, { rewardPoints: 22 });
    expect(await reconcile()).toMatchObject([{ kind: 'points_mismatch', purchaseId }]);
  });

  test('is reported if it still holds its charger', async () => {
    const { connector } = await getWorld().read(`sessions/${purchaseId}`);
    const holder = { purchaseId, buyer: '', payingUntil: null };
    await corruptDocument(`chargerHolds/${connector.evseKey}`, { holder });
    expect(await findKinds()).toEqual(['leaked_hold']);
  });
});

describe('inventory', () => {
  test('two bookings of one charger slot are a double sale', async () => {
    const { purchaseId } = await sites.charger().book();
    await duplicateDocument(`bookings/${purchaseId}`);
    expect(await findKinds()).toEqual(['double_sold']);
  });

  test('a slot that a cancelled booking still holds is a leaked hold', async () => {
    const { purchaseId } = await (await sites.pump()).book();
    await corruptDocument(`bookings/${purchaseId}`, { state: 'cancelled' });
    expect(await findKinds()).toEqual(['leaked_hold']);
  });

  test.each([
    [{ ready: 0, held: 1 }, 'double_sold'],
    [{ ready: 3, held: 0 }, 'double_sold'],
    [{ ready: 3, held: 2 }, 'leaked_hold'],
  ])('one booked pack with a stock of %o is %s', async (stock, expectedKind) => {
    const site = await sites.swapSite();
    await site.book({ slotStart: 'now' });
    await corruptDocument(`stations/${site.stationId}`, { packs: [{ packType: PACK, ...stock }] });
    expect(await findKinds()).toEqual([expectedKind]);
  });

  test('two sessions on one charger are a double sale', async () => {
    const charge = await freshCharger(getWorld()).start();
    await duplicateDocument(`sessions/${charge.id}`);
    expect(await findKinds()).toEqual(['double_sold']);
  });

  test.each([
    [0, 'leaked_hold'],
    [2, 'double_sold'],
  ])('a taken vehicle with %i open rides is %s', async (rideCount, expectedKind) => {
    const vehicle = { id: 'BIKE1', taken: true };
    await corruptDocument('hubs/hub', {
      id: 'hub',
      sharedVehicles: [vehicle],
      supportVehicles: [],
    });
    for (let index = 0; index < rideCount; index += 1) {
      await corruptDocument(`rides/ride-${index}`, { hubId: 'hub', status: 'riding', vehicle });
    }
    expect(await findKinds()).toEqual([expectedKind]);
  });

  test('negative stock is a double sale', async () => {
    const { productId } = await stockProduct(getWorld().db);
    await corruptDocument(`products/${productId}`, { stock: -1 });
    expect(await findKinds()).toEqual(['double_sold']);
  });
});

describe('an open order', () => {
  let purchaseId: string;
  beforeAll(async () => {
    ({ purchaseId } = await (await sites.pump()).book());
  });

  test('with no deadline is stuck', async () => {
    await corruptDocument(`bookings/${purchaseId}`, { dueAt: null });
    expect(await reconcile()).toMatchObject([{ kind: 'stuck', purchaseId }]);
  });

  test('with no deadline passes if the back office lists it', async () => {
    await corruptDocument(`bookings/${purchaseId}`, { dueAt: null });
    await corruptDocument('attention/item', { subjectId: purchaseId, purchaseId });
    expect(await reconcile()).toEqual([]);
  });

  test('whose deadline the sweep missed is overdue', async () => {
    await corruptDocument(`bookings/${purchaseId}`, { dueAt: getWorld().now() - HOUR });
    expect(await findKinds()).toEqual(['overdue']);
  });

  test('whose deadline never changes its status is stuck', async () => {
    const at = getWorld().now() - reconcilePolicy.maxIdleTime - 1;
    await corruptDocument(`purchases/${purchaseId}`, { timeline: [{ status: 'confirmed', at }] });
    expect(await findKinds()).toEqual(['stuck']);
  });
});

test('a pending refund with no outbox entry is stuck', async () => {
  const booking = await (await sites.pump()).book();
  await booking.cancel(500_00);
  await corruptDocument(await findPath('outbox', 'about.purchaseId', booking.purchaseId), null);
  expect(await findKinds()).toEqual(['stuck']);
});

test('a refund that is made during the check is not reported', async () => {
  const { server } = getWorld();
  const booking = await (await sites.pump()).book();
  const { payment } = await booking.purchase();
  const paymentProviders = server.paymentProviders.map((provider) => ({
    ...provider,
    async getPayment(reference: string) {
      if (reference === payment!.id) await booking.cancel(500_00);
      return provider.getPayment(reference);
    },
  }));
  // The period ends before the cancellation, so the purchase is checked only once.
  const clock = { now: () => getWorld().now() - 1 };
  expect(await findDiscrepancies({ ...server, clock, paymentProviders })).toEqual([]);
  expect((await booking.purchase()).refundedPaise).toBe(500_00);
});
