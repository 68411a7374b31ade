import { DAY, HOUR, MINUTE, SECOND } from '../time';

export const bookingPolicy = {
  cellMinutes: 15,
  horizon: 7 * DAY,
  defaultMinutes: { charge: 30, fuel: 15, parking: 60, swap: 15 },
  /** Back-to-back slots, bought together. */
  maxMinutes: { charge: 240, fuel: 30, parking: 240, swap: 30 },
  /** The slot that starts out chosen leaves at least this long to pay. */
  defaultLead: 3 * MINUTE,
  maxUnpaid: 3,
  bookingsPerDriver: { count: 20, per: HOUR },
  checkInOpensBefore: 10 * MINUTE,
  checkInClosesAfter: 15 * MINUTE,
  /** Cancelling is free only more than this long before the slot. */
  freeCancelBefore: 60 * MINUTE,
  lateCancelFeePercent: 50,
  noShowFeePercent: 20,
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
