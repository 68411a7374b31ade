import { sumBy } from '@urjapath/domain/groups';
import { paymentPolicy } from '@urjapath/domain/policy';
import type { Purchase } from '@urjapath/domain/purchases';
import { MINUTE } from '@urjapath/domain/time';
import { products } from '@urjapath/functions/products';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { plantDoubleRefund, plantLostWebhook } from '../support/planted-faults';
import { stockProduct } from '../support/shop';
import { startWorld, type World } from '../support/world';
import { faultPeriods } from './fault-injector';
import { formatFailure, type SimulationReport } from './report';
import { Simulation } from './simulation';

describe('a short simulation', () => {
  const options = { seed: 1, purchases: 40 };
  let world: World;
  let simulation: Simulation;
  let report: SimulationReport;
  let purchases: Purchase[];

  beforeAll(async () => {
    world = await startWorld();
    simulation = await Simulation.create(world, options);
    await simulation.run();
    report = await simulation.createReport();
    purchases = await world.list('purchases');
  }, 300_000);
  afterAll(() => world.close());

  async function orderGoods(): Promise<Purchase> {
    const product = await stockProduct(world.db);
    return product.buy(await world.driver());
  }

  async function completeWalkUpCharge(): Promise<Purchase> {
    const { network, locationId, evseUid, ...ids } = simulation.fixtures.chargers[0]!;
    await network.setEvse(locationId, evseUid, 'AVAILABLE');
    const order = { ...ids, amount: { paise: 200_00 }, pay: { providerId: world.upi.id } };
    const purchase = await world.pay(await (await world.driver()).call('charge.buy', order));
    const sessionId = network.sessions().at(-1)!.id;
    await network.deliver(sessionId, 5);
    await network.unplug(sessionId);
    await world.settle();
    await world.advance(MINUTE);
    return purchase;
  }

  function restoreProvidersAfterTest(): void {
    const { upi, cards } = world.hub.save();
    onTestFinished(() => world.hub.restore({ upi, cards }));
  }

  test('ends with no discrepancy and no server error', () => {
    expect(formatFailure(report)).toBeNull();
  });

  test('injects every fault', () => {
    expect(Object.keys(report.faultCounts).sort()).toEqual(Object.keys(faultPeriods).sort());
  });

  test('sells every product', () => {
    // Care is free, and a run this short need not leave a debt to pay.
    const expected = Object.keys(products).filter((name) => !/^care$|debt|^fleet/.test(name));
    expect(purchases.map(({ product }) => product)).toEqual(expect.arrayContaining(expected));
  });

  test('includes fleet orders', () => {
    expect(report.fleetPurchaseCount).toBeGreaterThan(0);
  });

  test('catches a bill for an order that its buyer replaced', async () => {
    const replaced = purchases.filter(({ voidReason }) => voidReason === 'replaced');
    const setState = (state: string) =>
      Promise.all(replaced.map(({ id }) => world.db.doc(`purchases/${id}`).update({ state })));
    onTestFinished(async () => void (await setState('void')));

    await setState('paid');
    expect(formatFailure(await simulation.createReport())).toContain('its buyer replaced it');
  });

  test('catches a missing reward on a walk-up charge', async () => {
    const { userId, id: purchaseId } = await completeWalkUpCharge();
    const { docs } = await world.db.collectionGroup('rewards').get();
    const entries = docs.filter((doc) => doc.get('purchaseId') === purchaseId);
    const profile = await world.db.doc(`users/${userId}`).get();
    onTestFinished(async () => {
      await Promise.all([profile, ...entries].map((doc) => doc.ref.set(doc.data()!)));
    });

    const points = sumBy(entries, (doc) => doc.get('points'));
    await Promise.all(entries.map(({ ref }) => ref.delete()));
    await profile.ref.update({ rewardPoints: profile.get('rewardPoints') - points });

    const { discrepancies } = await simulation.createReport();
    expect(discrepancies).toMatchObject([{ kind: 'points_mismatch', path: `users/${userId}` }]);
  });

  test('catches a planted double refund at a provider that lists its refunds', async () => {
    const purchase = await completeWalkUpCharge();
    await world.settle();
    const { refundedPaise } = await world.read(`purchases/${purchase.id}`);
    const refund = { purchaseId: purchase.id, amountPaise: refundedPaise };

    restoreProvidersAfterTest();
    plantDoubleRefund(world, purchase);
    const { discrepancies } = await simulation.createReport();
    expect(discrepancies).toMatchObject([{ kind: 'provider_mismatch', ...refund }]);
  });

  test('catches a planted lost webhook that no poll recovers', async () => {
    const purchase = await orderGoods();
    await world.advance(paymentPolicy.pollFor);

    restoreProvidersAfterTest();
    plantLostWebhook(world, purchase);
    const { discrepancies } = await simulation.createReport();
    expect(discrepancies).toMatchObject([
      { kind: 'provider_mismatch', purchaseId: purchase.id, amountPaise: 1180_00 },
    ]);
  });

  test('prints the command that replays a failure', () => {
    const failure = formatFailure({ ...report, serverErrors: ['A request failed'] });
    expect(failure).toContain('npm run bench -- faults --seed 1 --purchases 40');
  });
});

test('the same seed replays the same run', async () => {
  async function runSimulation(): Promise<SimulationReport> {
    const world = await startWorld();
    onTestFinished(world.close);
    const simulation = await Simulation.create(world, { seed: 2, purchases: 4 });
    await simulation.run();
    return simulation.createReport();
  }
  expect(await runSimulation()).toEqual(await runSimulation());
});
