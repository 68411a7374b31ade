import type { HubPlace, SharedVehicle } from '@urjapath/domain/hubs';
import type { Route } from '@/navigation/types';
import { RideConfirmScreen } from './confirm-screen';
import { RideDebtScreen } from './debt-screen';
import { RideScreen } from './ride-screen';
import { RideScanScreen } from './scan-screen';
import { SharedVehiclesScreen } from './vehicles-screen';

declare module '@/navigation/types' {
  interface StackParams {
    SharedVehicles: { hub: HubPlace } | undefined;
    RideScan: undefined;
    RideConfirm: { vehicle: SharedVehicle; hub: HubPlace };
    Ride: { purchaseId: string };
    RideDebt: undefined;
  }
}

export const rideRoutes: Route[] = [
  { name: 'SharedVehicles', component: SharedVehiclesScreen, flag: 'sharedMobility' },
  { name: 'RideScan', component: RideScanScreen, flag: 'sharedMobility' },
  { name: 'RideConfirm', component: RideConfirmScreen, flag: 'sharedMobility' },
  // No flag: a ride can be ended, and its debt paid, after the feature is switched off.
  { name: 'Ride', component: RideScreen },
  { name: 'RideDebt', component: RideDebtScreen },
];
