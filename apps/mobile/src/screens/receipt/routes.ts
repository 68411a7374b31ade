import type { Route } from '@/navigation/types';
import { GuestPurchasesScreen } from './guest-purchases-screen';
import { ReceiptScreen } from './receipt-screen';

declare module '@/navigation/types' {
  interface StackParams {
    Receipt: { purchaseId: string };
    GuestPurchases: undefined;
  }
}

export const receiptRoutes: Route[] = [
  { name: 'Receipt', component: ReceiptScreen },
  { name: 'GuestPurchases', component: GuestPurchasesScreen },
];
