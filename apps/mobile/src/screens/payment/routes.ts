import type { Route } from '@/navigation/types';
import { PaymentScreen } from './payment-screen';
import { PurchaseScreen } from './purchase-screen';

declare module '@/navigation/types' {
  interface StackParams {
    Payment: { purchaseId: string };
    /** Leads on to whichever screen shows that purchase. */
    Purchase: { purchaseId: string };
  }
}

export const paymentRoutes: Route[] = [
  { name: 'Payment', component: PaymentScreen, options: { gestureEnabled: false } },
  { name: 'Purchase', component: PurchaseScreen },
];
