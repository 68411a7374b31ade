import { DAY, HOUR, MINUTE, SECOND } from '../time';

export const paymentPolicy = {
  /** How long a purchase waits for its money. */
  unpaidWindow: 10 * MINUTE,
  maxAttempts: 8,
  /** How many of a guest's purchases their phone lists. */
  guestHistoryLength: 30,
  /** After this long without an answer from a provider, the outcome is unknown. */
  providerTimeout: 15 * SECOND,
  /** Added to a provider's `minExpiryMs`, for latency and clock skew. */
  expiryMargin: MINUTE,
  firstPollAfter: MINUTE,
  /** Providers can turn a failed payment into a success this much later. */
  pollFor: 3 * DAY,
  /** A payment still pending after this long shows in the back office. */
  stuckAfter: 30 * MINUTE,
  /** Fresh refunds tried after a provider reports one as failed. */
  refundAttempts: 3,
  /** Banks take up to seven working days. */
  refundSlowAfter: 10 * DAY,
} as const;

/** Limits on unpaid holds, per resource. Past any of them, the first buyer to pay gets it. */
export const holdPolicy = {
  /** Holds that expired or were cancelled. */
  lapses: { count: 2, per: HOUR },
  /** Of the holds that ended within `lapses.per`, plus the requested one. */
  maxTotalDuration: 20 * MINUTE,
  /** Bounds the size of a resource's history document. */
  maxHistoryLength: 500,
} as const;
