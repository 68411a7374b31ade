import { DAY, HOUR, MINUTE, SECOND } from '../time';

export const chargingPolicy = {
  gstPercent: 18,
  minPrepaidPaise: 50_00,
  maxPrepaidPaise: 5000_00,
  defaultPrepaidPaise: 200_00,
  /** How long a charger is kept for someone who is paying. */
  payingHold: 3 * MINUTE,
  /** After this many holds lapse unpaid, a charger goes to whoever pays first. */
  unpaidHolds: { count: 2, per: HOUR },
  purchasesPerCaller: { count: 20, per: HOUR },
  /** High, because carriers put many phones behind one address. */
  guestPurchasesPerAddress: { count: 200, per: HOUR },
  startTimeout: 60 * SECOND,
  /** This many starts after the time-out take a charger off sale. */
  lateStarts: { count: 3, per: 7 * DAY },
  /** A reading older than this counts as a silent meter. */
  silentAfter: 2 * MINUTE,
  /** The gap between readings that we expect until we have seen the meter's own. */
  assumedReadingGap: 15 * SECOND,
  resendStopAfter: MINUTE,
  settleAfterStop: 30 * MINUTE,
  /** How often to ask about a session that never gave a reading. */
  heldPollGap: 6 * HOUR,
  /** How long a credited CDR may wait for its replacement before the charge is refunded. */
  replacementRecordWait: 7 * DAY,
  /** How long a guest can watch a session by its id. */
  guestViewFor: 2 * DAY,
  /** A driver who scans a charger this long before their booking is sent to the booking. */
  ownBookingLookahead: HOUR,
} as const;
