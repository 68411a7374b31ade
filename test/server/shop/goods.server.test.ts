import { randomUUID } from 'node:crypto';
import { sampleProducts } from '@urjapath/dev-server/sample/products';
import { DAY, MINUTE } from '@urjapath/domain/time';
import { expect, test } from 'vitest';
import { refusalOf } from '../../support/bookings';
import { ADDRESS, stockProduct, TRACKING } from '../../support/shop';
import { admin, alertCodes, openShop, world } from './world';

openShop();

async function placed(quantity = 1) {
  const [driver, product] = await Promise.all([world.driver(), stockProduct(world.db)]);
  const { id } = await world.pay(await product.buy(driver, quantity));
  return {
    driver,
    product,
    one: { purchaseId: id },
    purchase: () => world.read(`purchases/${id}`),
  };
}

test('an order is priced by the server, dispatched with tracking, and settled on delivery', async () => {
  const { driver, product, one, purchase } = await placed(2);
  expect(await purchase()).toMatchObject({
    operatorId: 'platform',
    status: 'placed',
    group: 'upcoming',
  });
  const queue = await admin.call('staff.goods.list', { state: 'placed' });
  expect(queue.items).toMatchObject([
    {
      address: { phone: '+919876543210', street: '12, Sample Road', pinCode: '411001' },
      purchase: { paidPaise: 2360_00 },
    },
  ]);
  expect(await refusalOf(admin.call('staff.goods.deliver', one))).toBe('wrong_state');
  const unsafe = { ...one, tracking: { ...TRACKING, url: 'upi://pay' } };
  expect(await refusalOf(admin.call('staff.goods.dispatch', unsafe))).toBe('invalid_input');

  await admin.call('staff.goods.dispatch', { ...one, tracking: TRACKING });
  expect((await purchase()).group).toBe('on_delivery');
  expect(await refusalOf(driver.call('shop.cancel', one))).toBe('goods_dispatched');
  await admin.call('staff.goods.deliver', one);
  expect(await purchase()).toMatchObject({
    status: 'completed',
    keptPaise: 2360_00,
    bill: { lines: [{ hsn: '8504', quantity: 2, netPaise: 2000_00, taxPaise: 360_00 }] },
  });
  expect(await product.stock()).toBe(3);
  expect(await alertCodes(driver)).toEqual([
    'goods_completed',
    'goods_placed',
    'goods_shipped',
    'points_earned',
  ]);
});

test('a refused order holds nothing', async () => {
  const [driver, { buy, stock, productId }] = [await world.driver(), await stockProduct(world.db)];
  const twice = [1, 2].map(() => ({ productId, quantity: 3 }));
  expect(await refusalOf(buy(driver, 6))).toBe('goods_short');
  expect(await refusalOf(buy(driver, 1, { items: twice }))).toBe('invalid_input');
  expect(await refusalOf(buy(driver, 1, { shownPaise: 1179_00 }))).toBe('goods_price_changed');
  expect(await refusalOf(buy(driver, 1, { pay: { providerId: world.upi.id } }))).toBe(
    'provider_unknown',
  );
  await expect(buy(driver, 1, { address: { ...ADDRESS, pinCode: '4110' } })).rejects.toMatchObject({
    values: { field: 'address.pinCode' },
  });
  expect(await refusalOf(buy(world.guest()))).toBe('sign_in_required');
  expect(await stock()).toBe(5);
  const withdrawn = await stockProduct(world.db, { listed: false });
  expect(await refusalOf(withdrawn.buy(driver))).toBe('goods_unavailable');
});

test('an unpaid order holds stock once, and gives it back', async () => {
  const [driver, { buy, stock }] = [await world.driver(), await stockProduct(world.db)];
  const id = randomUUID();
  const first = await buy(driver, 2, {}, id);
  expect((await buy(driver, 2, {}, id)).id).toBe(first.id);
  expect(await stock()).toBe(3);
  await world.advance(10 * MINUTE);
  expect(await stock()).toBe(5);
  expect((await world.read(`goodsOrders/${first.id}`)).state).toBe('expired');
});

test('cancelling before dispatch refunds and restocks once, and only for the buyer', async () => {
  const { driver, product, one, purchase } = await placed();
  expect(await refusalOf((await world.driver()).call('shop.cancel', one))).toBe('not_found');
  await Promise.all([driver.call('shop.cancel', one), driver.call('shop.cancel', one)]);
  expect(await purchase()).toMatchObject({
    status: 'cancelled',
    keptPaise: 0,
    refunds: [{ amountPaise: 1180_00 }],
  });
  expect(await product.stock()).toBe(5);
  expect(await refusalOf(admin.call('staff.goods.dispatch', { ...one, tracking: TRACKING }))).toBe(
    'wrong_state',
  );
});

test('a forgotten order asks for attention, and a lost parcel is refunded without restocking', async () => {
  const { product, one, purchase } = await placed();
  const raised = async () =>
    (await world.list('attention')).filter(({ purchaseId }) => purchaseId === one.purchaseId);
  await world.advance(3 * DAY);
  expect(await raised()).toMatchObject([{ kind: 'order_stuck' }]);
  await admin.call('staff.goods.dispatch', { ...one, tracking: TRACKING });
  expect(await raised()).toEqual([]);
  await admin.call('staff.goods.cancel', { ...one, restock: false, reason: 'Lost in transit' });
  expect((await purchase()).refunds).toMatchObject([
    { amountPaise: 1180_00, reason: 'not_delivered' },
  ]);
  expect(await product.stock()).toBe(4);
});

test('only an admin edits products, and an edit leaves the stock alone', async () => {
  const added = { details: sampleProducts[0]!, reason: 'New line' };
  const operator = await world.staff('operator', { operatorId: 'palash' });
  expect(await refusalOf(operator.call('staff.product.save', added))).toBe('forbidden');
  const { id: productId } = await admin.call('staff.product.save', added);
  const restock = (change: number) =>
    admin.call('staff.product.changeStock', { productId, change, reason: 'Counted' });
  expect((await restock(7)).stock).toBe(7);
  expect(await refusalOf(restock(-8))).toBe('stock_below_zero');
  await admin.call('staff.product.save', {
    ...added,
    productId,
    details: { ...added.details, name: { en: '0 first' }, listed: false },
  });
  expect((await admin.call('staff.product.list', {})).items[0]).toMatchObject({
    id: productId,
    stock: 7,
  });
  expect(await operator.call('shop.lookUp', { productIds: [productId] })).toEqual([]);
});

test('pages of products at one price neither skip nor repeat', async () => {
  await Promise.all(
    Array.from({ length: 21 }, () => stockProduct(world.db, { category: 'cable' })),
  );
  const first = await admin.call('shop.products', { category: 'cable' });
  const second = await admin.call('shop.products', { category: 'cable', after: first.next! });
  expect([first.items.length, second.items.length, second.next]).toEqual([20, 1, null]);
  expect(first.items).not.toContainEqual(second.items[0]);
});
