import { fleetPolicy } from '@urjapath/domain/policy';
import type { QuerySpec } from './query-spec';

export const getFleetPath = (fleetId: string) => `fleets/${fleetId}`;
export const getMemberRosterPath = (fleetId: string) => `fleetMembers/${fleetId}`;
export const getVehicleRosterPath = (fleetId: string) => `fleetVehicles/${fleetId}`;
export const getReportPath = (fleetId: string, month: string) =>
  `fleets/${fleetId}/reports/${month}`;

export function getMembershipsQuery(userId: string): QuerySpec {
  return { path: 'fleetMemberships', where: [['userId', '==', userId]] };
}

export function getInvitationsQuery(phone: string): QuerySpec {
  return { path: 'fleetInvitations', where: [['phone', '==', phone]], limit: 10 };
}

/** Each has an index in firestore.indexes.json. */
const orderFilters = {
  requested: ['state', '==', 'unpaid'],
  running: ['group', '==', 'on_delivery'],
  open: ['state', '==', 'paid'],
  settled: ['state', '==', 'settled'],
  flagged: ['funding.isFlagged', '==', true],
} as const;

export type FleetOrderList = keyof typeof orderFilters;

export function getFleetOrdersQuery(fleetId: string, list: FleetOrderList): Required<QuerySpec> {
  return {
    path: 'purchases',
    where: [['funding.fleetId', '==', fleetId], orderFilters[list]],
    orderBy: [['createdAt', 'desc']],
    limit: fleetPolicy.ordersPerPage,
  };
}
