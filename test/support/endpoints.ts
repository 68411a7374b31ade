import { getClientAddress } from '@urjapath/functions/core/client-address';
import type { Endpoint } from '@urjapath/functions/core/http';
import type { Server } from '@urjapath/functions/core/server';
import { endpoints } from '@urjapath/functions/endpoints';
import type { Hono } from 'hono';

/** Serves every HTTP function below its name, as Cloud Functions does. */
export function mountEndpoints(app: Hono, server: Server): void {
  for (const [name, open] of Object.entries<(server: Server) => Endpoint>(endpoints)) {
    const endpoint = open(server);
    app.all(`/${name}/*`, async ({ req }) => {
      const { pathname, searchParams } = new URL(req.url);
      const { body, ...reply } = await endpoint({
        method: req.method,
        path: pathname.slice(name.length + 1) || '/',
        query: searchParams,
        headers: req.header(),
        rawBody: Buffer.from(await req.arrayBuffer()),
        address: getClientAddress(req.header('x-forwarded-for')),
      });
      return new Response(body || null, reply);
    });
  }
  app.onError(({ stack }, context) => {
    server.log.error('An endpoint threw', { path: context.req.path, stack });
    return context.text('Internal Server Error', 500);
  });
}
