import type { Endpoint } from './core/http';
import { requestRouter } from './core/router';
import type { Server } from './core/server';
import { ocpiEndpoint } from './networks/endpoint';
import { ocpiReceivers } from './ocpi-receivers';
import { paymentsEndpoint } from './purchases/endpoint';

/** Every HTTP function, by its name. */
export const endpoints = {
  driver: (server) => requestRouter(server, 'driver'),
  staff: (server) => requestRouter(server, 'staff'),
  atlas: (server) => requestRouter(server, 'atlas'),
  payments: paymentsEndpoint,
  ocpi: (server) => ocpiEndpoint(server, ocpiReceivers),
} satisfies Record<string, (server: Server) => Endpoint>;

export type EndpointName = keyof typeof endpoints;
