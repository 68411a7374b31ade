import type { Route } from './types';

const flows: Route[][] = [];

/** Every screen that opens over the tabs. */
export const routes = flows.flat();
