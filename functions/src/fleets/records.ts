import type {
  CreditUsage,
  Fleet,
  FleetInvitation,
  FleetPayment,
  FleetReport,
  OdometerLog,
} from '@urjapath/domain/fleets';
import { collection, type Stored } from '../core/collection';

export const fleets = collection<Fleet>('fleets');
export const invitations = collection<FleetInvitation>('fleetInvitations');
export const fleetPayments = collection<FleetPayment>('fleetPayments');

export const getUsageCollection = (fleetId: string) =>
  collection<CreditUsage>(`fleets/${fleetId}/usage`);

export const getReportCollection = (fleetId: string) =>
  collection<FleetReport>(`fleets/${fleetId}/reports`);

/** By vehicle id. */
export const getOdometerCollection = (fleetId: string) =>
  collection<OdometerLog & Stored>(`fleets/${fleetId}/odometers`);

/** `subjectId` is a member's or a vehicle's. */
export function getUsageId(date: string, subjectId: string): string {
  return `${date.slice(0, 7)}_${subjectId}`;
}
