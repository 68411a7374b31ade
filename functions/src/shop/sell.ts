import { Refusal } from '@urjapath/domain/errors';
import { PLATFORM } from '@urjapath/domain/flags';
import type { LocalText } from '@urjapath/domain/languages';
import { shopPolicy } from '@urjapath/domain/policy';
import type { ParsedInputOf } from '@urjapath/domain/requests';
import { goodsBill, orderItem, type OrderItem } from '@urjapath/domain/shop';
import { spend } from '../core/limits';
import type { Work } from '../core/work';
import type { Offer } from '../purchases/buy';
import { unpaidExpiry } from '../purchases/unpaid';
import { goodsOrders, products } from './records';

type Wanted = ParsedInputOf<'shop.buy'>;

/** An order whose time to pay has run out ends here, and gives its goods back first. */
async function limitUnpaid(work: Work, userId: string): Promise<void> {
  const waiting = await work.find(goodsOrders, (all) =>
    all.where('userId', '==', userId).where('state', '==', 'pending_payment'),
  );
  let unpaid = 0;
  for (const { id } of waiting) {
    if ((await unpaidExpiry.current(work, id)).state === 'unpaid') unpaid += 1;
  }
  if (unpaid >= shopPolicy.maxUnpaid) throw new Refusal('goods_unpaid_limit');
}

async function takeFromStock(
  work: Work,
  { productId, quantity }: Wanted['items'][number],
): Promise<OrderItem> {
  const product = await work.need(products, productId);
  const { name, stock, listed } = product;
  if (!listed || stock === 0) throw new Refusal('goods_unavailable', { name: name.en });
  if (stock < quantity) throw new Refusal('goods_short', { name: name.en, stock });
  work.put(products, { ...product, stock: stock - quantity });
  return orderItem(product, quantity);
}

function buildTitles([first, ...others]: OrderItem[]): Pick<Offer, 'title' | 'localTitle'> {
  const suffix = others.length > 0 ? ` +${others.length}` : '';
  const names = Object.entries(first?.name ?? {}).filter(([, name]) => name !== '');
  const localTitle = Object.fromEntries(
    names.map(([language, name]) => [language, name + suffix]),
  ) as LocalText;
  return { title: localTitle.en, localTitle };
}

/** Holds the goods and prices them. */
export async function offerGoods(
  work: Work,
  id: string,
  userId: string,
  wanted: Wanted,
): Promise<Offer> {
  await spend(work, `goods ${userId}`, shopPolicy.ordersPerDriver);
  await limitUnpaid(work, userId);
  // All are read first, so that a refusal leaves no read running in an ended transaction.
  await Promise.all(wanted.items.map(({ productId }) => work.get(products, productId)));
  const items = await Promise.all(wanted.items.map((item) => takeFromStock(work, item)));
  const quote = goodsBill(items);
  if (quote.totalPaise > wanted.shownPaise) {
    throw new Refusal('goods_price_changed', { totalPaise: quote.totalPaise });
  }
  work.create(goodsOrders, {
    id,
    userId,
    items,
    address: wanted.address,
    state: 'pending_payment',
    tracking: null,
    createdAt: work.now,
    dueAt: null,
  });
  return {
    product: 'goods',
    kind: 'goods',
    operatorId: PLATFORM,
    stationId: null,
    ...buildTitles(items),
    quote,
  };
}
