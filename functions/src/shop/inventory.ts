import { Refusal } from '@urjapath/domain/errors';
import { getProductResourceKey } from '@urjapath/domain/purchases';
import type { GoodsOrder, ShopProduct } from '@urjapath/domain/shop';
import type { Call } from '../core/call';
import type { Work } from '../core/work';
import type { Inventory } from '../purchases/product';
import { readOwnHolds } from '../purchases/unpaid-index';
import { goodsOrders, products } from './records';

function readLines(work: Work, { items }: GoodsOrder) {
  return Promise.all(
    items.map(async ({ productId, quantity }) => ({
      product: await work.need(products, productId),
      quantity,
    })),
  );
}

async function changeStock(work: Work, order: GoodsOrder, sign: 1 | -1): Promise<void> {
  for (const { product, quantity } of await readLines(work, order)) {
    work.put(products, { ...product, stock: product.stock + sign * quantity });
  }
}

export const returnToStock = (work: Work, order: GoodsOrder) => changeStock(work, order, 1);

export const goodsInventory: Inventory = {
  async findShortage(work, { id }) {
    for (const { product, quantity } of await readLines(work, await work.need(goodsOrders, id))) {
      const { name, stock, listed } = product;
      if (!listed || stock === 0) return new Refusal('goods_unavailable', { name: name.en });
      if (stock < quantity) return new Refusal('goods_short', { name: name.en, stock });
    }
    return null;
  },
  acquire: async (work, { id }) => changeStock(work, await work.need(goodsOrders, id), -1),
};

/** Counts what the caller's unpaid order holds as in stock, since their next order replaces it. */
export async function includeOwnHolds({ server, caller }: Call, listed: ShopProduct[]) {
  const holds = caller.userId ? await readOwnHolds(server, caller, 'goods') : [];
  return listed.map((product) => {
    const held = holds.find(({ key }) => key === getProductResourceKey(product.id));
    return { ...product, stock: product.stock + (held?.quantity ?? 0) };
  });
}
