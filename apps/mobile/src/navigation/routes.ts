import { stationRoutes } from '@/screens/station/routes';
import type { Route } from './types';

const flows: Route[][] = [stationRoutes];

/** Every screen that opens over the tabs. */
export const routes = flows.flat();
