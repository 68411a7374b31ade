import { DAY, HOUR } from '../time';

export const shopPolicy = {
  maxLines: 20,
  maxQuantity: 10,
  ordersPerDriver: { count: 10, per: HOUR },
  deliveryPaise: 79_00,
  freeDeliveryFromPaise: 999_00,
  deliveryGstPercent: 18,
  /** From here down, the shop says how many are left. */
  lowStock: 5,
  /** An order that waits longer than this in one state shows in the back office. */
  stuckAfter: { placed: 3 * DAY, shipped: 14 * DAY },
} as const;

export const carePolicy = {
  requestsPerDriver: { count: 10, per: DAY },
  maxNoteLength: 1000,
} as const;

export const rewardPolicy = { paisePerPoint: 10_00 } as const;
