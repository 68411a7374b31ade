import type { LegalDetails } from '../flags';

/** `credit` is the fleet's credit line. `manager` is one manager's payment for one order. */
export const fundingSources = ['credit', 'manager'] as const;
type FundingSource = (typeof fundingSources)[number];

export type FleetAnomaly = 'over_capacity' | 'odometer_rollback' | 'unusual_mileage';

/** Marks a purchase that a fleet pays for, and lets that fleet's managers read it. */
export interface FleetFunding {
  fleetId: string;
  source: FundingSource;
  /** The buyer on the invoice, as of the order. */
  billing: LegalDetails & { stateCode: string };
  /** The driver's id within the fleet. It reveals no user id, so it outlives their account. */
  memberId: string;
  /** The Indian date whose limits the order counts towards. */
  usageDate: string;
  odometerKm: number | null;
  /** Since the vehicle's previous reading. Set at settlement, with `anomalies`. */
  distanceKm: number | null;
  anomalies: FleetAnomaly[];
  /** True while it has anomalies that no manager has reviewed. */
  isFlagged: boolean;
}

/** The `operatorId` of a fleet's repayments, and of their ledger entries and refunds. */
export const FLEET_RECEIVABLES = 'fleet-receivables';

/** A repayment collects for sales that were counted and invoiced when they were delivered. */
export function isSale({ operatorId }: { operatorId: string }): boolean {
  return operatorId !== FLEET_RECEIVABLES;
}

export function isOnCredit({ funding }: { funding?: FleetFunding }): boolean {
  return funding?.source === 'credit';
}
