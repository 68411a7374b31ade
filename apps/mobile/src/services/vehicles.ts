import type { Vehicle } from '@urjapath/domain/vehicles';
import { store } from '@/store';
import { vehicleChosen } from '@/store/account';
import { deleteOwnDoc, saveOwnDoc } from './documents';
import { ownProfilePath } from './profile';

const pathOf = (vehicleId: string) => `${ownProfilePath()}/vehicles/${vehicleId}`;

export async function saveVehicle(vehicle: Vehicle): Promise<void> {
  await saveOwnDoc(pathOf(vehicle.id), vehicle);
  store.dispatch(vehicleChosen(vehicle.id));
}

export async function removeVehicle(vehicleId: string): Promise<void> {
  await deleteOwnDoc(pathOf(vehicleId));
}
