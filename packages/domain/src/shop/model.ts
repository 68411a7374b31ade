import type { LocalText } from '../languages';
import type { Paise } from '../money';
import type { Transitions } from '../states';
import type { Instant } from '../time';

export const productCategories = [
  'wall_charger',
  'portable_charger',
  'cable',
  'adapter',
  'battery',
  'accessory',
] as const;
export type ProductCategory = (typeof productCategories)[number];

/** `products/{id}` */
export interface ShopProduct {
  id: string;
  name: LocalText;
  description: LocalText;
  category: ProductCategory;
  /** GST included. */
  pricePaise: Paise;
  gstPercent: number;
  hsn: string;
  warrantyMonths: number;
  countryOfOrigin: string;
  /** How many can still be sold. Goods in an order, paid or not, are already taken off. */
  stock: number;
  /** A product is never deleted, since orders name it. */
  listed: boolean;
}

export interface DeliveryAddress {
  name: string;
  phone: string;
  street: string;
  landmark: string;
  city: string;
  /** A key of `gstStates`. It is the place of supply. */
  stateCode: string;
  pinCode: string;
}

/** A product as it was sold. */
export interface OrderItem extends Pick<
  ShopProduct,
  'name' | 'category' | 'pricePaise' | 'gstPercent' | 'hsn'
> {
  productId: string;
  quantity: number;
}

export const goodsStates = [
  'pending_payment',
  'placed',
  'shipped',
  'completed',
  'cancelled',
  'expired',
] as const;
export type GoodsState = (typeof goodsStates)[number];

/** Only staff cancel a shipped order, when its parcel is lost or comes back. */
export const goodsTransitions: Transitions<GoodsState> = {
  pending_payment: ['placed', 'cancelled', 'expired'],
  placed: ['shipped', 'cancelled'],
  shipped: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
  expired: [],
};

export interface Tracking {
  courier: string;
  number: string;
  url: string | null;
}

/** `goodsOrders/{purchaseId}` */
export interface GoodsOrder {
  id: string;
  userId: string;
  items: OrderItem[];
  address: DeliveryAddress;
  state: GoodsState;
  tracking: Tracking | null;
  createdAt: Instant;
  /** When it has waited too long for staff. */
  dueAt: Instant | null;
}
