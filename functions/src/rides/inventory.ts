import { Refusal } from '@urjapath/domain/errors';
import { hubOf } from '../hubs/records';
import type { Inventory } from '../purchases/product';
import { markVehicle } from './progress';
import { rides } from './records';

export const vehicleInventory: Inventory = {
  async findShortage(work, { id }) {
    const ride = await work.need(rides, id);
    const { sharedVehicles } = await hubOf(work, ride.hubId);
    const vehicle = sharedVehicles.find((each) => each.id === ride.vehicle.id);
    return vehicle?.inService && !vehicle.taken ? null : new Refusal('ride_vehicle_taken');
  },
  acquire: async (work, { id }) => markVehicle(work, await work.need(rides, id), { taken: true }),
};
