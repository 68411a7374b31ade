import type { GoodsOrder, ShopProduct } from '@urjapath/domain/shop';
import { collection } from '../core/collection';

export const products = collection<ShopProduct>('products');
export const goodsOrders = collection<GoodsOrder>('goodsOrders');
