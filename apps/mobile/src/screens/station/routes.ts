import type { Route } from '@/navigation/types';
import { StationScreen } from './station-screen';

declare module '@/navigation/types' {
  interface StackParams {
    Station: { stationId: string };
  }
}

export const stationRoutes: Route[] = [{ name: 'Station', component: StationScreen }];
