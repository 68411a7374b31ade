import type { Scenario } from '../context';
import { bookCharger, bookFuel, bookParking, bookSwap } from './bookings';
import { buyWalkUpCharge } from './charging';
import { repayFleet } from './fleets';
import { rentBike, requestMobileCharge, requestMobileSwap } from './hubs';
import { orderGoods } from './shop';

export { staffScenarios } from './back-office';

/** Started in rotation, so that even a short run has each. One that is listed twice is twice as common. */
export const customerScenarios: Scenario[] = [
  rentBike,
  buyWalkUpCharge,
  bookCharger,
  bookSwap,
  requestMobileCharge,
  bookFuel,
  rentBike,
  buyWalkUpCharge,
  orderGoods,
  bookParking,
  requestMobileSwap,
  buyWalkUpCharge,
  repayFleet,
];
