import type { Route } from '@/navigation/types';
import { ChargeAmountScreen } from './charge-amount-screen';
import { ScanScreen } from './scan-screen';

declare module '@/navigation/types' {
  interface StackParams {
    Scan: { code?: string } | undefined;
    ChargeAmount: { stationId: string; connectorId: string };
  }
}

export const scanRoutes: Route[] = [
  { name: 'Scan', component: ScanScreen, link: 'charger/:code?' },
  { name: 'ChargeAmount', component: ChargeAmountScreen },
];
