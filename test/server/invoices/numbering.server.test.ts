import { newOperator, PLATFORM } from '@urjapath/domain/flags';
import { flatBill } from '@urjapath/domain/money';
import { Work } from '@urjapath/functions/core/work';
import { settle } from '@urjapath/functions/purchases/settle';
import { afterEach, beforeEach, expect, test } from 'vitest';
import type { TestCaller } from '../../support/callers';
import { KARNATAKA_SELLER, MAHARASHTRA_BUSINESS } from '../../support/invoices';
import { setFlags, stockProduct } from '../../support/shop';
import { startWorld, type World } from '../../support/world';

const SETTLEMENT = {
  bill: flatBill('goods', 1180_00, 18),
  status: 'completed',
  reason: 'unused',
} as const;

let world: World;

beforeEach(async () => {
  world = await startWorld();
  await setFlags(world.db);
  await setSellerGstin(KARNATAKA_SELLER.gstin);
});
afterEach(() => world.close());

function setSellerGstin(gstin: string) {
  const seller = { ...newOperator(PLATFORM, 'Urjapath'), legal: { ...KARNATAKA_SELLER, gstin } };
  return world.db.doc(`operators/${PLATFORM}`).set(seller);
}

interface PaidOrder {
  driver: TestCaller;
  purchaseId: string;
}

/** The orders are dispatched, because settling an undispatched order restocks its product. */
async function createPaidOrders(orderCount: number): Promise<PaidOrder[]> {
  const product = await stockProduct(world.db, { stock: orderCount });
  const admin = await world.staff('admin');
  const orders = [];
  for (let index = 0; index < orderCount; index++) {
    const driver = await world.driver();
    const purchase = await world.pay(await product.buy(driver));
    await admin.call('staff.goods.dispatch', {
      purchaseId: purchase.id,
      tracking: { courier: 'India Post', number: `EK${index}IN`, url: null },
    });
    orders.push({ driver, purchaseId: purchase.id });
  }
  return orders;
}

function settleOrder({ purchaseId }: PaidOrder) {
  return Work.run(world.server, (work) => settle(work, purchaseId, SETTLEMENT));
}

async function settleAndGetNumber(order: PaidOrder): Promise<string> {
  await settleOrder(order);
  const [invoice] = await order.driver.call('invoice.ofPurchase', { purchaseId: order.purchaseId });
  return invoice!.number;
}

async function issueNextNumber(): Promise<string> {
  const [order] = await createPaidOrders(1);
  return settleAndGetNumber(order!);
}

test('100 concurrent settlements for one seller get 100 consecutive numbers', async () => {
  const orders = await createPaidOrders(100);

  const numbers = await Promise.all(orders.map(settleAndGetNumber));

  const expectedNumbers = Array.from(
    { length: 100 },
    (_, index) => `UT/2930/${String(index + 1).padStart(6, '0')}`,
  );
  expect(numbers.toSorted()).toEqual(expectedNumbers);
}, 240_000);

test('the sweep numbers an invoice that nobody requests', async () => {
  const [order] = await createPaidOrders(1);
  await settleOrder(order!);

  await world.advance(0);

  expect(await world.list('invoices')).toMatchObject([{ number: 'UT/2930/000001', dueAt: null }]);
});

test('a rolled-back settlement leaves no gap', async () => {
  const [order] = await createPaidOrders(1);
  const abortedSettlement = Work.run(world.server, async (work) => {
    await settle(work, order!.purchaseId, SETTLEMENT);
    throw new Error('Simulated failure before commit');
  });
  await expect(abortedSettlement).rejects.toThrow('Simulated failure');

  expect(await issueNextNumber()).toBe('UT/2930/000001');
});

test('each GSTIN has its own sequence', async () => {
  await issueNextNumber();
  await setSellerGstin(MAHARASHTRA_BUSINESS.gstin);
  expect(await issueNextNumber()).toBe('UT/2930/000001');
});

test('the sequence restarts in a new financial year', async () => {
  await issueNextNumber();
  world.clock.advance(Date.parse('2030-04-01T00:00:00+05:30') - world.now());
  expect(await issueNextNumber()).toBe('UT/3031/000001');
});
