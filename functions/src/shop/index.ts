import { Refusal } from '@urjapath/domain/errors';
import type { shopRequests } from '@urjapath/domain/requests';
import type { Call, Handlers } from '../core/call';
import type { Feature } from '../core/feature';
import { newId } from '../core/ids';
import { readPage } from '../core/paging';
import type { Work } from '../core/work';
import { ownPurchase } from '../purchases/owner';
import { readQueue } from '../purchases/queue';
import { includeOwnHolds } from './inventory';
import { cancelOrder, deliverOrder, dispatchOrder, stuckOrders } from './orders';
import { goodsOrders, products } from './records';
import { buyGoods } from './sell';

function changeOrder(call: Call, purchaseId: string, change: (work: Work) => Promise<void>) {
  return call.commit((work) => change(work).then(() => null), purchaseId);
}

const handlers: Handlers<keyof typeof shopRequests> = {
  async 'shop.products'(call, { category, after }) {
    const listed = products.in(call.server.db).where('listed', '==', true);
    const page = await readPage(
      category ? listed.where('category', '==', category) : listed,
      'pricePaise',
      'asc',
      after,
    );
    return { ...page, items: await includeOwnHolds(call, page.items) };
  },

  async 'shop.lookUp'(call, { productIds }) {
    const found = await Promise.all(productIds.map((id) => products.read(call.server.db, id)));
    const listed = found.flatMap((product) => (product?.listed ? [product] : []));
    return includeOwnHolds(call, listed);
  },

  'shop.buy': buyGoods,

  'shop.cancel': (call, { purchaseId }) =>
    changeOrder(call, purchaseId, async (work) => {
      const { status } = await ownPurchase(work, call.caller, purchaseId);
      if (status === 'shipped' || status === 'completed') throw new Refusal('goods_dispatched');
      if (status !== 'cancelled') await cancelOrder(work, purchaseId, 'driver');
    }),

  'staff.product.list': ({ server }, { after }) =>
    readPage(products.in(server.db), 'name.en', 'asc', after),

  'staff.product.save': (call, { productId, details }) =>
    call.commit(
      async (work) =>
        productId
          ? work.patch(products, productId, details)
          : work.create(products, { ...details, id: newId(), stock: 0 }),
      productId,
    ),

  'staff.product.changeStock': (call, { productId, change }) =>
    call.commit(async (work) => {
      const { stock } = await work.need(products, productId);
      if (stock + change < 0) throw new Refusal('stock_below_zero', { stock });
      return work.patch(products, productId, { stock: stock + change });
    }, productId),

  'staff.goods.list': ({ server }, input) => readQueue(server, goodsOrders, input),

  'staff.goods.dispatch': (call, { purchaseId, tracking }) =>
    changeOrder(call, purchaseId, (work) => dispatchOrder(work, purchaseId, tracking)),

  'staff.goods.deliver': (call, { purchaseId }) =>
    changeOrder(call, purchaseId, (work) => deliverOrder(work, purchaseId)),

  'staff.goods.cancel': (call, { purchaseId, restock }) =>
    changeOrder(call, purchaseId, (work) => cancelOrder(work, purchaseId, 'staff', restock)),
};

export const marketplace: Feature = {
  handlers,
  deadlines: [stuckOrders],
};
