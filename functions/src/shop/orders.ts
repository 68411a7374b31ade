import type { ShopAlertCode } from '@urjapath/domain/message-codes';
import { emptyBill } from '@urjapath/domain/money';
import { shopPolicy } from '@urjapath/domain/policy';
import type { Purchase, RefundReason } from '@urjapath/domain/purchases';
import {
  goodsTransitions,
  type GoodsOrder,
  type GoodsState,
  type Tracking,
} from '@urjapath/domain/shop';
import { isFinal, move } from '@urjapath/domain/states';
import { sendAlert } from '../alerts/send';
import { clearAttention, raiseAttention } from '../core/attention';
import { deadline } from '../core/deadlines';
import type { Work } from '../core/work';
import type { Product } from '../purchases/product';
import { purchases } from '../purchases/records';
import { settle } from '../purchases/settle';
import { setOrderStatus } from '../purchases/status';
import { goodsInventory, returnToStock } from './inventory';
import { goodsOrders } from './records';

const waitsForStaff = (state: GoodsState) => state === 'placed' || state === 'shipped';

async function moveTo(work: Work, id: string, state: GoodsState): Promise<GoodsOrder> {
  const order = await work.need(goodsOrders, id);
  if (waitsForStaff(order.state) && order.dueAt === null) clearAttention(work, 'order_stuck', id);
  return work.put(goodsOrders, {
    ...order,
    state: move(goodsTransitions, order.state, state),
    dueAt: waitsForStaff(state) ? work.now + shopPolicy.stuckAfter[state] : null,
  });
}

function tellDriver(work: Work, { id, userId, title }: Purchase, code: ShopAlertCode) {
  return sendAlert(work, userId, { type: 'booking', code, values: { title }, purchaseId: id });
}

export async function dispatchOrder(work: Work, id: string, tracking: Tracking): Promise<void> {
  const { state } = await work.patch(goodsOrders, id, { tracking });
  if (state === 'shipped') return;
  await moveTo(work, id, 'shipped');
  await tellDriver(work, await setOrderStatus(work, id, 'shipped'), 'goods_shipped');
}

export async function deliverOrder(work: Work, id: string): Promise<void> {
  await moveTo(work, id, 'completed');
  const { quote } = await work.need(purchases, id);
  const purchase = await settle(work, id, { bill: quote, status: 'completed', reason: 'unused' });
  await tellDriver(work, purchase, 'goods_completed');
}

export async function cancelOrder(
  work: Work,
  id: string,
  by: 'driver' | 'staff',
  restock = true,
): Promise<void> {
  const order = await moveTo(work, id, 'cancelled');
  if (restock) await returnToStock(work, order);
  const reason: RefundReason = by === 'driver' ? 'cancelled' : 'not_delivered';
  const purchase = await settle(work, id, { bill: emptyBill, status: 'cancelled', reason });
  if (by === 'staff') await tellDriver(work, purchase, 'goods_cancelled');
}

export const stuckOrders = deadline(goodsOrders, async (work, order) => {
  raiseAttention(work, 'order_stuck', order.id, { purchaseId: order.id, detail: order.state });
  work.put(goodsOrders, { ...order, dueAt: null });
});

export const goods: Product = {
  method: 'card',
  inventory: goodsInventory,
  deadlines: [stuckOrders],
  async deliver(work, { id }) {
    await moveTo(work, id, 'placed');
    await tellDriver(work, await setOrderStatus(work, id, 'placed'), 'goods_placed');
  },
  async release(work, { id, status, isUnheld }) {
    const order = await moveTo(work, id, status === 'expired' ? status : 'cancelled');
    if (!isUnheld) await returnToStock(work, order);
  },
  // Support can settle any purchase, and an order that has been refunded must not then be sent.
  async onSettled(work, { id, status }) {
    const order = await work.get(goodsOrders, id);
    if (!order || isFinal(goodsTransitions, order.state)) return;
    const isShipped = order.state === 'shipped';
    await moveTo(work, id, isShipped && status === 'completed' ? 'completed' : 'cancelled');
    if (!isShipped) await returnToStock(work, order);
  },
};
