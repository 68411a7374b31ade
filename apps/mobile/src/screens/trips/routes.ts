import type { TripGap } from '@urjapath/domain/trips';
import type { Route } from '@/navigation/types';
import { GapScreen } from './gap-screen';
import { PlanScreen } from './plan-screen';
import { RouteStationsScreen } from './route-stations-screen';

declare module '@/navigation/types' {
  interface StackParams {
    /** This and the next show the last plan that was made. */
    TripPlan: undefined;
    RouteStations: undefined;
    TripGap: TripGap;
  }
}

export const tripRoutes: Route[] = [
  { name: 'TripPlan', component: PlanScreen },
  { name: 'RouteStations', component: RouteStationsScreen },
  { name: 'TripGap', component: GapScreen },
];
