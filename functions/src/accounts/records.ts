import { completeProfile, type Profile, type StoredProfile } from '@urjapath/domain/accounts';
import { Refusal } from '@urjapath/domain/errors';
import { getVehicleFleetId } from '@urjapath/domain/fleets';
import { vehicleSchema, type Vehicle } from '@urjapath/domain/vehicles';
import { collection } from '../core/collection';
import type { Work } from '../core/work';
import { getDrivableVehicle } from '../roster/access';

/** A profile may not exist yet, so write to it with `work.merge`. */
export const users = collection<StoredProfile>('users');

export const vehiclesOf = (userId: string) => collection<Vehicle>(`users/${userId}/vehicles`);

export async function profileOf(work: Work, userId: string): Promise<Profile> {
  return completeProfile(userId, await work.get(users, userId));
}

/** A fleet vehicle that the user may drive, or their own, which is checked like any other input. */
export async function ownVehicle(work: Work, userId: string, vehicleId: string): Promise<Vehicle> {
  const fleetId = getVehicleFleetId(vehicleId);
  if (fleetId) return getDrivableVehicle(work, fleetId, userId, vehicleId);
  const stored = await work.get(vehiclesOf(userId), vehicleId);
  if (!stored) throw new Refusal('vehicle_unknown');
  const { data } = vehicleSchema.safeParse({ ...stored, id: vehicleId });
  if (!data) throw new Refusal('vehicle_invalid');
  return data;
}
