import type { Route } from '@/navigation/types';
import { PaymentHistoryScreen } from './payment-history-screen';
import { SessionsScreen } from './sessions-screen';

declare module '@/navigation/types' {
  interface StackParams {
    Sessions: undefined;
    PaymentHistory: undefined;
  }
}

export const orderRoutes: Route[] = [
  { name: 'Sessions', component: SessionsScreen },
  { name: 'PaymentHistory', component: PaymentHistoryScreen },
];
