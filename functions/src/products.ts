import type { ProductName } from '@urjapath/domain/purchases';
import { bookedSlot } from './bookings/sell';
import { care } from './care';
import { walkUpCharge } from './charging/sell';
import { fleetRepayment } from './fleets/repayments';
import { roadsideHelp } from './mobility/sell';
import type { Product } from './purchases/product';
import { rideOverrun } from './rides/debts';
import { sharedRide } from './rides/sell';
import { goods } from './shop/orders';

export const products: Record<ProductName, Product> = {
  charge: walkUpCharge,
  booking: bookedSlot,
  mobility: roadsideHelp,
  ride: sharedRide,
  ride_debt: rideOverrun,
  goods,
  care,
  fleet_payment: fleetRepayment,
};
