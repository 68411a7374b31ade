import type { Route } from '@/navigation/types';
import { ReceiptScreen } from './receipt-screen';

declare module '@/navigation/types' {
  interface StackParams {
    Receipt: { purchaseId: string };
  }
}

export const receiptRoutes: Route[] = [{ name: 'Receipt', component: ReceiptScreen }];
