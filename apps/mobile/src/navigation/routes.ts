import { accountRoutes } from '@/screens/account/routes';
import { alertRoutes } from '@/screens/alerts/routes';
import { billingRoutes } from '@/screens/billing/routes';
import { bookingRoutes } from '@/screens/booking/routes';
import { careRoutes } from '@/screens/care/routes';
import { crewRoutes } from '@/screens/crew/routes';
import { mobilityRoutes } from '@/screens/mobility/routes';
import { orderRoutes } from '@/screens/orders/routes';
import { paymentRoutes } from '@/screens/payment/routes';
import { privacyRoutes } from '@/screens/privacy/routes';
import { receiptRoutes } from '@/screens/receipt/routes';
import { rewardRoutes } from '@/screens/rewards/routes';
import { rideRoutes } from '@/screens/rides/routes';
import { scanRoutes } from '@/screens/scan/routes';
import { sessionRoutes } from '@/screens/session/routes';
import { shopRoutes } from '@/screens/shop/routes';
import { signInRoutes } from '@/screens/sign-in/routes';
import { stationRoutes } from '@/screens/station/routes';
import { supportRoutes } from '@/screens/support/routes';
import { tripRoutes } from '@/screens/trips/routes';
import { vehicleRoutes } from '@/screens/vehicles/routes';
import type { Route } from './types';

const flows: Route[][] = [
  accountRoutes,
  alertRoutes,
  billingRoutes,
  bookingRoutes,
  orderRoutes,
  signInRoutes,
  vehicleRoutes,
  paymentRoutes,
  privacyRoutes,
  receiptRoutes,
  scanRoutes,
  sessionRoutes,
  stationRoutes,
  shopRoutes,
  careRoutes,
  rewardRoutes,
  supportRoutes,
  tripRoutes,
  mobilityRoutes,
  crewRoutes,
  rideRoutes,
];

/** Every screen that opens over the tabs. */
export const routes = flows.flat();
