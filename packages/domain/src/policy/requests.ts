import { DAY, MINUTE } from '../time';

export interface Rate {
  count: number;
  per: number;
}

export const requestPolicy = {
  /** A request may state a larger size of its own. */
  maxBytes: 32 * 1024,
  maxWebhookBytes: 256 * 1024,
  /** Counted by each function instance. */
  perCaller: { count: 300, per: MINUTE },
  /** Loose, because carriers put many phones behind one address. */
  perAddress: { count: 6000, per: MINUTE },
  /** Higher still, because a provider sends every webhook from a few addresses. */
  paymentCallsPerAddress: { count: 12_000, per: MINUTE },
  /** How long a repeated request gets its first result. */
  replayWindow: 7 * DAY,
} as const;
