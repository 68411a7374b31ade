import { DAY, HOUR, MINUTE, SECOND } from '../time';

export const chargingPolicy = {
  gstPercent: 18,
  minPrepaidPaise: 50_00,
  maxPrepaidPaise: 5000_00,
  defaultPrepaidPaise: 200_00,
  defaultTargetPercent: 80,
  batteryKwh: { min: 0.1, max: 1000 },
  /** How long a charger is kept for someone who is paying. */
  payingHold: 3 * MINUTE,
  purchasesPerCaller: { count: 20, per: HOUR },
  /** High, because carriers put many phones behind one address. */
  guestPurchasesPerAddress: { count: 200, per: HOUR },
  /** How long a driver has to confirm the start, after a payment that arrived late. */
  confirmationTimeout: 5 * MINUTE,
  startTimeout: 60 * SECOND,
  /** Replaces `startTimeout` once the network reports a PENDING session. */
  plugInTimeout: 3 * MINUTE,
  startPollInterval: 6 * SECOND,
  /** This many starts after the time-out take a charger off sale. */
  lateStarts: { count: 3, per: 7 * DAY },
  /** Under a day, so that a late sweep still resumes sales within one. */
  offSaleDuration: 23 * HOUR,
  /** Also the assumed interval, until the meter's own has been measured. */
  maxReadingInterval: 15 * MINUTE,
  /** A reading may be this late, or a quarter of its interval, before the meter counts as silent. */
  minReadingTolerance: 90 * SECOND,
  /** Readings that are closer together than this are too coarse to measure power from. */
  minPaceInterval: 20 * SECOND,
  /** For a network that does not push its readings. */
  meterPollInterval: 30 * SECOND,
  /** For a network that does, in case a push was lost. */
  lostPushPollInterval: 2 * MINUTE,
  showEstimateAfter: MINUTE,
  /** On the high side, since stopping early is refunded and stopping late is a loss. */
  typicalVehicleKw: { AC: 7.2, DC: 60 },
  /** For a connector whose rating is unknown. */
  maxChargerKw: { AC: 22, DC: 240 },
  /** Bounds the expected end of a charge whose battery size is unknown. */
  largeBatteryKwh: 80,
  /** Allows for wrong ratings and clocks when judging what a charger could have delivered. */
  deliverableMargin: { powerFactor: 1.2, time: 5 * MINUTE },
  /** The prepayment for a level exceeds its estimate, so that the money does not run out first. */
  levelMarginFactor: 1.05,
  /** From a planned stop until the power is off: a pull, the command and the charger's response. */
  stopLatency: 3 * SECOND,
  warningLead: 5 * MINUTE,
  /** A buyer is told of a booking on the charger that starts within this time. */
  bookingNoticeHorizon: 12 * HOUR,
  noEnergyTimeout: 12 * HOUR,
  /** For a silent meter or an unanswered Stop. */
  reportToStaffAfter: 5 * MINUTE,
  /** Staff are told of every loss above this. */
  reportedLossPaise: 50_00,
  /** How long an unreliable closing reading waits for the CDR. */
  closingRecordTimeout: 10 * MINUTE,
  /** Stop is repeated for this long to a charger that runs after its order has been settled. */
  overrunStopDuration: 7 * DAY,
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
