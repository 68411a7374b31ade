import type {
  FleetMember,
  FleetMembership,
  FleetVehicle,
  MemberRoster,
  VehicleRoster,
} from '@urjapath/domain/fleets';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import { collection } from '../core/collection';

// Who belongs to a fleet, and its vehicles. Every product reads these, so they sit below `fleets/`.

export const memberships = collection<FleetMembership>('fleetMemberships');
export const memberRosters = collection<MemberRoster>('fleetMembers');
export const vehicleRosters = collection<VehicleRoster>('fleetVehicles');

export function getMembershipId(fleetId: string, userId: string): string {
  return `${fleetId}_${userId}`;
}

/** Transfers one entry of a large document, and takes no lock on it. */
async function readEntry<Entry>(db: Firestore, path: string, field: FieldPath) {
  const [snapshot] = await db.getAll(db.doc(path), { fieldMask: [field] });
  return (snapshot?.get(field) as Entry | undefined) ?? null;
}

export function readMember(db: Firestore, fleetId: string, memberId: string) {
  const field = new FieldPath('members', memberId);
  return readEntry<FleetMember>(db, `${memberRosters.path}/${fleetId}`, field);
}

export function readFleetVehicle(db: Firestore, fleetId: string, vehicleId: string) {
  const field = new FieldPath('vehicles', vehicleId);
  return readEntry<FleetVehicle>(db, `${vehicleRosters.path}/${fleetId}`, field);
}
