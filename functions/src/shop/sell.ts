import { Refusal } from '@urjapath/domain/errors';
import { PLATFORM } from '@urjapath/domain/flags';
import type { LocalText } from '@urjapath/domain/languages';
import { shopPolicy } from '@urjapath/domain/policy';
import { getProductResourceKey } from '@urjapath/domain/purchases';
import { goodsBill, orderItem, type OrderItem } from '@urjapath/domain/shop';
import type { Handlers } from '../core/call';
import { spend } from '../core/limits';
import type { Work } from '../core/work';
import { buy, type Offer } from '../purchases/buy';
import { goodsOrders, products } from './records';

function buildTitles([first, ...others]: OrderItem[]): Pick<Offer, 'title' | 'localTitle'> {
  const suffix = others.length > 0 ? ` +${others.length}` : '';
  const names = Object.entries(first?.name ?? {}).filter(([, name]) => name !== '');
  const localTitle = Object.fromEntries(
    names.map(([language, name]) => [language, name + suffix]),
  ) as LocalText;
  return { title: localTitle.en, localTitle };
}

export const buyGoods: Handlers['shop.buy'] = async (call, order) => {
  const { userId } = call.caller;

  async function quoteGoods(work: Work, id: string) {
    const [items] = await Promise.all([
      Promise.all(
        order.items.map(async ({ productId, quantity }) =>
          orderItem(await work.need(products, productId), quantity),
        ),
      ),
      spend(work, `goods ${userId}`, shopPolicy.ordersPerDriver),
    ]);
    const quote = goodsBill(items);
    if (quote.totalPaise > order.shownPaise) {
      throw new Refusal('goods_price_changed', { totalPaise: quote.totalPaise });
    }
    work.create(goodsOrders, {
      id,
      userId,
      items,
      address: order.address,
      state: 'pending_payment',
      tracking: null,
      createdAt: work.now,
      dueAt: null,
    });
    const resources = items.map(({ productId, quantity }) => ({
      key: getProductResourceKey(productId),
      quantity,
    }));
    return {
      product: 'goods',
      kind: 'goods',
      operatorId: PLATFORM,
      stationId: null,
      ...buildTitles(items),
      quote,
      resources,
    } as const;
  }

  return buy(call, order, quoteGoods, { product: 'goods', lockKey: order.items[0]?.productId });
};
