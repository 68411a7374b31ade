import type { Route } from '@/navigation/types';
import { CareFormScreen } from './care-form-screen';
import { CareRequestScreen } from './care-request-screen';

declare module '@/navigation/types' {
  interface StackParams {
    BatteryCare: undefined;
    CareRequest: { purchaseId: string };
  }
}

export const careRoutes: Route[] = [
  { name: 'BatteryCare', component: CareFormScreen, flag: 'batteryCare' },
  { name: 'CareRequest', component: CareRequestScreen },
];
