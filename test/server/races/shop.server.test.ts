import { expect, test } from 'vitest';
import { outcomesOf } from '../../support/bookings';
import { stockProduct, TRACKING } from '../../support/shop';
import { admin, openShop, world } from '../shop/world';
import { createRivals } from './rivals';

openShop();

test('of four buyers of the last two items, two win and the others hold nothing', async () => {
  const scarceProduct = await stockProduct(world.db, { stock: 2 });
  const buyers = await createRivals(world, 4, world.driver);
  const otherProducts = await Promise.all(buyers.map(() => stockProduct(world.db)));
  const requests = otherProducts.map((product, index) => {
    const items = [product, scarceProduct].map(({ productId }) => ({ productId, quantity: 1 }));
    return product.buy(buyers[index]!, 1, { items });
  });
  expect(await outcomesOf(requests)).toEqual([...Array(2).fill('goods_unavailable'), 'won', 'won']);
  expect(await scarceProduct.stock()).toBe(0);
  const otherStock = await Promise.all(otherProducts.map((product) => product.stock()));
  expect(otherStock.sort()).toEqual([4, 4, 5, 5]);
});

async function placeOrder() {
  const [buyer, product] = await Promise.all([world.driver(), stockProduct(world.db)]);
  const { id: purchaseId } = await world.pay(await product.buy(buyer));
  return { buyer, product, purchaseId };
}

test('an order that is cancelled twice is refunded and restocked once', async () => {
  const { buyer, product, purchaseId } = await placeOrder();
  const clients = await world.spreadAcrossInstances([buyer, buyer]);
  await Promise.all(clients.map((client) => client.call('shop.cancel', { purchaseId })));
  const { refunds } = await world.read(`purchases/${purchaseId}`);
  expect(refunds).toMatchObject([{ amountPaise: 1180_00 }]);
  expect(await product.stock()).toBe(5);
});

test('a cancellation and a dispatch of one order have one winner', async () => {
  const { buyer, purchaseId } = await placeOrder();
  const [buyerClient, adminClient] = await world.spreadAcrossInstances([buyer, admin]);
  const outcomes = await outcomesOf([
    buyerClient!.call('shop.cancel', { purchaseId }),
    adminClient!.call('staff.goods.dispatch', { purchaseId, tracking: TRACKING }),
  ]);
  expect(outcomes).toBeOneOf([
    ['goods_dispatched', 'won'],
    ['won', 'wrong_state'],
  ]);
});
