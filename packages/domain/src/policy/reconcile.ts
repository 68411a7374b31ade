import { DAY, MINUTE } from '../time';

export const reconcilePolicy = {
  interval: DAY,
  /** A closed purchase is checked again after this delay, when its payments are no longer polled. */
  recheckDelay: 7 * DAY,
  /** A deadline that the sweep has not processed within this time is overdue. */
  maxSweepLag: 15 * MINUTE,
  /** Longer than any normal wait for an order's next status or for a refund. */
  maxIdleTime: 15 * DAY,
} as const;
