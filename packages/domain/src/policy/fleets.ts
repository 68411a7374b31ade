import { DAY, HOUR } from '../time';

export const fleetPolicy = {
  /** A fleet's vehicles share one document, as do its members, and a document holds 1 MiB. */
  maxVehicles: 1000,
  /** Former members count too. */
  maxMembers: 2000,
  /** With the owner. Each gets every request to pay. */
  maxManagers: 10,
  maxFleetsPerUser: 5,
  fleetsPerUser: { count: 5, per: DAY },
  invitationsPerUser: { count: 500, per: DAY },
  invitationsPerPhone: { count: 3, per: DAY },
  repaymentsPerUser: { count: 20, per: HOUR },
  /** How far back a surplus is refunded, and the back office lists payments. */
  recentPaymentCount: 20,
  maxCreditPaise: 10_00_00_000_00,
  /** Providers take no less, so a smaller debt never stops credit. */
  minPaymentPaise: 1_00,
  /** From the end of a statement's month to its due date. */
  paymentTerm: 7 * DAY,
  /** From the due date until new credit stops. */
  overdueGrace: 15 * DAY,
  /** Allows for charging losses and the filler neck. */
  capacityTolerance: 1.15,
  /** Mileage is unusual beyond this multiple, or fraction, of the vehicle's median. */
  mileageTolerance: 2,
  minMileageSamples: 2,
  maxMileageSamples: 9,
  /** A second order this soon, at the same reading, continues the first. */
  topUpWindow: 3 * HOUR,
  maxSheetLength: 500_000,
  ordersPerPage: 20,
} as const;
