import { openStates } from '@urjapath/domain/bookings';
import type { SessionStatus } from '@urjapath/domain/charging';
import { openJobStatuses, workingStatuses } from '@urjapath/domain/mobility';
import { accountPolicy, mobilityPolicy, tripPolicy } from '@urjapath/domain/policy';
import { openRideStatuses } from '@urjapath/domain/rides';
import {
  getAlertsPath,
  getConnectorsPath,
  getFavouritesPath,
  getSavedTripsPath,
  getVehiclesPath,
} from './paths';
import type { QuerySpec } from './query-spec';

// A query's JSON is the key of its offline copy, so even reordering its fields orphans that copy.

export function getConnectorsQuery(stationId: string): QuerySpec {
  return { path: getConnectorsPath(stationId) };
}

export function getAlertsQuery(userId: string, limit: number): QuerySpec & { limit: number } {
  return { path: getAlertsPath(userId), orderBy: [['createdAt', 'desc']], limit };
}

export function getFavouritesQuery(userId: string, limit: number): QuerySpec {
  return { path: getFavouritesPath(userId), orderBy: [['createdAt', 'desc']], limit };
}

export function getSessionsQuery(
  userId: string,
  statuses: readonly SessionStatus[],
  limit: number,
): QuerySpec {
  return {
    path: 'sessions',
    where: [
      ['userId', '==', userId],
      ['status', 'in', statuses],
    ],
    limit,
  };
}

export function getVehiclesQuery(userId: string): QuerySpec {
  return {
    path: getVehiclesPath(userId),
    orderBy: [['label', 'asc']],
    limit: accountPolicy.mostVehicles,
  };
}

export function getSavedTripsQuery(userId: string): QuerySpec {
  return {
    path: getSavedTripsPath(userId),
    orderBy: [['savedAt', 'desc']],
    limit: tripPolicy.mostSaved,
  };
}

export function getOpenBookingsQuery(userId: string): QuerySpec {
  return {
    path: 'bookings',
    where: [
      ['userId', '==', userId],
      ['state', 'in', openStates],
    ],
  };
}

export function getOpenRideQuery(userId: string): QuerySpec {
  return {
    path: 'rides',
    where: [
      ['userId', '==', userId],
      ['status', 'in', openRideStatuses],
    ],
    limit: 1,
  };
}

export function getRideDebtQuery(userId: string): QuerySpec {
  return {
    path: 'rideDebts',
    where: [
      ['userId', '==', userId],
      ['owed', '==', true],
    ],
    limit: 1,
  };
}

export function getOpenMobilityRequestQuery(userId: string): QuerySpec {
  return {
    path: 'mobilityRequests',
    where: [
      ['userId', '==', userId],
      ['status', 'in', openJobStatuses],
    ],
    limit: 1,
  };
}

export function getJobOffersQuery(hubId: string): QuerySpec {
  return {
    path: 'mobilityRequests',
    where: [
      ['hubId', '==', hubId],
      ['status', '==', 'requested'],
    ],
    orderBy: [['createdAt', 'asc']],
    limit: mobilityPolicy.crewListSize,
  };
}

export function getRecentJobsQuery(crewId: string): QuerySpec {
  return {
    path: 'mobilityRequests',
    where: [['crewId', '==', crewId]],
    orderBy: [['createdAt', 'desc']],
    limit: mobilityPolicy.crewListSize,
  };
}

export function getActiveJobQuery(crewId: string): QuerySpec {
  return {
    path: 'mobilityRequests',
    where: [
      ['crewId', '==', crewId],
      ['status', 'in', workingStatuses],
    ],
    limit: 1,
  };
}
