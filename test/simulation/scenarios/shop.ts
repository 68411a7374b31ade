import { ADDRESS, TRACKING } from '../../support/shop';
import { buyAndPay, choosePayment } from '../checkout';
import { sendRequest, waitMinutes } from '../client';
import type { Scenario } from '../context';

export const orderGoods: Scenario = async (context) => {
  const { random, fixtures, scheduler, world } = context;
  const { admin } = fixtures;
  const driver = random.pick(fixtures.drivers);
  const { productId } = random.pick(fixtures.products);
  const items = [{ productId, quantity: random.between(1, 3) }];
  const order = { items, address: ADDRESS, shownPaise: 10_000_00 };
  const pay = choosePayment(context, world.cards.id);
  const purchaseId = await buyAndPay(context, driver, 'shop.buy', order, pay);
  const isForgottenByStaff = random.chance(0.1);
  if (!purchaseId || isForgottenByStaff) return;

  // The cancellation races with the dispatch.
  if (random.chance(0.3)) {
    scheduler.spawnTask(() => sendRequest(context, driver, 'shop.cancel', { purchaseId }));
  }
  await sendRequest(context, admin, 'staff.goods.dispatch', { purchaseId, tracking: TRACKING });
  await waitMinutes(context, 0, 3);
  if (random.chance(0.8)) {
    await sendRequest(context, admin, 'staff.goods.deliver', { purchaseId });
  } else {
    const input = { purchaseId, restock: true, reason: 'The parcel came back' };
    await sendRequest(context, admin, 'staff.goods.cancel', input);
  }
};
