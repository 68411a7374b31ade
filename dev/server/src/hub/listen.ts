import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { HOST, origin } from '../ports';

/** Serves an app on loopback. Port 0 takes any free one. */
export async function listen(app: Hono, port = 0) {
  // Idle connections stay open: closing one just as a client reuses it would fail that request.
  const server = createServer({ keepAliveTimeout: 0 }, getRequestListener(app.fetch));
  await once(server.listen(port, HOST), 'listening');
  return {
    url: origin((server.address() as AddressInfo).port),
    async close(): Promise<void> {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
