import type { Position } from '@urjapath/domain/geo';
import type { HubPlace } from '@urjapath/domain/hubs';
import type { Route } from '@/navigation/types';
import { MobilityLocationScreen } from './location-screen';
import { MobilityOrderScreen } from './order-screen';
import { MobilityTrackingScreen } from './tracking-screen';

declare module '@/navigation/types' {
  interface StackParams {
    MobilityLocation: { hub: HubPlace } | undefined;
    /** `near` is where hubs were searched, and on call also the vehicle's position. */
    MobilityOrder: { near: Position } & ({ mode: 'on_call' } | { mode: 'on_spot'; hubId: string });
    MobilityTracking: { purchaseId: string };
  }
}

export const mobilityRoutes: Route[] = [
  { name: 'MobilityLocation', component: MobilityLocationScreen, flag: 'crew' },
  { name: 'MobilityOrder', component: MobilityOrderScreen, flag: 'crew' },
  // No flag: a paid request stays reachable after the feature is switched off.
  { name: 'MobilityTracking', component: MobilityTrackingScreen },
];
