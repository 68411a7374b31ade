import { Refusal } from '@urjapath/domain/errors';
import type { GoodsOrder } from '@urjapath/domain/shop';
import type { Work } from '../core/work';
import type { Inventory } from '../purchases/product';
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
