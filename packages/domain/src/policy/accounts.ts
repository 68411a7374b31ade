import { DAY, HOUR, MINUTE, SECOND } from '../time';

export const accountPolicy = {
  codeLifetime: 10 * MINUTE,
  resendWait: 30 * SECOND,
  smsTimeout: 10 * SECOND,
  guessesPerCode: 5,
  guessesPerNumberAndAddress: { count: 25, per: DAY },
  guessesPerNumber: { count: 75, per: DAY },
  sendsPerNumber: [{ count: 30, per: DAY }],
  sendsPerNumberAndAddress: [
    { count: 5, per: HOUR },
    { count: 10, per: DAY },
  ],
  /** Loose, because carriers put many phones behind one address. */
  sendsPerAddress: [{ count: 300, per: HOUR }],
  /** Caps the SMS bill for numbers with no account. The hourly limit spreads it over the day. */
  sendsToNewNumbers: [
    { count: 2000, per: HOUR },
    { count: 20_000, per: DAY },
  ],
  /** While sign-ups are paused every reply takes this long, whether or not an SMS is sent. */
  pausedReplyDelay: 2 * SECOND,
  /** Per number. Each has the limits of an address, and counts towards no other. */
  maxKnownDevices: 3,
  shortestPassword: 8,
  mostVehicles: 50,
  ordersPerPage: 20,
} as const;
