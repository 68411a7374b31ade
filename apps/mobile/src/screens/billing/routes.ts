import type { Route } from '@/navigation/types';
import { BillingScreen } from './billing-screen';
import { InvoiceScreen } from './invoice-screen';
import { SpendingScreen } from './spending-screen';

declare module '@/navigation/types' {
  interface StackParams {
    /** `invoiceId` picks one of the purchase's notes. */
    Invoice: { purchaseId: string; invoiceId?: string };
    BillingDetails: undefined;
    Spending: undefined;
  }
}

export const billingRoutes: Route[] = [
  { name: 'Invoice', component: InvoiceScreen },
  { name: 'BillingDetails', component: BillingScreen },
  { name: 'Spending', component: SpendingScreen },
];
