import type { Route } from '@/navigation/types';
import { CartScreen } from './cart-screen';
import { CheckoutScreen } from './checkout-screen';
import { GoodsOrderScreen } from './goods-order-screen';
import { MarketplaceScreen } from './marketplace-screen';
import { ProductScreen } from './product-screen';

declare module '@/navigation/types' {
  interface StackParams {
    Marketplace: undefined;
    Product: { productId: string };
    Cart: undefined;
    Checkout: undefined;
    GoodsOrder: { purchaseId: string };
  }
}

export const shopRoutes: Route[] = [
  { name: 'Marketplace', component: MarketplaceScreen, flag: 'marketplace' },
  { name: 'Product', component: ProductScreen, flag: 'marketplace' },
  { name: 'Cart', component: CartScreen, flag: 'marketplace' },
  { name: 'Checkout', component: CheckoutScreen, flag: 'marketplace' },
  { name: 'GoodsOrder', component: GoodsOrderScreen },
];
