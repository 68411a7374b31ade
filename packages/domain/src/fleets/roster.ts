import type { FleetRole, FleetVehicle } from './model';

const VEHICLE_ID_PATTERN = /^fleet_([A-Za-z0-9]+)_[A-Za-z0-9]+$/;

/** The id names the fleet, so any request that takes a `vehicleId` can take a fleet's vehicle. */
export function createFleetVehicleId(fleetId: string, key: string): string {
  return `fleet_${fleetId}_${key}`;
}

/** Null for a personal vehicle. */
export function getVehicleFleetId(vehicleId: string): string | null {
  return VEHICLE_ID_PATTERN.exec(vehicleId)?.[1] ?? null;
}

export function canDrive(memberId: string, vehicle: FleetVehicle): boolean {
  return vehicle.memberId === null || vehicle.memberId === memberId;
}

export function isManager(role: FleetRole | null): boolean {
  return role === 'owner' || role === 'manager';
}

/** Whether `actorRole` may invite, limit or remove a member with `targetRole`. */
export function canManageRole(actorRole: FleetRole | null, targetRole: FleetRole): boolean {
  return actorRole === 'owner' || (actorRole === 'manager' && targetRole === 'driver');
}
