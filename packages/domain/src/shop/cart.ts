import { makeBill, toRupees, type Bill, type ExactLine, type Paise } from '../money';
import { shopPolicy } from '../policy';
import type { OrderItem, ShopProduct } from './model';

export function orderItem(product: ShopProduct, quantity: number): OrderItem {
  const { id, name, category, pricePaise, gstPercent, hsn } = product;
  return { productId: id, name, category, pricePaise, gstPercent, hsn, quantity };
}

/** How many of a product one order can have. */
export function mostToOrder({ listed, stock }: ShopProduct): number {
  return listed ? Math.min(stock, shopPolicy.maxQuantity) : 0;
}

/** What the goods would have to cost more for their delivery to be free. */
export function shortOfFreeDelivery(items: OrderItem[]): Paise {
  const goods = items.reduce((sum, item) => sum + item.pricePaise * item.quantity, 0);
  return Math.max(0, shopPolicy.freeDeliveryFromPaise - goods);
}

export function goodsBill(items: OrderItem[]): Bill {
  const lines = items.map(({ name, pricePaise, gstPercent, hsn, quantity }): ExactLine => ({
    code: 'goods',
    label: name,
    quantity,
    unit: 'item',
    unitPrice: toRupees(pricePaise).toString(),
    gstPercent,
    hsn,
    rupees: toRupees(pricePaise * quantity),
    taxIncluded: true,
  }));
  if (items.length > 0 && shortOfFreeDelivery(items) > 0) {
    lines.push({
      code: 'delivery',
      gstPercent: shopPolicy.deliveryGstPercent,
      rupees: toRupees(shopPolicy.deliveryPaise),
      taxIncluded: true,
    });
  }
  return makeBill(lines);
}
