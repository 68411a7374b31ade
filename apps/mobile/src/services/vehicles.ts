import type { Vehicle } from '@urjapath/domain/vehicles';
import { store } from '@/store';
import { vehicleChosen } from '@/store/account';
import { deleteOwnDoc, saveOwnDoc } from './documents';
import { getVehiclesPath } from './paths';
import { requireUserId } from './profile';

const getVehiclePath = (vehicleId: string) => `${getVehiclesPath(requireUserId())}/${vehicleId}`;

export async function saveVehicle(vehicle: Vehicle): Promise<void> {
  await saveOwnDoc(getVehiclePath(vehicle.id), vehicle);
  store.dispatch(vehicleChosen(vehicle.id));
}

export async function removeVehicle(vehicleId: string): Promise<void> {
  await deleteOwnDoc(getVehiclePath(vehicleId));
}
