import { paymentRoutes } from '@/screens/payment/routes';
import { receiptRoutes } from '@/screens/receipt/routes';
import { scanRoutes } from '@/screens/scan/routes';
import { sessionRoutes } from '@/screens/session/routes';
import { stationRoutes } from '@/screens/station/routes';
import type { Route } from './types';

const flows: Route[][] = [paymentRoutes, receiptRoutes, scanRoutes, sessionRoutes, stationRoutes];

/** Every screen that opens over the tabs. */
export const routes = flows.flat();
