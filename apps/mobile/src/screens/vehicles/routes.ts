import type { Route } from '@/navigation/types';
import { VehicleScreen } from './vehicle-screen';
import { VehiclesScreen } from './vehicles-screen';

declare module '@/navigation/types' {
  interface StackParams {
    Vehicles: undefined;
    /** Without an id, it adds one. */
    Vehicle: { vehicleId: string } | undefined;
  }
}

export const vehicleRoutes: Route[] = [
  { name: 'Vehicles', component: VehiclesScreen },
  { name: 'Vehicle', component: VehicleScreen },
];
