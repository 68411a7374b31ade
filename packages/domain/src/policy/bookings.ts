import { DAY, HOUR, MINUTE, SECOND } from '../time';

export const bookingPolicy = {
  cellMinutes: 15,
  horizon: 7 * DAY,
  defaultMinutes: { charge: 30, fuel: 15, parking: 60, swap: 15 },
  /** Back-to-back slots, bought together. */
  maxMinutes: { charge: 240, fuel: 30, parking: 240, swap: 30 },
  /** The slot that starts out chosen leaves at least this long to pay. */
  defaultLead: 3 * MINUTE,
  earliestDefaultTimeOfDay: 7 * HOUR,
  maxUnpaid: 3,
  bookingsPerDriver: { count: 20, per: HOUR },
  checkInOpensBefore: 10 * MINUTE,
  checkInClosesAfter: 15 * MINUTE,
  /** Cancelling is free only more than this long before the slot. */
  freeCancelBefore: 60 * MINUTE,
  lateCancelFeePercent: 50,
  noShowFeePercent: 20,
  maxMoves: 1,
  maxTripMoves: 3,
  /** How long before check-in closes an absent driver is offered a move. */
  moveOfferLead: 10 * MINUTE,
  /** A moved trip stop starts at most this long after the driver's arrival. */
  maxArrivalWait: 45 * MINUTE,
  /** One trip's bookings at one station are the same stop if they start within this of each other. */
  sameStopWindow: 2 * HOUR,
  /** After check-in, the driver has at least this long to start, even past the slot's end. */
  startGrace: 5 * MINUTE,
  /** Being turned away, or served under another order, this close to the slot waives any fee. */
  visitWindow: HOUR,
  /** Running out of fuel or packs excuses only slots that start within this time. */
  stockOutWindow: 2 * HOUR,
  packHoldLead: 60 * MINUTE,
  /** The most packs that one vehicle takes. With fewer free, a swap may be short of them. */
  lowPackCount: 4,
  /** How long a check-in waits for its service, and a redeemed code for its final amount. */
  serviceWait: 2 * HOUR,
  /** How long before free cancellation ends the driver is reminded. */
  remindBeforeFee: 15 * MINUTE,
  minFuelPaise: 50_00,
  maxFuelPaise: 10_000_00,
  defaultFuelPaise: 500_00,
  /** Pump prices include their taxes. Petrol and CNG are outside GST. */
  fuelGstPercent: { petrol: 0, cng: 0, biodiesel: 18, h2: 18 },
  parkingGstPercent: 18,
  swapGstPercent: 18,
  cabinetTimeout: 15 * SECOND,
  cabinetPollGap: 5 * SECOND,
  /** A swap that the cabinet has not finished by then is refunded. */
  cabinetWait: 5 * MINUTE,
  /** Longer than the polling interval, so that a failed poll loses no report. */
  stockReportMaxAge: 5 * MINUTE,
  /** An unchanged stock count is written this often, to keep the station's status fresh. */
  stockRefreshInterval: 30 * MINUTE,
  counterPageSize: 50,
} as const;
