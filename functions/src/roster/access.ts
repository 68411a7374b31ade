import { Refusal } from '@urjapath/domain/errors';
import {
  canDrive,
  isManager,
  type FleetMembership,
  type FleetVehicle,
} from '@urjapath/domain/fleets';
import type { Purchase } from '@urjapath/domain/purchases';
import type { Server } from '../core/server';
import type { Work } from '../core/work';
import { getMembershipId, memberships, readFleetVehicle } from './records';

/** Outsiders and former members get the same response as for a fleet that does not exist. */
export function requireMember(membership: FleetMembership | null): FleetMembership {
  if (!membership?.role) throw new Refusal('not_found');
  return membership;
}

export function requireManager(membership: FleetMembership | null): FleetMembership {
  const member = requireMember(membership);
  if (!isManager(member.role)) throw new Refusal('forbidden');
  return member;
}

export function getMembership(work: Work, fleetId: string, userId: string) {
  return work.get(memberships, getMembershipId(fleetId, userId));
}

/** Whether `userId` manages the fleet that funds `purchase`. */
export async function managesPurchase(
  { db }: Server,
  userId: string | null,
  purchase: Purchase | null,
) {
  if (!userId || !purchase?.funding) return false;
  const membership = await memberships.read(db, getMembershipId(purchase.funding.fleetId, userId));
  return isManager(membership?.role ?? null);
}

export async function getDrivableVehicle(
  work: Work,
  fleetId: string,
  userId: string,
  vehicleId: string,
): Promise<FleetVehicle> {
  const [membership, vehicle] = await Promise.all([
    getMembership(work, fleetId, userId),
    work.cacheRead(vehicleId, () => readFleetVehicle(work.server.db, fleetId, vehicleId)),
  ]);
  if (!membership?.role || !vehicle || !canDrive(membership.memberId, vehicle)) {
    throw new Refusal('vehicle_unknown');
  }
  return vehicle;
}
