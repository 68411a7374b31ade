import type { Purchase } from '@urjapath/domain/purchases';
import {
  goodsBill,
  mostToOrder,
  orderItem,
  type GoodsOrder,
  type ShopProduct,
} from '@urjapath/domain/shop';
import { useEffect, useState } from 'react';
import { useLiveDoc } from '@/hooks/use-live';
import { useRequest } from '@/hooks/use-request';
import { getGoodsOrderPath, getPurchasePath } from '@/services/paths';
import { orderDecided, quantitySet } from '@/store/cart';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function useCart() {
  const dispatch = useAppDispatch();
  const lines = useAppSelector((state) => state.cart.lines);
  return {
    lines,
    unpaidOrderId: useAppSelector((state) => state.cart.unpaidOrderId),
    count: lines.reduce((sum, line) => sum + line.quantity, 0),
    quantityOf: (productId: string) =>
      lines.find(({ product }) => product.id === productId)?.quantity ?? 0,
    setQuantity: (product: ShopProduct, quantity: number) =>
      void dispatch(quantitySet({ product, quantity })),
  };
}

/** The cart at today's prices and stock, or at the last ones seen until the server answers. */
export function usePricedCart() {
  const cart = useCart();
  const [productIds] = useState(() => cart.lines.map(({ product }) => product.id));
  const prices = useRequest('shop.lookUp', productIds.length > 0 ? { productIds } : null);

  const lines = cart.lines.map(({ product, quantity }) => {
    const withdrawn = { ...product, listed: false };
    const today = prices.data && (prices.data.find(({ id }) => id === product.id) ?? withdrawn);
    return { product: today ?? product, quantity, seenPaise: product.pricePaise };
  });
  const items = lines.map(({ product, quantity }) => orderItem(product, quantity));
  const short = lines.some(({ product, quantity }) => quantity > mostToOrder(product));
  return { ...cart, lines, items, short, prices, bill: goodsBill(items) };
}

export type PricedCart = ReturnType<typeof usePricedCart>;

/** Takes goods out of the cart once their order is paid, even if the app was closed then. */
export function useCartClearing(): void {
  const dispatch = useAppDispatch();
  const { unpaidOrderId: id } = useCart();
  const state = useLiveDoc<Purchase>(id && getPurchasePath(id)).data?.state;
  const paid = state === 'paid' || state === 'settled';
  const items = useLiveDoc<GoodsOrder>(id && paid ? getGoodsOrderPath(id) : null).data?.items;
  useEffect(() => {
    if (!items && state !== 'void') return;
    dispatch(orderDecided({ boughtIds: items?.map((item) => item.productId) ?? [] }));
  }, [dispatch, items, state]);
}
